import type { CsvRow } from '../../exports/rules/csv';
import { FORM_COLUMNS, FORM_TEXT, formatColumnLabel } from './ledgerForm';
import type { LedgerRow } from './ledgerRows';

export const LEDGER_CSV_HEADER = [
  ...FORM_COLUMNS.map(formatColumnLabel),
  FORM_TEXT.voided,
  FORM_TEXT.correction,
];

export function toLedgerCsvRow({ values, isVoided, corrections }: LedgerRow): CsvRow {
  return [
    ...FORM_COLUMNS.map(({ key }) => values[key] ?? ''),
    isVoided ? FORM_TEXT.voided : '',
    corrections.join('\n'),
  ];
}
