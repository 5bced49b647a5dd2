import { and, desc, eq, isNotNull, max, sql } from 'drizzle-orm';
import type { DocumentType } from '../../../constants/enums';
import type { Executor } from '../../../db/database';
import { matchIds } from '../../../db/matchIds';
import { FIRST_PAGE } from '../../../db/paging';
import { customers, idVerifications, transactions } from '../../../db/schema';
import { matchSearchText } from '../../../db/search';
import type { Customer } from '../../../types/records';
import { listCustomers } from './customerRepository';

/** Bounds the scan for recent sellers, whatever the size of the ledger. */
const RECENT_PURCHASE_COUNT = 200;

export interface Visit {
  completedAt: string;
  docType: DocumentType;
}

export interface Seller {
  customer: Customer;
  lastVisit: Visit | null;
}

/** Returns the visits by customer id. A voided purchase counts, because the seller came and showed a document. */
async function getLastVisits(db: Executor, customerIds: string[]): Promise<Map<string, Visit>> {
  // SQLite takes the other columns of a group from the row that holds its max().
  const rows = await db
    .select({
      customerId: transactions.customerId,
      completedAt: max(transactions.completedAt).mapWith(String),
      docType: idVerifications.docType,
    })
    .from(transactions)
    .innerJoin(idVerifications, eq(idVerifications.transactionId, transactions.id))
    .where(and(matchIds(transactions.customerId, customerIds), isNotNull(transactions.completedAt)))
    .groupBy(transactions.customerId);
  return new Map(rows.map(({ customerId, ...visit }) => [customerId, visit]));
}

export async function findLastVisit(db: Executor, customerId: string): Promise<Visit | null> {
  return (await getLastVisits(db, [customerId])).get(customerId) ?? null;
}

async function attachLastVisits(db: Executor, rows: Customer[]): Promise<Seller[]> {
  const visits = await getLastVisits(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map((customer) => ({ customer, lastVisit: visits.get(customer.id) ?? null }));
}

async function listRecentCustomers(db: Executor, query: string, limit: number): Promise<Customer[]> {
  const recentPurchases = db
    .select({ customerId: transactions.customerId, completedAt: transactions.completedAt })
    .from(transactions)
    .where(isNotNull(transactions.completedDate))
    .orderBy(desc(transactions.completedDate), desc(transactions.completedAt))
    .limit(RECENT_PURCHASE_COUNT)
    .as('recent_purchases');
  // CROSS JOIN makes SQLite read the purchases first, instead of scanning every customer.
  const rows = await db
    .select({ customer: customers })
    .from(recentPurchases)
    .crossJoin(customers)
    .where(
      and(
        eq(customers.id, recentPurchases.customerId),
        sql`+${customers.deletedAt} IS NULL`,
        matchSearchText(customers.searchText, query),
      ),
    )
    .groupBy(recentPurchases.customerId)
    .orderBy(desc(sql`max(${recentPurchases.completedAt})`))
    .limit(limit);
  return rows.map((row) => row.customer);
}

/** Ordered by last visit, newest first. */
export async function listRecentSellers(db: Executor, limit: number): Promise<Seller[]> {
  return attachLastVisits(db, await listRecentCustomers(db, '', limit));
}

/** Returns one page of the customers who match `query`: recent sellers, then the newest others. */
export async function searchSellers(db: Executor, query: string): Promise<Seller[]> {
  const recentCustomers = await listRecentCustomers(db, query, FIRST_PAGE.limit);
  const recentIds = new Set(recentCustomers.map(({ id }) => id));
  const otherCustomers = (await listCustomers(db, query, FIRST_PAGE)).filter(({ id }) => !recentIds.has(id));
  return attachLastVisits(db, [...recentCustomers, ...otherCustomers].slice(0, FIRST_PAGE.limit));
}
