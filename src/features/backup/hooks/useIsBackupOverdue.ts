import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { useToday } from '../../../hooks/useToday';
import { useRuntime } from '../../../providers/RuntimeContext';
import { useSyncState } from '../../sync/hooks/useSyncEngine';
import { findFirstCompletionAfter } from '../repository/backupStateRepository';
import { useBackupState } from './useBackupState';

const REMINDER_DELAY_MS = 24 * 60 * 60 * 1000;

/** True on a parent with no server once a purchase has gone `REMINDER_DELAY_MS` without a backup. */
export function useIsBackupOverdue(): boolean {
  const { database, services } = useRuntime();
  const isParent = useIsParent();
  const hasServer = useSyncState((state) => Boolean(state.address));
  const isFocused = useIsFocused();
  const today = useToday();
  const state = useBackupState().data;
  const coveredUntil = state?.lastBackupAt ?? state?.restoredAt ?? null;
  const isApplicable = isParent && !hasServer && state !== undefined;

  // The result also depends on the clock, so it is read again on each focus and on each new day.
  const { data: isOverdue = false } = useQuery({
    queryKey: ['isBackupOverdue', coveredUntil, today],
    async queryFn() {
      const completedAt = await findFirstCompletionAfter(database.reader, coveredUntil);
      if (completedAt === null) return false;
      return services.clock.now().getTime() - Date.parse(completedAt) >= REMINDER_DELAY_MS;
    },
    enabled: isApplicable && isFocused,
    staleTime: 0,
  });
  return isApplicable && isOverdue;
}
