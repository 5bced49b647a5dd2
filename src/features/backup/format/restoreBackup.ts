import { PHOTO_DIRECTORY } from '../../../constants/directories';
import type { Database, WriteContext } from '../../../db/database';
import type { FilePath, Services } from '../../../services/types';
import { AppError } from '../../../utils/AppError';
import { getPhotoPath } from '../../photos/rules/photoPath';
import { addRestoredPhoto } from '../repository/photoIndex';
import { storeRecordPage, type RecordPage } from '../repository/recordPages';
import { assignParentRole, isDeviceEmpty } from '../repository/restoreRepository';
import { CHUNK_TYPES, readChunks, type Chunk } from './chunkFile';

interface RestoreOptions {
  database: Database;
  services: Services;
  path: FilePath;
  recoveryKey: string;
  onProgress: (fraction: number) => void;
}

async function storeChunk(
  context: WriteContext,
  { crypto, files }: Services,
  { type, plaintext }: Chunk,
): Promise<void> {
  if (type === CHUNK_TYPES.records) {
    return storeRecordPage(context, JSON.parse(new TextDecoder().decode(plaintext)) as RecordPage);
  }
  const hash = await crypto.computeSha256(plaintext);
  await files.write(getPhotoPath(hash), plaintext);
  await addRestoredPhoto(context.db, hash);
}

/** Removes the photo files that a restore wrote before it failed or was killed. */
export function removeUncommittedPhotos(
  database: Database,
  { files }: Pick<Services, 'files'>,
): Promise<void> {
  // Inside a transaction, so that no restore or pairing starts between the check and the removal.
  return database.write(async ({ db }) => {
    if (await isDeviceEmpty(db)) await files.remove(PHOTO_DIRECTORY);
  });
}

/** Restores in one transaction, which commits only after the whole file has been authenticated. */
export async function restoreBackup(options: RestoreOptions): Promise<void> {
  const { database, services, onProgress } = options;
  try {
    await database.write(async (context) => {
      if (!(await isDeviceEmpty(context.db))) {
        throw new AppError(
          'The device has a role, a shop or a server connection',
          'backupErrors.deviceInUse',
        );
      }
      await readChunks(options, async (chunk, fraction) => {
        await storeChunk(context, services, chunk);
        onProgress(fraction);
      });
      await assignParentRole(context, services.crypto);
    });
  } catch (error) {
    await removeUncommittedPhotos(database, services);
    throw error;
  }
  onProgress(1);
}
