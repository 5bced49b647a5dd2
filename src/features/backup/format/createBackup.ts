import { BACKUP_DIRECTORY } from '../../../constants/directories';
import type { Database, Executor } from '../../../db/database';
import { assertParent } from '../../../db/installation';
import { readSnapshot } from '../../../db/readSnapshot';
import type { FilePath, Services } from '../../../services/types';
import { toJapanDate } from '../../../utils/japanTime';
import { getPhotoPath } from '../../photos/rules/photoPath';
import { listMissingPhotoHashes } from '../../sync/repository/photoRepository';
import { countPhotos, readPhotoHashes } from '../repository/photoIndex';
import { countRecords, readRecordPages } from '../repository/recordPages';
import { CHUNK_TYPES, createChunkWriter, type ChunkWriter } from './chunkFile';

/** The approximate cost of one photo, in records, for progress. */
const PHOTO_WEIGHT = 50;

interface BackupOptions {
  database: Database;
  services: Services;
  recoveryKey: string;
  onProgress: (fraction: number) => void;
}

interface BackupResult {
  path: FilePath;
  /** Photos that were left out because they are not on this device, or are corrupt. */
  missingPhotoCount: number;
}

async function readIntactPhoto({ crypto, files }: Services, hash: string): Promise<Uint8Array | null> {
  if (!(await files.exists(getPhotoPath(hash)))) return null;
  const image = await files.read(getPhotoPath(hash));
  return (await crypto.computeSha256(image)) === hash ? image : null;
}

/** Returns the number of missing photos. */
async function writeContent(
  db: Executor,
  writer: ChunkWriter,
  { services, onProgress }: BackupOptions,
): Promise<number> {
  const totalWeight = (await countRecords(db)) + (await countPhotos(db)) * PHOTO_WEIGHT;
  let completedWeight = 0;
  function advanceProgress(weight: number): void {
    completedWeight += weight;
    onProgress(completedWeight / totalWeight);
  }

  await readRecordPages(db, async (page) => {
    await writer.write({
      type: CHUNK_TYPES.records,
      plaintext: new TextEncoder().encode(JSON.stringify(page)),
    });
    advanceProgress(page.records.length);
  });
  let missingPhotoCount = (await listMissingPhotoHashes(db)).length;
  await readPhotoHashes(db, async (hash) => {
    const image = await readIntactPhoto(services, hash);
    if (image) await writer.write({ type: CHUNK_TYPES.photo, plaintext: image });
    else missingPhotoCount++;
    advanceProgress(PHOTO_WEIGHT);
  });
  await writer.finish();
  return missingPhotoCount;
}

/** Writes a backup to the cache, replacing any earlier one. A failure leaves no file. */
export async function createBackup(options: BackupOptions): Promise<BackupResult> {
  const { database, services, recoveryKey } = options;
  await assertParent(database.reader);
  await services.files.remove(BACKUP_DIRECTORY);
  const path: FilePath = `${BACKUP_DIRECTORY}/mekiki-backup-${toJapanDate(services.clock.now())}.mekiki`;
  try {
    const writer = await createChunkWriter({ services, path, recoveryKey });
    const missingPhotoCount = await readSnapshot(services, (db) => writeContent(db, writer, options));
    return { path, missingPhotoCount };
  } catch (error) {
    await services.files.remove(BACKUP_DIRECTORY);
    throw error;
  }
}
