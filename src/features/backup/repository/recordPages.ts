/** The records of a backup, read and stored in pages. */
import { and, count, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import { QueryBuilder, type AnySQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor, WriteContext } from '../../../db/database';
import { insertRows } from '../../../db/insertRows';
import {
  idVerifications,
  readFeedItems,
  SYNCED_ENTITIES,
  transactions,
  verificationDrafts,
} from '../../../db/schema';
import type { Change } from '../../../services/api/types';
import { applyChanges } from '../../sync/repository/applyChanges';
import { getChunkSize, getRecordSource, readChangePage } from '../../sync/repository/readChanges';

interface RowSource {
  table: SQLiteTable;
  key: AnySQLiteColumn<{ data: string; notNull: true }>;
  condition?: SQL;
}

/** Unlike `completedAt`, `completedDate` is the first column of an index. */
const IS_UNFINISHED = isNull(transactions.completedDate);

/** Rows that do not sync, in restore order. The keys are part of the file format. */
const LOCAL_SOURCES = {
  unfinishedTransactions: { table: transactions, key: transactions.id, condition: IS_UNFINISHED },
  unfinishedVerifications: {
    table: idVerifications,
    key: idVerifications.transactionId,
    condition: inArray(
      idVerifications.transactionId,
      new QueryBuilder().select({ id: transactions.id }).from(transactions).where(IS_UNFINISHED),
    ),
  },
  verificationDrafts: { table: verificationDrafts, key: verificationDrafts.appraisalId },
  readFeedItems: { table: readFeedItems, key: readFeedItems.feedItemId },
} satisfies Record<string, RowSource>;

type LocalKind = keyof typeof LOCAL_SOURCES;

export type RecordPage =
  { kind: 'changes'; records: Change[] } | { kind: LocalKind; records: Record<string, unknown>[] };

export async function countRecords(db: Executor): Promise<number> {
  const sources: Omit<RowSource, 'key'>[] = [
    ...SYNCED_ENTITIES.map(getRecordSource),
    ...Object.values(LOCAL_SOURCES),
  ];
  let recordCount = 0;
  for (const { table, condition } of sources) {
    const row = await db.select({ rowCount: count() }).from(table).where(condition).get();
    recordCount += row?.rowCount ?? 0;
  }
  return recordCount;
}

/** Passes every record to `onPage`, in an order in which `storeRecordPage` can store them. */
export async function readRecordPages(
  db: Executor,
  onPage: (page: RecordPage) => Promise<void>,
): Promise<void> {
  for (const entity of SYNCED_ENTITIES) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const records = await readChangePage(db, entity, afterId);
      if (records.length > 0) await onPage({ kind: 'changes', records });
      afterId = records.at(-1)?.id;
    }
  }
  for (const kind of Object.keys(LOCAL_SOURCES) as LocalKind[]) {
    const { table, key, condition }: RowSource = LOCAL_SOURCES[kind];
    let afterKey: string | undefined = '';
    while (afterKey !== undefined) {
      const rows: { key: string; record: Record<string, unknown> }[] = await db
        .select({ key, record: table })
        .from(table)
        .where(and(gt(key, afterKey), condition))
        .orderBy(key)
        // An unfinished transaction can hold a signature, like a purchase.
        .limit(getChunkSize('purchase'));
      if (rows.length > 0) await onPage({ kind, records: rows.map(({ record }) => record) });
      afterKey = rows.at(-1)?.key;
    }
  }
}

export function storeRecordPage(context: WriteContext, page: RecordPage): Promise<void> {
  if (page.kind === 'changes') return applyChanges(context, page.records);
  return insertRows<SQLiteTable>(context.db, LOCAL_SOURCES[page.kind].table, page.records);
}
