import { sql } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { assertParent } from '../../../db/installation';
import { matchIds } from '../../../db/matchIds';
import { markPending } from '../../../db/outbox';
import { ledgerCorrections } from '../../../db/schema';
import type { LedgerCorrection } from '../../../types/records';
import { parseForm } from '../../../utils/parseForm';
import { normalizeSearchText } from '../../../utils/searchText';
import { correctionFormSchema } from '../rules/correctionForm';
import { getLedgerEntry } from './ledgerRepository';

/** Returns the corrections of `ledgerEntryIds`, oldest first. */
export function listCorrections(db: Executor, ledgerEntryIds: string[]): Promise<LedgerCorrection[]> {
  return db
    .select()
    .from(ledgerCorrections)
    .where(matchIds(ledgerCorrections.ledgerEntryId, ledgerEntryIds))
    .orderBy(ledgerCorrections.createdAt, sql`rowid`);
}

export async function addCorrection(
  { db, now, generateId }: WriteContext,
  ledgerEntryId: string,
  correctionText: string,
): Promise<void> {
  await assertParent(db);
  const { text } = parseForm(correctionFormSchema, { text: correctionText });
  const entry = await getLedgerEntry(db, ledgerEntryId);
  const id = generateId();
  await db.insert(ledgerCorrections).values({
    id,
    ledgerEntryId: entry.id,
    text,
    createdAt: now.toISOString(),
    searchText: normalizeSearchText(text),
  });
  await markPending(db, 'ledgerCorrection', id);
}
