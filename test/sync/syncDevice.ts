import { seedShop } from '../../dev/sampleData/builders';
import type { DeviceRole } from '../../src/constants/enums';
import { createSyncEngine } from '../../src/features/sync/engine/createSyncEngine';
import type { SyncEngine } from '../../src/features/sync/engine/types';
import { createTestDevice } from '../support/testDevice';

const engines: SyncEngine[] = [];
afterEach(() => Promise.all(engines.splice(0).map((engine) => engine.stop())));

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A test device with an engine that is not started. */
export async function createSyncDevice({
  hasShop = false,
  ...options
}: { hasShop?: boolean; now?: string } = {}) {
  const device = await createTestDevice(options);
  if (hasShop) await device.database.write(seedShop);
  return { ...device, engine: await loadEngine(device) };
}

export async function loadEngine(device: Parameters<typeof createSyncEngine>[0]) {
  const engine = await createSyncEngine(device);
  engines.push(engine);
  return engine;
}

export async function pairAndSync({ engine }: SyncDevice, address: string, code: string, role: DeviceRole) {
  await engine.pair({ address, code, role, deviceName: role });
  await engine.syncNow();
}

export const getStatus = ({ engine }: SyncDevice) => engine.store.getState().status;
