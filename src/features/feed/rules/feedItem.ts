import { FEED_IMAGE_DIRECTORY } from '../../../constants/directories';
import type { FeedItem as ServerFeedItem } from '../../../services/api/types';
import type { FilePath } from '../../../services/types';

export type FeedContent = ServerFeedItem;

export interface FeedItem extends FeedContent {
  read: boolean;
}

/** The system may purge the file. The next refresh downloads it again. */
export function getImagePath(imageUrl: string): FilePath {
  return `${FEED_IMAGE_DIRECTORY}/${imageUrl.replace(/[^\w.-]/g, '_')}`;
}

export function countUnread(items: FeedItem[]): number {
  return items.filter((item) => !item.read).length;
}
