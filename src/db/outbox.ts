import { sql } from 'drizzle-orm';
import type { Executor } from './database';
import { outbox, type SyncedEntity } from './schema';

export async function markPending(db: Executor, entity: SyncedEntity, recordId: string): Promise<void> {
  await db
    .insert(outbox)
    .values({ entity, recordId, revision: 1 })
    .onConflictDoUpdate({ target: [outbox.entity, outbox.recordId], set: { revision: sql`revision + 1` } });
}
