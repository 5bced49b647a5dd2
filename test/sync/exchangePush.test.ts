import { AxiosError } from 'axios';
import { seedCustomer, seedPurchase, seedShop } from '../../dev/sampleData/builders';
import { getNewestTimestampMs, type FieldTimestamps } from '../../src/db/fieldTimestamps';
import { getInstallation } from '../../src/db/installation';
import { FIRST_PAGE } from '../../src/db/paging';
import { photos } from '../../src/db/schema';
import { findCustomer, updateCustomer } from '../../src/features/customers/repository/customerRepository';
import { applyChanges } from '../../src/features/sync/repository/applyChanges';
import { countPendingChanges, restartSync } from '../../src/features/sync/repository/outboxRepository';
import {
  countSyncProblems,
  listSyncProblems,
  retrySyncProblem,
} from '../../src/features/sync/repository/syncProblemRepository';
import { DEFAULT_NOW } from '../support/testDevice';
import {
  buildApiError,
  buildCustomerChanges,
  buildRefusalError,
  createPairedDevice,
  readAllChanges,
  runExchange,
} from './exchangeSupport';

async function createShopDevice() {
  const device = await createPairedDevice();
  await device.database.write((context) => seedShop(context, { pro: true }));
  return device;
}

test('a push sends referenced records first and clears the outbox', async () => {
  const device = await createShopDevice();
  await device.database.write((context) => seedPurchase(context, { voidReason: 'Wrong price' }));
  const { requests } = await runExchange(device);
  expect(requests.map(({ changes }) => changes.map(({ entity }) => entity))).toEqual([
    ['shop', 'customer', 'appraisal', 'itemLine', 'purchase', 'void'],
  ]);
  expect(await countPendingChanges(device.database.reader)).toBe(0);
});

test('an edit during a push stays pending', async () => {
  const device = await createPairedDevice();
  const customerId = await device.database.write(seedCustomer);
  await runExchange(device, () =>
    device.database.write((context) => updateCustomer(context, customerId, { name: 'Edited' })),
  );
  const { requests } = await runExchange(device);
  expect(requests[0]?.changes).toMatchObject([{ fields: { name: 'Edited' } }]);
});

test('a failed request keeps the outbox', async () => {
  const device = await createShopDevice();
  await expect(runExchange(device, () => Promise.reject(new Error('Timeout')))).rejects.toThrow('Timeout');
  expect(await countPendingChanges(device.database.reader)).toBe(1);
});

test('pushes are limited by count, with progress', async () => {
  const device = await createPairedDevice();
  await device.database.write(async (context) => {
    await applyChanges(context, buildCustomerChanges(4100, { default: '1700000000000-aaaaaaaa' }));
    await restartSync(context);
  });
  const { requests, onProgress } = await runExchange(device);
  expect(requests.map(({ changes }) => changes.length)).toEqual([2000, 2000, 100]);
  expect(onProgress).toHaveBeenNthCalledWith(1, { doneCount: 2000, totalCount: 4100 });
  expect(await countPendingChanges(device.database.reader)).toBe(0);
});

test('pushes are limited by size', async () => {
  const device = await createShopDevice();
  await device.database.write(async (context) => {
    for (let index = 0; index < 3; index++)
      await seedPurchase(context, { signaturePng: 'A'.repeat(900_000) });
  });
  const { requests } = await runExchange(device);
  expect(requests.map(({ changes }) => changes.filter(({ entity }) => entity === 'purchase').length)).toEqual(
    [2, 1],
  );
});

test('a 413 response halves the batch until the oversized change is isolated', async () => {
  const device = await createShopDevice();
  await device.database.write((context) => seedPurchase(context));
  await runExchange(device, ({ changes }) => {
    if (changes.some(({ entity }) => entity === 'appraisal')) throw buildApiError(413, 'payload_too_large');
  });
  expect(await listSyncProblems(device.database.reader, FIRST_PAGE)).toMatchObject([
    { entity: 'appraisal', code: 'payload_too_large' },
  ]);
  expect(await countPendingChanges(device.database.reader)).toBe(0);
});

test('a 413 response from a reverse proxy also splits the batch', async () => {
  const device = await createShopDevice();
  await device.database.write((context) => seedPurchase(context));
  await runExchange(device, ({ changes }) => {
    if (changes.length > 2) throw Object.assign(new AxiosError('413'), { response: { status: 413 } });
  });
  expect(await countPendingChanges(device.database.reader)).toBe(0);
  expect(await countSyncProblems(device.database.reader)).toBe(0);
});

describe('after a timeout', () => {
  const buildTimeoutError = (url: string) =>
    new AxiosError('timeout', AxiosError.ECONNABORTED, { url } as any);

  async function createDeviceWithLargeOutbox() {
    const device = await createShopDevice();
    await device.database.write(async (context) => {
      for (let index = 0; index < 8; index++)
        await seedPurchase(context, { signaturePng: 'A'.repeat(100_000) });
    });
    return device;
  }

  test('a large push is sent again in smaller batches', async () => {
    const device = await createDeviceWithLargeOutbox();
    await runExchange(device, ({ changes }) => {
      if (JSON.stringify(changes).length > 300_000) throw buildTimeoutError('/sync');
    });
    expect(await countPendingChanges(device.database.reader)).toBe(0);
  });

  test.each([
    ['/health', 1],
    ['/sync', 3],
  ])('a server that never answers %s fails the exchange within %i requests', async (url, maxRequestCount) => {
    const handleRequest = jest.fn(() => Promise.reject(buildTimeoutError(url)));
    await expect(runExchange(await createDeviceWithLargeOutbox(), handleRequest)).rejects.toThrow('timeout');
    expect(handleRequest.mock.calls.length).toBeLessThanOrEqual(maxRequestCount);
  });
});

test('a refused change blocks no other', async () => {
  const device = await createShopDevice();
  await device.database.write(seedCustomer);
  const { requests } = await runExchange(device, ({ changes }, requestIndex) => {
    if (requestIndex === 0) throw buildRefusalError(changes[0]!, 'invalid_change');
  });
  expect(requests[1]?.changes).toMatchObject([{ entity: 'customer' }]);
  expect(await listSyncProblems(device.database.reader, FIRST_PAGE)).toMatchObject([
    { change: requests[0]!.changes[0] },
  ]);
});

test('the authoritative record replaces a refused edit, and a retry restores the edit', async () => {
  const device = await createPairedDevice();
  const { database } = device;
  const customerId = await database.write((context) => seedCustomer(context, { name: 'Original' }));
  const [original] = await readAllChanges(device);
  await database.write((context) => updateCustomer(context, customerId, { name: 'Refused' }));
  await runExchange(device, ({ changes }) => {
    if (changes[0]) throw buildRefusalError(changes[0], 'invalid_change', original);
  });
  expect(await findCustomer(database.reader, customerId)).toMatchObject({ name: 'Original' });

  const [problem] = await listSyncProblems(database.reader, FIRST_PAGE);
  await database.write((context) => retrySyncProblem(context, problem!.id));
  const { requests } = await runExchange(device);
  expect(requests[0]?.changes).toMatchObject([{ fields: { name: 'Refused' } }]);
  expect(await countSyncProblems(database.reader)).toBe(0);
});

test('refusals that name no pushed change fail the exchange', async () => {
  const device = await createShopDevice();
  const error = buildRefusalError({ entity: 'customer', id: 'unknown', fields: {} }, 'invalid_change');
  await expect(runExchange(device, () => Promise.reject(error))).rejects.toThrow('names a change');
});

test('future timestamps are lowered and sent again', async () => {
  const device = await createPairedDevice();
  const serverTimeMs = Date.parse(DEFAULT_NOW);
  const customerId = await device.database.write(seedCustomer);
  device.state.now = '2030-01-01T00:00:00.000Z';
  await device.database.write((context) => updateCustomer(context, customerId, { name: 'Edited' }));
  const { requests, onClockWrong } = await runExchange(device, ({ changes }, requestIndex) => {
    if (requestIndex === 0) throw buildRefusalError(changes[0]!, 'future_timestamp');
  });
  const timestamps = requests[1]?.changes[0]?.updatedAt as FieldTimestamps;
  expect(timestamps.default).toBe(requests[0]?.changes[0]?.updatedAt?.default);
  expect(getNewestTimestampMs(timestamps)).toBe(serverTimeMs + 1);
  expect(await getInstallation(device.database.reader)).toMatchObject({
    logicalClockMs: serverTimeMs + 1,
    clockOffsetMs: serverTimeMs - Date.parse(device.state.now),
  });
  expect(onClockWrong).toHaveBeenCalledTimes(1);
});

test('a lowered field timestamp that equals the lowered default is dropped', async () => {
  const device = await createPairedDevice();
  device.state.now = '2030-01-01T00:00:00.000Z';
  const customerId = await device.database.write(seedCustomer);
  await device.database.write((context) => updateCustomer(context, customerId, { name: 'Edited' }));
  const { requests } = await runExchange(device, ({ changes }, requestIndex) => {
    if (requestIndex === 0) throw buildRefusalError(changes[0]!, 'future_timestamp');
  });
  expect(requests[1]?.changes[0]?.updatedAt).toEqual({ default: expect.any(String) });
});

test('an unknown cursor uploads every record and photo again', async () => {
  const device = await createShopDevice();
  await device.database.write(async (context) => {
    await seedPurchase(context, { voidReason: 'Wrong price' });
    await context.db.insert(photos).values({ hash: 'hash', isUploaded: true });
  });
  await runExchange(device);
  const { requests } = await runExchange(device, ({ since }) => {
    if (since) throw buildApiError(409, 'unknown_cursor');
  });
  expect(requests[1]).toEqual({ since: null, changes: await readAllChanges(device) });
  expect(await device.database.reader.select().from(photos)).toMatchObject([{ isUploaded: false }]);
});

test('a child omits parent-only records after a restart', async () => {
  const parent = await createShopDevice();
  await parent.database.write((context) => seedPurchase(context, { voidReason: 'Wrong price' }));
  const changes = await readAllChanges(parent);
  const child = await createPairedDevice('child');
  await runExchange(child, () => ({ changes }));
  await child.database.write(restartSync);
  const { requests } = await runExchange(child);
  expect(requests[0]?.changes.map(({ entity }) => entity)).toEqual([
    'customer',
    'appraisal',
    'itemLine',
    'purchase',
  ]);
});
