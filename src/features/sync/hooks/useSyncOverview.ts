import type { UseQueryResult } from '@tanstack/react-query';
import { getInstallation } from '../../../db/installation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { PurchaseListItem } from '../../transactions/repository/historyRepository';
import { listDuplicatePurchases } from '../repository/conflictRepository';
import { countPendingChanges } from '../repository/outboxRepository';
import { countCancellations, countSyncProblems } from '../repository/syncProblemRepository';
import { useSyncState } from './useSyncEngine';

export interface SyncOverview {
  pendingCount: number;
  refusalCount: number;
  cancellationCount: number;
  /** Empty on a child, which cannot void. */
  duplicateGroups: PurchaseListItem[][];
}

export function useSyncOverview(): UseQueryResult<SyncOverview> {
  const isPaired = useSyncState((state) => state.status !== 'unpaired');
  return useDatabaseQuery(['syncOverview', isPaired], async (db): Promise<SyncOverview> => {
    // Without a server the outbox holds every record, so counting it after each commit would be slow.
    if (!isPaired) return { pendingCount: 0, refusalCount: 0, cancellationCount: 0, duplicateGroups: [] };
    const { deviceRole } = await getInstallation(db);
    const cancellationCount = await countCancellations(db);
    return {
      pendingCount: await countPendingChanges(db),
      refusalCount: (await countSyncProblems(db)) - cancellationCount,
      cancellationCount,
      duplicateGroups: deviceRole === 'parent' ? await listDuplicatePurchases(db) : [],
    };
  });
}
