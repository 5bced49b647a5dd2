import { rmSync } from 'node:fs';
import { notLike } from 'drizzle-orm';
import { seedCustomer, seedShop } from '../../dev/sampleData/builders';
import { outbox, syncProblems } from '../../src/db/schema';
import type { Purchase } from '../../src/types/purchase';
import { AppError } from '../../src/utils/AppError';
import { extractSetupCode, type ShopServer } from '../support/shopServer';
import { startFaultProxy, type NetworkFault } from './faultProxy';
import { OPERATIONS } from './operations';
import { createRandom } from './random';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

const STEPS_PER_PHASE = 50;
const SETTLING_ROUND_COUNT = 3;
const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 0, 120_000, -HOUR_MS, HOUR_MS, 48 * HOUR_MS];
const NETWORK_FAULTS: NetworkFault[] = [
  'none',
  'none',
  'none',
  'loseRequest',
  'loseResponse',
  'duplicateRequest',
];

export async function createServerBackup(server: ShopServer) {
  return (await server.runCommand('create_backup')).trim().split('\n').at(-1)!;
}

/** Three devices work through three phases. The server is backed up after the first and restored after the second. */
export async function runSimulation(server: ShopServer, emptyBackupPath: string, seed: number) {
  const random = createRandom(seed);
  const completedPurchases: Purchase[] = [];
  const devices = await Promise.all((['parent', 'child', 'child'] as const).map(createSimulatedDevice));
  const [parent, ...children] = devices;
  let faultyDevice: SimulatedDevice | null = null;

  async function performOperation(device: SimulatedDevice) {
    const operation = random.selectElement(Object.values(OPERATIONS));
    try {
      const purchase = await device.database.write((context) => operation(context, random));
      if (purchase) completedPurchases.push(purchase);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  }

  const proxy = await startFaultProxy(server.address, async () => {
    if (!faultyDevice) return 'none';
    // Staff keep working while a request is in flight.
    if (random.getInteger(4) === 0) await performOperation(faultyDevice);
    return random.selectElement(NETWORK_FAULTS);
  });

  async function pairDevice(device: SimulatedDevice, code: string) {
    await device.engine.pair({ address: proxy.address, code, deviceName: device.role, role: device.role });
  }

  async function pairChild(child: SimulatedDevice) {
    await pairDevice(child, (await parent.engine.request((api) => api.createPairingCode())).code);
  }

  async function restoreServer(backupPath: string) {
    await pairDevice(
      parent,
      extractSetupCode(await server.runCommand('restore_backup', backupPath, '--replace')),
    );
    for (const child of children) await pairChild(child);
  }

  async function runPhase() {
    for (let stepIndex = 0; stepIndex < STEPS_PER_PHASE; stepIndex++) {
      const device = random.selectElement(devices);
      const percentile = random.getInteger(100);
      if (percentile < 68) await performOperation(device);
      else if (percentile < 72) await device.restart();
      else if (percentile < 76) device.clockSkewMs = random.selectElement(CLOCK_SKEWS_MS);
      else {
        faultyDevice = device;
        await device.engine.syncNow();
        faultyDevice = null;
      }
    }
  }

  const observer = await createSimulatedDevice('child');
  try {
    await parent.database.write((context) => seedShop(context, { pro: true }));
    await parent.database.write(seedCustomer);
    await restoreServer(emptyBackupPath);
    for (const device of devices) await device.engine.syncNow();

    await runPhase();
    const backupPath = await createServerBackup(server);
    await runPhase();
    await restoreServer(backupPath);
    rmSync(backupPath);
    await runPhase();

    for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
      for (const device of devices) await device.engine.syncNow();
    }
    // A new device downloads the server's copy from the start.
    await pairChild(observer);
    await observer.engine.syncNow();

    const copies = await Promise.all(
      [observer, ...devices].map(async ({ engine, database, readSyncedRecords }) => ({
        status: engine.store.getState().status,
        pendingCount: await database.reader.$count(outbox),
        // The other problems are notices that an unfinished purchase was overtaken on another device.
        refusals: await database.reader
          .select()
          .from(syncProblems)
          .where(notLike(syncProblems.code, '%_elsewhere')),
        records: await readSyncedRecords(),
      })),
    );
    return { copies, completedPurchases };
  } finally {
    proxy.stop();
    await Promise.all([observer, ...devices].map((device) => device.stop()));
  }
}
