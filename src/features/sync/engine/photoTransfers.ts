import type { Change } from '../../../services/api/types';
import type { PurchaseSnapshot } from '../../../types/purchase';
import { getPhotoPath } from '../../photos/rules/photoPath';
import {
  listMissingPhotoHashes,
  listPendingPhotoHashes,
  markPhotoSynced,
} from '../repository/photoRepository';
import { createSerialTask } from './serialTask';
import { getFailureStatus } from './syncErrors';
import type { ApiRequester, SyncDependencies } from './types';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 600_000;

interface PhotoTransferOptions extends SyncDependencies {
  request: ApiRequester;
  signal: AbortSignal;
  /** The parent keeps every photo; a child, only those that it shows. */
  shouldDownloadAll: boolean;
}

export interface PhotoTransfers {
  /** Works through both queues. Never rejects. */
  run: () => Promise<void>;
  waitUntilIdle: () => Promise<unknown>;
  queueReferencedPhotos: (changes: Change[]) => void;
  downloadPhoto: (hash: string) => Promise<void>;
}

function getPhotoHashes({ entity, fields }: Change): string[] {
  if (entity === 'purchase')
    return (fields.snapshot as PurchaseSnapshot).lines.flatMap((line) => line.photoUris);
  return entity === 'itemLine' && !fields.deletedAt ? (fields.photoUris as string[]) : [];
}

/** Uploads and downloads photos apart from the records, so that neither delays the other. */
export function createPhotoTransfers({
  database,
  services: { clock, crypto, files },
  request,
  signal,
  shouldDownloadAll,
}: PhotoTransferOptions): PhotoTransfers {
  const queuedHashes = new Set<string>();
  const activeDownloads = new Map<string, Promise<void>>();
  const retries = new Map<string, { delayMs: number; failedAtMs: number }>();
  let isScanNeeded = shouldDownloadAll;

  async function uploadPhoto(hash: string): Promise<void> {
    const image = await files.read(getPhotoPath(hash));
    await request((api) => api.uploadPhoto(hash, image));
    await database.write((context) => markPhotoSynced(context, hash));
  }

  async function fetchPhoto(hash: string): Promise<void> {
    if (!(await files.exists(getPhotoPath(hash)))) {
      const image = await request((api) => api.downloadPhoto(hash));
      const actualHash = await crypto.computeSha256(image);
      if (actualHash !== hash) throw new Error(`The photo's SHA-256 is ${actualHash}, expected ${hash}`);
      await files.write(getPhotoPath(hash), image);
      await database.write((context) => markPhotoSynced(context, hash));
    }
    queuedHashes.delete(hash);
  }

  function downloadPhoto(hash: string): Promise<void> {
    queuedHashes.add(hash);
    const download =
      activeDownloads.get(hash) ?? fetchPhoto(hash).finally(() => activeDownloads.delete(hash));
    activeDownloads.set(hash, download);
    return download;
  }

  /** A photo that fails is retried with exponential backoff. A connection failure also ends the run. */
  async function transferPhotos(hashes: string[], transfer: (hash: string) => Promise<void>): Promise<void> {
    for (const hash of hashes) {
      if (signal.aborted) return;
      const retry = retries.get(hash);
      if (retry && Math.abs(clock.now().getTime() - retry.failedAtMs) < retry.delayMs) continue;
      try {
        await transfer(hash);
        retries.delete(hash);
      } catch (error) {
        const delayMs = retry ? Math.min(retry.delayMs * 2, MAX_RETRY_DELAY_MS) : INITIAL_RETRY_DELAY_MS;
        retries.set(hash, { delayMs, failedAtMs: clock.now().getTime() });
        if (getFailureStatus(error) !== 'failed') throw error;
      }
    }
  }

  async function drainQueues(): Promise<void> {
    await transferPhotos(await listPendingPhotoHashes(database.reader), uploadPhoto);
    if (isScanNeeded) {
      for (const hash of await listMissingPhotoHashes(database.reader)) queuedHashes.add(hash);
      isScanNeeded = false;
    }
    await transferPhotos([...queuedHashes], downloadPhoto);
  }

  // The record sync reports connection failures, and its next success runs this task again.
  const task = createSerialTask(() => drainQueues().catch(() => undefined));
  return {
    run: task.run,
    waitUntilIdle: () => Promise.allSettled([task.waitUntilIdle(), ...activeDownloads.values()]),
    queueReferencedPhotos(changes) {
      if (shouldDownloadAll) for (const hash of changes.flatMap(getPhotoHashes)) queuedHashes.add(hash);
    },
    downloadPhoto,
  };
}
