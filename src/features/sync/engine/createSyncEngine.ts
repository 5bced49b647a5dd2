import { createStore } from 'zustand/vanilla';
import { SECURE_STORAGE_KEYS } from '../../../constants/storageKeys';
import { createShopApi } from '../../../services/api/shopApi';
import { AppError } from '../../../utils/AppError';
import { findConnection, saveAddress, saveConnection } from '../repository/connectionRepository';
import { restartSync } from '../repository/outboxRepository';
import { parseServerAddress } from '../rules/serverAddress';
import { requestPairing } from './requestPairing';
import { translateRequestError } from './syncErrors';
import { createSyncSession, type SyncSession } from './syncSession';
import type { SyncDependencies, SyncEngine, SyncState } from './types';
import { verifyServer } from './verifyServer';

const UNPAIRED_STATE: SyncState = {
  status: 'unpaired',
  address: null,
  lastSyncedAt: null,
  error: null,
  isClockWrong: false,
  progress: null,
};

function createNotPairedError(): AppError {
  return new AppError('This device has no server connection or no token', 'syncErrors.notPaired');
}

export async function createSyncEngine({ database, services }: SyncDependencies): Promise<SyncEngine> {
  const { secureStorage } = services;
  const store = createStore<SyncState>(() => UNPAIRED_STATE);
  let session: SyncSession | undefined;
  let isStarted = false;
  let isStopped = false;
  let lastReplacement: Promise<unknown> = Promise.resolve();

  async function loadSession(): Promise<void> {
    const connection = await findConnection(database.reader);
    if (!connection) return;
    // A phone restored from a system backup has the database without a readable token.
    const token = await secureStorage.getItem(SECURE_STORAGE_KEYS.deviceToken).catch(() => null);
    const { address, lastSyncedAt } = connection;
    store.setState({ ...UNPAIRED_STATE, status: token ? 'syncing' : 'notRegistered', address, lastSyncedAt });
    session = token ? createSyncSession({ database, services, connection, token, store }) : undefined;
    if (isStarted && !isStopped) session?.start();
  }

  /** Runs `saveChanges` while no sync is in flight, so that none stores a cursor of the previous connection. */
  function replaceSession(saveChanges: () => Promise<void>): Promise<void> {
    const replacement = lastReplacement.then(async () => {
      await session?.stop();
      await saveChanges().finally(loadSession);
    });
    lastReplacement = replacement.catch(() => undefined);
    return replacement;
  }

  function getSession(): SyncSession {
    if (!session) throw createNotPairedError();
    return session;
  }

  await loadSession();
  return {
    store,
    start() {
      isStarted = true;
      session?.start();
    },
    async stop() {
      isStopped = true;
      await lastReplacement;
      await session?.stop();
    },
    async syncNow() {
      await lastReplacement;
      await session?.syncNow();
    },
    handleForeground: () => session?.handleForeground(),
    async pair(input) {
      const { token, address, deviceId, role, shopId } = await requestPairing(database.reader, input);
      await replaceSession(async () => {
        await secureStorage.setItem(SECURE_STORAGE_KEYS.deviceToken, token);
        await database.write(async (context) => {
          await saveConnection(context, { address, deviceId, role, shopId });
          await restartSync(context);
        });
      });
    },
    async changeAddress(typedAddress) {
      const address = parseServerAddress(typedAddress);
      const connection = await findConnection(database.reader);
      if (!connection) throw createNotPairedError();
      await verifyServer(createShopApi({ address }), connection.shopId).catch((error: unknown) => {
        throw translateRequestError(error);
      });
      await replaceSession(() => database.write((context) => saveAddress(context, address)));
    },
    request: async (call) => getSession().request(call),
    downloadPhoto: async (hash) => getSession().downloadPhoto(hash),
  };
}
