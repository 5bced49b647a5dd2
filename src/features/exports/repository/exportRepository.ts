/** Reads completed transactions for export. Voided and unfinished transactions never match. */
import { and, between, count, countDistinct, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { PaymentMethod } from '../../../constants/enums';
import type { Executor } from '../../../db/database';
import { transactions } from '../../../db/schema';
import { addDays, type DateRange } from '../../../utils/japanTime';

export const BATCH_SIZE = 500;

export type Period = 'daily' | 'monthly';

export interface ExportSummary {
  rowCount: number;
  total: number;
}

export interface ExportedTransaction {
  number: string;
  completedDate: string;
  completedAt: string;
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

function matchRange({ from, to }: DateRange): SQL | undefined {
  return and(IS_COMPLETED, between(transactions.completedDate, from, to));
}

/** Calls `readBatch` with the last row of the previous batch until a batch is not full. Yields no empty batch. */
async function* iterateBatches<Row>(readBatch: (lastRow?: Row) => Promise<Row[]>): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await readBatch(rows.at(-1));
    if (rows.length > 0) yield rows;
  } while (rows.length === BATCH_SIZE);
}

function listTransactions(db: Executor, condition: SQL | undefined): Promise<ExportedTransaction[]> {
  return db
    .select({
      // These three columns are never null in a completed transaction.
      number: sql<string>`${transactions.number}`,
      completedDate: sql<string>`${transactions.completedDate}`,
      completedAt: sql<string>`${transactions.completedAt}`,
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
  return iterateBatches<ExportedTransaction>((lastRow) => {
    // A second lower bound would let SQLite start each batch at `range.from`.
    const { completedDate = range.from, completedAt = '', number = '' } = lastRow ?? {};
    const isAfterCursor = sql`(${SORT_KEY}) > (${completedDate}, ${completedAt}, ${number})`;
    return listTransactions(db, and(isAfterCursor, lte(transactions.completedDate, range.to)));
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

/** `rowCount` counts the periods that have a transaction, or the transactions when `period` is omitted. */
export async function getExportSummary(
  db: Executor,
  range: DateRange,
  period?: Period,
): Promise<ExportSummary> {
  const summary = await db
    .select({ rowCount: period ? countDistinct(PERIOD_KEYS[period]) : count(), total: TOTAL_SUM })
    .from(transactions)
    .where(matchRange(range))
    .get();
  return summary ?? { rowCount: 0, total: 0 };
}
