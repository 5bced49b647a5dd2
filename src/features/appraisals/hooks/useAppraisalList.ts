import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery, usePagedQuery, type PagedQuery } from '../../../hooks/useDatabaseQuery';
import {
  getDailyTotal,
  listAppraisals,
  type AppraisalCriteria,
  type AppraisalListRow,
  type DailyTotal,
} from '../repository/appraisalListRepository';

export function useAppraisalList(criteria: AppraisalCriteria): PagedQuery<AppraisalListRow> {
  return usePagedQuery(['appraisalList', criteria], (db, page) => listAppraisals(db, criteria, page));
}

export function useDailyTotal(date: string): UseQueryResult<DailyTotal> {
  return useDatabaseQuery(['dailyTotal', date], (db) => getDailyTotal(db, date));
}
