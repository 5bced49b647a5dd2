import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/ui/EmptyState';

export function CustomerNotFound({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="person-remove-outline"
        tone="neutral"
        title={t('customers.missing.title')}
        message={t('customers.missing.message')}
      />
    </Screen>
  );
}
