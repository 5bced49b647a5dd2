/** Reads the ledger for printing: in transaction order, voided entries included, one month at a time. */
import { and, between, count, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../db/database';
import { BATCH_SIZE, iterateBatches } from '../../../db/iterateBatches';
import { ledgerEntries } from '../../../db/schema';
import type { DateRange } from '../../../utils/japanTime';
import type { PrintableDocument } from '../../documents/rules/renderDocument';
import type { CsvFile } from '../../exports/repository/csvWriter';
import { UTF8_WITH_BOM, type CsvRow } from '../../exports/rules/csv';
import { getShop } from '../../settings/repository/shopRepository';
import { LEDGER_CSV_HEADER, toLedgerCsvRow } from '../rules/ledgerCsv';
import { renderLedgerDocument } from '../rules/ledgerDocument';
import { createLedgerFile, type LedgerFile } from '../rules/ledgerFile';
import { buildLedgerRows, type LedgerRecord } from '../rules/ledgerRows';
import { listCorrections } from './correctionRepository';
import { listDisposals } from './disposalRepository';
import { matchLedgerCriteria, type LedgerCriteria } from './ledgerRepository';

/** About one page. */
const PREVIEW_ENTRY_COUNT = 9;
const MONTH = sql<string>`substr(${ledgerEntries.date}, 1, 7)`;

/** `range` replaces the month of `criteria`. */
function matchSelection(criteria: LedgerCriteria, range: DateRange | null): SQL | undefined {
  return and(
    matchLedgerCriteria({ ...criteria, month: null }),
    range ? between(ledgerEntries.date, range.from, range.to) : undefined,
  );
}

/** Returns one file per month that has a matching entry, oldest first. `range` is null for all dates. */
export async function listLedgerFiles(
  db: Executor,
  criteria: LedgerCriteria,
  range: DateRange | null,
): Promise<LedgerFile[]> {
  const summaries = await db
    .select({
      month: MONTH,
      entryCount: count(),
      voidedCount: sql<number>`sum(${ledgerEntries.voided})`,
      total: sql<number>`sum(${ledgerEntries.price} * (1 - ${ledgerEntries.voided}))`,
    })
    .from(ledgerEntries)
    .where(matchSelection(criteria, range))
    .groupBy(MONTH)
    .orderBy(MONTH);
  return summaries.map((summary) => createLedgerFile(summary, criteria, range));
}

function groupByEntryId<Row extends { ledgerEntryId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(row.ledgerEntryId, [...(groups.get(row.ledgerEntryId) ?? []), row]);
  return groups;
}

async function listRecords(
  db: Executor,
  { criteria, range }: LedgerFile,
  limit: number,
  previousRecord?: LedgerRecord,
): Promise<LedgerRecord[]> {
  const sortKey = sql`${ledgerEntries.date}, ${ledgerEntries.completedAt}, ${ledgerEntries.transactionNumber}, ${ledgerEntries.lineIndex}`;
  const cursor = previousRecord?.entry;
  const isAfterCursor =
    cursor &&
    sql`(${sortKey}) > (${cursor.date}, ${cursor.completedAt}, ${cursor.transactionNumber}, ${cursor.lineIndex})`;
  const entries = await db
    .select()
    .from(ledgerEntries)
    .where(and(matchSelection(criteria, range), isAfterCursor))
    .orderBy(sortKey)
    .limit(limit);
  const entryIds = entries.map(({ id }) => id);
  const disposals = groupByEntryId(await listDisposals(db, entryIds));
  const corrections = groupByEntryId(await listCorrections(db, entryIds));
  return entries.map((entry) => ({
    entry,
    disposals: disposals.get(entry.id) ?? [],
    corrections: corrections.get(entry.id) ?? [],
  }));
}

function iterateRecords(db: Executor, file: LedgerFile): AsyncGenerator<LedgerRecord[]> {
  return iterateBatches<LedgerRecord>((lastRecord) => listRecords(db, file, BATCH_SIZE, lastRecord));
}

export async function prepareLedgerPreview(db: Executor, file: LedgerFile): Promise<PrintableDocument> {
  return renderLedgerDocument(await getShop(db), file, await listRecords(db, file, PREVIEW_ENTRY_COUNT));
}

export async function prepareLedgerDocument(db: Executor, file: LedgerFile): Promise<PrintableDocument> {
  const records: LedgerRecord[] = [];
  for await (const batch of iterateRecords(db, file)) records.push(...batch);
  return renderLedgerDocument(await getShop(db), file, records);
}

async function* iterateCsvRows(db: Executor, file: LedgerFile): AsyncGenerator<CsvRow[]> {
  for await (const batch of iterateRecords(db, file)) yield buildLedgerRows(batch).map(toLedgerCsvRow);
}

export function prepareLedgerCsv(db: Executor, file: LedgerFile): CsvFile {
  return {
    fileName: `${file.baseName}.csv`,
    encoding: UTF8_WITH_BOM,
    header: LEDGER_CSV_HEADER,
    batches: iterateCsvRows(db, file),
  };
}
