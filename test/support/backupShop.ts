import { sql } from 'drizzle-orm';
import { seedAppraisal, seedPurchase, seedShop, seedUnfinishedPurchase } from '../../dev/sampleData/builders';
import type { Database } from '../../src/db/database';
import { ledgerCorrections, ledgerEntries, readFeedItems, verificationDrafts } from '../../src/db/schema';
import { writeRecord } from '../../src/db/writeRecord';
import { storePhoto } from '../../src/features/photos/repository/photoRepository';
import type { Services } from '../../src/services/types';

export const RECOVERY_KEY = '7K3M-Q9XD-2HBT-V0RW-5NFC-8G1Z-YP4A';
export const PHOTO_IMAGES = [Uint8Array.of(255, 216, 0, 1), Uint8Array.of(255, 216, 13, 10)];
export const SIGNATURE_PNG = 'iVBORw0KGgo=';

/** Seeds at least one record of every kind that a backup holds, and returns the photos' hashes. */
export async function seedBackupShop(database: Database, services: Services) {
  const photoUris: string[] = [];
  for (const image of PHOTO_IMAGES) photoUris.push(await storePhoto(database, services, image));
  await database.write(async (context) => {
    const { db, now } = context;
    await seedShop(context, { pro: true });
    await seedPurchase(context, {
      lines: [{ photoUris }],
      signaturePng: SIGNATURE_PNG,
      customer: { name: 'Nguyễn 𠮷田' },
    });
    const entry = (await db.select().from(ledgerEntries).get())!;
    await writeRecord(context, 'disposal', {
      id: 'disposal',
      create: {
        ledgerEntryId: entry.id,
        date: entry.date,
        kind: 'sale',
        quantity: 1,
        counterpartySnapshot: entry.counterpartySnapshot,
        voided: false,
      },
    });
    await db.insert(ledgerCorrections).values({
      id: 'correction',
      ledgerEntryId: entry.id,
      text: '紺',
      searchText: '紺',
      createdAt: now.toISOString(),
    });
    await seedPurchase(context, { voidReason: '入力誤り' });
    await seedUnfinishedPurchase(context, 'consented', { signaturePng: SIGNATURE_PNG });
    await db.insert(verificationDrafts).values({
      appraisalId: await seedAppraisal(context),
      customerId: 'customer',
      fields: {
        method: 'in_person_document',
        docType: 'driver_license',
        docNumberLast4: null,
        verifiedBy: '佐藤',
        verifiedAt: now.toISOString(),
      },
    });
    await db.insert(readFeedItems).values({ feedItemId: 'article' });
  });
  return photoUris;
}

/** Returns the rows of every table except `excludedTables`, by table name. */
export async function dumpTables({ reader }: Database, excludedTables: string[] = []) {
  const names = await reader.values<[string]>(sql`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const tables: Record<string, unknown[]> = {};
  for (const [name] of names.filter(([tableName]) => !excludedTables.includes(tableName))) {
    tables[name] = await reader.values(sql`SELECT * FROM ${sql.identifier(name)} ORDER BY 1`);
  }
  return tables;
}
