import { createStore, type StoreApi } from 'zustand';
import type { Appraisal } from '../../../types/records';
import type { ItemSuggestion } from '../repository/itemHistoryRepository';
import type { LineFields } from '../repository/lineRepository';
import {
  createBlankLine,
  createUnsavedLine,
  getCategoryUpdate,
  isBlankLine,
  type AppraisalDraft,
  type FieldAddress,
  type HeaderFields,
  type LineDraft,
} from '../rules/appraisalDraft';
import { assertActiveLineRemains } from '../rules/appraisalStatus';
import { applyText, createDraft, revealErrors } from '../rules/fieldDraft';

export interface EditorActions {
  setText: (address: FieldAddress, text: string) => void;
  focusField: (address: FieldAddress) => void;
  blurField: (address: FieldAddress) => void;
  setCustomer: (customerId: string | null) => void;
  updateLine: (lineKey: string, getUpdate: (values: LineFields) => Partial<LineFields>) => void;
  /** Drops any other blank line. */
  expandLine: (lineKey: string) => void;
  addLine: () => void;
  applySuggestion: (lineKey: string, suggestion: ItemSuggestion) => void;
  /** Inserts a copy after the line, without its serial number and photos. */
  duplicateLine: (lineKey: string) => void;
  /** Throws when only withdrawn lines would remain. */
  withdrawLine: (lineKey: string) => void;
  /** Throws when only withdrawn lines would remain. */
  removeLine: (lineKey: string) => void;
  /** Recreates the last removed line, since a tombstone is permanent. */
  undoRemoval: () => void;
  revealAllErrors: () => void;
  requireNames: () => void;
}

export interface EditorState extends AppraisalDraft {
  /** Null until the first save creates the appraisal. */
  appraisalId: string | null;
  /** The record as last read. */
  appraisal: Appraisal | null;
  isLoaded: boolean;
  loadError: Error | null;
  saveError: Error | null;
  expandedKey: string | null;
  focus: FieldAddress | null;
  /** True from typing the expanded line's name until a suggestion is chosen or another field has focus. */
  isSuggesting: boolean;
  lastRemoval: { line: LineDraft; index: number } | null;
  /** A draft may have unnamed lines; a quote may not. */
  isNameRequired: boolean;
  actions: EditorActions;
}

export type EditorStore = StoreApi<EditorState>;

/** `initialCustomerId` does not count as a change, so an untouched editor saves nothing. */
export function createEditorStore(
  appraisalId: string | null,
  generateKey: () => string,
  initialCustomerId: string | null,
): EditorStore {
  const initialLines = appraisalId ? [] : [createBlankLine(generateKey())];
  return createStore<EditorState>((set, get) => {
    function replaceLine(lineKey: string, transform: (line: LineDraft) => LineDraft): void {
      set({ lines: get().lines.map((line) => (line.key === lineKey ? transform(line) : line)) });
    }

    function insertLine(line: LineDraft, index: number): void {
      const { lines } = get();
      set({ lines: [...lines.slice(0, index), line, ...lines.slice(index)], lastRemoval: null });
      actions.expandLine(line.key);
    }

    function findLine(lineKey: string): { line: LineDraft | undefined; index: number } {
      const { lines } = get();
      const index = lines.findIndex((line) => line.key === lineKey);
      return { line: lines[index], index };
    }

    function getOtherValues(lineKey: string): LineFields[] {
      return get().lines.flatMap((line) => (line.key === lineKey || isBlankLine(line) ? [] : [line.values]));
    }

    const actions: EditorActions = {
      setText({ lineKey, field }, text) {
        if (lineKey === null) set({ header: applyText(get().header, field, text) });
        else replaceLine(lineKey, (line) => applyText(line, field, text));
        set({ isSuggesting: field === 'name' });
      },
      focusField: (focus) => set({ focus, isSuggesting: get().isSuggesting && focus.field === 'name' }),
      blurField({ lineKey, field }) {
        const { focus } = get();
        if (focus?.lineKey === lineKey && focus.field === field) set({ focus: null });
        actions.revealAllErrors();
      },
      setCustomer: (customerId) =>
        set(({ header }) => ({ header: { ...header, values: { ...header.values, customerId } } })),
      updateLine: (lineKey, getUpdate) =>
        replaceLine(lineKey, (line) => ({ ...line, values: { ...line.values, ...getUpdate(line.values) } })),
      expandLine(lineKey) {
        const { lines, expandedKey, focus } = get();
        if (lineKey === expandedKey) return;
        set({
          expandedKey: lineKey,
          isSuggesting: false,
          // An input that unmounts reports no blur.
          focus: focus?.lineKey === null ? focus : null,
          lines: lines.filter((line) => line.key === lineKey || !isBlankLine(line)).map(revealErrors),
        });
      },
      addLine() {
        const { lines } = get();
        const line = createBlankLine(generateKey(), lines.at(-1)?.values.category);
        set({ isNameRequired: false });
        insertLine(line, lines.length);
      },
      applySuggestion(lineKey, { name, category }) {
        replaceLine(lineKey, (line) => applyText(line, 'name', name));
        actions.updateLine(lineKey, (values) => getCategoryUpdate(values, category));
        set({ isSuggesting: false });
      },
      duplicateLine(lineKey) {
        const { line, index } = findLine(lineKey);
        if (!line) return;
        const values = { ...line.values, serialNumber: '', photoUris: [], withdrawn: false };
        insertLine(createUnsavedLine(generateKey(), values), index + 1);
      },
      withdrawLine(lineKey) {
        assertActiveLineRemains([...getOtherValues(lineKey), { withdrawn: true }]);
        actions.updateLine(lineKey, () => ({ withdrawn: true }));
      },
      removeLine(lineKey) {
        const { lines, removedLineIds, lastRemoval } = get();
        const { line, index } = findLine(lineKey);
        if (!line) return;
        if (!isBlankLine(line) && !line.values.withdrawn) assertActiveLineRemains(getOtherValues(lineKey));
        set({
          lines: lines.filter((other) => other !== line),
          removedLineIds: line.id ? [...removedLineIds, line.id] : removedLineIds,
          lastRemoval: isBlankLine(line) ? lastRemoval : { line, index },
        });
      },
      undoRemoval() {
        const { lastRemoval } = get();
        if (!lastRemoval) return;
        const { values, typed } = lastRemoval.line;
        insertLine({ ...createUnsavedLine(generateKey(), values), typed }, lastRemoval.index);
      },
      revealAllErrors: () =>
        set(({ header, lines }) => ({ header: revealErrors(header), lines: lines.map(revealErrors) })),
      requireNames: () => set({ isNameRequired: true }),
    };

    return {
      appraisalId,
      appraisal: null,
      isLoaded: appraisalId === null,
      loadError: null,
      saveError: null,
      header: createDraft<HeaderFields>({ note: '', customerId: initialCustomerId }),
      lines: initialLines,
      removedLineIds: [],
      expandedKey: initialLines[0]?.key ?? null,
      focus: null,
      isSuggesting: false,
      lastRemoval: null,
      isNameRequired: false,
      actions,
    };
  });
}
