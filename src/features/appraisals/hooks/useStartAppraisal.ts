import { useNavigation } from '@react-navigation/native';
import { FREE_APPRAISAL_LIMIT } from '../../../constants/limits';
import { useAction, type Action } from '../../../hooks/useAction';
import { awaitWithTimeout } from '../../../utils/awaitWithTimeout';
import { usePlanUsage } from '../../billing/hooks/usePlanUsage';
import type { SyncEngine } from '../../sync/engine/types';
import { useSyncEngine } from '../../sync/hooks/useSyncEngine';

/** Shorter than the request timeout, because the editor does not open until the count arrives. */
const SERVER_COUNT_TIMEOUT_MS = 1000;

/** The server's count includes appraisals that are not pulled yet. False when the server does not answer. */
async function isServerLimitReached(engine: SyncEngine): Promise<boolean> {
  const { status } = engine.store.getState();
  if (status !== 'synced' && status !== 'syncing') return false;
  const request = engine.request((api) => api.getEntitlementCount());
  return awaitWithTimeout(request, SERVER_COUNT_TIMEOUT_MS).then(
    (usedCount) => usedCount >= FREE_APPRAISAL_LIMIT,
    () => false,
  );
}

/** Opens an empty editor, with `customerId` attached if given, or the Paywall at the free limit. */
export function useStartAppraisal(customerId?: string): Action<[]> {
  const navigation = useNavigation();
  const planUsage = usePlanUsage();
  const engine = useSyncEngine();
  return useAction(async () => {
    // The cached count is stale for a moment after the editor closes.
    const { data } = await planUsage.refetch({ throwOnError: true });
    const isLimitReached = data?.isLimitReached || (!data?.pro && (await isServerLimitReached(engine)));
    if (isLimitReached) navigation.navigate('Paywall');
    else navigation.navigate('AppraisalEditor', { customerId });
  });
}
