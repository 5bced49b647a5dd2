import type { StoreApi } from 'zustand/vanilla';
import type { DeviceRole } from '../../../constants/enums';
import type { Database } from '../../../db/database';
import type { ShopApi } from '../../../services/api/shopApi';
import type { Services } from '../../../services/types';

export type SyncStatus =
  | 'unpaired'
  | 'syncing'
  | 'synced'
  | 'unreachable'
  | 'notRegistered'
  | 'wrongServer'
  | 'appOutdated'
  | 'serverOutdated'
  | 'failed';

export interface SyncState {
  /** `syncing` only for the first sync after a start or a long one, so that the status does not flicker. */
  status: SyncStatus;
  address: string | null;
  lastSyncedAt: string | null;
  /** The cause of the last sync's failure, for `describeError`. Null after a success. */
  error: unknown;
  isClockWrong: boolean;
  progress: { doneCount: number; totalCount: number } | null;
}

export interface PairingInput {
  /** As the user typed it. */
  address: string;
  code: string;
  deviceName: string;
  role: DeviceRole;
}

export type ApiRequester = <Result>(call: (api: ShopApi) => Promise<Result>) => Promise<Result>;

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Syncs now, and then after local writes, on the server's notifications and on a timer. */
  start: () => void;
  /** Cancels requests, and resolves when the engine no longer uses the database. */
  stop: () => Promise<void>;
  /** Never rejects. Resolves after a push and pull that began after the call. */
  syncNow: () => Promise<void>;
  handleForeground: () => void;
  /** Rejects with `AppError`. A started engine then syncs in the background. */
  pair: (input: PairingInput) => Promise<void>;
  /** Rejects with `AppError` unless the paired shop's server answers at `address`. */
  changeAddress: (address: string) => Promise<void>;
  /** Runs `call` once the server's identity is verified. A failed request rejects with `AppError`. */
  request: ApiRequester;
  /** Stores the photo as a file. After a rejection the download is retried in the background. */
  downloadPhoto: (hash: string) => Promise<void>;
}

export interface SyncDependencies {
  database: Database;
  services: Pick<Services, 'clock' | 'crypto' | 'files' | 'secureStorage' | 'socket'>;
}
