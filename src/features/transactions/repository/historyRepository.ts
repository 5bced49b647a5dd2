import { and, between, count, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PaymentMethod } from '../../../constants/enums';
import type { Language } from '../../../constants/languages';
import type { Executor } from '../../../db/database';
import type { Page } from '../../../db/paging';
import { transactions } from '../../../db/schema';
import { matchSearchText } from '../../../db/search';
import type { Transaction } from '../../../types/records';
import type { DateRange } from '../../../utils/japanTime';

export interface HistoryCriteria {
  /** Null covers all dates. */
  range: DateRange | null;
  searchQuery: string;
}

export interface PurchaseListItem extends Pick<Transaction, 'id' | 'status' | 'paymentMethod' | 'total'> {
  number: string;
  customerName: string;
  customerLanguage: Language;
  itemCount: number;
  completedAt: string;
  completedDate: string;
}

interface PurchaseTotals {
  purchaseCount: number;
  total: number;
  cashTotal: number;
  transferTotal: number;
}

export interface RangeSummary extends PurchaseTotals {
  /** Ascending by date. Days without a completed purchase are absent. */
  dailyTotals: (PurchaseTotals & { date: string })[];
}

// The nullable columns are set on every completed or voided transaction.
export const PURCHASE_LIST_COLUMNS = {
  id: transactions.id,
  status: transactions.status,
  paymentMethod: transactions.paymentMethod,
  total: transactions.total,
  number: sql<string>`${transactions.number}`,
  customerName: sql<string>`${transactions.customerName}`,
  customerLanguage: sql<Language>`${transactions.snapshot} ->> '$.customer.inputLang'`,
  itemCount: sql<number>`${transactions.itemCount}`,
  completedAt: sql<string>`${transactions.completedAt}`,
  completedDate: sql<string>`${transactions.completedDate}`,
};

function matchCriteria({ range, searchQuery }: HistoryCriteria): SQL | undefined {
  return and(
    range ? between(transactions.completedDate, range.from, range.to) : isNotNull(transactions.completedDate),
    matchSearchText(transactions.searchText, searchQuery),
  );
}

function sumPayments(method: PaymentMethod): SQL<number> {
  return sql`sum(CASE WHEN ${transactions.paymentMethod} = ${method} THEN ${transactions.total} ELSE 0 END)`;
}

/** Returns completed and voided purchases, newest first. */
export function listHistory(
  db: Executor,
  criteria: HistoryCriteria,
  page: Page,
): Promise<PurchaseListItem[]> {
  return db
    .select(PURCHASE_LIST_COLUMNS)
    .from(transactions)
    .where(matchCriteria(criteria))
    .orderBy(desc(transactions.completedDate), desc(transactions.completedAt), desc(transactions.number))
    .limit(page.limit)
    .offset(page.offset);
}

/** Returns the completed and voided purchases of `customerId`, newest first. */
export function listCustomerPurchases(
  db: Executor,
  customerId: string,
  page: Page,
): Promise<PurchaseListItem[]> {
  return db
    .select(PURCHASE_LIST_COLUMNS)
    .from(transactions)
    .where(and(eq(transactions.customerId, customerId), isNotNull(transactions.completedAt)))
    .orderBy(desc(transactions.completedAt), desc(transactions.number))
    .limit(page.limit)
    .offset(page.offset);
}

/** Totals the completed purchases in `range`, or on all dates when it is null. Voided purchases are excluded. */
export async function getRangeSummary(
  db: Executor,
  range: DateRange | null,
  searchQuery = '',
): Promise<RangeSummary> {
  const dailyTotals = await db
    .select({
      date: PURCHASE_LIST_COLUMNS.completedDate,
      purchaseCount: count(),
      total: sql<number>`sum(${transactions.total})`,
      cashTotal: sumPayments('cash'),
      transferTotal: sumPayments('transfer'),
    })
    .from(transactions)
    .where(and(matchCriteria({ range, searchQuery }), eq(transactions.status, 'completed')))
    .groupBy(transactions.completedDate)
    .orderBy(transactions.completedDate);
  const sumColumn = (column: keyof PurchaseTotals): number =>
    dailyTotals.reduce((sum, day) => sum + day[column], 0);
  return {
    purchaseCount: sumColumn('purchaseCount'),
    total: sumColumn('total'),
    cashTotal: sumColumn('cashTotal'),
    transferTotal: sumColumn('transferTotal'),
    dailyTotals,
  };
}
