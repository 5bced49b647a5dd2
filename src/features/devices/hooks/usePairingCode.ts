import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../../providers/RuntimeContext';
import { useSyncEngine, useSyncState } from '../../sync/hooks/useSyncEngine';

interface IssuedCode {
  code: string;
  /** In server time. */
  issuedAt: string;
  lifetimeMs: number;
  /** In device time, so that a wrong device clock does not change the countdown. */
  receivedAtMs: number;
}

/** Requests a code on mount. After a failure, requests again when the server becomes reachable. */
export function usePairingCode(): UseMutationResult<IssuedCode, Error, void> {
  const syncEngine = useSyncEngine();
  const { clock } = useServices();
  const mutation = useMutation({
    async mutationFn(): Promise<IssuedCode> {
      const { code, expiresAt, serverTime } = await syncEngine.request((api) => api.createPairingCode());
      return {
        code,
        issuedAt: serverTime,
        lifetimeMs: Date.parse(expiresAt) - Date.parse(serverTime),
        receivedAtMs: clock.now().getTime(),
      };
    },
    networkMode: 'always',
    gcTime: 0,
  });
  const { mutate, isError } = mutation;
  const isSynced = useSyncState((state) => state.status === 'synced');

  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (!isError || isSynced) return;
    return syncEngine.store.subscribe(({ status }) => status === 'synced' && mutate());
  }, [isError, isSynced, mutate, syncEngine]);
  return mutation;
}
