import { MAX_LINE_COUNT } from '../../../constants/limits';
import type { Executor, WriteContext } from '../../../db/database';
import { appraisals, itemLines } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import type { LineContent } from '../../../types/purchase';
import type { ItemLine } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import { and, eq, isNull } from 'drizzle-orm';
import { assertActiveLineRemains, assertEditable, assertTotalWithinCap } from '../rules/appraisalStatus';
import { getAppraisal } from './appraisalRepository';

export interface LineFields extends LineContent {
  photoUris: string[];
  withdrawn: boolean;
}

function listLineStates(
  db: Executor,
  appraisalId: string,
): Promise<Pick<ItemLine, 'id' | 'lineIndex' | 'withdrawn'>[]> {
  return db
    .select({ id: itemLines.id, lineIndex: itemLines.lineIndex, withdrawn: itemLines.withdrawn })
    .from(itemLines)
    .where(and(eq(itemLines.appraisalId, appraisalId), isNull(itemLines.deletedAt)))
    .orderBy(itemLines.lineIndex, itemLines.id);
}

async function getTotal(db: Executor, appraisalId: string): Promise<number> {
  const row = await db
    .select({ total: appraisals.total })
    .from(appraisals)
    .where(eq(appraisals.id, appraisalId))
    .get();
  return row?.total ?? 0;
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
  const total = await getTotal(context.db, appraisalId);
  if (total > appraisal.total) assertTotalWithinCap(total);
}

/** Inserts a line before `nextLineId`, or last when there is no such line, and returns its id. */
export async function addLine(
  context: WriteContext,
  appraisalId: string,
  fields: LineFields,
  nextLineId: string | null = null,
): Promise<string> {
  const lines = await listLineStates(context.db, appraisalId);
  if (lines.length >= MAX_LINE_COUNT) {
    throw new AppError(`Appraisal ${appraisalId} already has ${MAX_LINE_COUNT} lines`, 'errors.tooManyLines');
  }
  const nextIndex = lines.findIndex((line) => line.id === nextLineId);
  const insertionIndex = nextIndex === -1 ? lines.length : nextIndex;
  const lineIndex = (lines[insertionIndex - 1]?.lineIndex ?? -1) + 1;
  const id = context.generateId();
  await writeLine(context, appraisalId, async () => {
    await writeRecord(context, 'itemLine', {
      id,
      create: { ...fields, appraisalId, lineIndex, deletedAt: null },
    });
    for (const [offset, line] of lines.slice(insertionIndex).entries()) {
      const update = { lineIndex: lineIndex + offset + 1 };
      if (line.lineIndex >= update.lineIndex) break;
      await writeRecord(context, 'itemLine', { id: line.id, update });
    }
  });
  return id;
}

/** For a batch of writes, whose caller runs `assertHasActiveLine` after the last one. */
export function writeLineFields(
  context: WriteContext,
  appraisalId: string,
  lineId: string,
  update: Partial<LineFields>,
): Promise<void> {
  return writeLine(context, appraisalId, () => writeRecord(context, 'itemLine', { id: lineId, update }));
}

export async function assertHasActiveLine(db: Executor, appraisalId: string): Promise<void> {
  assertActiveLineRemains(await listLineStates(db, appraisalId));
}

/** Withdrawing the last active line throws, which rolls the write back. */
export async function updateLine(
  context: WriteContext,
  appraisalId: string,
  lineId: string,
  update: Partial<LineFields>,
): Promise<void> {
  await writeLineFields(context, appraisalId, lineId, update);
  if (update.withdrawn) await assertHasActiveLine(context.db, appraisalId);
}

export function removeLine(context: WriteContext, appraisalId: string, lineId: string): Promise<void> {
  const update = { deletedAt: context.now.toISOString() };
  return writeLine(context, appraisalId, () => writeRecord(context, 'itemLine', { id: lineId, update }));
}
