import type { WriteContext } from '../../../db/database';
import type { DraftChanges } from '../rules/appraisalDraft';
import { createAppraisal, updateAppraisal } from './appraisalRepository';
import { addLine, assertHasActiveLine, removeLine, writeLineFields } from './lineRepository';

interface SavedDraft {
  appraisalId: string;
  addedIdsByKey: Map<string, string>;
}

/** Writes the editor's `changes`. A null `existingId` creates the appraisal. */
export async function saveDraftChanges(
  context: WriteContext,
  existingId: string | null,
  changes: DraftChanges,
): Promise<SavedDraft> {
  const appraisalId = existingId ?? (await createAppraisal(context));
  await updateAppraisal(context, appraisalId, changes.header);
  for (const lineId of changes.removedLineIds) await removeLine(context, appraisalId, lineId);
  for (const { id, fields } of changes.updatedLines) await writeLineFields(context, appraisalId, id, fields);
  const addedIdsByKey = new Map<string, string>();
  for (const { key, fields, nextLineId } of changes.addedLines)
    addedIdsByKey.set(key, await addLine(context, appraisalId, fields, nextLineId));
  if (changes.updatedLines.some(({ fields }) => fields.withdrawn))
    await assertHasActiveLine(context.db, appraisalId);
  return { appraisalId, addedIdsByKey };
}
