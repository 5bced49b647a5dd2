import { ApiError } from '../../../services/api/ApiError';
import type { ShopApi } from '../../../services/api/shopApi';
import type { ApiRequester } from './types';
import { verifyServer } from './verifyServer';

interface VerifiedClient {
  callApi: ApiRequester;
  /** Makes the next call repeat the health check. */
  resetVerification: () => void;
}

/** Holds back every call until the health route returns `shopId`: on another network, the address is another host. */
export function createVerifiedClient(api: ShopApi, shopId: string): VerifiedClient {
  let verification: Promise<void> | undefined;

  function resetVerification(): void {
    verification = undefined;
  }

  return {
    resetVerification,
    async callApi(call) {
      verification ??= verifyServer(api, shopId).catch((error: unknown) => {
        resetVerification();
        throw error;
      });
      await verification;
      try {
        return await call(api);
      } catch (error) {
        if (!(error instanceof ApiError)) resetVerification();
        throw error;
      }
    },
  };
}
