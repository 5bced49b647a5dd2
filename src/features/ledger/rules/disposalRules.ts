import { z } from 'zod';
import { DISPOSAL_RECORD_THRESHOLDS } from '../../../constants/disposalRecord';
import { DISPOSAL_KINDS } from '../../../constants/enums';
import type { MessageKey } from '../../../i18n/resources';
import type { CounterpartySnapshot } from '../../../types/purchase';
import type { Disposal, LedgerEntry } from '../../../types/records';
import { longTextSchema, shortTextSchema } from '../../../utils/fieldSchemas';
import { parseInteger } from '../../../utils/parseInteger';

const MAX_AGE = 120;
/** The stored age of a counterparty who gave none. */
export const UNKNOWN_AGE = 0;

const fieldsSchema = z.object({
  kind: z.enum(DISPOSAL_KINDS),
  date: z.iso.date(),
  quantity: z.string(),
  name: shortTextSchema,
  address: longTextSchema,
  occupation: shortTextSchema,
  age: z.string(),
});
export type DisposalForm = z.infer<typeof fieldsSchema>;
type CounterpartyFields = Pick<DisposalForm, keyof CounterpartySnapshot>;

export const EMPTY_COUNTERPARTY: CounterpartyFields = { name: '', address: '', occupation: '', age: '' };

export function requiresDisposalRecord({ category, price }: LedgerEntry): boolean {
  return price >= (DISPOSAL_RECORD_THRESHOLDS[category] ?? Infinity);
}

/** Negative when the disposals merged from several devices exceed the purchased quantity. */
export function getRemainingQuantity(entry: LedgerEntry): number {
  return entry.quantity - entry.disposedQuantity;
}

/** `today`, unless another device's clock dated `entry` later. */
export function getLatestDisposalDate(entry: LedgerEntry, today: string): string {
  return entry.date > today ? entry.date : today;
}

export function getSellerFields({ counterpartySnapshot }: LedgerEntry): CounterpartyFields {
  return { ...counterpartySnapshot, age: String(counterpartySnapshot.age) };
}

/** Covers the remaining quantity: a return to the seller for a voided entry, otherwise a sale. */
export function buildDisposalDefaults(entry: LedgerEntry, today: string): DisposalForm {
  return {
    kind: entry.voided ? 'return' : 'sale',
    date: getLatestDisposalDate(entry, today),
    quantity: String(getRemainingQuantity(entry)),
    ...(entry.voided ? getSellerFields(entry) : EMPTY_COUNTERPARTY),
  };
}

function isIntegerUpTo(text: string, maximum: number): boolean {
  const value = parseInteger(text);
  return value !== null && value >= 1 && value <= maximum;
}

export function buildDisposalSchema(entry: LedgerEntry, today: string): typeof fieldsSchema {
  return fieldsSchema.superRefine((form, context) => {
    const addIssue = (field: keyof DisposalForm, message: MessageKey): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (form.date < entry.date || form.date > getLatestDisposalDate(entry, today)) {
      addIssue('date', 'ledgerEntry.invalidDate');
    }
    if (!isIntegerUpTo(form.quantity, getRemainingQuantity(entry))) {
      addIssue('quantity', 'ledgerEntry.invalidQuantity');
    }
    if (form.age.trim() !== '' && !isIntegerUpTo(form.age, MAX_AGE))
      addIssue('age', 'ledgerEntry.invalidAge');
    if (!requiresDisposalRecord(entry)) return;
    for (const field of ['name', 'address', 'occupation', 'age'] as const) {
      if (form[field].trim() === '') addIssue(field, 'ledgerEntry.fieldRequired');
    }
  });
}

/** Converts a `form` that `buildDisposalSchema` has accepted. */
export function toDisposalFields(
  form: DisposalForm,
): Pick<Disposal, 'kind' | 'date' | 'quantity' | 'counterpartySnapshot'> {
  const { kind, date, name, address, occupation } = form;
  const age = parseInteger(form.age) ?? UNKNOWN_AGE;
  return {
    kind,
    date,
    quantity: parseInteger(form.quantity) ?? 0,
    counterpartySnapshot: { name, address, occupation, age },
  };
}
