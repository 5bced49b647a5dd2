import { eq } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { AppError } from '../utils/AppError';
import type { WriteContext } from './database';
import { deriveColumns, EDITABLE_TABLES, type EditableEntity, type RecordFields } from './editableEntities';
import type { FieldTimestamps } from './fieldTimestamps';
import { issueTimestamp } from './installation';
import { markPending } from './outbox';

/** Creates a record from all of its fields, or changes some fields of an existing one. */
export type RecordWrite<Entity extends EditableEntity> =
  { id: string; create: RecordFields<Entity> } | { id: string; update: Partial<RecordFields<Entity>> };

type StoredRecord = Record<string, unknown> & { fieldTimestamps: FieldTimestamps };

/**
 * The only way to write an editable record locally. Timestamps the fields whose values change and marks the
 * record in the outbox. An update that changes no value writes nothing.
 */
export async function writeRecord<Entity extends EditableEntity>(
  context: WriteContext,
  entity: Entity,
  write: RecordWrite<Entity>,
): Promise<void> {
  const { db } = context;
  const table: SQLiteTable = EDITABLE_TABLES[entity];

  if ('create' in write) {
    const fieldTimestamps = { default: await issueTimestamp(context) };
    const derivedColumns = deriveColumns(entity, write.create, fieldTimestamps);
    await db.insert(table).values({ ...write.create, ...derivedColumns, id: write.id, fieldTimestamps });
    return markPending(db, entity, write.id);
  }

  const hasId = eq(EDITABLE_TABLES[entity].id, write.id);
  const stored = (await db.select().from(table).where(hasId).get()) as StoredRecord | undefined;
  if (!stored || stored.deletedAt) {
    throw new AppError(
      `Cannot update ${entity} ${write.id}: it is missing or deleted`,
      'errors.recordDeleted',
    );
  }
  const changedEntries = Object.entries(write.update).filter(
    ([field, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(stored[field]),
  );
  if (changedEntries.length === 0) return;

  const timestamp = await issueTimestamp(context);
  const fieldTimestamps = { ...stored.fieldTimestamps };
  for (const [field] of changedEntries) fieldTimestamps[field] = timestamp;
  const changes = Object.fromEntries(changedEntries);
  const fields = { ...stored, ...changes } as unknown as RecordFields<Entity>;
  await db
    .update(table)
    .set({ ...changes, ...deriveColumns(entity, fields, fieldTimestamps), fieldTimestamps })
    .where(hasId);
  await markPending(db, entity, write.id);
}
