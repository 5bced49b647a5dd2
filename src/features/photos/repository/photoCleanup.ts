import { eq, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../../db/database';
import { readSnapshot } from '../../../db/readSnapshot';
import { photos } from '../../../db/schema';
import type { Services } from '../../../services/types';
import { getPhotoPath } from '../rules/photoPath';

/**
 * A paired device keeps a photo until the server holds it, because a line from another device may still
 * refer to it. Purchase snapshots are scanned only when a photo has no line.
 */
async function listUnreferencedHashes(db: Executor): Promise<string[]> {
  const candidates = await db.values<[string]>(sql`
    SELECT hash FROM photos
    WHERE (is_uploaded OR NOT EXISTS (SELECT 1 FROM server_connections))
      AND NOT EXISTS (SELECT 1 FROM sync_problems WHERE instr(change, photos.hash))
    EXCEPT
    SELECT photo.value FROM item_lines, json_each(item_lines.photo_uris) AS photo
    WHERE item_lines.photo_uris <> '[]' AND item_lines.deleted_at IS NULL`);
  if (candidates.length === 0) return [];

  const rows = await db.values<[string]>(sql`
    SELECT value FROM json_each(${JSON.stringify(candidates.flat())})
    EXCEPT
    SELECT photo.value
    FROM transactions, json_each(transactions.snapshot, '$.lines') AS line,
      json_each(line.value, '$.photoUris') AS photo`);
  return rows.flat();
}

/**
 * Removes the photos that no item line, purchase or refused change refers to. Call it only at startup, when no
 * editor holds an unsaved line or an undo. The scan uses its own connection, so it delays no screen's query.
 */
export async function removeUnreferencedPhotos(database: Database, services: Services): Promise<void> {
  if (!(await database.reader.select().from(photos).limit(1).get())) return;
  const hashes = await readSnapshot(services, listUnreferencedHashes);
  if (hashes.length === 0) return;
  // After an interruption the rows remain, so the next run repeats the removal.
  await database.write(async ({ db }) => {
    for (const hash of hashes) {
      await services.files.remove(getPhotoPath(hash));
      await db.delete(photos).where(eq(photos.hash, hash));
    }
  });
}
