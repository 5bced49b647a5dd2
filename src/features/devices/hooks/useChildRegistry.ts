import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useRuntime } from '../../../providers/RuntimeContext';
import { useSyncEngine, useSyncState } from '../../sync/hooks/useSyncEngine';
import { refreshDevices } from '../../sync/repository/deviceRepository';
import { getChildRegistry, type ChildRegistry } from '../repository/childDeviceRepository';

const POLL_INTERVAL_MS = 3000;

/** Reads the cached registry, and polls the server for it while the screen has focus and sync succeeds. */
export function useChildRegistry(): UseQueryResult<ChildRegistry> {
  const { database } = useRuntime();
  const syncEngine = useSyncEngine();
  const isFocused = useIsFocused();
  const isSynced = useSyncState((state) => state.status === 'synced');

  useEffect(() => {
    if (!isFocused || !isSynced) return;
    // A failed poll starts a sync, whose status reports the cause and suspends the polling.
    const pollDevices = (): Promise<void> =>
      syncEngine.request((api) => refreshDevices(database, api)).catch(() => syncEngine.syncNow());
    void pollDevices();
    const timer = setInterval(pollDevices, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [database, isFocused, isSynced, syncEngine]);

  return useDatabaseQuery(['childRegistry'], getChildRegistry);
}
