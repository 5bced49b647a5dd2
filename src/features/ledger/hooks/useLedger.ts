import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery, usePagedQuery, type PagedQuery } from '../../../hooks/useDatabaseQuery';
import {
  getLedgerTotal,
  listLedgerEntries,
  type LedgerCriteria,
  type LedgerListItem,
  type LedgerTotal,
} from '../repository/ledgerRepository';

export function useLedgerEntries(criteria: LedgerCriteria): PagedQuery<LedgerListItem> {
  return usePagedQuery(['ledgerEntries', criteria], (db, page) => listLedgerEntries(db, criteria, page));
}

export function useLedgerTotal(criteria: LedgerCriteria): UseQueryResult<LedgerTotal> {
  return useDatabaseQuery(['ledgerTotal', criteria], (db) => getLedgerTotal(db, criteria));
}
