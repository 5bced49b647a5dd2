import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Badge } from '../../../components/ui/Badge';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import type { LedgerEntry } from '../../../types/records';
import { joinDetails } from '../rules/describeCounterparty';
import { CounterpartyValue } from './CounterpartyValue';
import { DisposalBadge } from './DisposalBadge';

interface LedgerEntryFieldsProps {
  entry: LedgerEntry;
  /** Truncates the features and serial number after this many lines. */
  descriptionLineCount?: number;
}

export function LedgerEntryFields({ entry, descriptionLineCount }: LedgerEntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { serialNumber, counterpartySnapshot } = entry;
  const description = joinDetails(entry.features, serialNumber && t('ledger.serialNumber', { serialNumber }));
  return (
    <>
      <Column gap="xs">
        <Column gap="none">
          <Row gap="md" align="flex-start">
            <Column isFlexible>
              <Text variant="bodyStrong" color={entry.voided ? 'muted' : 'text'} language="ja">
                {entry.name}
              </Text>
            </Column>
            <Amount value={entry.price} isVoided={entry.voided} />
          </Row>
          <Row gap="md">
            <Column isFlexible>
              <Text variant="caption" color="muted">
                {joinDetails(
                  t(`terms.category.${entry.category}`),
                  t('common.itemCount', { count: entry.quantity }),
                )}
              </Text>
            </Column>
            {entry.voided && <Badge label={t('terms.transactionStatus.voided')} tone="error" />}
          </Row>
        </Column>
        {description !== '' && (
          <Text variant="small" color="secondary" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
        <DisposalBadge entry={entry} />
      </Column>
      <Divider />
      <Column gap="xs">
        <CounterpartyValue label={t('ledger.counterparty')} counterparty={counterpartySnapshot} />
        <LabeledValue label={t('terms.field.address')} value={counterpartySnapshot.address} language="ja" />
        <LabeledValue
          label={t('terms.field.verificationMethod')}
          value={joinDetails(
            t(`terms.verificationMethod.${entry.verificationMethod}`),
            t(`terms.documentType.${entry.docType}`),
          )}
        />
      </Column>
    </>
  );
}
