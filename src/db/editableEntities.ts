import { buildSearchText } from '../utils/searchText';
import { getNewestTimestampMs, type FieldTimestamps } from './fieldTimestamps';
import { appraisals, customers, disposals, itemLines, shops } from './schema';

export const EDITABLE_TABLES = {
  shop: shops,
  customer: customers,
  appraisal: appraisals,
  itemLine: itemLines,
  disposal: disposals,
};
export type EditableEntity = keyof typeof EDITABLE_TABLES;

/** Columns that are not synced fields: the identity, the merge metadata and locally derived values. */
export const NON_FIELD_COLUMNS = [
  'id',
  'fieldTimestamps',
  'searchText',
  'updatedAt',
  'total',
  'hasPurchase',
] as const;

export type RecordFields<Entity extends EditableEntity> = Omit<
  (typeof EDITABLE_TABLES)[Entity]['$inferSelect'],
  (typeof NON_FIELD_COLUMNS)[number]
>;

type ColumnDerivations = {
  [Entity in EditableEntity]: (
    fields: RecordFields<Entity>,
    timestamps: FieldTimestamps,
  ) => Record<string, string>;
};

const COLUMN_DERIVATIONS: ColumnDerivations = {
  shop: () => ({}),
  // A Japanese number is searchable in both its E.164 and its national form.
  customer: ({ name, kana, phone }) => ({
    searchText: buildSearchText([name, kana, phone, phone.startsWith('+81') ? `0${phone.slice(3)}` : null]),
  }),
  appraisal: (_fields, timestamps) => ({
    updatedAt: new Date(getNewestTimestampMs(timestamps)).toISOString(),
  }),
  itemLine: ({ name, serialNumber }) => ({ searchText: buildSearchText([name, serialNumber]) }),
  disposal: () => ({}),
};

/** Returns the columns that are computed from a record's fields whenever it is stored. */
export function deriveColumns<Entity extends EditableEntity>(
  entity: Entity,
  fields: RecordFields<Entity>,
  timestamps: FieldTimestamps,
): Record<string, string> {
  return COLUMN_DERIVATIONS[entity](fields, timestamps);
}
