/** A record being edited: the text as typed, the last valid values, and the values last stored. */
import { z } from 'zod';
import { MAX_QUANTITY, MAX_TOTAL_YEN } from '../../../constants/limits';
import type { MessageKey } from '../../../i18n/resources';
import { longTextSchema, shortTextSchema, toIssueMessage } from '../../../utils/fieldSchemas';
import { parseInteger } from '../../../utils/parseInteger';

const quantityMessage = toIssueMessage('editor.invalidQuantity');

const TEXT_SCHEMAS = {
  name: shortTextSchema,
  features: longTextSchema,
  serialNumber: shortTextSchema,
  note: longTextSchema,
  quantity: z
    .string()
    .transform(parseInteger)
    .pipe(z.number(quantityMessage).min(1, quantityMessage).max(MAX_QUANTITY, quantityMessage)),
  unitPrice: z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseInteger(text)))
    .pipe(
      z
        .number(toIssueMessage('editor.invalidPrice'))
        .max(MAX_TOTAL_YEN, toIssueMessage('editor.priceTooLarge')),
    ),
};
export type TextFieldName = keyof typeof TEXT_SCHEMAS;

interface TypedText {
  text: string;
  error: MessageKey | null;
  isErrorVisible: boolean;
}

export interface FieldDraft<Values> {
  typed: Partial<Record<TextFieldName, TypedText>>;
  values: Values;
  stored: Values;
}

const isEqual = (first: unknown, second: unknown): boolean =>
  first === second || (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second));

export function createDraft<Values>(values: Values): FieldDraft<Values> {
  return { typed: {}, values, stored: values };
}

/** Invalid `text` is kept, and leaves `values` unchanged. */
export function applyText<Draft extends FieldDraft<object>>(
  draft: Draft,
  field: TextFieldName,
  text: string,
): Draft {
  const result = TEXT_SCHEMAS[field].safeParse(text);
  const error = result.success ? null : (result.error.issues[0]?.message as MessageKey);
  const isErrorVisible = error !== null && Boolean(draft.typed[field]?.isErrorVisible);
  return {
    ...draft,
    typed: { ...draft.typed, [field]: { text, error, isErrorVisible } },
    values: result.success ? { ...draft.values, [field]: result.data } : draft.values,
  };
}

/** A value of 0 is an empty field. */
export function getText<Field extends TextFieldName>(
  draft: FieldDraft<Record<NoInfer<Field>, string | number>>,
  field: Field,
): string {
  return draft.typed[field]?.text ?? String(draft.values[field] || '');
}

export function getVisibleError(draft: FieldDraft<object>, field: TextFieldName): MessageKey | null {
  const typed = draft.typed[field];
  return typed?.isErrorVisible ? typed.error : null;
}

export function hasInvalidText(draft: FieldDraft<object>): boolean {
  return Object.values(draft.typed).some(({ error }) => error !== null);
}

export function revealErrors<Draft extends FieldDraft<object>>(draft: Draft): Draft {
  if (!hasInvalidText(draft)) return draft;
  const entries = Object.entries(draft.typed).map(([field, typed]) => [
    field,
    { ...typed, isErrorVisible: typed.error !== null },
  ]);
  return { ...draft, typed: Object.fromEntries(entries) };
}

export function getChanges<Values extends object>({ values, stored }: FieldDraft<Values>): Partial<Values> {
  if (values === stored) return {};
  const entries = Object.entries(values).filter(
    ([field, value]) => !isEqual(value, stored[field as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function hasChanges(draft: FieldDraft<object>): boolean {
  return Object.keys(getChanges(draft)).length > 0;
}

/**
 * Adopts the fields of `record` that changed elsewhere, except `focusedField` and fields with unsaved input.
 * Returns `draft` itself when there is nothing to adopt.
 */
export function mergeStored<Values extends object, Draft extends FieldDraft<Values>>(
  draft: Draft & FieldDraft<Values>,
  record: NoInfer<Values>,
  focusedField?: TextFieldName,
): Draft {
  let merged: Draft = draft;
  for (const field of Object.keys(draft.stored) as (keyof Values & TextFieldName)[]) {
    if (field === focusedField || isEqual(record[field], draft.stored[field])) continue;
    if (draft.typed[field]?.error || !isEqual(draft.values[field], draft.stored[field])) continue;
    const { [field]: _replacedText, ...typed } = merged.typed;
    const update = { [field]: record[field] };
    merged = {
      ...merged,
      typed,
      values: { ...merged.values, ...update },
      stored: { ...merged.stored, ...update },
    };
  }
  return merged;
}
