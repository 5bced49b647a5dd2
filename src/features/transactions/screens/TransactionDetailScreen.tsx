import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { getPurchase } from '../../../db/purchases';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useIsParent } from '../../../hooks/useDeviceRole';
import type { ScreenProps } from '../../../navigation/types';
import { LineList } from '../../purchase/components/LineList';
import { ConsentSection } from '../components/ConsentSection';
import { DetailSection } from '../components/DetailSection';
import { NextActions } from '../components/NextActions';
import { PaymentSection } from '../components/PaymentSection';
import { PurchaseExports } from '../components/PurchaseExports';
import { PurchaseOverview } from '../components/PurchaseOverview';
import { SellerSection } from '../components/SellerSection';
import { VerificationSection } from '../components/VerificationSection';
import { VoidButton } from '../components/VoidButton';
import { VoidNotice } from '../components/VoidNotice';

export function TransactionDetailScreen({ route }: ScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const isParent = useIsParent();
  const query = useDatabaseQuery(['transactionDetail', transactionId], (db) =>
    getPurchase(db, transactionId),
  );
  const purchase = query.data;
  if (!purchase || query.error) return <PendingScreen title={t('transactionDetail.title')} query={query} />;

  const isJustCompleted = Boolean(route.params.isJustCompleted) && !purchase.void;
  return (
    <Screen title={t('transactionDetail.title')} footer={isJustCompleted && <NextActions />}>
      <PurchaseOverview purchase={purchase} isJustCompleted={isJustCompleted} />
      {purchase.void && <VoidNotice {...purchase.void} />}
      <PurchaseExports purchase={purchase} />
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
