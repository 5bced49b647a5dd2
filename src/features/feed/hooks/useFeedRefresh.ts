import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { FeedKind } from '../../../constants/enums';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../providers/RuntimeContext';
import { useSyncEngine, useSyncState } from '../../sync/hooks/useSyncEngine';
import { downloadFeed } from '../repository/feedDownload';
import { replaceCachedItems } from '../repository/feedRepository';

interface FeedRefresh {
  /** Never rejects. Does nothing on an unpaired device. */
  refresh: () => Promise<void>;
  hasFailed: boolean;
}

/** Refreshes the cached items of `kind` from the shop server each time that the screen gains focus. */
export function useFeedRefresh(kind: FeedKind): FeedRefresh {
  const language = useLanguage();
  const { files } = useServices();
  const syncEngine = useSyncEngine();
  const isPaired = useSyncState((state) => state.status !== 'unpaired');
  const storeItems = useDatabaseWrite(replaceCachedItems);
  const [hasFailed, setHasFailed] = useState(false);

  const refresh = useCallback(async () => {
    if (!isPaired) return;
    try {
      const items = await syncEngine.request((api) => downloadFeed(api, files, kind, language));
      await storeItems(kind, language, items);
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }, [files, isPaired, kind, language, storeItems, syncEngine]);

  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  return { refresh, hasFailed };
}
