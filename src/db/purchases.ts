/** Storage of completed purchases. `write…` functions are local changes and mark the outbox. */
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Purchase, PurchaseVoid, StoredPurchase } from '../types/purchase';
import type { IdVerification, Transaction } from '../types/records';
import { AppError } from '../utils/AppError';
import type { Executor, WriteContext } from './database';
import { insertRows } from './insertRows';
import { markPending } from './outbox';
import { buildLedgerEntries, buildTransactionRow } from './purchaseRows';
import { idVerifications, ledgerEntries, transactions } from './schema';

/** Inserts transactions with their verifications and ledger entries. Stored purchases are skipped. */
export async function insertPurchases(db: Executor, purchases: Purchase[]): Promise<void> {
  const verifications = purchases.map(({ id, verification }) => ({ ...verification, transactionId: id }));
  await insertRows(db, transactions, purchases.map(buildTransactionRow));
  await insertRows(db, idVerifications, verifications);
  await insertRows(db, ledgerEntries, purchases.flatMap(buildLedgerEntries));
}

/** Replaces the unfinished transaction that has the same id, if there is one, with `purchase`. */
export async function writePurchase({ db }: WriteContext, purchase: Purchase): Promise<void> {
  await db
    .delete(transactions)
    .where(and(eq(transactions.id, purchase.id), isNull(transactions.completedAt)));
  await insertPurchases(db, [purchase]);
  await markPending(db, 'purchase', purchase.id);
}

/** Voids a completed transaction; a trigger marks its ledger entries. An earlier void stands. */
export async function applyVoid(
  db: Executor,
  transactionId: string,
  purchaseVoid: PurchaseVoid,
): Promise<void> {
  await db
    .update(transactions)
    .set({ status: 'voided', voidReason: purchaseVoid.voidReason, voidedAt: purchaseVoid.voidedAt })
    .where(and(eq(transactions.id, transactionId), eq(transactions.status, 'completed')));
}

export async function writeVoid(
  { db, now }: WriteContext,
  transactionId: string,
  voidReason: string,
): Promise<void> {
  await applyVoid(db, transactionId, { voidReason, voidedAt: now.toISOString() });
  await markPending(db, 'void', transactionId);
}

function toStoredPurchase(
  row: Transaction,
  { transactionId: _id, ...verification }: IdVerification,
): StoredPurchase {
  const { number, consentedAt, completedAt, snapshot, voidReason, voidedAt } = row;
  if (!number || !consentedAt || !completedAt || !snapshot) {
    throw new Error(`Completed transaction ${row.id} lacks number, consentedAt, completedAt or snapshot`);
  }
  return {
    id: row.id,
    number,
    appraisalId: row.appraisalId,
    customerId: row.customerId,
    docLang: row.docLang,
    paymentMethod: row.paymentMethod,
    total: row.total,
    signaturePng: row.signaturePng,
    signatureSkipped: row.signatureSkipped,
    signatureSkipReason: row.signatureSkipReason,
    consentedAt,
    completedAt,
    transactionPurpose: row.transactionPurpose,
    replacesTransactionId: row.replacesTransactionId,
    verification,
    snapshot,
    void: voidReason && voidedAt ? { voidReason, voidedAt } : null,
  };
}

/** Returns the completed and voided purchases that match `condition` on the transactions table. */
export async function listPurchases(db: Executor, condition: SQL): Promise<StoredPurchase[]> {
  const rows = await db
    .select()
    .from(transactions)
    .innerJoin(idVerifications, eq(idVerifications.transactionId, transactions.id))
    .where(and(isNotNull(transactions.completedAt), condition));
  return rows.map((row) => toStoredPurchase(row.transactions, row.id_verifications));
}

export async function getPurchase(db: Executor, transactionId: string): Promise<StoredPurchase> {
  const [purchase] = await listPurchases(db, eq(transactions.id, transactionId));
  if (!purchase)
    throw new AppError(`No completed transaction has id ${transactionId}`, 'errors.recordNotFound');
  return purchase;
}
