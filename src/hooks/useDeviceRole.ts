import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getInstallation } from '../db/installation';
import { useRuntime } from '../providers/RuntimeContext';
import type { Installation } from '../types/records';

/** Unlike `useDatabaseQuery`, this works outside a screen and stays current without focus. */
export function useDeviceRole(): UseQueryResult<Installation['deviceRole']> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['deviceRole'],
    queryFn: async () => (await getInstallation(database.reader)).deviceRole,
  });
}

export function useIsParent(): boolean {
  return useDeviceRole().data === 'parent';
}
