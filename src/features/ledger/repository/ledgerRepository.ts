import { and, between, count, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { Category } from '../../../constants/enums';
import type { Executor } from '../../../db/database';
import type { Page } from '../../../db/paging';
import { IS_UNDISPOSED, ledgerEntries } from '../../../db/schema';
import { matchEveryWord, matchSearchText } from '../../../db/search';
import type { LedgerEntry } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import { getMonthRange } from '../../../utils/japanTime';

export interface LedgerCriteria {
  /** `YYYY-MM`, or null for all dates. */
  month: string | null;
  category: Category | 'all';
  searchQuery: string;
  /** Keeps the non-voided entries that require a disposal record and still have a remaining quantity. */
  isUndisposedOnly?: boolean;
}

export interface LedgerListItem extends LedgerEntry {
  latestCorrectionText: string | null;
}

export interface LedgerTotal {
  entryCount: number;
  total: number;
}

const LIST_COLUMNS = {
  ...getTableColumns(ledgerEntries),
  latestCorrectionText: sql<string | null>`(
    SELECT text FROM ledger_corrections WHERE ledger_entry_id = ledger_entries.id
    ORDER BY created_at DESC LIMIT 1
  )`,
};

/** Compares `rowid`, which every index holds, so that the outer query needs no table row. */
function matchCorrectionText(word: string): SQL {
  return sql`ledger_entries.rowid IN (
    SELECT entry.rowid FROM ledger_corrections AS correction
    CROSS JOIN ledger_entries AS entry ON entry.id = correction.ledger_entry_id
    WHERE ${matchSearchText(sql`correction.search_text`, word)}
  )`;
}

/** Reads only indexed columns of `ledger_entries`, so rows that do not match are never loaded. */
export function matchLedgerCriteria(criteria: LedgerCriteria): SQL | undefined {
  const { month, category, searchQuery, isUndisposedOnly } = criteria;
  const range = month === null ? null : getMonthRange(month);
  return and(
    range ? between(ledgerEntries.date, range.from, range.to) : undefined,
    category === 'all' ? undefined : eq(ledgerEntries.category, category),
    matchEveryWord(searchQuery, (word) =>
      or(matchSearchText(ledgerEntries.searchText, word), matchCorrectionText(word)),
    ),
    isUndisposedOnly ? IS_UNDISPOSED : undefined,
  );
}

export async function getLedgerEntry(db: Executor, ledgerEntryId: string): Promise<LedgerListItem> {
  const entry = await db
    .select(LIST_COLUMNS)
    .from(ledgerEntries)
    .where(eq(ledgerEntries.id, ledgerEntryId))
    .get();
  if (!entry) throw new AppError(`No ledger entry has id ${ledgerEntryId}`, 'errors.recordNotFound');
  return entry;
}

/** Lists entries, voided ones included: the newest purchase first, and its lines in order. */
export function listLedgerEntries(
  db: Executor,
  criteria: LedgerCriteria,
  page: Page,
): Promise<LedgerListItem[]> {
  return db
    .select(LIST_COLUMNS)
    .from(ledgerEntries)
    .where(matchLedgerCriteria(criteria))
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
    .where(and(matchLedgerCriteria(criteria), eq(ledgerEntries.voided, false)))
    .get();
  return row ?? { entryCount: 0, total: 0 };
}

export function listTransactionEntries(db: Executor, transactionId: string): Promise<LedgerListItem[]> {
  return db.select(LIST_COLUMNS).from(ledgerEntries).where(eq(ledgerEntries.transactionId, transactionId));
}
