import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import { DATA_PATHS } from '../constants/directories';
import { SECURE_STORAGE_KEYS } from '../constants/storageKeys';
import type { Database } from '../db/database';
import { createInstallation, findInstallation, generateNumberSuffix } from '../db/installation';
import { openDatabase } from '../db/openDatabase';
import { removeUncommittedPhotos } from '../features/backup/format/restoreBackup';
import { removeUnreferencedPhotos } from '../features/photos/repository/photoCleanup';
import { createSyncEngine } from '../features/sync/engine/createSyncEngine';
import type { SyncEngine } from '../features/sync/engine/types';
import type { Services } from '../services/types';
import { loadSettingsStore, type SettingsState } from '../store/settingsStore';

/** Everything that lives from one start of the app to its end. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: StoreApi<SettingsState>;
  syncEngine: SyncEngine;
  /** Runs in the background, and never rejects. */
  photoCleanup: Promise<void>;
}

async function removeSecrets({ secureStorage }: Services): Promise<void> {
  await Promise.all(Object.values(SECURE_STORAGE_KEYS).map((key) => secureStorage.removeItem(key)));
}

/** Gives a new database its identity, and discards the secrets of any previous installation. */
export async function prepareInstallation(database: Database, services: Services): Promise<void> {
  if (await findInstallation(database.reader)) return;
  await removeSecrets(services);
  await database.write((context) =>
    createInstallation(context, generateNumberSuffix(services.crypto.getRandomBytes)),
  );
}

/** Queries read SQLite only, so they go stale on a commit and at no other time. */
function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
  database.subscribe(() => void queryClient.invalidateQueries());
  return queryClient;
}

export async function startRuntime(services: Services): Promise<Runtime> {
  const settingsStore = await loadSettingsStore(services);
  const database = await openDatabase(services);
  await prepareInstallation(database, services);
  await removeUncommittedPhotos(database, services);
  const syncEngine = await createSyncEngine({ database, services });
  syncEngine.start();
  // The next start repeats a failed cleanup.
  const photoCleanup = removeUnreferencedPhotos(database, services).catch(() => undefined);
  const queryClient = createQueryClient(database);
  return { services, database, settingsStore, syncEngine, queryClient, photoCleanup };
}

export async function stopRuntime({
  database,
  photoCleanup,
  queryClient,
  syncEngine,
}: Runtime): Promise<void> {
  queryClient.clear();
  await syncEngine.stop();
  await photoCleanup;
  await database.close();
}

/** Requires a stopped runtime. The database goes last, so that a failed attempt can be repeated. */
export async function eraseStorage(services: Services): Promise<void> {
  for (const path of DATA_PATHS) await services.files.remove(path);
  await removeSecrets(services);
  await services.sqlite.remove();
}
