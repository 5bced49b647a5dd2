import type { Category } from '../../../constants/enums';
import { MAX_TOTAL_YEN } from '../../../constants/limits';
import type { Appraisal, ItemLine } from '../../../types/records';
import { calculateLineTotal, calculateTotal } from '../../../utils/totals';
import type { LineFields } from '../repository/lineRepository';
import {
  createDraft,
  getChanges,
  hasChanges,
  hasInvalidText,
  mergeStored,
  type FieldDraft,
  type TextFieldName,
} from './fieldDraft';

export type HeaderFields = Pick<Appraisal, 'note' | 'customerId'>;

export interface LineDraft extends FieldDraft<LineFields> {
  /** Identifies the line in the editor, before and after it is stored. */
  key: string;
  /** Null until the line is stored. */
  id: string | null;
}

export interface AppraisalDraft {
  header: FieldDraft<HeaderFields>;
  lines: LineDraft[];
  /** Stored lines whose removal is not saved yet. */
  removedLineIds: string[];
}

/** `lineKey` is null for a field of the header. */
export interface FieldAddress {
  lineKey: string | null;
  field: TextFieldName;
}

export interface DraftChanges {
  header: Partial<HeaderFields>;
  removedLineIds: string[];
  updatedLines: { key: string; id: string; fields: Partial<LineFields> }[];
  /** `nextLineId` is the stored line that follows the added one. */
  addedLines: { key: string; fields: LineFields; nextLineId: string | null }[];
}

const isTaxExemptByDefault = (category: Category): boolean => category === 'vouchers';

export function createBlankLine(key: string, category: Category = 'household_goods'): LineDraft {
  const fields: LineFields = {
    category,
    name: '',
    features: '',
    serialNumber: '',
    condition: 'good',
    quantity: 1,
    unitPrice: 0,
    taxExempt: isTaxExemptByDefault(category),
    withdrawn: false,
    photoUris: [],
  };
  return { key, id: null, ...createDraft(fields) };
}

/** Returns an unsaved line, which a save creates as a new record. */
export function createUnsavedLine(key: string, values: LineFields): LineDraft {
  return { ...createBlankLine(key), values };
}

function toLineDraft(line: ItemLine): LineDraft {
  return { ...mergeStored(createBlankLine(line.id), line), id: line.id };
}

export function isBlankLine(line: LineDraft): boolean {
  return line.id === null && !hasChanges(line) && !hasInvalidText(line);
}

/** `taxExempt` is reset only when `category` has another default, so an override survives other changes. */
export function getCategoryUpdate(current: LineFields, category: Category): Partial<LineFields> {
  const taxExempt = isTaxExemptByDefault(category);
  return taxExempt === isTaxExemptByDefault(current.category) ? { category } : { category, taxExempt };
}

export function getActiveValues(lines: readonly LineDraft[]): LineFields[] {
  return lines.filter((line) => !isBlankLine(line) && !line.values.withdrawn).map((line) => line.values);
}

export function isOverTotalCap(lines: readonly LineDraft[]): boolean {
  return calculateTotal(getActiveValues(lines)) > MAX_TOTAL_YEN;
}

export function hasInvalidInput({ header, lines }: AppraisalDraft): boolean {
  return (
    hasInvalidText(header) || lines.some(hasInvalidText) || (isOverTotalCap(lines) && lines.some(hasChanges))
  );
}

export function hasUnsavedInput(draft: AppraisalDraft): boolean {
  return (
    hasChanges(draft.header) ||
    draft.removedLineIds.length > 0 ||
    draft.lines.some(hasChanges) ||
    hasInvalidInput(draft)
  );
}

const getActiveTotal = (fields: LineFields): number => (fields.withdrawn ? 0 : calculateLineTotal(fields));

const getTotalIncrease = (line: LineDraft): number =>
  getActiveTotal(line.values) - getActiveTotal(line.stored);

function findNextLineId(lines: readonly LineDraft[], lineKey: string): string | null {
  const index = lines.findIndex(({ key }) => key === lineKey);
  return lines.slice(index + 1).find(({ id }) => id !== null)?.id ?? null;
}

function withholdIncrease(line: LineDraft): LineDraft {
  if (getTotalIncrease(line) <= 0) return line;
  const { quantity, unitPrice, withdrawn } = line.stored;
  return { ...line, values: { ...line.values, quantity, unitPrice, withdrawn } };
}

/**
 * Returns what a save writes, or null for nothing. Above the total cap, increases are withheld and the other
 * fields are saved. Decreases come first, so that no intermediate total exceeds the cap.
 */
export function collectChanges({ header, lines, removedLineIds }: AppraisalDraft): DraftChanges | null {
  const changedLines = (isOverTotalCap(lines) ? lines.map(withholdIncrease) : lines).filter(hasChanges);
  if (changedLines.length === 0 && removedLineIds.length === 0 && !hasChanges(header)) return null;
  return {
    header: getChanges(header),
    removedLineIds,
    updatedLines: [...changedLines]
      .sort((first, second) => getTotalIncrease(first) - getTotalIncrease(second))
      .flatMap((line) =>
        line.id === null ? [] : [{ key: line.key, id: line.id, fields: getChanges(line) }],
      ),
    addedLines: changedLines
      .filter(({ id }) => id === null)
      .map(({ key, values }) => ({ key, fields: values, nextLineId: findNextLineId(lines, key) })),
  };
}

/** Records that `changes` were committed. `draft` may have changed since they were collected. */
export function markSaved(
  draft: AppraisalDraft,
  changes: DraftChanges,
  addedIdsByKey: ReadonlyMap<string, string>,
): AppraisalDraft {
  const savedFields = new Map(
    [...changes.updatedLines, ...changes.addedLines].map(({ key, fields }) => [key, fields]),
  );
  const idsRemovedDuringSave = [...addedIdsByKey]
    .filter(([key]) => !draft.lines.some((line) => line.key === key))
    .map(([, id]) => id);
  return {
    header: { ...draft.header, stored: { ...draft.header.stored, ...changes.header } },
    removedLineIds: [
      ...draft.removedLineIds.filter((id) => !changes.removedLineIds.includes(id)),
      ...idsRemovedDuringSave,
    ],
    lines: draft.lines.map((line) => {
      const fields = savedFields.get(line.key);
      return fields
        ? { ...line, id: addedIdsByKey.get(line.key) ?? line.id, stored: { ...line.stored, ...fields } }
        : line;
    }),
  };
}

/** Adopts the stored records. Unchanged lines keep their identity, and lines added elsewhere are appended. */
export function mergeAppraisal(
  draft: AppraisalDraft,
  stored: { appraisal: Appraisal; lines: ItemLine[] },
  focus: FieldAddress | null,
): AppraisalDraft {
  const getFocusedField = (lineKey: string | null): TextFieldName | undefined =>
    focus?.lineKey === lineKey ? focus.field : undefined;
  const storedById = new Map(stored.lines.map((line) => [line.id, line]));
  const knownIds = new Set([...draft.removedLineIds, ...draft.lines.map(({ id }) => id)]);
  const keptLines = draft.lines.flatMap((line) => {
    if (line.id === null) return [line];
    const record = storedById.get(line.id);
    return record ? [mergeStored(line, record, getFocusedField(line.key))] : [];
  });
  return {
    header: mergeStored(draft.header, stored.appraisal, getFocusedField(null)),
    lines: [...keptLines, ...stored.lines.filter(({ id }) => !knownIds.has(id)).map(toLineDraft)],
    removedLineIds: draft.removedLineIds.filter((id) => storedById.has(id)),
  };
}
