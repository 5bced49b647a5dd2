import { count, eq } from 'drizzle-orm';
import { FREE_APPRAISAL_LIMIT } from '../../../constants/limits';
import type { Executor } from '../../../db/database';
import { appraisals } from '../../../db/schema';
import { getShop } from '../../settings/repository/shopRepository';

export interface PlanUsage {
  pro: boolean;
  /** Appraisals created on the free plan by any device, deleted ones included. */
  usedCount: number;
  isLimitReached: boolean;
}

export async function getPlanUsage(db: Executor): Promise<PlanUsage> {
  const { pro } = await getShop(db);
  const row = await db
    .select({ usedCount: count() })
    .from(appraisals)
    .where(eq(appraisals.countsTowardLimit, true))
    .get();
  const usedCount = row?.usedCount ?? 0;
  return { pro, usedCount, isLimitReached: !pro && usedCount >= FREE_APPRAISAL_LIMIT };
}
