import type { WriteContext } from '../../../db/database';
import { installations } from '../../../db/schema';
import { writeRecord } from '../../../db/writeRecord';
import type { ShopProfile } from '../../settings/rules/shopProfile';

/** Creates the shop and makes this device its parent. */
export async function createShop(context: WriteContext, profile: ShopProfile): Promise<void> {
  await writeRecord(context, 'shop', {
    id: context.generateId(),
    create: { ...profile, additionalTerms: {}, pro: false },
  });
  await context.db.update(installations).set({ deviceRole: 'parent' });
}
