import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../providers/RuntimeContext';
import type { DateRange } from '../../../utils/japanTime';
import { EXPORTERS, prepareRangeCsv, type ExportType } from '../repository/exporters';
import type { ExportSummary } from '../repository/exportRepository';
import { loadJournalAccounts } from '../repository/journalAccountStorage';
import { isJournalType } from '../rules/journalFormats';
import { useShareCsv } from './useShareCsv';

export interface RangeExport {
  type: ExportType;
  range: DateRange;
  /** Clears `share.errorMessage`, which belongs to the previous selection. So does `selectRange`. */
  selectType: (type: ExportType) => void;
  selectRange: (range: DateRange) => void;
  summary: UseQueryResult<ExportSummary>;
  share: Action<[]>;
  /** The fraction of rows written, from 0 to 1. */
  progress: number;
}

export function useRangeExport(initialRange: DateRange): RangeExport {
  const { settingsStorage } = useServices();
  const shareCsv = useShareCsv();
  const [type, setType] = useState<ExportType>('transactions');
  const [range, setRange] = useState(initialRange);
  const [progress, setProgress] = useState(0);
  const summary = useDatabaseQuery(['exportSummary', type, range], (db) =>
    EXPORTERS[type].getSummary(db, range),
  );
  const share = useAction(async () => {
    const rowCount = summary.data?.rowCount || 1;
    setProgress(0);
    const accounts = isJournalType(type) ? await loadJournalAccounts(settingsStorage) : undefined;
    await shareCsv(
      (db) => prepareRangeCsv(db, type, range, accounts),
      (writtenRowCount) => setProgress(writtenRowCount / rowCount),
    );
  }, 'inline');

  function selectType(nextType: ExportType): void {
    share.clearError();
    setType(nextType);
  }

  function selectRange(nextRange: DateRange): void {
    share.clearError();
    setRange(nextRange);
  }

  return { type, range, selectType, selectRange, summary, share, progress };
}
