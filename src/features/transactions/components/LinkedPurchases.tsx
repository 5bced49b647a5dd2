import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import type { ScreenProps } from '../../../navigation/types';
import type { PurchaseListItem } from '../repository/historyRepository';
import { PurchaseCard } from './PurchaseCard';

interface LinkedPurchasesProps {
  title: string;
  purchases: PurchaseListItem[];
}

/** Pushes each detail, since `navigate` would replace the params of the current one. */
export function LinkedPurchases({ title, purchases }: LinkedPurchasesProps): ReactElement | null {
  const navigation = useNavigation<ScreenProps<'TransactionDetail'>['navigation']>();
  if (purchases.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {purchases.map((purchase) => (
        <PurchaseCard
          key={purchase.id}
          purchase={purchase}
          onPress={() => navigation.push('TransactionDetail', { transactionId: purchase.id })}
        />
      ))}
    </>
  );
}
