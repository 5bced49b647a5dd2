import { usePagedQuery, type PagedQuery } from '../../../hooks/useDatabaseQuery';
import { listSyncProblems, type SyncProblem } from '../repository/syncProblemRepository';

export function useSyncProblems(): PagedQuery<SyncProblem> {
  return usePagedQuery(['syncProblems'], listSyncProblems);
}
