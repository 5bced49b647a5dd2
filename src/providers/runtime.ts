import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import { SECURE_STORAGE_KEYS } from '../constants/storageKeys';
import type { Database } from '../db/database';
import { createInstallation, findInstallation, generateNumberSuffix } from '../db/installation';
import { openDatabase } from '../db/openDatabase';
import type { Services } from '../services/types';
import { loadSettingsStore, type SettingsState } from '../store/settingsStore';

/** Everything that lives from one start of the app to its end. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: StoreApi<SettingsState>;
}

/** Gives a new database its identity, and discards the secrets of any previous installation. */
export async function prepareInstallation(database: Database, services: Services): Promise<void> {
  if (await findInstallation(database.reader)) return;
  await Promise.all(Object.values(SECURE_STORAGE_KEYS).map((key) => services.secureStorage.removeItem(key)));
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
  return { services, database, settingsStore, queryClient: createQueryClient(database) };
}

export async function stopRuntime({ database, queryClient }: Runtime): Promise<void> {
  queryClient.clear();
  await database.close();
}
