/** Synced records that merge per field. They sync separately, so none has a foreign key. */
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { APPRAISAL_STATUSES, CATEGORIES, CONDITIONS, DISPOSAL_KINDS } from '../../constants/enums';
import { LANGUAGES, type Language } from '../../constants/languages';
import type { CounterpartySnapshot } from '../../types/purchase';
import type { FieldTimestamps } from '../fieldTimestamps';

const editableColumns = {
  id: text().primaryKey(),
  fieldTimestamps: text({ mode: 'json' }).$type<FieldTimestamps>().notNull(),
};

export const shops = sqliteTable('shops', {
  ...editableColumns,
  name: text().notNull(),
  licenseNo: text().notNull(),
  licenseAuthority: text().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  docLang: text({ enum: LANGUAGES }).notNull(),
  additionalTerms: text({ mode: 'json' }).$type<Partial<Record<Language, string>>>().notNull(),
  pro: integer({ mode: 'boolean' }).notNull(),
});

export const customers = sqliteTable(
  'customers',
  {
    ...editableColumns,
    name: text().notNull(),
    kana: text(),
    birthDate: text(),
    occupation: text().notNull(),
    address: text().notNull(),
    phone: text().notNull(),
    inputLang: text({ enum: LANGUAGES }).notNull(),
    staffNote: text().notNull(),
    hasStaffWarning: integer({ mode: 'boolean' }).notNull(),
    bankAccount: text(),
    invoiceNumber: text(),
    createdAt: text().notNull(),
    deletedAt: text(),
    searchText: text().notNull(),
  },
  (table) => [
    index('customers_by_creation').on(table.deletedAt, table.createdAt, table.searchText),
    index('customers_by_birth_date').on(table.birthDate),
  ],
);

export const appraisals = sqliteTable(
  'appraisals',
  {
    ...editableColumns,
    number: text().notNull(),
    status: text({ enum: APPRAISAL_STATUSES }).notNull(),
    customerId: text(),
    note: text().notNull(),
    docLang: text({ enum: LANGUAGES }).notNull(),
    quoteValidUntil: text(),
    /** The voided transaction that this appraisal corrects. */
    replacesTransactionId: text(),
    deviceId: text().notNull(),
    countsTowardLimit: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    deletedAt: text(),
    updatedAt: text().notNull(),
    /** Maintained by triggers: the sum of the lines that are neither deleted nor withdrawn. */
    total: integer().notNull().default(0),
    /** Maintained by triggers. When true, the appraisal is converted whatever `status` holds. */
    hasPurchase: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('appraisals_by_status').on(table.hasPurchase, table.deletedAt, table.status, table.createdAt),
    index('appraisals_counted').on(table.countsTowardLimit),
    index('appraisals_by_replaced_transaction')
      .on(table.replacesTransactionId)
      .where(sql`replaces_transaction_id IS NOT NULL`),
  ],
);

export const itemLines = sqliteTable(
  'item_lines',
  {
    ...editableColumns,
    appraisalId: text().notNull(),
    lineIndex: integer().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    name: text().notNull(),
    features: text().notNull(),
    serialNumber: text().notNull(),
    quantity: integer().notNull(),
    unitPrice: integer().notNull(),
    condition: text({ enum: CONDITIONS }).notNull(),
    /** SHA-256 hashes of the photo files. */
    photoUris: text({ mode: 'json' }).$type<string[]>().notNull(),
    withdrawn: integer({ mode: 'boolean' }).notNull(),
    taxExempt: integer({ mode: 'boolean' }).notNull(),
    deletedAt: text(),
    searchText: text().notNull(),
  },
  (table) => [index('item_lines_by_appraisal').on(table.appraisalId, table.lineIndex)],
);

export const disposals = sqliteTable(
  'disposals',
  {
    ...editableColumns,
    ledgerEntryId: text().notNull(),
    date: text().notNull(),
    kind: text({ enum: DISPOSAL_KINDS }).notNull(),
    quantity: integer().notNull(),
    counterpartySnapshot: text({ mode: 'json' }).$type<CounterpartySnapshot>().notNull(),
    voided: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('disposals_by_ledger_entry').on(table.ledgerEntryId, table.voided, table.quantity)],
);
