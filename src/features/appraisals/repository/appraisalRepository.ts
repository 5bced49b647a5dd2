import { and, eq, isNull } from 'drizzle-orm';
import type { AppraisalStatus } from '../../../constants/enums';
import { QUOTE_VALIDITY_DAYS } from '../../../constants/limits';
import type { Executor, WriteContext } from '../../../db/database';
import { getInstallation, issueNumber } from '../../../db/installation';
import { appraisals, itemLines, verificationDrafts } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import type { Appraisal, Customer, ItemLine } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import { addDays, toJapanDate } from '../../../utils/japanTime';
import { findCustomer } from '../../customers/repository/customerRepository';
import { getShop } from '../../settings/repository/shopRepository';
import {
  assertEditable,
  assertPurchasable,
  assertTransition,
  isQuoteExpired,
} from '../rules/appraisalStatus';
import { getPlanUsage } from './freeLimitRepository';

export interface AppraisalDetail {
  appraisal: Appraisal;
  customer: Customer | null;
  /** Every line, in order. */
  lines: ItemLine[];
  /** The lines that the shop buys: those not withdrawn. */
  activeLines: ItemLine[];
}

export type AppraisalChanges = Partial<
  Pick<Appraisal, 'customerId' | 'note' | 'docLang' | 'quoteValidUntil'>
>;

export async function getAppraisal(db: Executor, appraisalId: string): Promise<Appraisal> {
  const appraisal = await db.select().from(appraisals).where(eq(appraisals.id, appraisalId)).get();
  if (!appraisal) throw new AppError(`No appraisal has id ${appraisalId}`, 'errors.recordNotFound');
  if (appraisal.deletedAt) throw new AppError(`Appraisal ${appraisalId} is deleted`, 'errors.recordDeleted');
  return appraisal;
}

export async function getAppraisalDetail(db: Executor, appraisalId: string): Promise<AppraisalDetail> {
  const appraisal = await getAppraisal(db, appraisalId);
  const lines = await db
    .select()
    .from(itemLines)
    .where(and(eq(itemLines.appraisalId, appraisalId), isNull(itemLines.deletedAt)))
    .orderBy(itemLines.lineIndex, itemLines.id);
  const customer = await findCustomer(db, appraisal.customerId);
  return { appraisal, customer, lines, activeLines: lines.filter((line) => !line.withdrawn) };
}

/** Creates an empty draft, which uses a free slot unless the shop has Pro. */
export async function createAppraisal(
  context: WriteContext,
  fields: AppraisalChanges & Partial<Pick<Appraisal, 'replacesTransactionId'>> = {},
): Promise<string> {
  const { pro, usedCount, isLimitReached } = await getPlanUsage(context.db);
  if (isLimitReached)
    throw new AppError(`usedCount ${usedCount} has reached the free limit`, 'errors.freeLimitReached');
  const id = context.generateId();
  await writeRecord(context, 'appraisal', {
    id,
    create: {
      number: await issueNumber(context, 'A'),
      status: 'draft',
      customerId: null,
      note: '',
      docLang: (await getShop(context.db)).docLang,
      quoteValidUntil: null,
      replacesTransactionId: null,
      deviceId: (await getInstallation(context.db)).id,
      countsTowardLimit: !pro,
      createdAt: context.now.toISOString(),
      deletedAt: null,
      ...fields,
    },
  });
  return id;
}

export async function updateAppraisal(
  context: WriteContext,
  appraisalId: string,
  update: AppraisalChanges,
): Promise<void> {
  assertEditable(await getAppraisal(context.db, appraisalId));
  await writeRecord(context, 'appraisal', { id: appraisalId, update });
}

export async function changeAppraisalStatus(
  context: WriteContext,
  appraisalId: string,
  status: AppraisalStatus,
): Promise<void> {
  assertTransition(await getAppraisal(context.db, appraisalId), status);
  await writeRecord(context, 'appraisal', { id: appraisalId, update: { status } });
}

/** Sets the status to quoted. A validity date that has not passed is kept. */
export async function issueQuote(context: WriteContext, appraisalId: string): Promise<void> {
  const { appraisal, activeLines } = await getAppraisalDetail(context.db, appraisalId);
  assertEditable(appraisal);
  assertPurchasable(activeLines);
  const today = toJapanDate(context.now);
  const isCurrent = appraisal.quoteValidUntil !== null && !isQuoteExpired(appraisal.quoteValidUntil, today);
  const quoteValidUntil = isCurrent ? appraisal.quoteValidUntil : addDays(today, QUOTE_VALIDITY_DAYS);
  await writeRecord(context, 'appraisal', { id: appraisalId, update: { status: 'quoted', quoteValidUntil } });
}

/** Leaves a tombstone, which still counts toward the free limit. */
export async function deleteAppraisal(context: WriteContext, appraisalId: string): Promise<void> {
  const { status, hasPurchase } = await getAppraisal(context.db, appraisalId);
  if (hasPurchase || status === 'converted') {
    throw new AppError(`Cannot delete converted appraisal ${appraisalId}`, 'errors.appraisalLocked');
  }
  await context.db.delete(verificationDrafts).where(eq(verificationDrafts.appraisalId, appraisalId));
  await writeRecord(context, 'appraisal', {
    id: appraisalId,
    update: { note: '', deletedAt: context.now.toISOString() },
  });
}
