import { and, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Category } from '../../../constants/enums';
import type { Executor } from '../../../db/database';
import type { Page } from '../../../db/paging';
import { ledgerEntries } from '../../../db/schema';
import { matchSearchText } from '../../../db/search';
import type { LedgerEntry } from '../../../types/records';
import { getMonthRange } from '../../../utils/japanTime';

export interface LedgerCriteria {
  /** `YYYY-MM`, or null for all dates. */
  month: string | null;
  category: Category | 'all';
  searchQuery: string;
}

export interface LedgerTotal {
  entryCount: number;
  total: number;
}

/** Reads only columns of `ledger_entries_by_date`, so rows that do not match are never loaded. */
function matchCriteria({ month, category, searchQuery }: LedgerCriteria): SQL | undefined {
  const range = month === null ? null : getMonthRange(month);
  return and(
    range ? between(ledgerEntries.date, range.from, range.to) : undefined,
    category === 'all' ? undefined : eq(ledgerEntries.category, category),
    matchSearchText(ledgerEntries.searchText, searchQuery),
  );
}

/** Lists entries, voided ones included: the newest purchase first, and its lines in order. */
export function listLedgerEntries(
  db: Executor,
  criteria: LedgerCriteria,
  page: Page,
): Promise<LedgerEntry[]> {
  return db
    .select()
    .from(ledgerEntries)
    .where(matchCriteria(criteria))
    .orderBy(
      desc(ledgerEntries.date),
      desc(ledgerEntries.completedAt),
      desc(ledgerEntries.transactionNumber),
      ledgerEntries.lineIndex,
    )
    .limit(page.limit)
    .offset(page.offset);
}

/** Counts and sums the matching entries, excluding voided ones. */
export async function getLedgerTotal(db: Executor, criteria: LedgerCriteria): Promise<LedgerTotal> {
  const row = await db
    .select({ entryCount: count(), total: sql<number>`coalesce(sum(${ledgerEntries.price}), 0)` })
    .from(ledgerEntries)
    .where(and(matchCriteria(criteria), eq(ledgerEntries.voided, false)))
    .get();
  return row ?? { entryCount: 0, total: 0 };
}
