import type { ReactElement, ReactNode } from 'react';
import { Page } from '../../../components/layout/Page';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLanguage } from '../../../hooks/useLanguage';
import { ConsentForm } from '../../purchase/components/ConsentForm';
import { getUnfinishedPurchase } from '../../purchase/repository/transactionRepository';

interface ConsentStepProps {
  appraisalId: string;
  header: ReactNode;
  onConsented: () => Promise<void>;
}

export function ConsentStep({ appraisalId, header, onConsented }: ConsentStepProps): ReactElement {
  const language = useLanguage();
  const completion = useAction(onConsented);
  const purchase = useDatabaseQuery(['applicantConsent', appraisalId], (db) =>
    getUnfinishedPurchase(db, appraisalId),
  );
  if (!purchase.data) {
    return (
      <Page header={header}>
        <QueryFallback query={purchase} />
      </Page>
    );
  }
  return (
    <ConsentForm
      purchase={purchase.data}
      header={header}
      sellerLanguage={language}
      onConsented={completion.run}
    />
  );
}
