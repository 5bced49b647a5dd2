import type { Executor } from '../../../db/database';
import { getInstallation } from '../../../db/installation';
import { createShopApi } from '../../../services/api/shopApi';
import type { PairResponse } from '../../../services/api/types';
import { findConnection, findShopId } from '../repository/connectionRepository';
import { parseServerAddress } from '../rules/serverAddress';
import { translateRequestError } from './syncErrors';
import type { PairingInput } from './types';
import { getServerShopId } from './verifyServer';

/** Exchanges a pairing code for a token, and stores nothing. A refusal rejects with `AppError`. */
export async function requestPairing(
  db: Executor,
  { code, deviceName, role, ...input }: PairingInput,
): Promise<PairResponse & { address: string }> {
  const address = parseServerAddress(input.address);
  const api = createShopApi({ address });
  const installationId = (await getInstallation(db)).id;
  // An interrupted first download can hold a shop's records without the shop itself.
  const connection = await findConnection(db);
  const shopId = (await findShopId(db)) ?? (connection?.cursor ? connection.shopId : undefined);
  try {
    await getServerShopId(api);
    return { ...(await api.pair({ code, deviceName, role, shopId, installationId })), address };
  } catch (error) {
    throw translateRequestError(error);
  }
}
