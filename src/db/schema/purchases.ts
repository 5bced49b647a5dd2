/** Records that triggers make immutable once their transaction is completed. */
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { DISPOSAL_RECORD_THRESHOLDS } from '../../constants/disposalRecord';
import {
  CATEGORIES,
  DOCUMENT_TYPES,
  PAYMENT_METHODS,
  SIGNATURE_SKIP_REASONS,
  TRANSACTION_STATUSES,
  VERIFICATION_METHODS,
} from '../../constants/enums';
import { LANGUAGES } from '../../constants/languages';
import type { ConsentRecord, CounterpartySnapshot, PurchaseSnapshot } from '../../types/purchase';

export const transactions = sqliteTable(
  'transactions',
  {
    id: text().primaryKey(),
    /** Assigned at completion, so that a cancelled purchase leaves no gap in the sequence. */
    number: text(),
    appraisalId: text().notNull(),
    customerId: text().notNull(),
    status: text({ enum: TRANSACTION_STATUSES }).notNull(),
    docLang: text({ enum: LANGUAGES }).notNull(),
    paymentMethod: text({ enum: PAYMENT_METHODS }).notNull(),
    total: integer().notNull(),
    signatureSkipped: integer({ mode: 'boolean' }).notNull(),
    signatureSkipReason: text({ enum: SIGNATURE_SKIP_REASONS }),
    consentedAt: text(),
    completedAt: text(),
    voidReason: text(),
    voidedAt: text(),
    transactionPurpose: text(),
    replacesTransactionId: text(),
    // The next four columns derive from `completedAt` and `snapshot`, for lists and totals.
    completedDate: text(),
    customerName: text(),
    itemCount: integer(),
    searchText: text(),
    // Large values come last, so that reading other columns skips their overflow pages.
    /** Set only while the status is `consented`. */
    consent: text({ mode: 'json' }).$type<ConsentRecord>(),
    snapshot: text({ mode: 'json' }).$type<PurchaseSnapshot>(),
    signaturePng: text(),
  },
  (table) => [
    index('transactions_by_date').on(
      table.completedDate,
      table.completedAt,
      table.number,
      table.status,
      table.paymentMethod,
      table.total,
      table.searchText,
    ),
    index('transactions_by_appraisal').on(table.appraisalId),
    index('transactions_by_customer').on(table.customerId, table.completedAt),
  ],
);

export const idVerifications = sqliteTable('id_verifications', {
  transactionId: text()
    .primaryKey()
    .references(() => transactions.id, { onDelete: 'cascade' }),
  id: text().notNull(),
  method: text({ enum: VERIFICATION_METHODS }).notNull(),
  docType: text({ enum: DOCUMENT_TYPES }).notNull(),
  docNumberLast4: text(),
  verifiedBy: text().notNull(),
  verifiedAt: text().notNull(),
});

// These conditions hold literals, since SQLite uses a partial index only when the query repeats its condition.
const REQUIRES_DISPOSAL_RECORD = Object.entries(DISPOSAL_RECORD_THRESHOLDS)
  .map(([category, threshold]) => `(category = '${category}' AND price >= ${threshold})`)
  .join(' OR ');
/** A non-voided entry that requires a disposal record and has a remaining quantity. */
export const IS_UNDISPOSED = sql.raw(
  `(${REQUIRES_DISPOSAL_RECORD}) AND voided = 0 AND disposed_quantity < quantity`,
);
export const HAS_EXCESS_DISPOSAL = sql.raw('disposed_quantity > quantity');

export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    id: text().primaryKey(),
    transactionId: text()
      .notNull()
      .references(() => transactions.id),
    transactionNumber: text().notNull(),
    itemLineId: text().notNull(),
    /** Index into the snapshot's lines. */
    lineIndex: integer().notNull(),
    date: text().notNull(),
    completedAt: text().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    name: text().notNull(),
    features: text().notNull(),
    serialNumber: text().notNull(),
    quantity: integer().notNull(),
    /** The line total. */
    price: integer().notNull(),
    counterpartySnapshot: text({ mode: 'json' }).$type<CounterpartySnapshot>().notNull(),
    verificationMethod: text({ enum: VERIFICATION_METHODS }).notNull(),
    docType: text({ enum: DOCUMENT_TYPES }).notNull(),
    voided: integer({ mode: 'boolean' }).notNull(),
    nameSearchText: text().notNull(),
    serialSearchText: text(),
    searchText: text().notNull(),
    /** Maintained by triggers: the quantity that non-voided disposals cover. */
    disposedQuantity: integer().notNull().default(0),
  },
  (table) => [
    index('ledger_entries_by_date').on(
      table.date,
      table.completedAt,
      table.transactionNumber,
      table.lineIndex,
      table.category,
      table.voided,
      table.price,
      table.searchText,
    ),
    index('ledger_entries_undisposed')
      .on(
        table.date,
        table.completedAt,
        table.transactionNumber,
        table.lineIndex,
        table.category,
        table.voided,
        table.price,
        table.quantity,
        table.disposedQuantity,
      )
      .where(IS_UNDISPOSED),
    index('ledger_entries_with_excess_disposal').on(table.id).where(HAS_EXCESS_DISPOSAL),
    index('ledger_entries_by_transaction').on(table.transactionId),
    index('ledger_entries_by_name').on(table.nameSearchText, table.voided, table.completedAt),
    index('ledger_entries_by_serial')
      .on(table.serialSearchText)
      .where(sql`serial_search_text IS NOT NULL`),
  ],
);

export const ledgerCorrections = sqliteTable(
  'ledger_corrections',
  {
    id: text().primaryKey(),
    ledgerEntryId: text().notNull(),
    text: text().notNull(),
    createdAt: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('ledger_corrections_by_ledger_entry').on(table.ledgerEntryId, table.searchText)],
);

/** Maintained by a trigger: the appraisals that have had several completed purchases at once. */
export const duplicatedAppraisals = sqliteTable('duplicated_appraisals', {
  appraisalId: text().primaryKey(),
});
