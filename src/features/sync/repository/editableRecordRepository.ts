/** Bulk reads and writes of editable records with their field timestamps. Nothing here marks the outbox. */
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../../../db/database';
import {
  deriveColumns,
  EDITABLE_TABLES,
  NON_FIELD_COLUMNS,
  type EditableEntity,
  type RecordFields,
} from '../../../db/editableEntities';
import type { FieldTimestamps } from '../../../db/fieldTimestamps';
import { insertRows } from '../../../db/insertRows';
import { matchIds } from '../../../db/matchIds';
import type { SyncedEntity } from '../../../db/schema';
import type { Change } from '../../../services/api/types';
import { mergeRecord } from '../rules/mergeRecord';

export interface EditableChange extends Change {
  updatedAt: FieldTimestamps;
}

/** The insert values of the columns that triggers maintain. An update leaves those columns unchanged. */
const TRIGGER_COLUMN_DEFAULTS = { total: 0, hasPurchase: false };

export const EDITABLE_ENTITIES = Object.keys(EDITABLE_TABLES) as EditableEntity[];

export function isEditableEntity(entity: SyncedEntity): entity is EditableEntity {
  return entity in EDITABLE_TABLES;
}

function listColumnKeys(entity: EditableEntity): string[] {
  return Object.keys(getTableColumns(EDITABLE_TABLES[entity]));
}

export async function readEditableChanges(
  db: Executor,
  entity: EditableEntity,
  ids: string[],
): Promise<EditableChange[]> {
  const table: SQLiteTable = EDITABLE_TABLES[entity];
  const fieldNames = listColumnKeys(entity).filter((key) => !NON_FIELD_COLUMNS.some((name) => name === key));
  const rows: Record<string, unknown>[] = await db
    .select()
    .from(table)
    .where(matchIds(EDITABLE_TABLES[entity].id, ids));
  return rows.map((row) => {
    const fields: Record<string, unknown> = {};
    for (const field of fieldNames) fields[field] = row[field];
    return { entity, id: row.id as string, fields, updatedAt: row.fieldTimestamps as FieldTimestamps };
  });
}

function buildUpsertClause(entity: EditableEntity): SQL {
  const assignments = listColumnKeys(entity)
    .filter((key) => key !== 'id' && !(key in TRIGGER_COLUMN_DEFAULTS))
    .map(toSnakeCase)
    .map((name) => `"${name}" = excluded."${name}"`);
  return sql.raw(`ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`);
}

/** Stores `changes` regardless of the stored timestamps. */
export async function replaceEditableRecords(
  db: Executor,
  entity: EditableEntity,
  changes: EditableChange[],
): Promise<void> {
  const rows = changes.map(({ id, fields, updatedAt }) => {
    const derivedColumns = deriveColumns(entity, fields as RecordFields<EditableEntity>, updatedAt);
    // Several times as fast as object spread, which matters in a first download.
    return Object.assign({}, fields, TRIGGER_COLUMN_DEFAULTS, derivedColumns, {
      id,
      fieldTimestamps: updatedAt,
    });
  });
  await insertRows<SQLiteTable>(db, EDITABLE_TABLES[entity], rows, buildUpsertClause(entity));
}

/** Merges `changes` into the stored records, and writes only the records that change. */
export async function mergeEditableRecords(
  db: Executor,
  entity: EditableEntity,
  changes: EditableChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const ids = changes.map(({ id }) => id);
  const storedById = new Map((await readEditableChanges(db, entity, ids)).map((row) => [row.id, row]));
  const mergedById = new Map<string, EditableChange>();
  for (const incoming of changes) {
    const stored = mergedById.get(incoming.id) ?? storedById.get(incoming.id);
    const merged = stored ? mergeRecord(stored, incoming) : incoming;
    if (merged !== stored) mergedById.set(incoming.id, merged);
  }
  await replaceEditableRecords(db, entity, [...mergedById.values()]);
}
