/** The unfinished transaction of an appraisal. It stays on this device until completion, so no write is synced. */
import { and, eq, isNull } from 'drizzle-orm';
import type { SignatureSkipReason } from '../../../constants/enums';
import type { Executor, WriteContext } from '../../../db/database';
import { idVerifications, transactions, verificationDrafts } from '../../../db/schema';
import type { ConsentRecord, VerificationFields } from '../../../types/purchase';
import type { Customer, IdVerification, Shop, Transaction } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import {
  changeAppraisalStatus,
  getAppraisal,
  getAppraisalDetail,
  type AppraisalDetail,
} from '../../appraisals/repository/appraisalRepository';
import { assertPurchasable } from '../../appraisals/rules/appraisalStatus';
import { findCustomer, updateCustomer } from '../../customers/repository/customerRepository';
import { getShop } from '../../settings/repository/shopRepository';
import { allowsDocumentNumber } from '../rules/identityDocument';

export interface UnfinishedPurchase extends AppraisalDetail {
  customer: Customer;
  shop: Shop;
  transaction: Transaction;
  verification: IdVerification;
}

export type SignatureResult = { signaturePng: string } | { skipReason: SignatureSkipReason };

export function findUnfinishedTransaction(
  db: Executor,
  appraisalId: string,
): Promise<Transaction | undefined> {
  return db
    .select()
    .from(transactions)
    .where(and(eq(transactions.appraisalId, appraisalId), isNull(transactions.completedAt)))
    .get();
}

function findVerification(db: Executor, transactionId: string): Promise<IdVerification | undefined> {
  return db.select().from(idVerifications).where(eq(idVerifications.transactionId, transactionId)).get();
}

export async function getUnfinishedPurchase(db: Executor, appraisalId: string): Promise<UnfinishedPurchase> {
  const transaction = await findUnfinishedTransaction(db, appraisalId);
  const verification = transaction && (await findVerification(db, transaction.id));
  if (!transaction || !verification) {
    throw new AppError(
      `Appraisal ${appraisalId} has no verified, unfinished transaction`,
      'errors.statusChanged',
    );
  }
  const customer = await findCustomer(db, transaction.customerId);
  if (!customer) throw new AppError(`Customer ${transaction.customerId} is deleted`, 'errors.recordDeleted');
  return {
    ...(await getAppraisalDetail(db, appraisalId)),
    customer,
    shop: await getShop(db),
    transaction,
    verification,
  };
}

/** Ends the Customer step: creates the transaction for the appraisal's customer and converts the appraisal. */
export async function startTransaction(
  context: WriteContext,
  appraisalId: string,
  verification: VerificationFields,
): Promise<void> {
  const { db, generateId } = context;
  const { appraisal, customer, activeLines } = await getAppraisalDetail(db, appraisalId);
  if (!customer) throw new AppError(`Appraisal ${appraisalId} has no customer`, 'errors.customerRequired');
  assertPurchasable(activeLines);
  await changeAppraisalStatus(context, appraisalId, 'converted');

  const transactionId = generateId();
  await db
    .delete(transactions)
    .where(and(eq(transactions.appraisalId, appraisalId), isNull(transactions.completedAt)));
  await db.insert(transactions).values({
    id: transactionId,
    appraisalId,
    customerId: customer.id,
    status: 'consenting',
    docLang: appraisal.docLang,
    paymentMethod: 'cash',
    total: appraisal.total,
    signatureSkipped: false,
    replacesTransactionId: appraisal.replacesTransactionId,
  });
  const docNumberLast4 = allowsDocumentNumber(verification.docType) ? verification.docNumberLast4 : null;
  await db
    .insert(idVerifications)
    .values({ ...verification, docNumberLast4, id: generateId(), transactionId });
  await db.delete(verificationDrafts).where(eq(verificationDrafts.appraisalId, appraisalId));
}

/** Stores `consent`, which is what the screen showed to the seller, and sets the status to consented. */
export async function recordConsent(
  context: WriteContext,
  appraisalId: string,
  consent: ConsentRecord,
  signature: SignatureResult,
): Promise<void> {
  const { transaction } = await getUnfinishedPurchase(context.db, appraisalId);
  const isSkipped = 'skipReason' in signature;
  await updateCustomer(context, transaction.customerId, { invoiceNumber: consent.invoiceNumber });
  await context.db
    .update(transactions)
    .set({
      status: 'consented',
      consent,
      consentedAt: context.now.toISOString(),
      signaturePng: isSkipped ? null : signature.signaturePng,
      signatureSkipped: isSkipped,
      signatureSkipReason: isSkipped ? signature.skipReason : null,
    })
    .where(eq(transactions.id, transaction.id));
}

/** Removes the unfinished transaction, if this device holds one, and returns the appraisal to quoted. */
export async function cancelTransaction(context: WriteContext, appraisalId: string): Promise<void> {
  const transaction = await findUnfinishedTransaction(context.db, appraisalId);
  if (transaction) await context.db.delete(transactions).where(eq(transactions.id, transaction.id));
  const { status, hasPurchase } = await getAppraisal(context.db, appraisalId);
  if (status === 'converted' && !hasPurchase) await changeAppraisalStatus(context, appraisalId, 'quoted');
}

/** Like `cancelTransaction`, but keeps the identity check for the next attempt. */
export async function suspendTransaction(context: WriteContext, appraisalId: string): Promise<void> {
  const { transaction, verification } = await getUnfinishedPurchase(context.db, appraisalId);
  const { id: _id, transactionId: _transactionId, ...fields } = verification;
  await context.db
    .insert(verificationDrafts)
    .values({ appraisalId, customerId: transaction.customerId, fields });
  await cancelTransaction(context, appraisalId);
}
