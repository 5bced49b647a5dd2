import { PRO_PRODUCT_ID } from '../../src/constants/products';
import type { Billing, BillingResult, Entitlement } from '../../src/services/types';
import { throwIfFailing, type Faults } from './faults';

/** A store account. Devices that share the object share its purchase. */
export interface StoreAccount {
  /** While undefined, the account is signed out and `getEntitlement` rejects. `buy` and `restore` sign in. */
  pro?: boolean;
}

/** The `demo` scenario seeds a Pro shop, so its account owns Pro. */
export function createScenarioAccount(scenarioName: string | null | undefined): StoreAccount {
  return scenarioName === 'demo' ? { pro: true } : {};
}

export function createFakeBilling(faults: Faults, account: StoreAccount): Billing {
  async function connectToStore(): Promise<void> {
    throwIfFailing(faults.storeFailure === 'unreachable', 'The store is unreachable');
    if (faults.storeFailure === 'timeout') await new Promise(() => undefined);
  }

  const readEntitlement = (): Entitlement => ({ productId: PRO_PRODUCT_ID, pro: Boolean(account.pro) });
  const signIn = (pro: boolean): BillingResult => {
    account.pro = pro;
    return { status: 'completed', entitlement: readEntitlement() };
  };

  return {
    async getPrice() {
      await connectToStore();
      return '¥9,800';
    },
    async getEntitlement() {
      await connectToStore();
      throwIfFailing(account.pro === undefined, 'No store account is signed in');
      return readEntitlement();
    },
    async buy() {
      await connectToStore();
      return faults.purchaseStatus ? { status: faults.purchaseStatus } : signIn(true);
    },
    async restore() {
      await connectToStore();
      return signIn(account.pro ?? false);
    },
    subscribe: () => () => undefined,
  };
}
