import { findStoreBillingModule, type StoreBillingModule } from '../../../modules/store-billing';
import { PRO_PRODUCT_ID } from '../../constants/products';
import type { Billing, Entitlement } from '../types';

function requireStore(): StoreBillingModule {
  const store = findStoreBillingModule();
  if (!store) throw new Error('The StoreBilling native module is not in this build');
  return store;
}

async function getPrice(): Promise<string> {
  return requireStore().getPrice(PRO_PRODUCT_ID);
}

async function getEntitlement(): Promise<Entitlement> {
  const pro = await requireStore().isOwned(PRO_PRODUCT_ID);
  // Offline, both stores read a cache that may be empty, so false is definite only if the store responds.
  if (!pro) await getPrice();
  return { productId: PRO_PRODUCT_ID, pro };
}

export const storeBilling: Billing = {
  getPrice,
  getEntitlement,
  async buy() {
    const status = await requireStore().purchase(PRO_PRODUCT_ID);
    if (status !== 'purchased') return { status };
    return { status: 'completed', entitlement: { productId: PRO_PRODUCT_ID, pro: true } };
  },
  async restore() {
    if (!(await requireStore().syncPurchases())) return { status: 'cancelled' };
    return { status: 'completed', entitlement: await getEntitlement() };
  },
  subscribe(listener) {
    const subscription = findStoreBillingModule()?.addListener('onPurchasesChange', listener);
    return () => subscription?.remove();
  },
};
