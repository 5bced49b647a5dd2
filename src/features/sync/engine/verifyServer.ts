import { PROTOCOL_VERSION, type ShopApi } from '../../../services/api/shopApi';
import { AppError } from '../../../utils/AppError';
import { getHttpStatus } from './syncErrors';

/** Returns the shop id of a compatible shop server. Sends no token and no record. */
export async function getServerShopId(api: ShopApi): Promise<string | null> {
  const health = await api.getHealth().catch((error: unknown) => {
    const status = getHttpStatus(error);
    if (status && status < 500) return null;
    throw error;
  });
  if (health?.service !== 'mekiki') {
    throw new AppError('GET /health did not identify a shop server', 'syncErrors.notShopServer');
  }
  if (health.protocolVersion !== PROTOCOL_VERSION) {
    throw new AppError(
      `protocolVersion is ${health.protocolVersion}, expected ${PROTOCOL_VERSION}`,
      health.protocolVersion > PROTOCOL_VERSION ? 'syncErrors.appOutdated' : 'syncErrors.serverOutdated',
    );
  }
  return health.shopId;
}

export async function verifyServer(api: ShopApi, expectedShopId: string): Promise<void> {
  const shopId = await getServerShopId(api);
  if (shopId === expectedShopId) return;
  throw new AppError(
    `The server's shopId is ${shopId}, expected ${expectedShopId}`,
    shopId ? 'syncErrors.otherShop' : 'syncErrors.noShop',
  );
}
