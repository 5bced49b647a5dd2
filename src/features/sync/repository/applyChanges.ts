import { and, isNotNull, isNull } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { getNewestTimestampMs } from '../../../db/fieldTimestamps';
import { insertRows } from '../../../db/insertRows';
import { matchIds } from '../../../db/matchIds';
import { applyVoid, insertPurchases } from '../../../db/purchases';
import { ledgerCorrections, transactions, type SyncedEntity } from '../../../db/schema';
import type { Change } from '../../../services/api/types';
import type { Purchase, PurchaseVoid } from '../../../types/purchase';
import type { LedgerCorrection } from '../../../types/records';
import { normalizeSearchText } from '../../../utils/searchText';
import { advanceLogicalClock } from './clockRepository';
import { EDITABLE_ENTITIES, mergeEditableRecords, type EditableChange } from './editableRecordRepository';
import { cancelObsoleteTransactions, eraseCustomerData } from './localWorkRepository';

/** Skips stored purchases, so that a copy with other content adds no ledger entry to them. */
async function insertNewPurchases(db: Executor, purchases: Purchase[]): Promise<void> {
  if (purchases.length === 0) return;
  const hasId = matchIds(
    transactions.id,
    purchases.map(({ id }) => id),
  );
  await db.delete(transactions).where(and(hasId, isNull(transactions.completedAt)));
  const storedRows = await db
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(hasId, isNotNull(transactions.completedAt)));
  const storedIds = new Set(storedRows.map(({ id }) => id));
  await insertPurchases(
    db,
    purchases.filter(({ id }) => !storedIds.has(id)),
  );
}

/** Merges `changes`, in any order, into the stored records. Applying a change again has no effect. */
export async function applyChanges(context: WriteContext, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const { db } = context;
  const selectChanges = (entity: SyncedEntity): Change[] =>
    changes.filter((change) => change.entity === entity);
  const selectRecords = <Row>(entity: SyncedEntity): Row[] =>
    selectChanges(entity).map(({ id, fields }) => ({ ...fields, id }) as Row);

  let newestTimestampMs = 0;
  for (const entity of EDITABLE_ENTITIES) {
    const editableChanges = selectChanges(entity) as EditableChange[];
    await mergeEditableRecords(db, entity, editableChanges);
    for (const { updatedAt } of editableChanges) {
      newestTimestampMs = Math.max(newestTimestampMs, getNewestTimestampMs(updatedAt));
    }
  }
  await advanceLogicalClock(db, newestTimestampMs);

  await insertNewPurchases(db, selectRecords<Purchase>('purchase'));
  for (const purchaseVoid of selectRecords<PurchaseVoid & { id: string }>('void')) {
    await applyVoid(db, purchaseVoid.id, purchaseVoid);
  }
  const corrections = selectRecords<Omit<LedgerCorrection, 'searchText'>>('ledgerCorrection');
  await insertRows(
    db,
    ledgerCorrections,
    corrections.map((correction) => ({ ...correction, searchText: normalizeSearchText(correction.text) })),
  );

  const tombstones = selectChanges('customer').filter(({ fields }) => fields.deletedAt);
  await eraseCustomerData(
    db,
    tombstones.map(({ id }) => id),
  );
  await cancelObsoleteTransactions(context);
}
