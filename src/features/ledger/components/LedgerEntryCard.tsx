import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import type { LedgerEntry } from '../../../types/records';
import { formatOccupation } from '../../../utils/occupation';

interface LedgerEntryCardProps {
  entry: LedgerEntry;
  onPress: () => unknown;
}

function joinDetails(...details: string[]): string {
  return details.filter(Boolean).join(' · ');
}

export function LedgerEntryCard({ entry, onPress }: LedgerEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, address, occupation, age } = entry.counterpartySnapshot;
  const { serialNumber } = entry;
  const description = joinDetails(entry.features, serialNumber && t('ledger.serialNumber', { serialNumber }));
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          <Column gap="none" isFlexible>
            <Text variant="bodyStrong" color={entry.voided ? 'muted' : 'text'} language="ja">
              {entry.name}
            </Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                t(`terms.category.${entry.category}`),
                t('common.itemCount', { count: entry.quantity }),
              )}
            </Text>
          </Column>
          <Column gap="none" align="flex-end">
            <Amount value={entry.price} isVoided={entry.voided} />
            {entry.voided && <Badge label={t('terms.transactionStatus.voided')} tone="error" />}
          </Column>
        </Row>
        {description !== '' && (
          <Text variant="small" color="secondary" numberOfLines={4}>
            {description}
          </Text>
        )}
      </Column>
      <Divider />
      <Column gap="xs">
        <LabeledValue
          label={t('ledger.counterparty')}
          value={joinDetails(name, formatOccupation(occupation, t), t('common.age', { age }))}
        />
        <LabeledValue label={t('terms.field.address')} value={address} language="ja" />
        <LabeledValue
          label={t('terms.field.verificationMethod')}
          value={joinDetails(
            t(`terms.verificationMethod.${entry.verificationMethod}`),
            t(`terms.documentType.${entry.docType}`),
          )}
        />
      </Column>
    </Card>
  );
}
