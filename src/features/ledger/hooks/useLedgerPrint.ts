import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { DateRange } from '../../../utils/japanTime';
import type { PrintableDocument } from '../../documents/rules/renderDocument';
import { listLedgerFiles, prepareLedgerPreview } from '../repository/ledgerPrintRepository';
import type { LedgerCriteria } from '../repository/ledgerRepository';
import type { LedgerFile } from '../rules/ledgerFile';

export function useLedgerFiles(
  criteria: LedgerCriteria,
  range: DateRange | null,
): UseQueryResult<LedgerFile[]> {
  return useDatabaseQuery(['ledgerFiles', criteria, range], (db) => listLedgerFiles(db, criteria, range));
}

export function useLedgerPreview(file: LedgerFile): UseQueryResult<PrintableDocument> {
  return useDatabaseQuery(['ledgerPreview', file], (db) => prepareLedgerPreview(db, file));
}
