import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDatabaseQuery, usePagedQuery, type PagedQuery } from '../../../hooks/useDatabaseQuery';
import { findRangePreset, getPresetRange, type RangePreset } from '../../../utils/dateRange';
import type { DateRange } from '../../../utils/japanTime';
import {
  getRangeSummary,
  listHistory,
  type HistoryCriteria,
  type PurchaseListItem,
  type RangeSummary,
} from '../repository/historyRepository';

/** Holds the selected range. A preset follows `today` across midnight and month boundaries. */
export function useHistoryRange(today: string): [DateRange, (range: DateRange) => void] {
  const [selection, setSelection] = useState<RangePreset | DateRange>('thisMonth');
  return [
    typeof selection === 'string' ? getPresetRange(selection, today) : selection,
    (range) => setSelection(findRangePreset(range, today) ?? range),
  ];
}

export function useHistory(criteria: HistoryCriteria): PagedQuery<PurchaseListItem> {
  return usePagedQuery(['history', criteria], (db, page) => listHistory(db, criteria, page));
}

export function useHistorySummary(criteria: HistoryCriteria): UseQueryResult<RangeSummary> {
  return useDatabaseQuery(['historySummary', criteria], (db) =>
    getRangeSummary(db, criteria.range, criteria.searchQuery),
  );
}
