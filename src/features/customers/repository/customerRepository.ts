import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import type { RecordFields } from '../../../db/editableEntities';
import type { Page } from '../../../db/paging';
import { customers, transactions } from '../../../db/schema';
import { matchSearchText } from '../../../db/search';
import { writeRecord } from '../../../db/writeRecord';
import type { Customer } from '../../../types/records';

export type CustomerChanges = Partial<Omit<RecordFields<'customer'>, 'createdAt' | 'deletedAt'>>;

export interface CustomerOverview {
  customer: Customer;
  /** Voided and unfinished purchases are excluded from `purchaseCount` and `purchaseTotal`. */
  purchaseCount: number;
  purchaseTotal: number;
}

/** Every personal field, without a value. */
export const BLANK_CUSTOMER = {
  name: '',
  kana: null,
  birthDate: null,
  occupation: '',
  address: '',
  phone: '',
  inputLang: 'ja',
  staffNote: '',
  hasStaffWarning: false,
  bankAccount: null,
  invoiceNumber: null,
} as const satisfies Required<CustomerChanges>;

/** Returns null for a customer who is deleted or has not reached this device. */
export async function findCustomer(db: Executor, customerId: string | null): Promise<Customer | null> {
  if (!customerId) return null;
  const customer = await db.select().from(customers).where(eq(customers.id, customerId)).get();
  return customer && !customer.deletedAt ? customer : null;
}

export async function getCustomerOverview(
  db: Executor,
  customerId: string,
): Promise<CustomerOverview | null> {
  const customer = await findCustomer(db, customerId);
  if (!customer) return null;
  const totals = await db
    .select({ purchaseCount: count(), purchaseTotal: sql<number | null>`sum(${transactions.total})` })
    .from(transactions)
    .where(and(eq(transactions.customerId, customerId), eq(transactions.status, 'completed')))
    .get();
  return { customer, purchaseCount: totals?.purchaseCount ?? 0, purchaseTotal: totals?.purchaseTotal ?? 0 };
}

export async function countCustomers(db: Executor): Promise<number> {
  const row = await db
    .select({ customerCount: count() })
    .from(customers)
    .where(isNull(customers.deletedAt))
    .get();
  return row?.customerCount ?? 0;
}

/** Newest first. `query` matches name, kana and phone. */
export function listCustomers(db: Executor, query: string, page: Page): Promise<Customer[]> {
  return db
    .select()
    .from(customers)
    .where(and(isNull(customers.deletedAt), matchSearchText(customers.searchText, query)))
    .orderBy(desc(customers.createdAt))
    .limit(page.limit)
    .offset(page.offset);
}

export async function createCustomer(
  context: WriteContext,
  fields: CustomerChanges & { name: string },
): Promise<string> {
  const id = context.generateId();
  const create = { ...BLANK_CUSTOMER, ...fields, createdAt: context.now.toISOString(), deletedAt: null };
  await writeRecord(context, 'customer', { id, create });
  return id;
}

export function updateCustomer(
  context: WriteContext,
  customerId: string,
  update: CustomerChanges,
): Promise<void> {
  return writeRecord(context, 'customer', { id: customerId, update });
}
