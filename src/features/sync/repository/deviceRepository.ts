import type { Database } from '../../../db/database';
import { devices } from '../../../db/schema';
import type { ShopApi } from '../../../services/api/shopApi';

/** Replaces the cached device registry with the server's. */
export async function refreshDevices(database: Database, api: Pick<ShopApi, 'listDevices'>): Promise<void> {
  const registeredDevices = await api.listDevices();
  await database.write(async ({ db }) => {
    await db.delete(devices);
    if (registeredDevices.length > 0) await db.insert(devices).values(registeredDevices);
  });
}
