/** Corrections of the hybrid logical clock that `issueTimestamp` reads. */
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../../db/database';
import { EDITABLE_TABLES, type EditableEntity } from '../../../db/editableEntities';
import { formatTimestamp, getTimestampMs, type FieldTimestamps } from '../../../db/fieldTimestamps';
import { getInstallation } from '../../../db/installation';
import { installations, outbox } from '../../../db/schema';
import { EDITABLE_ENTITIES, readEditableChanges, replaceEditableRecords } from './editableRecordRepository';
import { getChunkSize } from './readChanges';

/** The server's limit of 5 minutes, less the request timeout, by which `serverTime` can follow its check. */
const FUTURE_TOLERANCE_MS = 5 * 60_000 - 8000;

export async function advanceLogicalClock(db: Executor, timestampMs: number): Promise<void> {
  await db
    .update(installations)
    .set({ logicalClockMs: timestampMs })
    .where(lt(installations.logicalClockMs, timestampMs));
}

export async function setClockOffset(db: Executor, clockOffsetMs: number): Promise<void> {
  await db.update(installations).set({ clockOffsetMs });
}

export function isFutureTimestamp(timestamp: string, serverTimeMs: number): boolean {
  return getTimestampMs(timestamp) > serverTimeMs + FUTURE_TOLERANCE_MS;
}

async function listFutureRecordIds(
  db: Executor,
  entity: EditableEntity,
  limitMs: number,
  afterId: string,
): Promise<string[]> {
  const table = EDITABLE_TABLES[entity];
  const rows = await db
    .select({ id: outbox.recordId })
    .from(outbox)
    .innerJoin(table, eq(table.id, outbox.recordId))
    .where(
      and(
        eq(outbox.entity, entity),
        sql`${outbox.recordId} > ${afterId}`,
        // CAST reads the leading digits of a timestamp, which are its epoch milliseconds.
        sql`EXISTS (SELECT 1 FROM json_each(${table.fieldTimestamps}) WHERE CAST(value AS INTEGER) > ${limitMs})`,
      ),
    )
    .orderBy(outbox.recordId)
    .limit(getChunkSize(entity));
  return rows.map(({ id }) => id);
}

/**
 * Lowers the logical clock, and the future timestamps of every pending record, to `serverTimeMs`. A lowered
 * timestamp stays newer than the valid timestamps of its record, so that the edit still wins over them.
 */
export async function lowerFutureTimestamps(db: Executor, serverTimeMs: number): Promise<void> {
  const { id: installationId } = await getInstallation(db);
  const limitMs = serverTimeMs + FUTURE_TOLERANCE_MS;
  let logicalClockMs = serverTimeMs;

  function lowerTimestamps(timestamps: FieldTimestamps): FieldTimestamps {
    const validMs = Object.values(timestamps)
      .map(getTimestampMs)
      .filter((timestampMs) => timestampMs <= limitMs);
    const loweredMs = Math.max(serverTimeMs, Math.max(...validMs) + 1);
    logicalClockMs = Math.max(logicalClockMs, loweredMs);
    const lowerTimestamp = (timestamp: string): string =>
      isFutureTimestamp(timestamp, serverTimeMs) ? formatTimestamp(loweredMs, installationId) : timestamp;
    const lowered: FieldTimestamps = { default: lowerTimestamp(timestamps.default) };
    for (const [field, timestamp] of Object.entries(timestamps)) {
      // As after a merge, no override repeats the default, so that equal copies are stored identically.
      if (lowerTimestamp(timestamp) !== lowered.default) lowered[field] = lowerTimestamp(timestamp);
    }
    return lowered;
  }

  for (const entity of EDITABLE_ENTITIES) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const ids = await listFutureRecordIds(db, entity, limitMs, afterId);
      const changes = await readEditableChanges(db, entity, ids);
      const lowered = changes.map((change) => ({ ...change, updatedAt: lowerTimestamps(change.updatedAt) }));
      await replaceEditableRecords(db, entity, lowered);
      afterId = ids.at(-1);
    }
  }
  await db.update(installations).set({ logicalClockMs });
}
