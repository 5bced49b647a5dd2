import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { TotalRow } from '../../../components/ui/TotalRow';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { ScreenProps } from '../../../navigation/types';
import { CompletionSellerCard } from '../components/CompletionSellerCard';
import { LineList } from '../components/LineList';
import { PaymentFields } from '../components/PaymentFields';
import { PreciousMetalsFields } from '../components/PreciousMetalsFields';
import { PurchaseMenuButton } from '../components/PurchaseMenuButton';
import { useCompletion } from '../hooks/useCompletion';
import { getUnfinishedPurchase, type UnfinishedPurchase } from '../repository/transactionRepository';
import { isConsentCurrent } from '../rules/completionChecks';

function CompletionForm({ purchase }: { purchase: UnfinishedPurchase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentForm, correction, complete, scrollRef, trackPreciousMetalsLayout } = useCompletion(purchase);
  const { appraisal, activeLines, customer, transaction } = purchase;
  const hasConsent = isConsentCurrent(transaction.consent, customer.id, activeLines);

  // A reset discards an earlier Consent screen, whose pad still holds the outdated signature.
  function restartConsent(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Consent', params: { appraisalId: appraisal.id } }],
    });
  }

  const footer = (
    <>
      <TotalRow lines={activeLines} testID="completion-total" />
      {hasConsent ? (
        <Button label={t('completion.submit')} isLoading={complete.isRunning} onPress={complete.run} />
      ) : (
        <Button label={t('completion.takeConsent')} onPress={restartConsent} />
      )}
    </>
  );

  return (
    <Screen
      title={t('completion.title')}
      step="complete"
      headerAction={!correction.hasUnsavedInput && <PurchaseMenuButton appraisalId={appraisal.id} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {!hasConsent && <Banner tone="warning" message={t('errors.consentOutdated')} />}
      <CompletionSellerCard purchase={purchase} correction={correction} />
      <SectionTitle title={t('terms.field.paymentMethod')} />
      <PaymentFields form={paymentForm} />
      <PreciousMetalsFields form={paymentForm} purchase={purchase} onLayout={trackPreciousMetalsLayout} />
      <SectionTitle title={t('completion.items')} />
      <Card>
        <LineList lines={activeLines} />
      </Card>
      <Banner tone="info" icon="lock-closed-outline" message={t('completion.lockNotice')} />
    </Screen>
  );
}

export function CompletionScreen({ route }: ScreenProps<'Completion'>): ReactElement {
  const { t } = useTranslation();
  const { appraisalId } = route.params;
  const query = useDatabaseQuery(['completion', appraisalId], (db) => getUnfinishedPurchase(db, appraisalId));
  if (!query.data) {
    const menuButton = <PurchaseMenuButton appraisalId={appraisalId} />;
    return (
      <PendingScreen
        title={t('completion.title')}
        step="complete"
        headerAction={query.isError && menuButton}
        query={query}
      />
    );
  }
  return <CompletionForm purchase={query.data} />;
}
