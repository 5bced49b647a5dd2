import { renderHook, waitFor } from '@testing-library/react-native';
import { seedShop } from '../../dev/sampleData/builders';
import { getInstallation } from '../../src/db/installation';
import { shops } from '../../src/db/schema';
import { storePhoto } from '../../src/features/photos/repository/photoRepository';
import { getPhotoPath } from '../../src/features/photos/rules/photoPath';
import { useStartup } from '../../src/providers/useStartup';
import { createTestDevice } from '../support/testDevice';

test('erasing removes records, photos, cached files and secrets, and restarts before onboarding', async () => {
  const { database, services } = await createTestDevice();
  await database.write(seedShop);
  const hash = await storePhoto(database, services, new Uint8Array([1]));
  await services.secureStorage.setItem('deviceToken', 'token');
  const cachePaths = ['cache/exports/daily.csv', 'cache/ImagePicker/original.jpg'] as const;
  for (const path of cachePaths) await services.files.write(path, new Uint8Array([1]));
  await database.close();
  const { result } = renderHook(() => useStartup(services));
  await waitFor(() => expect(result.current.status).toBe('ready'));

  await result.current.eraseDevice();

  await waitFor(async () => {
    if (result.current.status !== 'ready') throw new Error(`status is ${result.current.status}`);
    const { reader } = result.current.runtime.database;
    expect((await getInstallation(reader)).deviceRole).toBeNull();
    expect(await reader.select().from(shops)).toEqual([]);
  });
  expect(await services.files.exists(getPhotoPath(hash))).toBe(false);
  for (const path of cachePaths) expect(await services.files.exists(path)).toBe(false);
  expect(await services.secureStorage.getItem('deviceToken')).toBeNull();
});
