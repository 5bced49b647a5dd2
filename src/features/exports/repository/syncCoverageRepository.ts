import { and, eq, isNull, lt, notInArray, or } from 'drizzle-orm';
import type { Executor } from '../../../db/database';
import { getInstallation } from '../../../db/installation';
import { devices, serverConnections } from '../../../db/schema';

/** For a range that has not ended, a device that synced within this interval counts as current. */
const RECENT_SYNC_INTERVAL_MS = 5 * 60_000;

export type UnsyncedDevice = Pick<typeof devices.$inferSelect, 'name' | 'lastSyncAt'>;

/** Returns the other active devices that have not synced since the instant `rangeEnd`. */
export async function listUnsyncedDevices(
  db: Executor,
  rangeEnd: string,
  now: Date,
): Promise<UnsyncedDevice[]> {
  const { clockOffsetMs } = await getInstallation(db);
  const recentInstant = new Date(now.getTime() + clockOffsetMs - RECENT_SYNC_INTERVAL_MS).toISOString();
  const cutoff = rangeEnd < recentInstant ? rangeEnd : recentInstant;
  return db
    .select({ name: devices.name, lastSyncAt: devices.lastSyncAt })
    .from(devices)
    .where(
      and(
        eq(devices.active, true),
        notInArray(devices.id, db.select({ id: serverConnections.deviceId }).from(serverConnections)),
        or(isNull(devices.lastSyncAt), lt(devices.lastSyncAt, cutoff)),
      ),
    )
    .orderBy(devices.name);
}
