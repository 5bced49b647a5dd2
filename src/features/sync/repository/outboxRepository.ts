import { and, count, eq, gt, sql } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { getInstallation } from '../../../db/installation';
import { outbox, photos, serverConnections, SYNCED_ENTITIES, type SyncedEntity } from '../../../db/schema';
import type { Change } from '../../../services/api/types';
import { getChunkSize, getRecordSource, readChanges } from './readChanges';

export type OutboxEntry = typeof outbox.$inferSelect;

export interface PushBatch {
  /** In push order. An entry whose record does not exist has no change. */
  entries: OutboxEntry[];
  changes: Change[];
}

export interface PushLimits {
  changeCount: number;
  /** The length of the changes as JSON, in UTF-16 code units. */
  jsonLength: number;
}

const PARENT_ONLY_ENTITIES: SyncedEntity[] = ['shop', 'void', 'ledgerCorrection'];

export async function countPendingChanges(db: Executor): Promise<number> {
  const row = await db.select({ pendingCount: count() }).from(outbox).get();
  return row?.pendingCount ?? 0;
}

export function findOutboxEntry(
  db: Executor,
  entity: SyncedEntity,
  recordId: string,
): Promise<OutboxEntry | undefined> {
  return db
    .select()
    .from(outbox)
    .where(and(eq(outbox.entity, entity), eq(outbox.recordId, recordId)))
    .get();
}

/**
 * Reads the pending changes that follow `previousEntry`: as many as `limits` allow, and at least one.
 * Each revision is read before its values, so a write between the two reads leaves the record pending.
 */
export async function readPushBatch(
  db: Executor,
  limits: PushLimits,
  previousEntry?: OutboxEntry,
): Promise<PushBatch> {
  const batch: PushBatch = { entries: [], changes: [] };
  let jsonLength = 0;
  for (const entity of SYNCED_ENTITIES.slice(
    previousEntry && SYNCED_ENTITIES.indexOf(previousEntry.entity),
  )) {
    let afterId = entity === previousEntry?.entity ? previousEntry.recordId : '';
    for (;;) {
      const limit = Math.min(getChunkSize(entity), limits.changeCount - batch.entries.length);
      if (limit === 0) return batch;
      const entries = await db
        .select()
        .from(outbox)
        .where(and(eq(outbox.entity, entity), gt(outbox.recordId, afterId)))
        .orderBy(outbox.recordId)
        .limit(limit);
      if (entries.length === 0) break;

      const ids = entries.map(({ recordId }) => recordId);
      const changesById = new Map((await readChanges(db, entity, ids)).map((change) => [change.id, change]));
      for (const entry of entries) {
        const change = changesById.get(entry.recordId);
        if (change) {
          jsonLength += JSON.stringify(change).length;
          if (jsonLength > limits.jsonLength && batch.changes.length > 0) return batch;
          batch.changes.push(change);
        }
        batch.entries.push(entry);
        afterId = entry.recordId;
      }
    }
  }
  return batch;
}

/** Deletes those of `entries` whose revision is unchanged. */
export async function clearOutboxEntries(db: Executor, entries: OutboxEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const keys = JSON.stringify(entries.map(({ entity, recordId, revision }) => [entity, recordId, revision]));
  await db
    .delete(outbox)
    .where(
      sql`(entity, record_id, revision) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${keys}))`,
    );
}

/** Marks every record and local photo pending, and clears the cursor. A child omits parent-only records. */
export async function restartSync({ db }: WriteContext): Promise<void> {
  const connection = await db.select().from(serverConnections).get();
  const role = connection?.role ?? (await getInstallation(db)).deviceRole;
  for (const entity of SYNCED_ENTITIES) {
    if (role !== 'parent' && PARENT_ONLY_ENTITIES.includes(entity)) continue;
    const { table, condition = sql`true` } = getRecordSource(entity);
    await db.run(sql`
      INSERT INTO ${outbox} (entity, record_id, revision) SELECT ${entity}, id, 1 FROM ${table} WHERE ${condition}
      ON CONFLICT (entity, record_id) DO UPDATE SET revision = revision + 1
    `);
  }
  await db.update(photos).set({ isUploaded: false });
  await db.update(serverConnections).set({ cursor: null });
}
