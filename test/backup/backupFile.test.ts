import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { seedCustomer, seedPurchase, seedShop } from '../../dev/sampleData/builders';
import { PHOTO_DIRECTORY, PICKED_FILE_PATH } from '../../src/constants/directories';
import { getInstallation, issueTimestamp } from '../../src/db/installation';
import { getPurchase } from '../../src/db/purchases';
import { installations, serverConnections, transactions } from '../../src/db/schema';
import { createBackup } from '../../src/features/backup/format/createBackup';
import { HEADER_LENGTH } from '../../src/features/backup/format/header';
import { generateRecoveryKey } from '../../src/features/backup/format/recoveryKey';
import { restoreBackup } from '../../src/features/backup/format/restoreBackup';
import { getPhotoPath } from '../../src/features/photos/rules/photoPath';
import { startRuntime, stopRuntime } from '../../src/providers/runtime';
import { dumpTables, PHOTO_IMAGES, RECOVERY_KEY, seedBackupShop, SIGNATURE_PNG } from '../support/backupShop';
import { nodeCrypto } from '../support/nodeCrypto';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const DEVICE_TABLES = ['installations', 'number_sequences', 'outbox'];

async function createSourceDevice() {
  const device = await createTestDevice();
  return { ...device, photoHashes: await seedBackupShop(device.database, device.services) };
}

async function backUpDevice(device: TestDevice, onProgress: (fraction: number) => void = () => undefined) {
  const result = await createBackup({ ...device, recoveryKey: RECOVERY_KEY, onProgress });
  return { ...result, bytes: Buffer.from(await device.services.files.read(result.path)) };
}

async function restoreBytes(device: TestDevice, bytes: Uint8Array, recoveryKey = RECOVERY_KEY) {
  await device.services.files.write(PICKED_FILE_PATH, bytes);
  await restoreBackup({ ...device, path: PICKED_FILE_PATH, recoveryKey, onProgress: () => undefined });
}

async function createRestoredDevice(bytes: Uint8Array) {
  const device = await createTestDevice();
  await restoreBytes(device, bytes);
  return device;
}

function splitChunks(bytes: Buffer) {
  const chunks: Buffer[] = [];
  for (let offset = HEADER_LENGTH; offset < bytes.length; offset += chunks.at(-1)!.length) {
    chunks.push(bytes.subarray(offset, offset + 9 + bytes.readUInt32BE(offset)));
  }
  return chunks;
}

let source: Awaited<ReturnType<typeof createSourceDevice>>;
let backup: Buffer;
beforeAll(async () => {
  source = await createSourceDevice();
  backup = (await backUpDevice(source)).bytes;
});

describe('round trip', () => {
  test('every record and photo is equal after a restore', async () => {
    const { database, services } = await createRestoredDevice(backup);
    expect(await dumpTables(database, DEVICE_TABLES)).toEqual(
      await dumpTables(source.database, DEVICE_TABLES),
    );
    const images = await Promise.all(
      source.photoHashes.map((hash) => services.files.read(getPhotoPath(hash))),
    );
    expect(images).toEqual(PHOTO_IMAGES);
  });

  test('records that span several pages are all restored', async () => {
    const device = await createSourceDevice();
    await device.database.write(async (context) => {
      for (let index = 0; index < 55; index++) await seedPurchase(context);
    });
    const { database } = await createRestoredDevice((await backUpDevice(device)).bytes);
    expect(await dumpTables(database, DEVICE_TABLES)).toEqual(
      await dumpTables(device.database, DEVICE_TABLES),
    );
  });

  test('the outbox and the server connection are not restored', async () => {
    const device = await createSourceDevice();
    const connection = {
      deviceId: 'device',
      shopId: 'shop',
      role: 'parent',
      address: 'address',
      cursor: 'cursor',
    } as const;
    await device.database.write(async ({ db }) => db.insert(serverConnections).values(connection));
    const { database } = await createRestoredDevice((await backUpDevice(device)).bytes);
    expect(await dumpTables(database)).toMatchObject({ outbox: [], server_connections: [] });
  });

  test('the restored device is the parent, with a suffix that no record uses', async () => {
    const { numberSuffix } = await getInstallation(source.database.reader);
    const device = await createTestDevice();
    await device.database.write(async ({ db }) => db.update(installations).set({ numberSuffix }));
    await restoreBytes(device, backup);
    const installation = await getInstallation(device.database.reader);
    expect(installation.deviceRole).toBe('parent');
    expect(installation.numberSuffix).not.toBe(numberSuffix);
  });

  test('a device with a slow clock issues timestamps after the restored ones', async () => {
    const device = await createTestDevice({ now: '2020-01-01T00:00:00.000Z' });
    await restoreBytes(device, backup);
    const { logicalClockMs } = await getInstallation(source.database.reader);
    expect(parseInt(await device.database.write(issueTimestamp), 10)).toBeGreaterThan(logicalClockMs);
  });

  test('the version 1 fixture restores', async () => {
    const { database } = await createRestoredDevice(
      readFileSync(path.join(__dirname, '../fixtures/backup-v1.mekiki')),
    );
    const rowCounts = Object.entries(await dumpTables(database)).map(([name, rows]) => [name, rows.length]);
    expect(Object.fromEntries(rowCounts)).toMatchObject({
      shops: 1,
      customers: 3,
      appraisals: 4,
      item_lines: 4,
      transactions: 3,
      id_verifications: 3,
      ledger_entries: 2,
      disposals: 1,
      ledger_corrections: 1,
      verification_drafts: 1,
      read_feed_items: 1,
      photos: 2,
    });
    const { id } = (await database.reader.select().from(transactions)).find(
      ({ status }) => status === 'completed',
    )!;
    expect(await getPurchase(database.reader, id)).toMatchObject({
      total: 7500,
      signaturePng: SIGNATURE_PNG,
      snapshot: { customer: { name: 'Nguyễn 𠮷田' } },
    });
  });
});

describe('creating a backup', () => {
  test('the file holds no readable personal data', () => {
    expect(backup.includes('山田')).toBe(false);
  });

  test('progress increases to 1', async () => {
    const fractions: number[] = [];
    await backUpDevice(source, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('writes during a backup commit at once and are left out of it', async () => {
    const device = await createSourceDevice();
    const expectedTables = await dumpTables(device.database, DEVICE_TABLES);
    const { append } = device.services.files;
    jest.spyOn(device.services.files, 'append').mockImplementationOnce(async (filePath, bytes) => {
      await device.database.write((context) => seedPurchase(context));
      await append(filePath, bytes);
    });
    const { database } = await createRestoredDevice((await backUpDevice(device)).bytes);
    expect(await dumpTables(database, DEVICE_TABLES)).toEqual(expectedTables);
  });

  test('absent and corrupt photos are counted as missing', async () => {
    const device = await createSourceDevice();
    await device.services.files.remove(getPhotoPath(device.photoHashes[0]!));
    await device.services.files.write(getPhotoPath(device.photoHashes[1]!), Uint8Array.of(0));
    expect((await backUpDevice(device)).missingPhotoCount).toBe(2);
  });

  test('a full disk leaves no partial file', async () => {
    const device = await createSourceDevice();
    await expect(backUpDevice(device, () => (device.faults.isFileWriteFailing = true))).rejects.toThrow(
      'ENOSPC',
    );
    expect(await device.services.files.exists('cache/backups')).toBe(false);
  });

  test('a child is refused', async () => {
    const device = await createTestDevice();
    await device.database.write(async ({ db }) => db.update(installations).set({ deviceRole: 'child' }));
    await expect(backUpDevice(device)).rejects.toMatchObject({ messageKey: 'errors.parentOnly' });
  });
});

describe('refusing a restore', () => {
  let target: TestDevice;
  beforeEach(async () => {
    target = await createTestDevice();
  });

  async function expectRefusal(bytes: Uint8Array, cause: string, recoveryKey?: string) {
    const expectedTables = await dumpTables(target.database);
    await expect(restoreBytes(target, bytes, recoveryKey)).rejects.toMatchObject({
      messageKey: `backupErrors.${cause}`,
    });
    expect(await dumpTables(target.database)).toEqual(expectedTables);
    expect(await target.services.files.exists(PHOTO_DIRECTORY)).toBe(false);
  }
  const joinChunks = (chunks: Buffer[]) => Buffer.concat([backup.subarray(0, HEADER_LENGTH), ...chunks]);

  test('a wrong key', () => expectRefusal(backup, 'wrongKey', generateRecoveryKey(nodeCrypto)));

  test('a file of another kind', () => expectRefusal(Buffer.from('%PDF-1.7'), 'notBackup'));

  test('a newer version', async () => {
    const fields = Buffer.from(backup.toString('ascii', 0, 60).replace('0001', '0002'));
    const checksum = Buffer.from((await nodeCrypto.computeSha256(fields)).slice(0, 8));
    await expectRefusal(Buffer.concat([fields, checksum, backup.subarray(HEADER_LENGTH)]), 'newerVersion');
  });

  test('a file without its end chunk', () =>
    expectRefusal(joinChunks(splitChunks(backup).slice(0, -1)), 'truncated'));

  test('a file truncated at any offset', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(backup.length - 1), (length) =>
        expectRefusal(backup.subarray(0, length), 'truncated'),
      ),
      { seed: 1, numRuns: 20, examples: [[0], [20], [HEADER_LENGTH], [backup.length - 1]] },
    ));

  test('a bit flipped at any offset after the magic bytes', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: backup.length - 1 }), (offset) =>
        expectRefusal(
          backup.map((byte, index) => (index === offset ? byte ^ 2 : byte)),
          'altered',
        ),
      ),
      {
        seed: 1,
        numRuns: 25,
        examples: [[11], [20], [50], [HEADER_LENGTH], [HEADER_LENGTH + 8], [backup.length - 1]],
      },
    ));

  test('reordered chunks', () => {
    const [first, second, ...rest] = splitChunks(backup);
    return expectRefusal(joinChunks([second!, first!, ...rest]), 'altered');
  });

  test('a chunk from another backup with the same recovery key', async () => {
    const [foreignChunk] = splitChunks((await backUpDevice(source)).bytes);
    await expectRefusal(joinChunks([foreignChunk!, ...splitChunks(backup).slice(1)]), 'altered');
  });

  test('bytes after the end chunk', () => expectRefusal(Buffer.concat([backup, Buffer.of(0)]), 'altered'));

  test('a device that has a shop keeps its records and photos', async () => {
    await target.database.write((context) => seedShop(context).then(() => seedCustomer(context)));
    await target.services.files.write(getPhotoPath('own'), Uint8Array.of(1));
    await expect(restoreBytes(target, backup)).rejects.toMatchObject({
      messageKey: 'backupErrors.deviceInUse',
    });
    expect((await dumpTables(target.database)).customers).toHaveLength(1);
    expect(await target.services.files.exists(getPhotoPath('own'))).toBe(true);
  });

  test('a restore that failed on a full disk can be repeated', async () => {
    target.faults.failingSqlPattern = 'insert into "photos"';
    await expect(restoreBytes(target, backup)).rejects.toThrow();
    target.faults.failingSqlPattern = undefined;
    await expect(restoreBytes(target, backup)).resolves.toBeUndefined();
  });

  test('the next launch removes the photos of a killed restore', async () => {
    await target.services.files.write(getPhotoPath('orphan'), Uint8Array.of(1));
    await stopRuntime(await startRuntime(target.services));
    expect(await target.services.files.exists(PHOTO_DIRECTORY)).toBe(false);
  });
});
