/** Converts stored records to changes. */
import { and, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../../../db/database';
import { EDITABLE_TABLES } from '../../../db/editableEntities';
import { matchIds } from '../../../db/matchIds';
import { listPurchases } from '../../../db/purchases';
import { ledgerCorrections, transactions, type SyncedEntity } from '../../../db/schema';
import type { Change } from '../../../services/api/types';
import { isEditableEntity, readEditableChanges } from './editableRecordRepository';

interface RecordSource {
  table: SQLiteTable & { id: AnySQLiteColumn<{ data: string; notNull: true }> };
  /** Selects the rows of `table` that are records of the entity. */
  condition?: SQL;
}

const CHUNK_SIZE = 1000;
/** A purchase can hold a signature of 100 KB. */
const PURCHASE_CHUNK_SIZE = 50;

/** Returns how many records of `entity` to read into memory at once. */
export function getChunkSize(entity: SyncedEntity): number {
  return entity === 'purchase' ? PURCHASE_CHUNK_SIZE : CHUNK_SIZE;
}

export function getRecordSource(entity: SyncedEntity): RecordSource {
  if (isEditableEntity(entity)) return { table: EDITABLE_TABLES[entity] };
  if (entity === 'ledgerCorrection') return { table: ledgerCorrections };
  const condition =
    entity === 'void' ? eq(transactions.status, 'voided') : isNotNull(transactions.completedAt);
  return { table: transactions, condition };
}

/** Returns the current values of the records of `entity` that exist among `ids`, in no defined order. */
export async function readChanges(db: Executor, entity: SyncedEntity, ids: string[]): Promise<Change[]> {
  if (isEditableEntity(entity)) return readEditableChanges(db, entity, ids);
  const { table, condition } = getRecordSource(entity);
  const hasId = matchIds(table.id, ids);
  if (entity === 'purchase') {
    const purchases = await listPurchases(db, hasId);
    return purchases.map(({ id, void: _void, ...fields }) => ({ entity, id, fields }));
  }
  const { voidReason, voidedAt } = transactions;
  const { ledgerEntryId, text, createdAt } = ledgerCorrections;
  const fieldColumns: Record<string, AnySQLiteColumn> =
    entity === 'void' ? { voidReason, voidedAt } : { ledgerEntryId, text, createdAt };
  const rows = await db
    .select({ id: table.id, fields: fieldColumns })
    .from(table)
    .where(and(hasId, condition));
  return rows.map(({ id, fields }) => ({ entity, id, fields }));
}

/** Returns the next records of `entity` in id order. Start with an empty `afterId`; an empty page is the end. */
export async function readChangePage(db: Executor, entity: SyncedEntity, afterId: string): Promise<Change[]> {
  const { table, condition } = getRecordSource(entity);
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(gt(table.id, afterId), condition))
    .orderBy(table.id)
    .limit(getChunkSize(entity));
  const ids = rows.map(({ id }) => id);
  return (await readChanges(db, entity, ids)).sort((first, second) => (first.id < second.id ? -1 : 1));
}
