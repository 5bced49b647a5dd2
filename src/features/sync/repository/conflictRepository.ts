import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../../db/database';
import { duplicatedAppraisals, transactions } from '../../../db/schema';
import {
  PURCHASE_LIST_COLUMNS,
  type PurchaseListItem,
} from '../../transactions/repository/historyRepository';

/** Returns the completed purchases of each appraisal that has several, oldest first within each group. */
export async function listDuplicatePurchases(db: Executor): Promise<PurchaseListItem[][]> {
  const rows = await db
    .select({ ...PURCHASE_LIST_COLUMNS, appraisalId: transactions.appraisalId })
    .from(transactions)
    .where(
      and(
        inArray(transactions.appraisalId, db.select().from(duplicatedAppraisals)),
        eq(transactions.status, 'completed'),
      ),
    )
    .orderBy(transactions.completedAt, transactions.number);
  const groups = new Map<string, PurchaseListItem[]>();
  for (const { appraisalId, ...purchase } of rows) {
    groups.set(appraisalId, [...(groups.get(appraisalId) ?? []), purchase]);
  }
  return [...groups.values()].filter((purchases) => purchases.length > 1);
}
