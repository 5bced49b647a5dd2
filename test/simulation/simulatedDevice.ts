import { isNotNull } from 'drizzle-orm';
import type { DeviceRole } from '../../src/constants/enums';
import { openDatabase } from '../../src/db/openDatabase';
import { listPurchases } from '../../src/db/purchases';
import * as schema from '../../src/db/schema';
import { createSyncEngine } from '../../src/features/sync/engine/createSyncEngine';
import { createTestDevice } from '../support/testDevice';

const SYNCED_TABLES = [
  'shops',
  'customers',
  'appraisals',
  'itemLines',
  'disposals',
  'ledgerEntries',
  'ledgerCorrections',
] as const;

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** The app's real database and sync engine. The engine is never started, so it syncs only when told to. */
export async function createSimulatedDevice(role: DeviceRole) {
  const testDevice = await createTestDevice();
  const services = {
    ...testDevice.services,
    clock: { now: () => new Date(Date.now() + device.clockSkewMs) },
  };
  const database = await openDatabase(services);
  const device = {
    role,
    clockSkewMs: 0,
    database,
    engine: await createSyncEngine({ database, services }),
    async stop() {
      await device.engine.stop();
      await device.database.close();
    },
    async restart() {
      await device.stop();
      device.database = await openDatabase(services);
      device.engine = await createSyncEngine({ database: device.database, services });
    },
    /** Returns everything that must be equal on every device. */
    async readSyncedRecords() {
      const db = device.database.reader;
      const purchases = await listPurchases(db, isNotNull(schema.transactions.completedAt));
      const records: Record<string, any[]> = {
        purchases: purchases.sort((a, b) => a.id.localeCompare(b.id)),
      };
      for (const name of SYNCED_TABLES)
        records[name] = await db.select().from(schema[name]).orderBy(schema[name].id);
      return records;
    },
  };
  return device;
}
