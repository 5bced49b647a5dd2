import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/layout/Page';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { describeError } from '../../../utils/describeError';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page header={null} footer={<Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.startup.title')}
        message={t('common.startup.hint')}
      />
      <Banner tone="error" message={describeError(error, t)} />
    </Page>
  );
}
