import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import type { StoredPurchase } from '../../../types/purchase';
import { formatDateTime } from '../../../utils/formatDate';

interface PurchaseOverviewProps {
  purchase: StoredPurchase;
  /** Announces the completion in place of the status badge. */
  isJustCompleted: boolean;
}

export function PurchaseOverview({ purchase, isJustCompleted }: PurchaseOverviewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isVoided = purchase.void !== null;
  return (
    <Card>
      {isJustCompleted ? (
        <Column align="center">
          <IconTile name="checkmark-circle" size={64} />
          <Column gap="none">
            <Text role="heading" variant="header" color="title" align="center">
              {t('transactionDetail.completed')}
            </Text>
            <Text variant="small" color="link" align="center">
              {t('transactionDetail.recorded')}
            </Text>
          </Column>
        </Column>
      ) : (
        <Column align="center">
          <Badge
            tone={isVoided ? 'error' : 'success'}
            icon={isVoided ? 'close-circle' : 'checkmark-circle'}
            label={t(`terms.transactionStatus.${isVoided ? 'voided' : 'completed'}`)}
          />
        </Column>
      )}
      <Column gap="xs" align="center">
        <Amount variant="largeAmount" value={purchase.total} isVoided={isVoided} testID="transaction-total" />
        <Text variant="label" color="secondary" selectable>
          {purchase.number}
        </Text>
        <Text variant="small" color="muted" align="center">
          {formatDateTime(purchase.completedAt, language)}
        </Text>
      </Column>
    </Card>
  );
}
