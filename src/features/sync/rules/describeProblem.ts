import type { TFunction } from 'i18next';
import type { Language } from '../../../constants/languages';
import type { MessageKey } from '../../../i18n/resources';
import { formatDateTime } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatYen';

/** These report an unfinished purchase that was cancelled, not a change that the server refused. */
export const CANCELLATION_CODES = ['purchased_elsewhere', 'deleted_elsewhere'] as const;

const TRANSLATED_CODES = [
  'invalid_change',
  'future_timestamp',
  'parent_only',
  'purchase_immutable',
  'shop_mismatch',
  'payload_too_large',
  ...CANCELLATION_CODES,
] as const;

/** The fields that identify a record to staff, in display order. */
const FIELD_LABELS: Record<string, MessageKey> = {
  number: 'sync.problems.field.number',
  name: 'terms.field.name',
  kana: 'terms.field.kana',
  birthDate: 'terms.field.birthDate',
  address: 'terms.field.address',
  phone: 'terms.field.phone',
  licenseNo: 'sync.problems.field.licenseNo',
  features: 'terms.field.features',
  serialNumber: 'terms.field.serialNumber',
  date: 'terms.field.date',
  completedAt: 'terms.field.date',
  quantity: 'terms.field.quantity',
  unitPrice: 'terms.field.unitPrice',
  total: 'common.total',
  note: 'sync.problems.field.note',
  staffNote: 'sync.problems.field.note',
  text: 'sync.problems.field.note',
  voidReason: 'sync.problems.field.reason',
  deletedAt: 'sync.problems.field.deletedAt',
};

function formatValue(field: string, value: string | number, language: Language): string {
  if (field === 'unitPrice' || field === 'total') return formatYen(Number(value), language);
  const text = String(value);
  return field.endsWith('At') && !Number.isNaN(Date.parse(text)) ? formatDateTime(text, language) : text;
}

export function hasUnsentChange({ code }: { code: string }): boolean {
  return !CANCELLATION_CODES.some((candidate) => candidate === code);
}

/** A `code` from a newer server falls back to the server's `message`. */
export function describeRefusal({ code, message }: { code: string; message: string }, t: TFunction): string {
  const translatedCode = TRANSLATED_CODES.find((candidate) => candidate === code);
  return translatedCode ? t(`sync.problems.cause.${translatedCode}`) : message;
}

/** Lists the non-empty readable `fields` of a refused change, which may be malformed. */
export function listReadableFields(
  entity: string,
  fields: Record<string, unknown>,
  language: Language,
): { field: string; labelKey: MessageKey; value: string }[] {
  const snapshot = fields.snapshot as { customer?: { name?: unknown } } | undefined;
  const values: Record<string, unknown> = { name: snapshot?.customer?.name, ...fields };
  return Object.entries(FIELD_LABELS).flatMap(([field, labelKey]) => {
    const value = values[field];
    if (value === '' || (typeof value !== 'string' && typeof value !== 'number')) return [];
    const isItemName = entity === 'itemLine' && field === 'name';
    return {
      field,
      labelKey: isItemName ? 'terms.field.itemName' : labelKey,
      value: formatValue(field, value, language),
    };
  });
}
