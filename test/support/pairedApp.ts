import { screen } from '@testing-library/react-native';
import { seedShop } from '../../dev/sampleData/builders';
import type { DeviceRole } from '../../src/constants/enums';
import type { WriteContext } from '../../src/db/database';
import * as engineModule from '../../src/features/sync/engine/createSyncEngine';
import type { SyncEngine } from '../../src/features/sync/engine/types';
import { startFakeServer, type FakeServer } from '../fakeServer';
import { launchApp } from './app';
import { createTestDevice, type TestDevice } from './testDevice';

const servers: FakeServer[] = [];
afterAll(() => Promise.all(servers.map((server) => server.stop())));

/** The returned engine is not started, so it syncs only on `syncNow`. */
async function pairDevice(device: TestDevice, server: FakeServer, role: DeviceRole) {
  const engine = await engineModule.createSyncEngine(device);
  const code = await (role === 'parent' ? server.createSetupCode() : server.createPairingCode());
  await engine.pair({ address: server.address, code, deviceName: role, role });
  await engine.syncNow();
  return engine;
}

/** Runs `seed` on a parent, syncs it with a child through the fake server, and launches the app on `role`. */
export async function launchPairedApp(role: DeviceRole, seed?: (context: WriteContext) => Promise<unknown>) {
  const server = await startFakeServer();
  servers.push(server);
  const devices = { parent: await createTestDevice(), child: await createTestDevice() };
  await devices.parent.database.write(async (context) => {
    await seedShop(context);
    await seed?.(context);
  });
  const engines = {
    parent: await pairDevice(devices.parent, server, 'parent'),
    child: await pairDevice(devices.child, server, 'child'),
  };
  const otherRole = role === 'parent' ? 'child' : 'parent';
  await engines[role].stop();

  const createEngine = jest.spyOn(engineModule, 'createSyncEngine');
  await launchApp(devices[role]);
  const engine: SyncEngine = await createEngine.mock.results[0]!.value;
  createEngine.mockRestore();
  await screen.findByRole('button', { name: 'Synced' });

  return {
    server,
    device: devices[role],
    engine,
    /** Writes on the other device, and pushes the result to the server. */
    async writeRemotely(operation: (context: WriteContext) => Promise<unknown>) {
      await devices[otherRole].database.write(operation);
      await engines[otherRole].syncNow();
    },
  };
}
