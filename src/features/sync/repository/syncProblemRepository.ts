import { and, count, desc, eq, inArray } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { markPending } from '../../../db/outbox';
import type { Page } from '../../../db/paging';
import { syncProblems } from '../../../db/schema';
import type { Change } from '../../../services/api/types';
import { CANCELLATION_CODES } from '../rules/describeProblem';
import { isEditableEntity, mergeEditableRecords, type EditableChange } from './editableRecordRepository';

export type SyncProblem = typeof syncProblems.$inferSelect;

/** Newest first. */
export function listSyncProblems(db: Executor, page: Page): Promise<SyncProblem[]> {
  return db
    .select()
    .from(syncProblems)
    .orderBy(desc(syncProblems.refusedAt), syncProblems.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function countSyncProblems(db: Executor): Promise<number> {
  const row = await db.select({ problemCount: count() }).from(syncProblems).get();
  return row?.problemCount ?? 0;
}

/** Counts the problems that report an unfinished purchase cancelled by a change from another device. */
export async function countCancellations(db: Executor): Promise<number> {
  const row = await db
    .select({ cancellationCount: count() })
    .from(syncProblems)
    .where(inArray(syncProblems.code, [...CANCELLATION_CODES]))
    .get();
  return row?.cancellationCount ?? 0;
}

export async function addSyncProblem(
  { db, now, generateId }: WriteContext,
  change: Change,
  { code, message }: Pick<SyncProblem, 'code' | 'message'>,
): Promise<void> {
  const { entity, id: recordId } = change;
  await db
    .insert(syncProblems)
    .values({ id: generateId(), entity, recordId, code, message, change, refusedAt: now.toISOString() });
}

export async function deleteRecordProblems(db: Executor, { entity, id }: Change): Promise<void> {
  await db.delete(syncProblems).where(and(eq(syncProblems.entity, entity), eq(syncProblems.recordId, id)));
}

export async function dismissSyncProblem({ db }: WriteContext, problemId: string): Promise<void> {
  await db.delete(syncProblems).where(eq(syncProblems.id, problemId));
}

/** Merges the refused content into its record, where later edits still win, and marks the record pending. */
export async function retrySyncProblem({ db }: WriteContext, problemId: string): Promise<void> {
  const [problem] = await db.delete(syncProblems).where(eq(syncProblems.id, problemId)).returning();
  if (!problem) return;
  const { entity, recordId, change } = problem;
  if (isEditableEntity(entity) && 'updatedAt' in change) {
    await mergeEditableRecords(db, entity, [change as EditableChange]);
  }
  await markPending(db, entity, recordId);
}
