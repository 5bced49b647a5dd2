import { createStore, type StoreApi } from 'zustand';
import type { Appraisal } from '../../../types/records';
import type { LineFields } from '../repository/lineRepository';
import {
  createBlankLine,
  isBlankLine,
  type AppraisalDraft,
  type FieldAddress,
  type HeaderFields,
  type LineDraft,
} from '../rules/appraisalDraft';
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
  removeLine: (lineKey: string) => void;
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

    const actions: EditorActions = {
      setText({ lineKey, field }, text) {
        if (lineKey === null) set({ header: applyText(get().header, field, text) });
        else replaceLine(lineKey, (line) => applyText(line, field, text));
      },
      focusField: (focus) => set({ focus }),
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
          // An input that unmounts reports no blur.
          focus: focus?.lineKey === null ? focus : null,
          lines: lines.filter((line) => line.key === lineKey || !isBlankLine(line)).map(revealErrors),
        });
      },
      addLine() {
        const { lines } = get();
        const line = createBlankLine(generateKey(), lines.at(-1)?.values.category);
        set({ lines: [...lines, line], isNameRequired: false });
        actions.expandLine(line.key);
      },
      removeLine(lineKey) {
        const { lines, removedLineIds } = get();
        const id = lines.find((line) => line.key === lineKey)?.id;
        set({
          lines: lines.filter((line) => line.key !== lineKey),
          removedLineIds: id ? [...removedLineIds, id] : removedLineIds,
        });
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
      isNameRequired: false,
      actions,
    };
  });
}
