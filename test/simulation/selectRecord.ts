import { isNull, sql } from 'drizzle-orm';
import type { WriteContext } from '../../src/db/database';
import { appraisals, ledgerEntries } from '../../src/db/schema';
import { AppError } from '../../src/utils/AppError';
import type { Random } from './random';

/** Choosing among the newest few records makes the devices edit the same ones. */
const CANDIDATE_COUNT = 3;

export async function selectRecord(
  { db }: WriteContext,
  random: Random,
  table,
  condition = isNull(table.deletedAt),
): Promise<any> {
  const rows = await db
    .select()
    .from(table)
    .where(condition)
    .orderBy(sql`rowid DESC`)
    .limit(CANDIDATE_COUNT);
  if (rows.length === 0) throw new AppError('No record matches the condition', 'errors.recordNotFound');
  return random.selectElement(rows);
}

export const selectAppraisal = (context, random) =>
  selectRecord(context, random, appraisals, sql`deleted_at IS NULL AND NOT has_purchase`);

export const selectLedgerEntry = (context, random) => selectRecord(context, random, ledgerEntries, sql`TRUE`);
