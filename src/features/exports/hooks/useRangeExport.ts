import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { DateRange } from '../../../utils/japanTime';
import { EXPORTERS, prepareRangeCsv, type ExportType } from '../repository/exporters';
import type { ExportSummary } from '../repository/exportRepository';
import { useShareCsv } from './useShareCsv';

export interface RangeExport {
  summary: UseQueryResult<ExportSummary>;
  share: Action<[]>;
  /** The fraction of rows written, from 0 to 1. */
  progress: number;
}

export function useRangeExport(type: ExportType, range: DateRange): RangeExport {
  const shareCsv = useShareCsv();
  const [progress, setProgress] = useState(0);
  const summary = useDatabaseQuery(['exportSummary', type, range], (db) =>
    EXPORTERS[type].getSummary(db, range),
  );
  const share = useAction(() => {
    const rowCount = summary.data?.rowCount || 1;
    setProgress(0);
    return shareCsv(
      (db) => prepareRangeCsv(db, type, range),
      (writtenRowCount) => setProgress(writtenRowCount / rowCount),
    );
  }, 'inline');
  return { summary, share, progress };
}
