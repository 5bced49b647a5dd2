/** Reads completed transactions for export. Voided and unfinished transactions never match. */
import { and, between, count, countDistinct, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { PaymentMethod } from '../../../constants/enums';
import type { Executor } from '../../../db/database';
import { BATCH_SIZE, iterateBatches } from '../../../db/iterateBatches';
import { transactions } from '../../../db/schema';
import type { PurchaseSnapshot } from '../../../types/purchase';
import { addDays, type DateRange } from '../../../utils/japanTime';
import type { JournalTransaction } from '../rules/journalEntries';

export type Period = 'daily' | 'monthly';

export interface ExportSummary {
  rowCount: number;
  total: number;
}

interface Cursor {
  number: string;
  completedDate: string;
  completedAt: string;
}

export interface ExportedTransaction extends Cursor {
  customerName: string | null;
  itemCount: number | null;
  total: number;
  paymentMethod: PaymentMethod;
}

export interface PeriodTotal {
  /** `YYYY-MM-DD` or `YYYY-MM`. */
  period: string;
  /** The date of the period's last transaction. */
  lastDate: string;
  transactionCount: number;
  total: number;
}

const IS_COMPLETED = eq(transactions.status, 'completed');
const TOTAL_SUM = sql<number>`coalesce(sum(${transactions.total}), 0)`;
const PERIOD_KEYS: Record<Period, SQL<string>> = {
  daily: sql`${transactions.completedDate}`,
  monthly: sql`substr(${transactions.completedDate}, 1, 7)`,
};
/** A prefix of `transactions_by_date` that identifies a transaction. */
const SORT_KEY = sql`${transactions.completedDate}, ${transactions.completedAt}, ${transactions.number}`;
/** These columns are never null in a completed transaction. */
const CURSOR_COLUMNS = {
  number: sql<string>`${transactions.number}`,
  completedDate: sql<string>`${transactions.completedDate}`,
  completedAt: sql<string>`${transactions.completedAt}`,
};
/**
 * The number of entries that `buildJournalEntries` returns for a transaction. Parsing the snapshot is slow, and
 * needed only when a line is tax-exempt.
 */
const JOURNAL_ENTRY_COUNT = sql`case
  when ${transactions.snapshot} glob '*"taxExempt":true*' then (
    select count(distinct line.value ->> 'taxExempt')
    from json_each(${transactions.snapshot}, '$.lines') as line
    where line.value ->> 'unitPrice' > 0
  )
  else ${transactions.total} > 0
end`;

function matchRange({ from, to }: DateRange): SQL | undefined {
  return and(IS_COMPLETED, between(transactions.completedDate, from, to));
}

function matchAfterCursor(range: DateRange, cursor?: Cursor): SQL | undefined {
  // A second lower bound would let SQLite start each batch at `range.from`.
  const { completedDate = range.from, completedAt = '', number = '' } = cursor ?? {};
  const isAfterCursor = sql`(${SORT_KEY}) > (${completedDate}, ${completedAt}, ${number})`;
  return and(isAfterCursor, lte(transactions.completedDate, range.to));
}

function listTransactions(db: Executor, condition: SQL | undefined): Promise<ExportedTransaction[]> {
  return db
    .select({
      ...CURSOR_COLUMNS,
      customerName: transactions.customerName,
      itemCount: transactions.itemCount,
      total: transactions.total,
      paymentMethod: transactions.paymentMethod,
    })
    .from(transactions)
    .where(and(IS_COMPLETED, condition))
    .orderBy(SORT_KEY)
    .limit(BATCH_SIZE);
}

export async function findExportedTransaction(
  db: Executor,
  transactionId: string,
): Promise<ExportedTransaction | null> {
  const [transaction] = await listTransactions(db, eq(transactions.id, transactionId));
  return transaction ?? null;
}

/** Yields the transactions in `range`, oldest first. */
export function iterateTransactions(db: Executor, range: DateRange): AsyncGenerator<ExportedTransaction[]> {
  return iterateBatches<ExportedTransaction>((lastRow) =>
    listTransactions(db, matchAfterCursor(range, lastRow)),
  );
}

/** Like `iterateTransactions`, with the seller and lines as they were at completion. */
export function iterateJournalTransactions(
  db: Executor,
  range: DateRange,
): AsyncGenerator<JournalTransaction[]> {
  return iterateBatches<JournalTransaction & Cursor>(async (lastRow) => {
    const rows = await db
      .select({
        ...CURSOR_COLUMNS,
        paymentMethod: transactions.paymentMethod,
        snapshot: sql`${transactions.snapshot}`.mapWith(
          (json: string) => JSON.parse(json) as PurchaseSnapshot,
        ),
      })
      .from(transactions)
      .where(and(IS_COMPLETED, matchAfterCursor(range, lastRow)))
      .orderBy(SORT_KEY)
      .limit(BATCH_SIZE);
    return rows.map(
      ({ number, completedDate, completedAt, paymentMethod, snapshot: { customer, lines } }) => ({
        number,
        completedDate,
        completedAt,
        paymentMethod,
        customer,
        lines,
      }),
    );
  });
}

/** Yields one total per `period` that has a transaction in `range`, oldest first. */
export function iteratePeriodTotals(
  db: Executor,
  range: DateRange,
  period: Period,
): AsyncGenerator<PeriodTotal[]> {
  return iterateBatches<PeriodTotal>((lastRow) =>
    db
      .select({
        period: PERIOD_KEYS[period],
        lastDate: sql<string>`max(${transactions.completedDate})`,
        transactionCount: count(),
        total: TOTAL_SUM,
      })
      .from(transactions)
      .where(matchRange({ from: lastRow ? addDays(lastRow.lastDate, 1) : range.from, to: range.to }))
      .groupBy(PERIOD_KEYS[period])
      .orderBy(PERIOD_KEYS[period])
      .limit(BATCH_SIZE),
  );
}

async function summarizeRange(db: Executor, range: DateRange, rowCount: SQL<number>): Promise<ExportSummary> {
  const summary = await db
    .select({ rowCount, total: TOTAL_SUM })
    .from(transactions)
    .where(matchRange(range))
    .get();
  return summary ?? { rowCount: 0, total: 0 };
}

/** `rowCount` counts the periods that have a transaction, or the transactions when `period` is omitted. */
export function getExportSummary(db: Executor, range: DateRange, period?: Period): Promise<ExportSummary> {
  return summarizeRange(db, range, period ? countDistinct(PERIOD_KEYS[period]) : count());
}

export function getJournalSummary(db: Executor, range: DateRange): Promise<ExportSummary> {
  return summarizeRange(db, range, sql<number>`coalesce(sum(${JOURNAL_ENTRY_COUNT}), 0)`);
}
