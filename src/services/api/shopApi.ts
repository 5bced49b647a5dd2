import { create as createAxios, isAxiosError } from 'axios';
import type { FeedKind } from '../../constants/enums';
import type { Language } from '../../constants/languages';
import { ApiError } from './ApiError';
import type {
  EntitlementCount,
  ErrorBody,
  FeedItem,
  Health,
  PairingCode,
  PairRequest,
  PairResponse,
  RegisteredDevice,
  SyncRequest,
  SyncResponse,
} from './types';

export const PROTOCOL_VERSION = 1;
export const REQUEST_TIMEOUT_MS = 8000;

/** Each call rejects with `ApiError` when the server sent its error shape, and with `AxiosError` otherwise. */
export interface ShopApi {
  getHealth: () => Promise<Health>;
  pair: (request: PairRequest) => Promise<PairResponse>;
  sync: (request: SyncRequest) => Promise<SyncResponse>;
  getEntitlementCount: () => Promise<number>;
  createPairingCode: () => Promise<PairingCode>;
  listDevices: () => Promise<RegisteredDevice[]>;
  removeDevice: (deviceId: string) => Promise<void>;
  uploadPhoto: (hash: string, image: Uint8Array) => Promise<void>;
  downloadPhoto: (hash: string) => Promise<Uint8Array>;
  getFeed: (kind: FeedKind, language: Language) => Promise<FeedItem[]>;
  /** `imageUrl` is a path on the shop server, as in `FeedItem`. */
  getFeedImage: (imageUrl: string) => Promise<Uint8Array>;
}

interface ShopApiOptions {
  address: string;
  token?: string;
  /** Cancels every request of this client. */
  signal?: AbortSignal;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'serverTime' in body;
}

export function createShopApi({ address, token, signal }: ShopApiOptions): ShopApi {
  const client = createAxios({
    baseURL: address,
    // A URL in a response, such as `imageUrl`, must not direct the token to another host.
    allowAbsoluteUrls: false,
    maxRedirects: 0,
    proxy: false,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
    headers: { 'X-Mekiki-Protocol': PROTOCOL_VERSION },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const response = isAxiosError(error) ? error.response : undefined;
    throw response && isErrorBody(response.data) ? new ApiError(response.status, response.data) : error;
  });
  const headers = token ? { Authorization: `Bearer ${token}` } : {};

  async function getJson<Body>(path: string, params?: Record<string, string>): Promise<Body> {
    return (await client.get<Body>(path, { headers, params })).data;
  }

  async function getBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(
      (await client.get<ArrayBuffer>(path, { headers, responseType: 'arraybuffer' })).data,
    );
  }

  return {
    getHealth: async () => (await client.get<Health>('/health')).data,
    pair: async (request) => (await client.post<PairResponse>('/pair', request)).data,
    sync: async (request) => (await client.post<SyncResponse>('/sync', request, { headers })).data,
    getEntitlementCount: async () => (await getJson<EntitlementCount>('/entitlement-count')).count,
    createPairingCode: async () => (await client.post<PairingCode>('/pairing-codes', {}, { headers })).data,
    listDevices: () => getJson('/devices'),
    async removeDevice(deviceId) {
      await client.delete(`/devices/${deviceId}`, { headers });
    },
    async uploadPhoto(hash, image) {
      // axios sends a view's entire underlying buffer, so the bytes are copied into one of their own.
      await client.put(`/photos/${hash}`, new Uint8Array(image).buffer, {
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
      });
    },
    downloadPhoto: (hash) => getBytes(`/photos/${encodeURIComponent(hash)}`),
    getFeed: (kind, language) => getJson('/feed', { kind, language }),
    getFeedImage: getBytes,
  };
}
