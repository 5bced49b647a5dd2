import type { UseQueryResult } from '@tanstack/react-query';
import { useAction, type Action } from '../../../hooks/useAction';
import type { FeedKind } from '../../../constants/enums';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import { listFeedItems, markItemsRead } from '../repository/feedRepository';
import type { FeedItem } from '../rules/feedItem';

export function useFeedItems(kind: FeedKind): UseQueryResult<FeedItem[]> {
  const language = useLanguage();
  return useDatabaseQuery(['feedItems', kind, language], async (db) =>
    (await listFeedItems(db, language)).filter((item) => item.kind === kind),
  );
}

export function useFeedItem(feedItemId: string): UseQueryResult<FeedItem | null> {
  const language = useLanguage();
  return useDatabaseQuery(
    ['feedItem', feedItemId, language],
    async (db) => (await listFeedItems(db, language)).find((item) => item.id === feedItemId) ?? null,
  );
}

export function useMarkRead(): Action<[feedItemIds: string[]]> {
  return useAction(useDatabaseWrite(markItemsRead));
}
