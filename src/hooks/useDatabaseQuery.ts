import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Executor } from '../db/database';
import { PAGE_SIZE, type Page } from '../db/paging';
import { useRuntime } from '../providers/RuntimeContext';

/**
 * Reads SQLite and reads again after each commit, once the screen has focus. `queryKey` lists every input of
 * `read`, which returns null, not undefined, for a missing value. The previous result stays while a new key loads.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (db: Executor) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery<Data>({
    queryKey,
    queryFn: () => read(database.reader),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

export interface PagedQuery<Row> {
  /** Undefined until the first page has loaded. */
  data: Row[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  loadNextPage: () => void;
}

/** Like `useDatabaseQuery`, for a list that loads one page at a time. */
export function usePagedQuery<Row>(
  queryKey: QueryKey,
  readPage: (db: Executor, page: Page) => Promise<Row[]>,
): PagedQuery<Row> {
  const { database } = useRuntime();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database.reader, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) => (rows.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined),
    select: ({ pages }) => pages.flat(),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return {
    data: query.data,
    error: query.error,
    refetch: query.refetch,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
