import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Stack';
import { Badge } from '../../../components/ui/Badge';
import type { LedgerEntry } from '../../../types/records';
import { getRemainingQuantity, requiresDisposalRecord } from '../rules/disposalRules';

/** Absent for an entry that has no disposal and needs none. */
export function DisposalBadge({ entry }: { entry: LedgerEntry }): ReactElement | null {
  const { t } = useTranslation();
  const quantity = getRemainingQuantity(entry);
  const hasDisposal = entry.disposedQuantity > 0;
  if (!hasDisposal && (entry.voided || !requiresDisposalRecord(entry))) return null;
  return (
    <Row>
      {quantity < 0 && <Badge tone="error" icon="alert-circle" label={t('ledgerEntry.state.excess')} />}
      {quantity === 0 && <Badge tone="neutral" icon="checkmark" label={t('ledgerEntry.state.disposed')} />}
      {quantity > 0 && (
        <Badge
          tone="info"
          icon="cube-outline"
          label={hasDisposal ? t('ledgerEntry.remaining', { quantity }) : t('ledgerEntry.state.undisposed')}
        />
      )}
    </Row>
  );
}
