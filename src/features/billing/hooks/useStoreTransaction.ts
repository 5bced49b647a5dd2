import { assertParent } from '../../../db/installation';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useRuntime } from '../../../providers/RuntimeContext';
import type { BillingResult } from '../../../services/types';
import { saveEntitlement } from '../repository/entitlementRepository';
import { awaitStoreResponse, INTERACTIVE_TIMEOUT_MS } from '../rules/storeRequest';

/** Returns the function that runs the store's `operation` and saves a completed result. */
export function useStoreTransaction(operation: 'buy' | 'restore'): () => Promise<BillingResult> {
  const { database, services } = useRuntime();
  const save = useDatabaseWrite(saveEntitlement);
  return async () => {
    await assertParent(database.reader);
    // Detects an unresponsive store within the short timeout, before the interactive request starts.
    await awaitStoreResponse(services.billing.getPrice());
    const result = await awaitStoreResponse(services.billing[operation](), INTERACTIVE_TIMEOUT_MS);
    if (result.status === 'completed') await save(result.entitlement);
    return result;
  };
}
