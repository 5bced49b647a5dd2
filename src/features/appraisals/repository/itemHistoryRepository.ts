import { and, desc, eq, max, sql } from 'drizzle-orm';
import type { Executor } from '../../../db/database';
import { ledgerEntries } from '../../../db/schema';
import { matchSearchText } from '../../../db/search';
import type { LedgerEntry } from '../../../types/records';
import { normalizeSearchText } from '../../../utils/searchText';

const SUGGESTION_COUNT = 3;
/** Ends the index scan early for a term that most names contain. */
const CANDIDATE_NAME_COUNT = 1000;
/** Bounds the table reads for an item that the shop buys every day. */
const RANGE_ENTRY_COUNT = 500;

export interface ItemSuggestion extends Pick<LedgerEntry, 'name' | 'category'> {
  unitPrice: number;
}

export interface PriceHistory {
  lastPrice: number;
  minimumPrice: number;
  maximumPrice: number;
}

export type SerialNumberMatch = Pick<LedgerEntry, 'date' | 'transactionNumber' | 'voided'>;

const { name, category, nameSearchText, voided, completedAt } = ledgerEntries;

/** Returns the non-voided purchases of one folded name, newest first. */
function listRecentPurchases(db: Executor, foldedName: string, limit: number): Promise<ItemSuggestion[]> {
  return db
    .select({ name, category, unitPrice: sql<number>`${ledgerEntries.price} / ${ledgerEntries.quantity}` })
    .from(ledgerEntries)
    .where(and(eq(nameSearchText, foldedName), eq(voided, false)))
    .orderBy(desc(completedAt))
    .limit(limit);
}

/** Returns the last purchase of each name that matches `query`: an exact match first, then the newest. */
export async function listItemSuggestions(db: Executor, query: string): Promise<ItemSuggestion[]> {
  const isMatch = matchSearchText(nameSearchText, query);
  if (!isMatch) return [];
  const candidates = db
    .select({ foldedName: nameSearchText, lastCompletedAt: max(completedAt).as('last_completed_at') })
    .from(ledgerEntries)
    .where(and(isMatch, eq(voided, false)))
    .groupBy(nameSearchText)
    .limit(CANDIDATE_NAME_COUNT)
    .as('candidates');
  const matches = await db
    .select({ foldedName: candidates.foldedName })
    .from(candidates)
    .orderBy(desc(candidates.lastCompletedAt))
    .limit(SUGGESTION_COUNT);
  const foldedNames = new Set([normalizeSearchText(query), ...matches.map(({ foldedName }) => foldedName)]);
  const purchases = await Promise.all(
    [...foldedNames].map((foldedName) => listRecentPurchases(db, foldedName, 1)),
  );
  return purchases.flat().slice(0, SUGGESTION_COUNT);
}

/** Returns unit prices. The range covers the newest `RANGE_ENTRY_COUNT` entries. */
export async function findPriceHistory(db: Executor, itemName: string): Promise<PriceHistory | null> {
  const foldedName = normalizeSearchText(itemName);
  const purchases = foldedName ? await listRecentPurchases(db, foldedName, RANGE_ENTRY_COUNT) : [];
  const prices = purchases.map(({ unitPrice }) => unitPrice);
  const [lastPrice] = prices;
  if (lastPrice === undefined) return null;
  return { lastPrice, minimumPrice: Math.min(...prices), maximumPrice: Math.max(...prices) };
}

/** Returns the newest entry with `serialNumber`, preferring one that is not voided. */
export async function findSerialNumberMatch(
  db: Executor,
  serialNumber: string,
): Promise<SerialNumberMatch | null> {
  const match = await db
    .select({ date: ledgerEntries.date, transactionNumber: ledgerEntries.transactionNumber, voided })
    .from(ledgerEntries)
    .where(eq(ledgerEntries.serialSearchText, normalizeSearchText(serialNumber)))
    .orderBy(voided, desc(completedAt))
    .limit(1)
    .get();
  return match ?? null;
}
