import { sql } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { matchIds } from '../../../db/matchIds';
import { disposals, HAS_EXCESS_DISPOSAL, ledgerEntries } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import type { Disposal, LedgerEntry } from '../../../types/records';
import { toJapanDate } from '../../../utils/japanTime';
import { parseForm } from '../../../utils/parseForm';
import {
  buildDisposalSchema,
  getLatestDisposalDate,
  getRemainingQuantity,
  toDisposalFields,
  type DisposalForm,
} from '../rules/disposalRules';
import { getLedgerEntry, listTransactionEntries } from './ledgerRepository';

/** Returns the disposals of `ledgerEntryIds`, voided ones included, oldest first. */
export function listDisposals(db: Executor, ledgerEntryIds: string[]): Promise<Disposal[]> {
  return db
    .select()
    .from(disposals)
    .where(matchIds(disposals.ledgerEntryId, ledgerEntryIds))
    .orderBy(disposals.date, sql`rowid`);
}

/** Checks the quantity against the disposals on this device only. Sync keeps any excess. */
export async function recordDisposal(
  context: WriteContext,
  ledgerEntryId: string,
  form: DisposalForm,
): Promise<void> {
  const entry = await getLedgerEntry(context.db, ledgerEntryId);
  const fields = toDisposalFields(parseForm(buildDisposalSchema(entry, toJapanDate(context.now)), form));
  await writeRecord(context, 'disposal', {
    id: context.generateId(),
    create: { ...fields, ledgerEntryId, voided: false },
  });
}

export function voidDisposal(context: WriteContext, disposalId: string): Promise<void> {
  return writeRecord(context, 'disposal', { id: disposalId, update: { voided: true } });
}

/** Records the remaining quantity of each entry of `transactionId` as returned to the seller. */
export async function recordReturns(context: WriteContext, transactionId: string): Promise<void> {
  for (const entry of await listTransactionEntries(context.db, transactionId)) {
    const quantity = getRemainingQuantity(entry);
    if (quantity <= 0) continue;
    await writeRecord(context, 'disposal', {
      id: context.generateId(),
      create: {
        ledgerEntryId: entry.id,
        date: getLatestDisposalDate(entry, toJapanDate(context.now)),
        kind: 'return',
        quantity,
        counterpartySnapshot: entry.counterpartySnapshot,
        voided: false,
      },
    });
  }
}

/** Returns an entry whose disposals exceed its quantity. Only several disposals together can do so. */
export async function findExcessDisposalEntry(
  db: Executor,
): Promise<Pick<LedgerEntry, 'id' | 'name'> | null> {
  const [entry] = await db
    .select({ id: ledgerEntries.id, name: ledgerEntries.name })
    .from(ledgerEntries)
    .where(HAS_EXCESS_DISPOSAL)
    .orderBy(ledgerEntries.id)
    .limit(1);
  return entry ?? null;
}
