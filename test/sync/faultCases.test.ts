import { copyFileSync } from 'node:fs';
import appConfig from '../../app.json';
import { seedAppraisal, seedCustomer, seedPurchase, seedShop } from '../../dev/sampleData/builders';
import { updateLine } from '../../src/features/appraisals/repository/lineRepository';
import { deleteCustomer } from '../../src/features/customers/repository/customerDeletionRepository';
import { startFaultProxy, type NetworkFault } from '../simulation/faultProxy';
import { createServerBackup } from '../simulation/runSimulation';
import { createSimulatedDevice, type SimulatedDevice } from '../simulation/simulatedDevice';
import { extractSetupCode, startShopServer, type ShopServer } from '../support/shopServer';

const HOUR_MS = 3_600_000;

let server: ShopServer;
let proxy: Awaited<ReturnType<typeof startFaultProxy>>;
let emptyBackupPath: string;
let parent: SimulatedDevice;
let devices: SimulatedDevice[];
const queuedFaults: NetworkFault[] = [];

const getStatus = (device: SimulatedDevice) => device.engine.store.getState().status;

async function syncDevices(...orderedDevices: SimulatedDevice[]) {
  for (const device of orderedDevices) await device.engine.syncNow();
}

async function pairDevice(device: SimulatedDevice, code: string) {
  await device.engine.pair({ address: proxy.address, code, deviceName: device.role, role: device.role });
  await device.engine.syncNow();
}

async function pairChild(existingChild?: SimulatedDevice) {
  const child = existingChild ?? (await createSimulatedDevice('child'));
  if (!existingChild) devices.push(child);
  await pairDevice(child, (await parent.engine.request((api) => api.createPairingCode())).code);
  return child;
}

async function restoreServer(backupPath: string) {
  const output = await server.runCommand('restore_backup', backupPath, '--replace');
  await pairDevice(parent, extractSetupCode(output));
}

async function openShop({ pro = false } = {}) {
  await parent.database.write((context) => seedShop(context, { pro }));
  await restoreServer(emptyBackupPath);
  return pairChild();
}

beforeAll(async () => {
  server = await startShopServer();
  proxy = await startFaultProxy(server.address, async () => queuedFaults.shift() ?? 'none');
  const backupPath = await createServerBackup(server);
  emptyBackupPath = `${backupPath}.empty`;
  copyFileSync(backupPath, emptyBackupPath);
});
beforeEach(async () => {
  parent = await createSimulatedDevice('parent');
  devices = [parent];
});
afterEach(() => Promise.all(devices.map((device) => device.stop())));
afterAll(async () => {
  proxy.stop();
  await server.stop();
});

test('a push that is committed but answered after the timeout counts once when retried', async () => {
  const child = await openShop();
  const purchaseId = await child.database.write((context) => seedPurchase(context));
  queuedFaults.push('delayResponse');
  await syncDevices(child);
  expect(getStatus(child)).toBe('unreachable');
  await syncDevices(child, parent);

  expect(getStatus(child)).toBe('synced');
  expect((await parent.readSyncedRecords()).purchases).toMatchObject([{ id: purchaseId }]);
  expect(await parent.engine.request((api) => api.getEntitlementCount())).toBe(1);
});

test('an offline purchase and drafts arrive with the customer whom the parent deleted', async () => {
  const child = await openShop({ pro: true });
  const customerId = await parent.database.write((context) => seedCustomer(context));
  await syncDevices(parent, child);
  await child.database.write(async (context) => {
    await seedPurchase(context, { customerId });
    await seedAppraisal(context, { customerId });
    await seedAppraisal(context);
  });
  await parent.database.write((context) => deleteCustomer(context, customerId));
  await syncDevices(parent, child, parent);

  const records = await parent.readSyncedRecords();
  expect(records.purchases).toMatchObject([{ customerId }]);
  expect(records.customer).toMatchObject([{ id: customerId, name: '山田 花子', deletedAt: null }]);
  expect(records.appraisal.filter(({ status }) => status === 'draft')).toHaveLength(2);
  expect(await child.readSyncedRecords()).toEqual(records);
});

test('a child that is reinstalled under the same name on the same day repeats no number', async () => {
  const child = await openShop({ pro: true });
  await child.database.write((context) => seedPurchase(context));
  await syncDevices(child);
  const reinstalledChild = await pairChild();
  await reinstalledChild.database.write((context) => seedPurchase(context));
  await syncDevices(reinstalledChild, parent);

  const { purchases, appraisal: appraisals } = await parent.readSyncedRecords();
  expect(new Set([...purchases, ...appraisals].map(({ number }) => number)).size).toBe(4);
});

test('a later edit wins although its clock is an hour slow', async () => {
  const child = await openShop();
  child.clockSkewMs = -HOUR_MS;
  await parent.database.write((context) => seedAppraisal(context, { lines: [{ unitPrice: 5000 }] }));
  await syncDevices(parent, child);
  const [{ id, appraisalId }] = (await child.readSyncedRecords()).itemLine;
  await child.database.write((context) => updateLine(context, appraisalId, id, { unitPrice: 6000 }));
  await syncDevices(child, parent);

  for (const device of [parent, child])
    expect((await device.readSyncedRecords()).itemLine).toMatchObject([{ unitPrice: 6000 }]);
});

test('a purchase returns to a server that is restored from an older backup', async () => {
  const child = await openShop();
  const backupPath = await createServerBackup(server);
  const purchaseId = await child.database.write((context) => seedPurchase(context));
  await syncDevices(child);
  await restoreServer(backupPath);
  expect((await parent.readSyncedRecords()).purchases).toEqual([]);
  await pairChild(child);
  await syncDevices(parent);

  expect((await parent.readSyncedRecords()).purchases).toMatchObject([{ id: purchaseId }]);
});

test('40 offline purchases with 100 KB signatures all arrive', async () => {
  const child = await openShop({ pro: true });
  const signaturePng = Buffer.alloc(100_000, 'signature').toString('base64');
  await child.database.write(async (context) => {
    for (let index = 0; index < 40; index++) await seedPurchase(context, { signaturePng });
  });
  await syncDevices(child, parent);

  expect(getStatus(child)).toBe('synced');
  const { purchases } = await parent.readSyncedRecords();
  expect(purchases.filter((purchase) => purchase.signaturePng === signaturePng).length).toBe(40);
});

test('release builds allow plain HTTP on the local network', () => {
  const { ios, plugins } = appConfig.expo;

  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  expect(ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/server/);
  expect(plugins).toContainEqual([
    'expo-build-properties',
    expect.objectContaining({ android: expect.objectContaining({ usesCleartextTraffic: true }) }),
  ]);
});
