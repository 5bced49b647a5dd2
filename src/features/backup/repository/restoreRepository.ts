import { like } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { generateNumberSuffix, getInstallation } from '../../../db/installation';
import { appraisals, installations, transactions } from '../../../db/schema';
import type { Crypto } from '../../../services/types';
import { findConnection, findShopId } from '../../sync/repository/connectionRepository';

/** True until the device creates, restores or starts to join a shop. */
export async function isDeviceEmpty(db: Executor): Promise<boolean> {
  const { deviceRole } = await getInstallation(db);
  return deviceRole === null && !(await findShopId(db)) && !(await findConnection(db));
}

async function isSuffixUsed(db: Executor, numberSuffix: string): Promise<boolean> {
  for (const table of [appraisals, transactions]) {
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(like(table.number, `%-${numberSuffix}`))
      .limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Ends onboarding as the parent, with a number suffix that no stored record uses. */
export async function assignParentRole({ db }: WriteContext, crypto: Crypto): Promise<void> {
  let { numberSuffix } = await getInstallation(db);
  while (await isSuffixUsed(db, numberSuffix)) numberSuffix = generateNumberSuffix(crypto.getRandomBytes);
  await db.update(installations).set({ deviceRole: 'parent', numberSuffix });
}
