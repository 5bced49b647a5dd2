import { waitFor } from '@testing-library/react-native';
import { seedAppraisal, seedCustomer, seedPurchase } from '../../dev/sampleData/builders';
import { customers, devices, ledgerEntries, photos } from '../../src/db/schema';
import { writeRecord } from '../../src/db/writeRecord';
import { storePhoto } from '../../src/features/photos/repository/photoRepository';
import { getPhotoPath } from '../../src/features/photos/rules/photoPath';
import { createShopApi } from '../../src/services/api/shopApi';
import { startFakeServer, type FakeServer } from '../fakeServer';
import { startShopServer, type ShopServer } from '../support/shopServer';
import { createSyncDevice, getStatus, loadEngine, pairAndSync, type SyncDevice } from './syncDevice';

/** An 8×8 gray JPEG. */
const SAMPLE_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

describe.each([
  ['fake', () => startFakeServer({ now: new Date().toISOString() })],
  ['real', () => startShopServer()],
])('the %s server', (serverKind, startServer) => {
  let server: FakeServer | ShopServer;
  let parent: SyncDevice;
  let child: SyncDevice;

  async function createChildCode() {
    if ('createPairingCode' in server) return server.createPairingCode();
    return (await parent.engine.request((api) => api.createPairingCode())).code;
  }

  async function createChildApi() {
    const { address } = server;
    const { token } = await createShopApi({ address }).pair({
      code: await createChildCode(),
      deviceName: 'Counter',
    });
    return createShopApi({ address, token });
  }

  async function syncInOrder(...syncDevices: SyncDevice[]) {
    for (const { engine } of syncDevices) {
      await engine.syncNow();
      expect(engine.store.getState()).toMatchObject({ status: 'synced', error: null });
    }
  }

  beforeAll(async () => {
    server = await startServer();
    const now = new Date().toISOString();
    parent = await createSyncDevice({ hasShop: true, now });
    child = await createSyncDevice({ now });
    await pairAndSync(parent, server.address, await server.createSetupCode(), 'parent');
    await pairAndSync(child, server.address, await createChildCode(), 'child');
  });
  beforeEach(async () => {
    for (const device of [parent, child]) device.engine = await loadEngine(device);
  });
  afterAll(() => server.stop());

  test('a child’s purchase reaches the parent’s ledger and the free count', async () => {
    await child.database.write(seedPurchase);
    await syncInOrder(child, parent);
    const entries = await parent.database.reader.select().from(ledgerEntries);
    expect(entries).toHaveLength(1);
    expect(entries).toEqual(await child.database.reader.select().from(ledgerEntries));
    expect(await parent.engine.request((api) => api.getEntitlementCount())).toBe(1);
  });

  test('concurrent edits of different fields both survive', async () => {
    const id = await parent.database.write(seedCustomer);
    await syncInOrder(parent, child);
    await parent.database.write((context) => writeRecord(context, 'customer', { id, update: { name: 'A' } }));
    await child.database.write((context) =>
      writeRecord(context, 'customer', { id, update: { address: 'B' } }),
    );
    await syncInOrder(parent, child, parent);
    for (const { database } of [parent, child]) {
      expect(await database.reader.select().from(customers)).toContainEqual(
        expect.objectContaining({ id, name: 'A', address: 'B' }),
      );
    }
  });

  test('a changed purchase gets 409 with the authoritative record', async () => {
    await parent.database.write((context) => seedPurchase(context));
    await syncInOrder(parent);
    const api = await createChildApi();
    const record = (await api.sync({ since: null, changes: [] })).changes.find(
      ({ entity }) => entity === 'purchase',
    )!;
    const change = { ...record, fields: { ...record.fields, paymentMethod: 'transfer' } };
    await expect(api.sync({ since: null, changes: [change] })).rejects.toMatchObject({
      status: 409,
      refusals: [{ code: 'purchase_immutable', record }],
    });
  });

  test('an unknown cursor gets 409', async () => {
    const api = await createChildApi();
    await expect(api.sync({ since: 'unknown', changes: [] })).rejects.toMatchObject({
      status: 409,
      code: 'unknown_cursor',
    });
  });

  test('an unknown token gets 401', async () => {
    const api = createShopApi({ address: server.address, token: 'unknown' });
    await expect(api.getEntitlementCount()).rejects.toMatchObject({
      status: 401,
      code: 'device_not_registered',
    });
  });

  test('a device that holds another shop is refused', async () => {
    const device = await createSyncDevice({ hasShop: true });
    await expect(pairAndSync(device, server.address, await createChildCode(), 'child')).rejects.toMatchObject(
      { messageKey: 'syncErrors.otherShop' },
    );
    expect(getStatus(device)).toBe('unpaired');
  });

  if (serverKind === 'real') {
    test('the socket delivers a change sooner than a poll', async () => {
      const connect = jest.spyOn(parent.services.socket, 'connect');
      parent.engine.start();
      await syncInOrder(parent);
      const id = await child.database.write(seedCustomer);
      await syncInOrder(child);
      await waitFor(
        async () =>
          expect(await parent.database.reader.select({ id: customers.id }).from(customers)).toContainEqual({
            id,
          }),
        { timeout: 4000 },
      );
      expect(connect.mock.calls.map(([url]) => url)).toEqual([
        `${server.address.replace('http', 'ws')}/updates`,
      ]);
    });

    test('a sync caches the device registry', async () => {
      await syncInOrder(parent);
      expect(await parent.database.reader.select().from(devices)).toContainEqual(
        expect.objectContaining({ name: 'child', active: true }),
      );
    });

    test('a photo behind a refused one reaches the parent, and another child on demand', async () => {
      const refusedHash = await storePhoto(child.database, child.services, Buffer.from('not an image'));
      const hash = await storePhoto(child.database, child.services, SAMPLE_JPEG);
      await child.database.write((context) =>
        seedAppraisal(context, { lines: [{ photoUris: [refusedHash, hash] }] }),
      );
      await syncInOrder(child);
      await waitFor(async () =>
        expect(await child.database.reader.select().from(photos)).toContainEqual({ hash, isUploaded: true }),
      );
      await syncInOrder(parent);
      await waitFor(async () => expect(await parent.services.files.exists(getPhotoPath(hash))).toBe(true));

      const otherChild = await createSyncDevice();
      await pairAndSync(otherChild, server.address, await createChildCode(), 'child');
      expect(await otherChild.services.files.exists(getPhotoPath(hash))).toBe(false);
      await otherChild.engine.downloadPhoto(hash);
      expect(Buffer.from(await otherChild.services.files.read(getPhotoPath(hash)))).toEqual(SAMPLE_JPEG);
    });
  }
});
