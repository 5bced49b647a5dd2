import { and, count, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { AppraisalStatus, TransactionStatus } from '../../../constants/enums';
import type { Language } from '../../../constants/languages';
import type { Executor } from '../../../db/database';
import type { Page } from '../../../db/paging';
import { appraisals, customers, itemLines, transactions } from '../../../db/schema';
import { matchEveryWord, matchSearchText } from '../../../db/search';
import type { Appraisal, ItemLine } from '../../../types/records';

export const APPRAISAL_FILTERS = ['open', 'draft', 'quoted', 'declined'] as const;
export type AppraisalFilter = (typeof APPRAISAL_FILTERS)[number];

const OPEN_STATUSES: AppraisalStatus[] = ['converted', 'draft', 'quoted'];

export interface AppraisalCriteria {
  filter: AppraisalFilter;
  searchQuery: string;
}

export interface AppraisalListRow extends Pick<
  Appraisal,
  'id' | 'number' | 'status' | 'total' | 'quoteValidUntil'
> {
  customerName: string | null;
  customerLanguage: Language | null;
  /** Null unless this device holds the appraisal's unfinished transaction. */
  transactionStatus: TransactionStatus | null;
  activeLines: Pick<ItemLine, 'name' | 'category' | 'quantity'>[];
}

/** Determines the step at which an appraisal resumes. */
export type AppraisalProgress = Pick<AppraisalListRow, 'id' | 'status' | 'transactionStatus'>;

export interface DailyTotal {
  purchaseCount: number;
  total: number;
}

/** Matches the number, the customer, and the names and serial numbers of the lines. */
function matchAppraisal(word: string): SQL | undefined {
  return or(
    matchSearchText(sql`replace(${appraisals.number}, '-', '')`, word),
    // One scan of the customers' index costs less than a lookup for each appraisal.
    sql`+${appraisals.customerId} IN (
      SELECT id FROM customers AS seller WHERE deleted_at IS NULL AND ${matchSearchText(sql`seller.search_text`, word)}
    )`,
    sql`EXISTS (
      SELECT 1 FROM ${itemLines} WHERE ${itemLines.appraisalId} = ${appraisals.id}
        AND ${itemLines.deletedAt} IS NULL AND ${matchSearchText(itemLines.searchText, word)}
    )`,
  );
}

/** Lists appraisals that have no purchase, newest first. The `open` filter sorts converted ones before the rest. */
export async function listAppraisals(
  db: Executor,
  { filter, searchQuery }: AppraisalCriteria,
  page: Page,
): Promise<AppraisalListRow[]> {
  const isOpenFilter = filter === 'open';
  const rows = await db
    .select({
      id: appraisals.id,
      number: appraisals.number,
      status: appraisals.status,
      total: appraisals.total,
      quoteValidUntil: appraisals.quoteValidUntil,
      customerName: customers.name,
      customerLanguage: customers.inputLang,
      transactionStatus: transactions.status,
    })
    .from(appraisals)
    .leftJoin(customers, and(eq(customers.id, appraisals.customerId), isNull(customers.deletedAt)))
    .leftJoin(transactions, eq(transactions.appraisalId, appraisals.id))
    .where(
      and(
        eq(appraisals.hasPurchase, false),
        isNull(appraisals.deletedAt),
        inArray(appraisals.status, isOpenFilter ? OPEN_STATUSES : [filter]),
        matchEveryWord(searchQuery, matchAppraisal),
      ),
    )
    .orderBy(
      ...(isOpenFilter ? [desc(eq(appraisals.status, 'converted'))] : []),
      desc(appraisals.createdAt),
      desc(appraisals.number),
    )
    .limit(page.limit)
    .offset(page.offset);

  const { appraisalId, name, category, quantity } = itemLines;
  const appraisalIds = rows.map((row) => row.id);
  const lines = await db
    .select({ appraisalId, name, category, quantity })
    .from(itemLines)
    .where(
      and(inArray(appraisalId, appraisalIds), isNull(itemLines.deletedAt), eq(itemLines.withdrawn, false)),
    )
    .orderBy(appraisalId, itemLines.lineIndex);
  return rows.map((row) => ({ ...row, activeLines: lines.filter((line) => line.appraisalId === row.id) }));
}

/** Counts and sums the purchases completed on `date`, excluding voided ones. */
export async function getDailyTotal(db: Executor, date: string): Promise<DailyTotal> {
  const row = await db
    .select({ purchaseCount: count(), total: sql<number>`coalesce(sum(${transactions.total}), 0)` })
    .from(transactions)
    .where(and(eq(transactions.completedDate, date), eq(transactions.status, 'completed')))
    .get();
  return row ?? { purchaseCount: 0, total: 0 };
}
