import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, ScreenHeader } from '../../../components/layout/Screen';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../../navigation/types';
import { HandOverButton } from '../../applicant/components/HandOverButton';
import { ConsentForm } from '../components/ConsentForm';
import { PurchaseMenuButton } from '../components/PurchaseMenuButton';
import { getUnfinishedPurchase, type UnfinishedPurchase } from '../repository/transactionRepository';
import { isConsentCurrent } from '../rules/completionChecks';

function hasCurrentConsent({ transaction, activeLines }: UnfinishedPurchase): boolean {
  return (
    transaction.status === 'consented' &&
    isConsentCurrent(transaction.consent, transaction.customerId, activeLines)
  );
}

export function ConsentScreen({ navigation, route }: ScreenProps<'Consent'>): ReactElement {
  const { appraisalId } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useDatabaseQuery(['consentPurchase', appraisalId], (db) =>
    getUnfinishedPurchase(db, appraisalId),
  );
  const purchase = query.data;
  const isStepComplete = query.isSuccess && hasCurrentConsent(query.data);

  useEffect(() => {
    if (isFocused && isStepComplete) navigation.replace('Completion', { appraisalId });
  }, [appraisalId, isFocused, isStepComplete, navigation]);

  const menuButton = <PurchaseMenuButton appraisalId={appraisalId} />;
  if (!purchase) {
    return (
      <PendingScreen
        title={t('consent.title')}
        step="consent"
        headerAction={query.isError && menuButton}
        query={query}
      />
    );
  }
  return (
    <ConsentForm
      purchase={purchase}
      header={<ScreenHeader title={t('consent.title')} step="consent" headerAction={menuButton} />}
    >
      <HandOverButton step="consent" appraisalId={appraisalId} language={purchase.customer.inputLang} />
    </ConsentForm>
  );
}
