import type { TFunction } from 'i18next';
import { getMonthRange, type DateRange } from '../../../utils/japanTime';
import type { LedgerCriteria } from '../repository/ledgerRepository';

interface LedgerCounts {
  /** Includes voided entries. */
  entryCount: number;
  voidedCount: number;
}

interface MonthSummary extends LedgerCounts {
  month: string;
  /** Excludes voided entries. */
  total: number;
}

/** The part of a printed ledger that lies in one month. */
export interface LedgerFile extends MonthSummary {
  criteria: LedgerCriteria;
  range: DateRange;
  /** The file name without an extension. */
  baseName: string;
}

/** Limits the file to `range`, which is null for all dates. */
export function createLedgerFile(
  summary: MonthSummary,
  criteria: LedgerCriteria,
  range: DateRange | null,
): LedgerFile {
  const monthRange = getMonthRange(summary.month);
  const from = range && range.from > monthRange.from ? range.from : monthRange.from;
  const to = range && range.to < monthRange.to ? range.to : monthRange.to;
  return { ...summary, criteria, range: { from, to }, baseName: `mekiki-ledger_${from}_${to}` };
}

export function describeCounts({ entryCount, voidedCount }: LedgerCounts, t: TFunction): string {
  const entries = t('ledgerPrint.entryCount', { count: entryCount });
  return voidedCount > 0 ? `${entries} · ${t('ledgerPrint.voidedCount', { voidedCount })}` : entries;
}

/** Returns an empty string when `criteria` select every entry of the period. */
export function describeFilter(criteria: LedgerCriteria, t: TFunction): string {
  const conditions = [
    criteria.searchQuery.trim(),
    criteria.category !== 'all' && t(`terms.category.${criteria.category}`),
    criteria.isUndisposedOnly && t('ledger.undisposed.filter'),
  ].filter(Boolean);
  return conditions.length > 0 ? t('ledgerPrint.filter', { filter: conditions.join(' · ') }) : '';
}

export function sumCounts(files: readonly LedgerCounts[]): LedgerCounts {
  return {
    entryCount: files.reduce((sum, { entryCount }) => sum + entryCount, 0),
    voidedCount: files.reduce((sum, { voidedCount }) => sum + voidedCount, 0),
  };
}
