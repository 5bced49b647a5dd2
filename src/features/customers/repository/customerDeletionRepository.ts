import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { appraisals, transactions, verificationDrafts } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import { AppError } from '../../../utils/AppError';
import { BLANK_CUSTOMER } from './customerRepository';

/** Throws when the customer has a completed, voided or unfinished transaction. */
export async function assertCustomerDeletable(db: Executor, customerId: string): Promise<void> {
  // Null sorts last in descending order, so a completed transaction precedes an unfinished one.
  const [transaction] = await db
    .select({ completedAt: transactions.completedAt })
    .from(transactions)
    .where(eq(transactions.customerId, customerId))
    .orderBy(desc(transactions.completedAt))
    .limit(1);
  if (transaction?.completedAt) {
    throw new AppError(`Customer ${customerId} has ledger entries`, 'customers.delete.referencedByLedger');
  }

  // An unfinished transaction on another device is visible only as a converted appraisal.
  const [convertedAppraisal] = await db
    .select({ id: appraisals.id })
    .from(appraisals)
    .where(
      and(
        eq(appraisals.hasPurchase, false),
        isNull(appraisals.deletedAt),
        eq(appraisals.status, 'converted'),
        eq(appraisals.customerId, customerId),
      ),
    )
    .limit(1);
  if (transaction || convertedAppraisal) {
    throw new AppError(
      `Customer ${customerId} has an unfinished transaction`,
      'customers.delete.purchaseInProgress',
    );
  }
}

/** Erases the personal fields and verification drafts, and leaves a tombstone. */
export async function deleteCustomer(context: WriteContext, customerId: string): Promise<void> {
  await assertCustomerDeletable(context.db, customerId);
  await context.db.delete(verificationDrafts).where(eq(verificationDrafts.customerId, customerId));
  await writeRecord(context, 'customer', {
    id: customerId,
    update: { ...BLANK_CUSTOMER, deletedAt: context.now.toISOString() },
  });
}
