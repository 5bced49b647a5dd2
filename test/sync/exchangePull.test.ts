import { seedPurchase, seedShop, seedUnfinishedPurchase } from '../../dev/sampleData/builders';
import { getInstallation } from '../../src/db/installation';
import { FIRST_PAGE } from '../../src/db/paging';
import { appraisals, ledgerEntries, transactions, verificationDrafts } from '../../src/db/schema';
import { deleteAppraisal, getAppraisal } from '../../src/features/appraisals/repository/appraisalRepository';
import {
  countCustomers,
  findCustomer,
  updateCustomer,
} from '../../src/features/customers/repository/customerRepository';
import {
  cancelTransaction,
  findUnfinishedTransaction,
  suspendTransaction,
} from '../../src/features/purchase/repository/transactionRepository';
import { getExchangeState } from '../../src/features/sync/repository/exchangeRepository';
import { countPendingChanges } from '../../src/features/sync/repository/outboxRepository';
import { listSyncProblems } from '../../src/features/sync/repository/syncProblemRepository';
import type { Change } from '../../src/services/api/types';
import type { Purchase } from '../../src/types/purchase';
import { DEFAULT_NOW, type TestDevice } from '../support/testDevice';
import { buildCustomerChanges, createPairedDevice, readAllChanges, runExchange } from './exchangeSupport';

const NEWER_TIMESTAMP = `${Date.parse(DEFAULT_NOW) + 60_000}-ffffffff`;

async function buildPurchaseChanges(): Promise<Change[]> {
  const source = await createPairedDevice();
  await source.database.write(async (context) => {
    await seedShop(context);
    await seedPurchase(context, { voidReason: 'Wrong price' });
  });
  const [entry] = await source.database.reader.select().from(ledgerEntries);
  const fields = { ledgerEntryId: entry!.id, text: 'Navy, not black', createdAt: DEFAULT_NOW };
  return [...(await readAllChanges(source)), { entity: 'ledgerCorrection', id: 'correction', fields }];
}

async function createConsentedDevice() {
  const device = await createPairedDevice();
  const appraisalId = await device.database.write(async (context) => {
    await seedShop(context);
    return seedUnfinishedPurchase(context, 'consented');
  });
  return { device, appraisalId, db: device.database.reader };
}

async function pullCustomerTombstone(device: TestDevice): Promise<void> {
  const customer = (await readAllChanges(device)).find(({ entity }) => entity === 'customer')!;
  const fields = { ...customer.fields, name: '', deletedAt: DEFAULT_NOW };
  await runExchange(device, () => ({
    changes: [{ ...customer, fields, updatedAt: { default: NEWER_TIMESTAMP } }],
  }));
}

test('pulled records round-trip in any order, and are not pushed back', async () => {
  const changes = await buildPurchaseChanges();
  const device = await createPairedDevice('child');
  await runExchange(device, () => ({ changes: [...changes].reverse() }));
  const db = device.database.reader;
  expect(await readAllChanges(device)).toEqual(changes);
  expect(await db.select().from(appraisals)).toMatchObject([{ total: 7500, hasPurchase: true }]);
  expect(await db.select().from(ledgerEntries)).toMatchObject([{ voided: true }]);
  expect(await countPendingChanges(db)).toBe(0);
});

test('a repeated page changes nothing', async () => {
  const changes = await buildPurchaseChanges();
  const device = await createPairedDevice('child');
  await runExchange(device, (_request, requestIndex) => ({ changes, hasMore: requestIndex === 0 }));
  expect(await readAllChanges(device)).toEqual(changes);
});

test('a purchase with a stored id and other content adds no ledger entry', async () => {
  const changes = await buildPurchaseChanges();
  const device = await createPairedDevice('child');
  await runExchange(device, () => ({ changes }));
  const altered = JSON.parse(JSON.stringify(changes.find(({ entity }) => entity === 'purchase')));
  (altered.fields as Purchase).snapshot.lines[0]!.ledgerEntryId = 'other';
  await runExchange(device, () => ({ changes: [altered] }));
  expect(await device.database.reader.select().from(ledgerEntries)).toHaveLength(1);
});

test('a remote edit merges with a local edit, and advances the logical clock', async () => {
  const device = await createPairedDevice();
  const { database } = device;
  const [original] = buildCustomerChanges(1, { default: '1700000000000-aaaaaaaa' }) as [Change];
  await runExchange(device, () => ({ changes: [original] }));
  await database.write((context) => updateCustomer(context, original.id, { name: 'Local' }));
  const fields = { ...original.fields, address: 'Remote' };
  const updatedAt = { ...original.updatedAt, address: NEWER_TIMESTAMP };
  await runExchange(device, () => ({ changes: [{ ...original, fields, updatedAt }] }));
  expect(await findCustomer(database.reader, original.id)).toMatchObject({
    name: 'Local',
    address: 'Remote',
  });
  expect((await getInstallation(database.reader)).logicalClockMs).toBe(parseInt(NEWER_TIMESTAMP, 10));
});

test('a page that cannot be stored leaves the previous page and its cursor', async () => {
  const device = await createPairedDevice();
  const [first, second] = buildCustomerChanges(2, { default: NEWER_TIMESTAMP });
  const pages = [
    { changes: [first], cursor: 'first', hasMore: true },
    { changes: [second, { entity: 'purchase', id: 'malformed', fields: {} }], cursor: 'second' },
  ];
  await expect(runExchange(device, (_request, requestIndex) => pages[requestIndex])).rejects.toThrow();
  expect(await countCustomers(device.database.reader)).toBe(1);
  expect((await getExchangeState(device.database.reader)).cursor).toBe('first');
});

test('an idle poll commits nothing', async () => {
  const device = await createPairedDevice();
  await runExchange(device);
  const listener = jest.fn();
  device.database.subscribe(listener);
  await runExchange(device);
  expect(listener).not.toHaveBeenCalled();
});

test('a slow clock is corrected by serverTime', async () => {
  const device = await createPairedDevice();
  device.state.now = new Date(Date.parse(DEFAULT_NOW) - 3_600_000).toISOString();
  await runExchange(device);
  expect((await getInstallation(device.database.reader)).clockOffsetMs).toBe(3_600_000);
});

test('an erased customer loses the verification drafts', async () => {
  const { device, appraisalId, db } = await createConsentedDevice();
  await device.database.write((context) => suspendTransaction(context, appraisalId));
  await pullCustomerTombstone(device);
  expect(await db.select().from(verificationDrafts)).toEqual([]);
});

test('an erased customer cancels the unfinished transaction and reopens the quote', async () => {
  const { device, appraisalId, db } = await createConsentedDevice();
  await pullCustomerTombstone(device);
  expect(await getAppraisal(db, appraisalId)).toMatchObject({ status: 'quoted' });
  expect(await listSyncProblems(db, FIRST_PAGE)).toMatchObject([{ code: 'deleted_elsewhere' }]);
});

test('a purchase on another device cancels the unfinished transaction', async () => {
  const { device, appraisalId, db } = await createConsentedDevice();
  const purchase = (await buildPurchaseChanges()).find(({ entity }) => entity === 'purchase')!;
  await runExchange(device, () => ({
    changes: [{ ...purchase, fields: { ...purchase.fields, appraisalId } }],
  }));
  expect(await findUnfinishedTransaction(db, appraisalId)).toBeUndefined();
  expect(await listSyncProblems(db, FIRST_PAGE)).toMatchObject([
    { code: 'purchased_elsewhere', recordId: appraisalId },
  ]);
});

test('a deletion on another device cancels the unfinished transaction', async () => {
  const { device, appraisalId, db } = await createConsentedDevice();
  const otherDevice = await createPairedDevice('child');
  await runExchange(otherDevice, async () => ({ changes: await readAllChanges(device) }));
  await otherDevice.database.write(async (context) => {
    await cancelTransaction(context, appraisalId);
    await deleteAppraisal(context, appraisalId);
  });
  await runExchange(device, async () => ({ changes: await readAllChanges(otherDevice) }));
  expect(await db.select().from(transactions)).toEqual([]);
  expect(await listSyncProblems(db, FIRST_PAGE)).toMatchObject([{ code: 'deleted_elsewhere' }]);
});
