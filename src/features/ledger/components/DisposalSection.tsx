import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { Disposal, LedgerEntry } from '../../../types/records';
import { getRemainingQuantity, requiresDisposalRecord } from '../rules/disposalRules';
import { DisposalCard } from './DisposalCard';

interface DisposalSectionProps {
  entry: LedgerEntry;
  disposals: Disposal[];
}

export function DisposalSection({ entry, disposals }: DisposalSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('ledgerEntry.disposals')} />
      {getRemainingQuantity(entry) < 0 && (
        <Banner
          tone="warning"
          title={t('ledgerEntry.excessTitle')}
          message={t('ledgerEntry.excessMessage')}
        />
      )}
      {disposals.map((disposal) => (
        <DisposalCard key={disposal.id} disposal={disposal} />
      ))}
      {disposals.length === 0 && (
        <Card>
          <Text variant="small" color="secondary">
            {t('ledgerEntry.noDisposals')}
          </Text>
          {requiresDisposalRecord(entry) && !entry.voided && (
            <Banner tone="info" message={t('ledgerEntry.recordRequired')} />
          )}
        </Card>
      )}
    </>
  );
}
