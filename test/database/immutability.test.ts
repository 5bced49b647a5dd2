import { sql } from 'drizzle-orm';
import { seedPurchase, seedShop } from '../../dev/sampleData/builders';
import { getPurchase, insertPurchases, writeVoid } from '../../src/db/purchases';
import { ledgerEntries } from '../../src/db/schema';
import { createTestDevice } from '../support/testDevice';

async function createDeviceWithPurchase() {
  const { database } = await createTestDevice();
  await database.write(seedShop);
  return { database, transactionId: await database.write(seedPurchase) };
}

test.each([
  'UPDATE transactions SET total = 1',
  "UPDATE transactions SET status = 'consented'",
  "UPDATE transactions SET status = 'voided'",
  'DELETE FROM transactions',
  "UPDATE id_verifications SET verified_by = 'x'",
  'DELETE FROM id_verifications',
  'UPDATE ledger_entries SET price = 1',
  'UPDATE ledger_entries SET voided = 1',
  'DELETE FROM ledger_entries',
  'INSERT OR REPLACE INTO ledger_entries SELECT * FROM ledger_entries',
])('SQLite refuses %s after completion', async (statement) => {
  const { database } = await createDeviceWithPurchase();

  await expect(database.write(async ({ db }) => db.run(sql.raw(statement)))).rejects.toMatchObject({
    cause: { code: 'SQLITE_CONSTRAINT_TRIGGER' },
  });
});

test('a void marks the ledger entries and keeps them', async () => {
  const { database, transactionId } = await createDeviceWithPurchase();
  await database.write((context) => writeVoid(context, transactionId, 'Wrong price'));

  expect(await database.reader.select().from(ledgerEntries)).toMatchObject([{ price: 7500, voided: true }]);
});

test('inserting a stored purchase again changes nothing', async () => {
  const { database, transactionId } = await createDeviceWithPurchase();
  const purchase = await getPurchase(database.reader, transactionId);
  await database.write(({ db }) => insertPurchases(db, [{ ...purchase, total: 1 }]));

  expect(await getPurchase(database.reader, transactionId)).toEqual(purchase);
});
