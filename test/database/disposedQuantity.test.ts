import { seedPurchase, seedShop } from '../../dev/sampleData/builders';
import type { Database } from '../../src/db/database';
import { getPurchase, insertPurchases } from '../../src/db/purchases';
import { ledgerEntries } from '../../src/db/schema';
import { writeRecord } from '../../src/db/writeRecord';
import { voidDisposal } from '../../src/features/ledger/repository/disposalRepository';
import { SAMPLE_DISPOSAL } from '../support/sampleLedger';
import { createTestDevice } from '../support/testDevice';

async function createDeviceWithPurchase() {
  const { database } = await createTestDevice();
  await database.write(seedShop);
  const purchase = await getPurchase(database.reader, await database.write(seedPurchase));
  return { database, purchase, ledgerEntryId: purchase.snapshot.lines[0]!.ledgerEntryId };
}

function addDisposal(database: Database, id: string, ledgerEntryId: string, quantity: number) {
  const create = { ...SAMPLE_DISPOSAL, ledgerEntryId, quantity };
  return database.write((context) => writeRecord(context, 'disposal', { id, create }));
}

const getDisposedQuantity = async ({ reader }: Database) =>
  (await reader.select().from(ledgerEntries).get())!.disposedQuantity;

test('disposedQuantity sums the disposals of an entry', async () => {
  const { database, ledgerEntryId } = await createDeviceWithPurchase();
  await addDisposal(database, 'first', ledgerEntryId, 1);
  await addDisposal(database, 'second', ledgerEntryId, 2);

  expect(await getDisposedQuantity(database)).toBe(3);
});

test('disposedQuantity excludes a voided disposal', async () => {
  const { database, ledgerEntryId } = await createDeviceWithPurchase();
  await addDisposal(database, 'first', ledgerEntryId, 1);
  await addDisposal(database, 'second', ledgerEntryId, 2);
  await database.write((context) => voidDisposal(context, 'second'));

  expect(await getDisposedQuantity(database)).toBe(1);
});

test('disposedQuantity includes a disposal that was stored before its entry', async () => {
  const { purchase, ledgerEntryId } = await createDeviceWithPurchase();
  const { database } = await createTestDevice();
  await addDisposal(database, 'first', ledgerEntryId, 2);
  await database.write(({ db }) => insertPurchases(db, [purchase]));

  expect(await getDisposedQuantity(database)).toBe(2);
});
