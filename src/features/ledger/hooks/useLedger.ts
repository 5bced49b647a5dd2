import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery, usePagedQuery, type PagedQuery } from '../../../hooks/useDatabaseQuery';
import type { LedgerEntry } from '../../../types/records';
import {
  getLedgerTotal,
  listLedgerEntries,
  type LedgerCriteria,
  type LedgerTotal,
} from '../repository/ledgerRepository';

export function useLedgerEntries(criteria: LedgerCriteria): PagedQuery<LedgerEntry> {
  return usePagedQuery(['ledgerEntries', criteria], (db, page) => listLedgerEntries(db, criteria, page));
}

export function useLedgerTotal(criteria: LedgerCriteria): UseQueryResult<LedgerTotal> {
  return useDatabaseQuery(['ledgerTotal', criteria], (db) => getLedgerTotal(db, criteria));
}
