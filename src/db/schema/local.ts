/** Tables that never leave this device. */
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { DEVICE_ROLES, FEED_KINDS } from '../../constants/enums';
import { LANGUAGES } from '../../constants/languages';
import type { VerificationFields } from '../../types/purchase';

/** Holds one row, created with the database. */
export const installations = sqliteTable('installations', {
  id: text().primaryKey(),
  numberSuffix: text().notNull(),
  /** Null until onboarding ends. */
  deviceRole: text({ enum: DEVICE_ROLES }),
  /** The newest field timestamp that this device has issued or received. */
  logicalClockMs: integer().notNull(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull(),
});

export const numberSequences = sqliteTable(
  'number_sequences',
  {
    prefix: text().notNull(),
    date: text().notNull(),
    lastValue: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.prefix, table.date] })],
);

/** In push order: an entity follows those that it references. */
export const SYNCED_ENTITIES = [
  'shop',
  'customer',
  'appraisal',
  'itemLine',
  'purchase',
  'void',
  'disposal',
  'ledgerCorrection',
] as const;
export type SyncedEntity = (typeof SYNCED_ENTITIES)[number];

/** One row per record with unsent changes. `revision` increments at each local write. */
export const outbox = sqliteTable(
  'outbox',
  {
    entity: text({ enum: SYNCED_ENTITIES }).notNull(),
    recordId: text().notNull(),
    revision: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** The photo files on this device. */
export const photos = sqliteTable('photos', {
  hash: text().primaryKey(),
  isUploaded: integer({ mode: 'boolean' }).notNull(),
});

/** The identity check of an appraisal that has no transaction yet, or whose items are being changed. */
export const verificationDrafts = sqliteTable('verification_drafts', {
  appraisalId: text().primaryKey(),
  customerId: text().notNull(),
  fields: text({ mode: 'json' }).$type<VerificationFields>().notNull(),
});

/** The store's last definite answer. */
export const entitlements = sqliteTable('entitlements', {
  productId: text().primaryKey(),
  pro: integer({ mode: 'boolean' }).notNull(),
  verifiedAt: text().notNull(),
});

/** The server's device registry, as last received. */
export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  name: text().notNull(),
  role: text({ enum: DEVICE_ROLES }).notNull(),
  pairedAt: text().notNull(),
  lastSyncAt: text(),
  active: integer({ mode: 'boolean' }).notNull(),
});

export const feedItems = sqliteTable(
  'feed_items',
  {
    id: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    kind: text({ enum: FEED_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    imageUrl: text(),
    publishedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.language] })],
);

/** Read state is per item, so that it holds in every language. */
export const readFeedItems = sqliteTable('read_feed_items', {
  feedItemId: text().primaryKey(),
});

/** Holds one row while this device is paired. The token is in secure storage. */
export const serverConnections = sqliteTable('server_connections', {
  deviceId: text().primaryKey(),
  shopId: text().notNull(),
  role: text({ enum: DEVICE_ROLES }).notNull(),
  address: text().notNull(),
  /** Null until the first page has been stored. */
  cursor: text(),
  lastSyncedAt: text(),
});

/** Changes that the server refused, with their content. */
export const syncProblems = sqliteTable('sync_problems', {
  id: text().primaryKey(),
  entity: text({ enum: SYNCED_ENTITIES }).notNull(),
  recordId: text().notNull(),
  code: text().notNull(),
  message: text().notNull(),
  /** The refused change, as it was sent. */
  change: text({ mode: 'json' }).$type<{ fields: Record<string, unknown> }>().notNull(),
  refusedAt: text().notNull(),
});
