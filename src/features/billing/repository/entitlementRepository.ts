import type { WriteContext } from '../../../db/database';
import { entitlements } from '../../../db/schema';
import type { Entitlement } from '../../../services/types';
import { getShop, updateShop } from '../../settings/repository/shopRepository';

/** Caches a definite store response and sets `shop.pro`, which syncs to child devices. Parent only. */
export async function saveEntitlement(context: WriteContext, { productId, pro }: Entitlement): Promise<void> {
  await updateShop(context, { pro });
  const fields = { pro, verifiedAt: context.now.toISOString() };
  await context.db
    .insert(entitlements)
    .values({ productId, ...fields })
    .onConflictDoUpdate({ target: entitlements.productId, set: fields });
}

/** Discards `entitlement` if `shop.pro` is no longer `expectedPro`: a purchase finished during the request. */
export async function saveRefreshedEntitlement(
  context: WriteContext,
  entitlement: Entitlement,
  expectedPro: boolean,
): Promise<void> {
  if ((await getShop(context.db)).pro === expectedPro) await saveEntitlement(context, entitlement);
}
