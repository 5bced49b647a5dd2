import { isNotNull } from 'drizzle-orm';
import type { DeviceRole } from '../../src/constants/enums';
import { EDITABLE_TABLES } from '../../src/db/editableEntities';
import { openDatabase } from '../../src/db/openDatabase';
import { listPurchases } from '../../src/db/purchases';
import { ledgerCorrections, ledgerEntries, transactions } from '../../src/db/schema';
import { createSyncEngine } from '../../src/features/sync/engine/createSyncEngine';
import { createTestDevice } from '../support/testDevice';

const SYNCED_TABLES = { ...EDITABLE_TABLES, ledgerEntry: ledgerEntries, ledgerCorrection: ledgerCorrections };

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
      const purchases = await listPurchases(db, isNotNull(transactions.completedAt));
      const records: Record<string, any[]> = {
        purchases: purchases.sort((a, b) => a.id.localeCompare(b.id)),
      };
      for (const [entity, table] of Object.entries(SYNCED_TABLES)) {
        records[entity] = await db.select().from(table).orderBy(table.id);
      }
      return records;
    },
  };
  return device;
}
