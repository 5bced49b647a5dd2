import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/layout/Page';
import { EmptyState } from '../../../components/ui/EmptyState';

export function FinishedStep({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page header={header}>
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('applicant.finished.title')}
        message={t('applicant.finished.message')}
      />
    </Page>
  );
}
