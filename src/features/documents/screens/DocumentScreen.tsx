import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { DocumentActions } from '../components/DocumentActions';
import { DocumentPreview } from '../components/DocumentPreview';
import { usePurchaseDocument } from '../hooks/usePurchaseDocument';

const TITLE_KEYS = { statement: 'statement.title', consent: 'consentForm.title' } as const;

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const query = usePurchaseDocument(route.params);
  const title = t(TITLE_KEYS[route.params.kind]);
  if (!query.data || query.error) return <PendingScreen title={title} query={query} />;
  return (
    <Screen title={title} layout="fill" footer={<DocumentActions document={query.data} />}>
      <DocumentPreview document={query.data} accessibilityLabel={t('documents.preview')} />
    </Screen>
  );
}
