import { eq } from 'drizzle-orm';
import type { Executor } from '../../../db/database';
import { getInstallation } from '../../../db/installation';
import { devices } from '../../../db/schema';

export type ChildDevice = typeof devices.$inferSelect;

export interface ChildRegistry {
  /** Includes removed devices. */
  childDevices: ChildDevice[];
  /** Server time minus device time. Each instant in `childDevices` is in server time. */
  clockOffsetMs: number;
}

export async function getChildRegistry(db: Executor): Promise<ChildRegistry> {
  const childDevices = await db
    .select()
    .from(devices)
    .where(eq(devices.role, 'child'))
    .orderBy(devices.pairedAt);
  const { clockOffsetMs } = await getInstallation(db);
  return { childDevices, clockOffsetMs };
}
