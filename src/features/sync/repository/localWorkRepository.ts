/** Reconciles the records that never leave this device with changes from other devices. */
import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { matchIds } from '../../../db/matchIds';
import { appraisals, customers, syncProblems, transactions, verificationDrafts } from '../../../db/schema';
import { cancelTransaction } from '../../purchase/repository/transactionRepository';
import { readChanges } from './readChanges';
import { addSyncProblem } from './syncProblemRepository';

/** Deletes the copies of personal data that refer to the erased customers. */
export async function eraseCustomerData(db: Executor, customerIds: string[]): Promise<void> {
  if (customerIds.length === 0) return;
  const erasedIds = db
    .select({ id: customers.id })
    .from(customers)
    .where(and(matchIds(customers.id, customerIds), isNotNull(customers.deletedAt)));
  await db.delete(verificationDrafts).where(sql`${verificationDrafts.customerId} IN ${erasedIds}`);
  await db
    .delete(syncProblems)
    .where(and(eq(syncProblems.entity, 'customer'), sql`${syncProblems.recordId} IN ${erasedIds}`));
}

/**
 * Cancels each unfinished transaction that can no longer be completed, because its appraisal was purchased or
 * deleted, or its customer erased. Each cancellation is listed as a sync problem of the appraisal.
 */
export async function cancelObsoleteTransactions(context: WriteContext): Promise<void> {
  const { db } = context;
  const rows = await db
    .select({
      transactionId: transactions.id,
      appraisalId: appraisals.id,
      hasPurchase: appraisals.hasPurchase,
      deletedAt: appraisals.deletedAt,
    })
    .from(transactions)
    .innerJoin(appraisals, eq(appraisals.id, transactions.appraisalId))
    .leftJoin(customers, eq(customers.id, transactions.customerId))
    .where(
      and(
        // Unlike `completedAt`, `completedDate` is the first column of an index.
        isNull(transactions.completedDate),
        or(eq(appraisals.hasPurchase, true), isNotNull(appraisals.deletedAt), isNotNull(customers.deletedAt)),
      ),
    );
  for (const { transactionId, appraisalId, hasPurchase, deletedAt } of rows) {
    if (deletedAt) await db.delete(transactions).where(eq(transactions.id, transactionId));
    else await cancelTransaction(context, appraisalId);
    const code = hasPurchase ? 'purchased_elsewhere' : 'deleted_elsewhere';
    const message = `Unfinished transaction ${transactionId} was cancelled: ${code}`;
    for (const change of await readChanges(db, 'appraisal', [appraisalId])) {
      await addSyncProblem(context, change, { code, message });
    }
  }
}
