import { and, asc, eq, isNull, lte, ne } from 'drizzle-orm';
import type { Language } from '../../../constants/languages';
import type { Executor, WriteContext } from '../../../db/database';
import { appraisals, customers, transactions, verificationDrafts } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import type { Customer } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import { normalizeSearchText } from '../../../utils/searchText';
import { getMergedFields } from '../rules/customerMerge';
import { deleteCustomer } from './customerDeletionRepository';
import { findCustomer, updateCustomer } from './customerRepository';

/** Returns the earlier customers with the same folded name and birth date. Empty once `customerId` has a transaction. */
export async function listMatchingCustomers(db: Executor, customerId: string): Promise<Customer[]> {
  const customer = await findCustomer(db, customerId);
  if (!customer?.birthDate) return [];
  const [transaction] = await db
    .select({ id: transactions.id })
    .from(transactions)
    .where(eq(transactions.customerId, customerId))
    .limit(1);
  if (transaction) return [];

  // A deleted customer has no birth date. A condition on `deletedAt` would select the slower index.
  const candidates = await db
    .select()
    .from(customers)
    .where(
      and(
        eq(customers.birthDate, customer.birthDate),
        ne(customers.id, customerId),
        lte(customers.createdAt, customer.createdAt),
      ),
    )
    .orderBy(asc(customers.createdAt));
  const foldedName = normalizeSearchText(customer.name);
  return candidates.filter(({ name, deletedAt }) => !deletedAt && normalizeSearchText(name) === foldedName);
}

/**
 * Moves the details, open appraisals and verification drafts of `duplicateId` to `existingId`,
 * and erases the duplicate.
 */
export async function mergeCustomer(
  context: WriteContext,
  duplicateId: string,
  existingId: string,
  defaultLanguage: Language,
): Promise<void> {
  const duplicate = await findCustomer(context.db, duplicateId);
  const existing = await findCustomer(context.db, existingId);
  if (!duplicate || !existing || duplicateId === existingId) {
    throw new AppError(
      `Cannot merge customer ${duplicateId} into ${existingId}: expected two distinct stored customers`,
      'errors.recordDeleted',
    );
  }
  await context.db
    .update(verificationDrafts)
    .set({ customerId: existingId })
    .where(eq(verificationDrafts.customerId, duplicateId));
  await deleteCustomer(context, duplicateId);
  await updateCustomer(context, existingId, getMergedFields(duplicate, existing, defaultLanguage));
  const openAppraisals = await context.db
    .select({ id: appraisals.id })
    .from(appraisals)
    .where(
      and(
        eq(appraisals.hasPurchase, false),
        isNull(appraisals.deletedAt),
        eq(appraisals.customerId, duplicateId),
      ),
    );
  for (const { id } of openAppraisals) {
    await writeRecord(context, 'appraisal', { id, update: { customerId: existingId } });
  }
}
