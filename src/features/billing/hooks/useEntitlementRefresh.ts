import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { useRuntime } from '../../../providers/RuntimeContext';
import { getShop } from '../../settings/repository/shopRepository';
import { saveRefreshedEntitlement } from '../repository/entitlementRepository';

/** On the parent, reads the entitlement at start, on foreground, and when the store reports a change. */
export function useEntitlementRefresh(): void {
  const { database, services } = useRuntime();
  const isParent = useIsParent();

  useEffect(() => {
    if (!isParent) return;
    let latestRequestId = 0;

    async function refreshEntitlement(): Promise<void> {
      const requestId = ++latestRequestId;
      try {
        const { pro } = await getShop(database.reader);
        const entitlement = await services.billing.getEntitlement();
        if (requestId !== latestRequestId) return;
        await database.write((context) => saveRefreshedEntitlement(context, entitlement, pro));
      } catch {
        // The cached entitlement stays valid until the next refresh.
      }
    }

    void refreshEntitlement();
    const unsubscribe = services.billing.subscribe(() => void refreshEntitlement());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement();
    });
    return () => {
      latestRequestId++;
      unsubscribe();
      subscription.remove();
    };
  }, [database, isParent, services]);
}
