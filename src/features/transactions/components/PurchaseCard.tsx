import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/ui/Amount';
import { Badge } from '../../../components/ui/Badge';
import { RecordCard } from '../../../components/ui/RecordCard';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate, formatDateTime } from '../../../utils/formatDate';
import { toJapanDate, toJapanTime } from '../../../utils/japanTime';
import type { PurchaseListItem } from '../repository/historyRepository';

interface PurchaseCardProps {
  purchase: PurchaseListItem;
  /** Omits the date, for a list that is grouped by day. */
  isDateHidden?: boolean;
  /** Uses the date as the title, for a list of one customer's purchases. */
  isCustomerHidden?: boolean;
  /** Replaces the default navigation to the detail. */
  onPress?: () => unknown;
}

/** A completed or voided purchase, which opens its detail. */
export function PurchaseCard({
  purchase,
  isDateHidden,
  isCustomerHidden,
  onPress,
}: PurchaseCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isVoided = purchase.status === 'voided';
  const time =
    isDateHidden || isCustomerHidden
      ? toJapanTime(purchase.completedAt)
      : formatDateTime(purchase.completedAt, language);
  return (
    <RecordCard
      icon={purchase.paymentMethod === 'cash' ? 'cash-outline' : 'business-outline'}
      iconTone={isVoided ? 'neutral' : 'success'}
      title={
        isCustomerHidden ? formatDate(toJapanDate(purchase.completedAt), language) : purchase.customerName
      }
      titleLanguage={isCustomerHidden ? language : purchase.customerLanguage}
      details={[`${time} · ${t('common.itemCount', { count: purchase.itemCount })}`, purchase.number]}
      trailing={
        <>
          <Amount value={purchase.total} isVoided={isVoided} />
          <Badge
            tone={isVoided ? 'error' : 'success'}
            label={t(`terms.transactionStatus.${purchase.status}`)}
          />
        </>
      }
      onPress={onPress ?? (() => navigation.navigate('TransactionDetail', { transactionId: purchase.id }))}
    />
  );
}
