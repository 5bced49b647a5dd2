import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import { seedAppraisal, seedCustomer, seedPurchase } from '../../dev/sampleData/builders';
import { getInstallation } from '../../src/db/installation';
import { countPendingChanges } from '../../src/features/sync/repository/outboxRepository';
import { startFakeServer, type FakeServer } from '../fakeServer';
import { createSyncDevice, getStatus, loadEngine, pairAndSync, type SyncDevice } from './syncDevice';

let server: FakeServer;
let parent: SyncDevice;
const countRecords = (entity: string) =>
  server.listChanges().filter((change) => change.entity === entity).length;
const takeRoutes = () => server.requests.splice(0).map(({ route }) => route);

beforeEach(async () => {
  server = await startFakeServer();
  parent = await createSyncDevice({ hasShop: true });
  await pairAndSync(parent, server.address, await server.createSetupCode(), 'parent');
  takeRoutes();
});
afterEach(() => server.stop());

describe('pairing', () => {
  const pairParent = (address: string, code = '000000') =>
    parent.engine.pair({ address, code, role: 'parent', deviceName: 'Counter' });

  test('a child gets its role only after its first download', async () => {
    const child = await createSyncDevice();
    const code = await server.createPairingCode();
    await child.engine.pair({ address: server.address, code, role: 'child', deviceName: 'Counter' });
    expect((await getInstallation(child.database.reader)).deviceRole).toBeNull();
    await child.engine.syncNow();
    expect((await getInstallation(child.database.reader)).deviceRole).toBe('child');
  });

  test('a refused code keeps the existing connection', async () => {
    await expect(pairParent(server.address)).rejects.toMatchObject({ messageKey: 'syncErrors.invalidCode' });
    await parent.engine.syncNow();
    expect(getStatus(parent)).toBe('synced');
  });

  test('pairing with an empty server uploads every record again', async () => {
    await parent.database.write(seedPurchase);
    await parent.engine.syncNow();
    await server.stop();
    server = await startFakeServer();
    await pairAndSync(parent, server.address, await server.createSetupCode(), 'parent');
    expect(countRecords('purchase')).toBe(1);
  });

  test.each([
    [404, 'Not found', 'notShopServer'],
    [200, '<html>Router login</html>', 'notShopServer'],
    [200, '{"service":"mekiki","protocolVersion":2}', 'appOutdated'],
    [200, '{"service":"mekiki","protocolVersion":0}', 'serverOutdated'],
    [500, '', 'serverError'],
  ])('a health response of %i %s is reported as %s', async (status, body, key) => {
    const otherServer = createServer((_request, response) => response.writeHead(status).end(body));
    await once(otherServer.listen(0, '127.0.0.1'), 'listening');
    const error = await pairParent(`127.0.0.1:${(otherServer.address() as AddressInfo).port}`).catch(
      (cause) => cause,
    );
    otherServer.close();
    expect(error).toMatchObject({ messageKey: `syncErrors.${key}` });
  });
});

describe('server identity', () => {
  test('a restarted engine checks health before it sends the token', async () => {
    await (await loadEngine(parent)).syncNow();
    expect(server.requests.slice(0, 2)).toEqual([
      { route: 'GET /health', hasToken: false },
      { route: 'POST /sync', hasToken: true },
    ]);
  });

  test('health is checked again after a foreground', async () => {
    parent.engine.handleForeground();
    await parent.engine.syncNow();
    expect(takeRoutes()).toEqual(['GET /health', 'POST /sync']);
  });

  test('the address of another shop’s server is refused and receives no token', async () => {
    const otherServer = await startFakeServer();
    const otherParent = await createSyncDevice({ hasShop: true });
    await pairAndSync(otherParent, otherServer.address, await otherServer.createSetupCode(), 'parent');
    otherServer.requests.length = 0;
    const error = await parent.engine.changeAddress(otherServer.address).catch((cause) => cause);
    await otherServer.stop();
    expect(error).toMatchObject({ messageKey: 'syncErrors.otherShop' });
    expect(otherServer.requests).toEqual([{ route: 'GET /health', hasToken: false }]);
  });

  test('a changed address needs no new pairing', async () => {
    const address = server.address.replace('127.0.0.1', 'localhost');
    await parent.engine.changeAddress(address);
    await parent.engine.syncNow();
    expect(parent.engine.store.getState()).toMatchObject({ status: 'synced', address });
  });
});

describe('failures', () => {
  test('a draft made offline syncs after a new health check', async () => {
    server.state.isOffline = true;
    await parent.database.write(seedAppraisal);
    await parent.engine.syncNow();
    expect(getStatus(parent)).toBe('unreachable');
    server.state.isOffline = false;
    await parent.engine.syncNow();
    expect([getStatus(parent), countRecords('appraisal'), takeRoutes()[0]]).toEqual([
      'synced',
      1,
      'GET /health',
    ]);
  });

  test('a push that is answered after the timeout is stored once', async () => {
    await parent.database.write(seedPurchase);
    server.state.delayMs = 9000;
    await parent.engine.syncNow();
    expect(getStatus(parent)).toBe('unreachable');
    server.state.delayMs = 0;
    await parent.engine.syncNow();
    expect([getStatus(parent), countRecords('purchase')]).toEqual(['synced', 1]);
    expect(await parent.engine.request((api) => api.getEntitlementCount())).toBe(1);
  });

  test('a removed device stops syncing and keeps its outbox', async () => {
    server.state.isRefusing = true;
    parent.engine.start();
    await waitFor(() => expect(getStatus(parent)).toBe('notRegistered'));
    takeRoutes();
    await parent.database.write(seedCustomer);
    parent.engine.handleForeground();
    await delay(200);
    expect(takeRoutes()).toEqual([]);
    expect(await countPendingChanges(parent.database.reader)).toBe(1);
  });

  test('a database without its token asks to pair again', async () => {
    await parent.services.secureStorage.removeItem('deviceToken');
    expect((await loadEngine(parent)).store.getState().status).toBe('notRegistered');
  });
});

describe('triggers', () => {
  test('a local write starts one sync, and the sync’s own commits start none', async () => {
    parent.engine.start();
    await parent.engine.syncNow();
    takeRoutes();
    await parent.database.write(seedCustomer);
    await waitFor(() => expect(countRecords('customer')).toBe(1));
    await delay(300);
    expect(takeRoutes().filter((route) => route === 'POST /sync')).toHaveLength(1);
  });

  test('calls during a sync share one further sync', async () => {
    server.state.delayMs = 200;
    void parent.engine.syncNow();
    await delay(20);
    await Promise.all([parent.engine.syncNow(), parent.engine.syncNow(), parent.engine.syncNow()]);
    expect(takeRoutes()).toEqual(['POST /sync', 'POST /sync']);
  });

  test('an idle sync commits nothing', async () => {
    const listener = jest.fn();
    parent.database.subscribe(listener);
    await parent.engine.syncNow();
    expect(listener).not.toHaveBeenCalled();
  });

  test('the engine polls while the socket is down', async () => {
    parent.engine.start();
    await parent.engine.syncNow();
    takeRoutes();
    await waitFor(() => expect(takeRoutes()).toContain('POST /sync'));
  });
});
