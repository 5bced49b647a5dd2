import { eq, sql } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { photos } from '../../../db/schema';

export async function listPendingPhotoHashes(db: Executor): Promise<string[]> {
  const rows = await db.select({ hash: photos.hash }).from(photos).where(eq(photos.isUploaded, false));
  return rows.map(({ hash }) => hash);
}

/** Returns the photos that item lines refer to and this device lacks. Scans every item line. */
export async function listMissingPhotoHashes(db: Executor): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT DISTINCT photo.value FROM item_lines, json_each(item_lines.photo_uris) AS photo
    WHERE item_lines.photo_uris <> '[]' AND item_lines.deleted_at IS NULL
      AND photo.value NOT IN (SELECT hash FROM photos)`);
  return rows.map(([hash]) => hash);
}

/** Records that both this device and the server hold the photo. */
export async function markPhotoSynced({ db }: WriteContext, hash: string): Promise<void> {
  await db
    .insert(photos)
    .values({ hash, isUploaded: true })
    .onConflictDoUpdate({ target: photos.hash, set: { isUploaded: true } });
}
