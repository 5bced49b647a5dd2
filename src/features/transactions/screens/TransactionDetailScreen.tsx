import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { getPurchase } from '../../../db/purchases';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useIsParent } from '../../../hooks/useDeviceRole';
import type { ScreenProps } from '../../../navigation/types';
import { LineList } from '../../purchase/components/LineList';
import { ConsentSection } from '../components/ConsentSection';
import { DetailSection } from '../components/DetailSection';
import { LinkedPurchases } from '../components/LinkedPurchases';
import { NextActions } from '../components/NextActions';
import { PaymentSection } from '../components/PaymentSection';
import { PurchaseExports } from '../components/PurchaseExports';
import { PurchaseOverview } from '../components/PurchaseOverview';
import { ReissueCard } from '../components/ReissueCard';
import { SellerSection } from '../components/SellerSection';
import { VerificationSection } from '../components/VerificationSection';
import { VoidButton } from '../components/VoidButton';
import { VoidNotice } from '../components/VoidNotice';
import { getReissueLinks } from '../repository/reissueRepository';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const isParent = useIsParent();
  const query = useDatabaseQuery(['transactionDetail', transactionId], async (db) => {
    const purchase = await getPurchase(db, transactionId);
    return { purchase, ...(await getReissueLinks(db, purchase)) };
  });
  if (!query.data || query.error) return <PendingScreen title={t('transactionDetail.title')} query={query} />;

  const { purchase, originals, replacements, duplicates, openAppraisal } = query.data;
  const hasDuplicateReissue =
    duplicates.length > 0 || replacements.filter(({ status }) => status === 'completed').length > 1;
  const isJustCompleted = Boolean(route.params.isJustCompleted) && !purchase.void;
  return (
    <Screen title={t('transactionDetail.title')} footer={isJustCompleted && <NextActions />}>
      <PurchaseOverview purchase={purchase} isJustCompleted={isJustCompleted} />
      {purchase.void && <VoidNotice {...purchase.void} />}
      {hasDuplicateReissue && (
        <Banner
          tone="error"
          title={t('transactionDetail.reissue.duplicateTitle')}
          message={t('sync.duplicates.hint')}
        />
      )}
      <LinkedPurchases title={t('transactionDetail.reissue.duplicate')} purchases={duplicates} />
      {purchase.void && replacements.length === 0 && (
        <ReissueCard transactionId={purchase.id} hasOpenAppraisal={openAppraisal !== null} />
      )}
      <PurchaseExports purchase={purchase} />
      <LinkedPurchases title={t('transactionDetail.reissue.replacement')} purchases={replacements} />
      <LinkedPurchases title={t('transactionDetail.reissue.original')} purchases={originals} />
      <DetailSection title={t('transactionDetail.items')}>
        <LineList lines={purchase.snapshot.lines} showPhotos />
      </DetailSection>
      <SellerSection purchase={purchase} />
      <VerificationSection purchase={purchase} />
      <PaymentSection purchase={purchase} />
      <ConsentSection purchase={purchase} />
      {isParent && !purchase.void && <VoidButton purchase={purchase} />}
    </Screen>
  );
}
