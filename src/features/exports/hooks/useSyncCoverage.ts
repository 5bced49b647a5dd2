import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../providers/RuntimeContext';
import { addDays, getDayStart, type DateRange } from '../../../utils/japanTime';
import { useSyncState } from '../../sync/hooks/useSyncEngine';
import { listUnsyncedDevices, type UnsyncedDevice } from '../repository/syncCoverageRepository';

interface SyncCoverage {
  isThisDeviceBehind: boolean;
  unsyncedDevices: UnsyncedDevice[];
}

/** Finds the reasons why this device may lack purchases that were completed in `range`. */
export function useSyncCoverage(range: DateRange): SyncCoverage {
  const { clock } = useServices();
  const rangeEnd = getDayStart(addDays(range.to, 1));
  const isThisDeviceBehind = useSyncState(
    ({ status, lastSyncedAt }) =>
      status !== 'unpaired' && status !== 'synced' && (lastSyncedAt === null || lastSyncedAt < rangeEnd),
  );
  const { data } = useDatabaseQuery(['unsyncedDevices', rangeEnd], (db) =>
    listUnsyncedDevices(db, rangeEnd, clock.now()),
  );
  return { isThisDeviceBehind, unsyncedDevices: data ?? [] };
}
