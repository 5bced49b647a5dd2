import { randomInt, randomUUID } from 'node:crypto';
import type { DeviceRole } from '../../src/constants/enums';
import type { PairRequest } from '../../src/services/api/types';
import { HttpError } from './HttpError';
import type { FakeDevice } from './recordStore';

const CODE_LIFETIME_MS = 600_000;
const MAX_WRONG_ATTEMPTS = 5;

export function createDeviceRegistry(getNowMs: () => number) {
  const devicesByToken = new Map<string, FakeDevice>();
  let pairingCode: { code: string; role: DeviceRole; expiresAtMs: number; wrongCount: number } | null = null;
  let shopId: string | null = null;

  return {
    getShopId: () => shopId,
    createCode(role: DeviceRole) {
      const code = String(randomInt(100_000, 1_000_000));
      pairingCode = { code, role, expiresAtMs: getNowMs() + CODE_LIFETIME_MS, wrongCount: 0 };
      return code;
    },
    pairDevice(request: PairRequest) {
      if (!pairingCode || pairingCode.expiresAtMs <= getNowMs()) throw new HttpError(400, 'invalid_code');
      if (pairingCode.code !== request.code) {
        if (++pairingCode.wrongCount >= MAX_WRONG_ATTEMPTS) pairingCode = null;
        throw new HttpError(400, 'invalid_code');
      }
      const { role } = pairingCode;
      if (request.role && request.role !== role) throw new HttpError(400, 'wrong_code_role');
      shopId ??= request.shopId ?? null;
      if (!shopId) throw new HttpError(409, 'no_shop');
      if (request.shopId && request.shopId !== shopId) throw new HttpError(409, 'shop_mismatch');
      pairingCode = null;
      const [deviceId, token] = [randomUUID(), randomUUID()];
      devicesByToken.set(token, { id: deviceId, role });
      return { deviceId, token, role, shopId };
    },
    findDevice: (authorization = '') => devicesByToken.get(authorization.replace('Bearer ', '')),
  };
}
