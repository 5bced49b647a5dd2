import type { FieldTimestamps } from '../../src/db/fieldTimestamps';
import { installations, serverConnections, SYNCED_ENTITIES } from '../../src/db/schema';
import { BLANK_CUSTOMER } from '../../src/features/customers/repository/customerRepository';
import { exchangeChanges } from '../../src/features/sync/engine/exchangeChanges';
import { readChangePage } from '../../src/features/sync/repository/readChanges';
import { ApiError } from '../../src/services/api/ApiError';
import type { ShopApi } from '../../src/services/api/shopApi';
import type { Change, SyncRequest, SyncResponse } from '../../src/services/api/types';
import { createTestDevice, DEFAULT_NOW, type TestDevice } from '../support/testDevice';

type RequestHandler = (request: SyncRequest, requestIndex: number) => unknown;

export async function createPairedDevice(role: 'parent' | 'child' = 'parent'): Promise<TestDevice> {
  const device = await createTestDevice();
  await device.database.write(async ({ db }) => {
    await db.update(installations).set({ deviceRole: role });
    await db
      .insert(serverConnections)
      .values({ deviceId: 'device', shopId: 'shop', role, address: 'http://127.0.0.1' });
  });
  return device;
}

/** Runs one exchange. `handleRequest` returns overrides of an empty last page, or throws. */
export async function runExchange(
  { database, services }: TestDevice,
  handleRequest: RequestHandler = () => ({}),
) {
  const requests: SyncRequest[] = [];
  const onProgress = jest.fn();
  const onClockWrong = jest.fn();
  const sync: ShopApi['sync'] = async (request) => {
    requests.push(request);
    const overrides = (await handleRequest(request, requests.length - 1)) as Partial<SyncResponse>;
    return {
      changes: [],
      serverTime: DEFAULT_NOW,
      cursor: 'end',
      hasMore: false,
      remainingCount: 0,
      ...overrides,
    };
  };
  await exchangeChanges({ database, clock: services.clock, api: { sync }, onProgress, onClockWrong });
  return { requests, onProgress, onClockWrong };
}

export function buildApiError(status: number, code: string, refusals: ApiError['refusals'] = []): ApiError {
  return new ApiError(status, { code, message: code, serverTime: DEFAULT_NOW, refusals });
}

export function buildRefusalError(
  { entity, id }: Change,
  code: string,
  record: Change | null = null,
): ApiError {
  return buildApiError(400, 'invalid_changes', [{ entity, id, code, message: code, record }]);
}

export async function readAllChanges({ database }: TestDevice): Promise<Change[]> {
  const changes: Change[] = [];
  for (const entity of SYNCED_ENTITIES) {
    let page = await readChangePage(database.reader, entity, '');
    while (page.length > 0) {
      changes.push(...page);
      page = await readChangePage(database.reader, entity, page.at(-1)!.id);
    }
  }
  return changes;
}

export function buildCustomerChanges(changeCount: number, updatedAt: FieldTimestamps): Change[] {
  return Array.from({ length: changeCount }, (_value, index) => ({
    entity: 'customer',
    id: `customer-${index}`,
    fields: { ...BLANK_CUSTOMER, name: `Customer ${index}`, createdAt: DEFAULT_NOW, deletedAt: null },
    updatedAt,
  }));
}
