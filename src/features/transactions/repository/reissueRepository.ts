import { and, eq, isNotNull } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { getPurchase } from '../../../db/purchases';
import { appraisals, transactions } from '../../../db/schema';
import type { Purchase } from '../../../types/purchase';
import { AppError } from '../../../utils/AppError';
import type { AppraisalProgress } from '../../appraisals/repository/appraisalListRepository';
import { createAppraisal } from '../../appraisals/repository/appraisalRepository';
import { addLine } from '../../appraisals/repository/lineRepository';
import { toLineContent } from '../../purchase/rules/completionChecks';
import { PURCHASE_LIST_COLUMNS, type PurchaseListItem } from './historyRepository';

interface ReissueLinks {
  /** The voided purchase that this one replaces. */
  originals: PurchaseListItem[];
  /** Several exist when devices reissued the same purchase while offline. */
  replacements: PurchaseListItem[];
  /** The other completed purchases that replace the same original. Empty once this one is voided. */
  duplicates: PurchaseListItem[];
  /** The corrected appraisal, until it is completed or deleted. */
  openAppraisal: AppraisalProgress | null;
}

async function findOpenAppraisal(db: Executor, transactionId: string): Promise<AppraisalProgress | null> {
  const rows = await db
    .select({
      id: appraisals.id,
      status: appraisals.status,
      transactionStatus: transactions.status,
      hasPurchase: appraisals.hasPurchase,
      deletedAt: appraisals.deletedAt,
    })
    .from(appraisals)
    .leftJoin(transactions, eq(transactions.appraisalId, appraisals.id))
    .where(eq(appraisals.replacesTransactionId, transactionId))
    .orderBy(appraisals.createdAt);
  // A condition on hasPurchase and deletedAt would make SQLite prefer the less selective appraisals_by_status.
  return rows.find((row) => !row.hasPurchase && row.deletedAt === null) ?? null;
}

function listReplacements(db: Executor, transactionId: string): Promise<PurchaseListItem[]> {
  return db
    .select(PURCHASE_LIST_COLUMNS)
    .from(appraisals)
    .innerJoin(transactions, eq(transactions.appraisalId, appraisals.id))
    .where(and(eq(appraisals.replacesTransactionId, transactionId), isNotNull(transactions.completedAt)))
    .orderBy(transactions.completedAt);
}

export async function getReissueLinks(db: Executor, purchase: Purchase): Promise<ReissueLinks> {
  const originalId = purchase.replacesTransactionId;
  const siblings = originalId ? await listReplacements(db, originalId) : [];
  const completedSiblings = siblings.filter(({ status }) => status === 'completed');
  const isCompleted = completedSiblings.some(({ id }) => id === purchase.id);
  return {
    originals: originalId
      ? await db.select(PURCHASE_LIST_COLUMNS).from(transactions).where(eq(transactions.id, originalId))
      : [],
    replacements: await listReplacements(db, purchase.id),
    duplicates: isCompleted ? completedSiblings.filter(({ id }) => id !== purchase.id) : [],
    openAppraisal: await findOpenAppraisal(db, purchase.id),
  };
}

/** Returns the open corrected appraisal of a voided purchase, and creates it from the snapshot if none exists. */
export async function reissuePurchase(
  context: WriteContext,
  transactionId: string,
): Promise<AppraisalProgress> {
  const purchase = await getPurchase(context.db, transactionId);
  if (!purchase.void)
    throw new AppError(`Transaction ${transactionId} is not voided`, 'errors.statusChanged');
  const { replacements, openAppraisal } = await getReissueLinks(context.db, purchase);
  if (replacements.length > 0)
    throw new AppError(`Transaction ${transactionId} is already replaced`, 'errors.statusChanged');
  if (openAppraisal) return openAppraisal;

  const id = await createAppraisal(context, {
    customerId: purchase.customerId,
    docLang: purchase.docLang,
    replacesTransactionId: transactionId,
  });
  for (const line of purchase.snapshot.lines)
    await addLine(context, id, { ...toLineContent(line), photoUris: line.photoUris, withdrawn: false });
  return { id, status: 'draft', transactionStatus: null };
}
