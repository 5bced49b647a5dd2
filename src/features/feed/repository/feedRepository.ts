import { and, eq, or, sql } from 'drizzle-orm';
import type { FeedKind } from '../../../constants/enums';
import type { Language } from '../../../constants/languages';
import type { Executor, WriteContext } from '../../../db/database';
import { insertRows } from '../../../db/insertRows';
import { feedItems, readFeedItems } from '../../../db/schema';
import { listBundledContent } from '../rules/bundledContent';
import type { FeedContent, FeedItem } from '../rules/feedItem';

/**
 * Returns the items of both kinds, newest first. A cached server item replaces the bundled one with its id,
 * so a newer app's items also appear with an older server. An item that is cached only in another language
 * appears in that language, English first.
 */
export async function listFeedItems(db: Executor, language: Language): Promise<FeedItem[]> {
  const cachedRows = await db
    .select()
    .from(feedItems)
    .orderBy(sql`${feedItems.language} = 'en'`);
  const readIds = new Set((await db.select().from(readFeedItems)).map((row) => row.feedItemId));
  const candidatesByAscendingPriority: FeedContent[] = [
    ...cachedRows.filter((row) => row.language !== language),
    ...listBundledContent(language),
    ...cachedRows.filter((row) => row.language === language),
  ];
  const contentById = new Map(candidatesByAscendingPriority.map((content) => [content.id, content]));
  return [...contentById.values()]
    .map((content) => ({ ...content, read: readIds.has(content.id) }))
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}

/** Stores the server's complete list of `kind`. An item that it omits is removed in every language. */
export async function replaceCachedItems(
  { db }: WriteContext,
  kind: FeedKind,
  language: Language,
  items: FeedContent[],
): Promise<void> {
  const idsJson = JSON.stringify(items.map((item) => item.id));
  await db
    .delete(feedItems)
    .where(
      and(
        eq(feedItems.kind, kind),
        or(
          eq(feedItems.language, language),
          sql`${feedItems.id} NOT IN (SELECT value FROM json_each(${idsJson}))`,
        ),
      ),
    );
  await insertRows(
    db,
    feedItems,
    items.map((item) => ({ ...item, language })),
  );
}

export async function markItemsRead({ db }: WriteContext, feedItemIds: string[]): Promise<void> {
  await insertRows(
    db,
    readFeedItems,
    feedItemIds.map((feedItemId) => ({ feedItemId })),
  );
}
