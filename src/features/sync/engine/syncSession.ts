import type { StoreApi } from 'zustand/vanilla';
import { createShopApi } from '../../../services/api/shopApi';
import type { SyncRequest, SyncResponse } from '../../../services/api/types';
import { AppError } from '../../../utils/AppError';
import { findShopId, recordCompletedSync, type ServerConnection } from '../repository/connectionRepository';
import { refreshDevices } from '../repository/deviceRepository';
import { exchangeChanges } from './exchangeChanges';
import { observeLocalWrites } from './localWrites';
import { createPhotoTransfers } from './photoTransfers';
import { createPullThrottle } from './pullThrottle';
import { createSerialTask } from './serialTask';
import { getFailureStatus, translateRequestError } from './syncErrors';
import type { ApiRequester, SyncDependencies, SyncEngine, SyncState } from './types';
import { createUpdateChannel } from './updateChannel';
import { createVerifiedClient } from './verifiedClient';

const SYNC_INTERVAL_MS = 30_000;
/** Applies while the server answers and the socket is down. */
const POLL_INTERVAL_MS = 5000;
/** Each commit refreshes the open screen, so the sync time and the device registry are stored only this often. */
const CHECKPOINT_INTERVAL_MS = 30_000;
/** The server refuses timestamps further ahead than this. */
const MAX_CLOCK_SKEW_MS = 300_000;

interface SyncSessionOptions extends SyncDependencies {
  connection: ServerConnection;
  token: string;
  store: StoreApi<SyncState>;
}

export type SyncSession = Omit<SyncEngine, 'store' | 'pair' | 'changeAddress'>;

/** Syncs with one address and token. A stopped session cannot be started again. */
export function createSyncSession({
  connection,
  token,
  store,
  services,
  ...options
}: SyncSessionOptions): SyncSession {
  const { address, role, shopId } = connection;
  const { clock, socket } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const { database, subscribe: subscribeToWrites } = observeLocalWrites(options.database);
  const { callApi, resetVerification } = createVerifiedClient(
    createShopApi({ address, token, signal }),
    shopId,
  );
  const syncTask = createSerialTask(runSync);
  const pullThrottle = createPullThrottle(triggerSync);
  const channel = createUpdateChannel({
    socket,
    address,
    token,
    onUpdate: pullThrottle.requestPull,
    onDisconnect: handleDisconnect,
  });
  let unsubscribeFromWrites: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let checkpointMs = -Infinity;

  const request: ApiRequester = (call) =>
    callApi(call).catch((error: unknown) => {
      if (getFailureStatus(error) === 'notRegistered') reportFailure(error);
      throw translateRequestError(error);
    });
  const photos = createPhotoTransfers({
    database,
    services,
    request,
    signal,
    shouldDownloadAll: role === 'parent',
  });

  function updateState(state: Partial<SyncState>): void {
    if (!signal.aborted) store.setState(state);
  }

  function reportFailure(error: unknown): void {
    resetVerification();
    channel.close();
    updateState({ status: getFailureStatus(error), error: translateRequestError(error), progress: null });
  }

  /** A removed device syncs again only on the user's request. */
  function isAutomaticSyncEnabled(): boolean {
    return unsubscribeFromWrites !== undefined && store.getState().status !== 'notRegistered';
  }

  function triggerSync(): void {
    if (isAutomaticSyncEnabled()) void syncTask.run();
  }

  function scheduleSync(): void {
    clearTimeout(timer);
    if (!isAutomaticSyncEnabled()) return;
    const shouldPoll = store.getState().status === 'synced' && !channel.isReady();
    timer = setTimeout(triggerSync, shouldPoll ? POLL_INTERVAL_MS : SYNC_INTERVAL_MS);
  }

  function handleDisconnect(): void {
    resetVerification();
    scheduleSync();
  }

  async function sendSyncRequest(syncRequest: SyncRequest): Promise<SyncResponse> {
    const response = await callApi((api) => api.sync(syncRequest));
    photos.queueReferencedPhotos(response.changes);
    const clockSkewMs = Math.abs(Date.parse(response.serverTime) - clock.now().getTime());
    if (clockSkewMs < MAX_CLOCK_SKEW_MS) updateState({ isClockWrong: false });
    return response;
  }

  async function saveCheckpoint(now: Date): Promise<void> {
    if (Math.abs(now.getTime() - checkpointMs) < CHECKPOINT_INTERVAL_MS) return;
    if (!(await findShopId(database.reader))) {
      throw new AppError(`The server has not received shop ${shopId}`, 'syncErrors.noShop');
    }
    // The records have synced, so a failure here only leaves the cached registry stale.
    await request((api) => refreshDevices(database, api)).catch(() => undefined);
    await database.write((context) =>
      recordCompletedSync(context, { role, lastSyncedAt: now.toISOString() }),
    );
    checkpointMs = now.getTime();
  }

  async function runSync(): Promise<void> {
    if (signal.aborted) return;
    pullThrottle.handleSyncStart();
    try {
      await exchangeChanges({
        database,
        clock,
        api: { sync: sendSyncRequest },
        onProgress: (progress) => updateState({ status: 'syncing', progress }),
        onClockWrong: () => updateState({ isClockWrong: true }),
      });
      const now = clock.now();
      await saveCheckpoint(now);
      if (signal.aborted) return;
      updateState({ status: 'synced', lastSyncedAt: now.toISOString(), error: null, progress: null });
      void photos.run();
      if (isAutomaticSyncEnabled()) await callApi(async () => signal.aborted || channel.open());
    } catch (error) {
      reportFailure(error);
    }
    if (isAutomaticSyncEnabled()) pullThrottle.handleSyncEnd();
    scheduleSync();
  }

  return {
    start() {
      unsubscribeFromWrites ??= subscribeToWrites(triggerSync);
      triggerSync();
    },
    async stop() {
      abortController.abort();
      unsubscribeFromWrites?.();
      unsubscribeFromWrites = undefined;
      clearTimeout(timer);
      pullThrottle.cancel();
      channel.close();
      await Promise.all([syncTask.waitUntilIdle(), photos.waitUntilIdle()]);
    },
    handleForeground() {
      resetVerification();
      // A socket can die in the background without a close event.
      channel.close();
      triggerSync();
    },
    syncNow: syncTask.run,
    request,
    downloadPhoto: photos.downloadPhoto,
  };
}
