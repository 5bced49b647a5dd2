import type { FeedKind } from '../../../constants/enums';
import type { Language } from '../../../constants/languages';
import type { ShopApi } from '../../../services/api/shopApi';
import type { FileStorage } from '../../../services/types';
import { BUNDLED_IMAGES } from '../rules/bundledContent';
import { getImagePath, type FeedContent } from '../rules/feedItem';

type FeedApi = Pick<ShopApi, 'getFeed' | 'getFeedImage'>;

async function cacheImage(api: FeedApi, files: FileStorage, imageUrl: string | null): Promise<void> {
  if (!imageUrl || imageUrl in BUNDLED_IMAGES) return;
  const path = getImagePath(imageUrl);
  if (!(await files.exists(path))) await files.write(path, await api.getFeedImage(imageUrl));
}

/** Fetches the list and caches its images. A failed image is skipped until the next call. */
export async function downloadFeed(
  api: FeedApi,
  files: FileStorage,
  kind: FeedKind,
  language: Language,
): Promise<FeedContent[]> {
  const items = await api.getFeed(kind, language);
  await Promise.allSettled(items.map((item) => cacheImage(api, files, item.imageUrl)));
  return items;
}
