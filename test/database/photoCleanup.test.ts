import { seedAppraisal, seedPurchase, seedShop } from '../../dev/sampleData/builders';
import { itemLines, photos, serverConnections, syncProblems } from '../../src/db/schema';
import { removeUnreferencedPhotos } from '../../src/features/photos/repository/photoCleanup';
import { storePhoto } from '../../src/features/photos/repository/photoRepository';
import { getPhotoPath } from '../../src/features/photos/rules/photoPath';
import { startRuntime, stopRuntime } from '../../src/providers/runtime';
import { createTestDevice } from '../support/testDevice';

const TIMESTAMP = '2027-01-10T01:00:00.000Z';

async function createDeviceWithPhoto() {
  const { database, services } = await createTestDevice();
  await database.write(seedShop);
  const hash = await storePhoto(database, services, new Uint8Array([1]));
  async function isPhotoKeptByCleanup() {
    await removeUnreferencedPhotos(database, services);
    const hasFile = await services.files.exists(getPhotoPath(hash));
    expect(await database.reader.select().from(photos)).toHaveLength(hasFile ? 1 : 0);
    return hasFile;
  }
  return { database, services, hash, isPhotoKeptByCleanup };
}

test('startup removes a photo that nothing refers to', async () => {
  const { database, services, hash } = await createDeviceWithPhoto();
  await database.close();
  await stopRuntime(await startRuntime(services));

  expect(await services.files.exists(getPhotoPath(hash))).toBe(false);
});

test("a line's photo is kept until the line is deleted", async () => {
  const { database, hash, isPhotoKeptByCleanup } = await createDeviceWithPhoto();
  await database.write((context) => seedAppraisal(context, { lines: [{ photoUris: [hash] }] }));
  expect(await isPhotoKeptByCleanup()).toBe(true);

  await database.write(({ db }) => db.update(itemLines).set({ deletedAt: TIMESTAMP }));
  expect(await isPhotoKeptByCleanup()).toBe(false);
});

test("a photo that only a purchase's snapshot refers to is kept", async () => {
  const { database, hash, isPhotoKeptByCleanup } = await createDeviceWithPhoto();
  await database.write((context) => seedPurchase(context, { lines: [{ photoUris: [hash] }] }));
  await database.write(({ db }) => db.update(itemLines).set({ photoUris: [] }));

  expect(await isPhotoKeptByCleanup()).toBe(true);
});

test("a refused change's photo is kept", async () => {
  const { database, hash, isPhotoKeptByCleanup } = await createDeviceWithPhoto();
  await database.write(({ db }) =>
    db.insert(syncProblems).values({
      id: 'problem',
      entity: 'itemLine',
      recordId: 'line',
      code: 'invalid',
      message: '',
      change: { fields: { photoUris: [hash] } },
      refusedAt: TIMESTAMP,
    }),
  );

  expect(await isPhotoKeptByCleanup()).toBe(true);
});

test('a paired device keeps an unreferenced photo until it is uploaded', async () => {
  const { database, isPhotoKeptByCleanup } = await createDeviceWithPhoto();
  await database.write(({ db }) =>
    db
      .insert(serverConnections)
      .values({ deviceId: 'device', shopId: 'shop', role: 'parent', address: 'http://localhost' }),
  );
  expect(await isPhotoKeptByCleanup()).toBe(true);

  await database.write(({ db }) => db.update(photos).set({ isUploaded: true }));
  expect(await isPhotoKeptByCleanup()).toBe(false);
});
