import type * as schema from '../db/schema';

export type Shop = typeof schema.shops.$inferSelect;
export type Customer = typeof schema.customers.$inferSelect;
export type Appraisal = typeof schema.appraisals.$inferSelect;
export type ItemLine = typeof schema.itemLines.$inferSelect;
export type Transaction = typeof schema.transactions.$inferSelect;
export type IdVerification = typeof schema.idVerifications.$inferSelect;
export type LedgerEntry = typeof schema.ledgerEntries.$inferSelect;
export type Disposal = typeof schema.disposals.$inferSelect;
export type LedgerCorrection = typeof schema.ledgerCorrections.$inferSelect;
export type Installation = typeof schema.installations.$inferSelect;
