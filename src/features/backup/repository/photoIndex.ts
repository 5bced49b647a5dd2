import { count, gt } from 'drizzle-orm';
import type { Executor } from '../../../db/database';
import { photos } from '../../../db/schema';

const PAGE_SIZE = 1000;

export async function countPhotos(db: Executor): Promise<number> {
  const row = await db.select({ photoCount: count() }).from(photos).get();
  return row?.photoCount ?? 0;
}

/** Passes the hash of every photo on this device to `onHash`. */
export async function readPhotoHashes(db: Executor, onHash: (hash: string) => Promise<void>): Promise<void> {
  let afterHash: string | undefined = '';
  while (afterHash !== undefined) {
    const rows: { hash: string }[] = await db
      .select({ hash: photos.hash })
      .from(photos)
      .where(gt(photos.hash, afterHash))
      .orderBy(photos.hash)
      .limit(PAGE_SIZE);
    for (const { hash } of rows) await onHash(hash);
    afterHash = rows.at(-1)?.hash;
  }
}

export async function addRestoredPhoto(db: Executor, hash: string): Promise<void> {
  await db.insert(photos).values({ hash, isUploaded: false });
}
