import { MAX_LINE_COUNT } from '../../../constants/limits';
import type { WriteContext } from '../../../db/database';
import { itemLines } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import type { LineContent } from '../../../types/purchase';
import { AppError } from '../../../utils/AppError';
import { and, count, eq, isNull, max } from 'drizzle-orm';
import { assertEditable, assertTotalWithinCap } from '../rules/appraisalStatus';
import { getAppraisal } from './appraisalRepository';

export interface LineFields extends LineContent {
  photoUris: string[];
  withdrawn: boolean;
}

/** Runs `write` on an editable appraisal. Raising the total above the cap throws, which rolls the write back. */
async function writeLine(
  context: WriteContext,
  appraisalId: string,
  write: () => Promise<void>,
): Promise<void> {
  const appraisal = await getAppraisal(context.db, appraisalId);
  assertEditable(appraisal);
  await write();
  const { total } = await getAppraisal(context.db, appraisalId);
  if (total > appraisal.total) assertTotalWithinCap(total);
}

/** Appends a line and returns its id. */
export async function addLine(
  context: WriteContext,
  appraisalId: string,
  fields: LineFields,
): Promise<string> {
  const [existing] = await context.db
    .select({ lineCount: count(), lastIndex: max(itemLines.lineIndex) })
    .from(itemLines)
    .where(and(eq(itemLines.appraisalId, appraisalId), isNull(itemLines.deletedAt)));
  if (existing && existing.lineCount >= MAX_LINE_COUNT) {
    throw new AppError(`Appraisal ${appraisalId} already has ${MAX_LINE_COUNT} lines`, 'errors.tooManyLines');
  }
  const id = context.generateId();
  const create = { ...fields, appraisalId, lineIndex: (existing?.lastIndex ?? -1) + 1, deletedAt: null };
  await writeLine(context, appraisalId, () => writeRecord(context, 'itemLine', { id, create }));
  return id;
}

export function updateLine(
  context: WriteContext,
  appraisalId: string,
  lineId: string,
  update: Partial<LineFields>,
): Promise<void> {
  return writeLine(context, appraisalId, () => writeRecord(context, 'itemLine', { id: lineId, update }));
}

export function removeLine(context: WriteContext, appraisalId: string, lineId: string): Promise<void> {
  const update = { deletedAt: context.now.toISOString() };
  return writeLine(context, appraisalId, () => writeRecord(context, 'itemLine', { id: lineId, update }));
}
