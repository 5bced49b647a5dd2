import type { WriteContext } from '../../../db/database';
import { getNewestTimestampMs } from '../../../db/fieldTimestamps';
import type { Change, Refusal } from '../../../services/api/types';
import { getChangeKey } from '../rules/change';
import { advanceLogicalClock, isFutureTimestamp, lowerFutureTimestamps } from './clockRepository';
import { isEditableEntity, replaceEditableRecords, type EditableChange } from './editableRecordRepository';
import { clearOutboxEntries, findOutboxEntry, type PushBatch } from './outboxRepository';
import { addSyncProblem, deleteRecordProblems } from './syncProblemRepository';

async function moveToSyncProblems(context: WriteContext, change: Change, refusal: Refusal): Promise<void> {
  const { db } = context;
  if (isEditableEntity(change.entity) && refusal.record?.id === change.id) {
    const record = refusal.record as EditableChange;
    await replaceEditableRecords(db, change.entity, [record]);
    await advanceLogicalClock(db, getNewestTimestampMs(record.updatedAt));
  } else {
    // The local record is kept, so `change` supersedes its earlier refused versions.
    await deleteRecordProblems(db, change);
  }
  await addSyncProblem(context, change, refusal);
}

/**
 * Moves the refused changes of `batch` from the outbox to the sync problems, except those that a retry can
 * deliver. Throws when `refusals` names no change of `batch`, because a retry would then be refused again.
 */
export async function applyRefusals(
  context: WriteContext,
  batch: PushBatch,
  refusals: Refusal[],
  serverTimeMs: number,
): Promise<void> {
  const { db } = context;
  const refusalsByKey = new Map(refusals.map((refusal) => [getChangeKey(refusal), refusal]));
  const revisionsByKey = new Map(
    batch.entries.map(({ entity, recordId, revision }) => [getChangeKey({ entity, id: recordId }), revision]),
  );
  if (!batch.changes.some((change) => refusalsByKey.has(getChangeKey(change)))) {
    throw new Error(`None of the ${refusals.length} refusals names a change of the batch`);
  }

  let hasFutureTimestamp = false;
  for (const change of batch.changes) {
    const refusal = refusalsByKey.get(getChangeKey(change));
    if (!refusal) continue;
    const timestamps = Object.values(change.updatedAt ?? {});
    if (
      refusal.code === 'future_timestamp' &&
      timestamps.some((value) => isFutureTimestamp(value, serverTimeMs))
    ) {
      hasFutureTimestamp = true;
      continue;
    }
    // A purchase that is completed and voided during a push can be missing from the batch that holds its void.
    const precedesPurchase =
      change.entity === 'void' &&
      !revisionsByKey.has(getChangeKey({ entity: 'purchase', id: change.id })) &&
      (await findOutboxEntry(db, 'purchase', change.id));
    const entry = await findOutboxEntry(db, change.entity, change.id);
    if (precedesPurchase || !entry || entry.revision !== revisionsByKey.get(getChangeKey(change))) continue;
    await clearOutboxEntries(db, [entry]);
    await moveToSyncProblems(context, change, refusal);
  }
  if (hasFutureTimestamp) await lowerFutureTimestamps(db, serverTimeMs);
}
