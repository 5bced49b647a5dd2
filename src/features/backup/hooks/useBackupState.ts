import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../providers/RuntimeContext';
import { getBackupState, updateBackupState, type BackupState } from '../repository/backupStateRepository';

const QUERY_KEY = ['backupState'];

export function useBackupState(): UseQueryResult<BackupState> {
  const services = useServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getBackupState(services) });
}

/** Returns the function that stores `changes` and refreshes every `useBackupState`. */
export function useUpdateBackupState(): (changes: Partial<BackupState>) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async (changes) => {
    await updateBackupState(services, changes);
    // Invalidation alone would reuse an initial read that began before the write.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}
