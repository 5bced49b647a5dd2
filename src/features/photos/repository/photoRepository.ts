import type { Database } from '../../../db/database';
import { photos } from '../../../db/schema';
import type { Services } from '../../../services/types';
import { getPhotoPath } from '../rules/photoPath';

/** Stores a JPEG image and returns its hash. The file is written first, so every row has its file. */
export async function storePhoto(
  database: Database,
  { crypto, files }: Pick<Services, 'crypto' | 'files'>,
  image: Uint8Array,
): Promise<string> {
  const hash = await crypto.computeSha256(image);
  await files.write(getPhotoPath(hash), image);
  await database.write(async ({ db }) => {
    await db.insert(photos).values({ hash, isUploaded: false }).onConflictDoNothing();
  });
  return hash;
}
