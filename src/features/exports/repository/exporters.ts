/** The CSV formats. An exporter only yields rows; `writeCsvFile` encodes them. */
import type { TFunction } from 'i18next';
import type { Category, PaymentMethod } from '../../../constants/enums';
import type { Executor } from '../../../db/database';
import { getTranslator } from '../../../i18n';
import { AppError } from '../../../utils/AppError';
import { toJapanIsoString, type DateRange } from '../../../utils/japanTime';
import { getShop } from '../../settings/repository/shopRepository';
import { UTF8_WITH_BOM, type CsvEncoding, type CsvRow } from '../rules/csv';
import { DEFAULT_JOURNAL_ACCOUNTS, type JournalAccounts } from '../rules/journalAccounts';
import { buildJournalEntries } from '../rules/journalEntries';
import { JOURNAL_FORMATS, type JournalFormat, type JournalType } from '../rules/journalFormats';
import type { CsvFile } from './csvWriter';
import {
  findExportedTransaction,
  getExportSummary,
  getJournalSummary,
  iterateJournalTransactions,
  iteratePeriodTotals,
  iterateTransactions,
  type ExportedTransaction,
  type ExportSummary,
  type Period,
} from './exportRepository';

export const REPORT_TYPES = ['transactions', 'daily', 'monthly'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];
export type ExportType = ReportType | JournalType;

interface Exporter {
  encoding: CsvEncoding;
  getHeader: (t: TFunction) => CsvFile['header'];
  getSummary: (db: Executor, range: DateRange) => Promise<ExportSummary>;
  iterateRows: (
    db: Executor,
    range: DateRange,
    t: TFunction,
    accounts: JournalAccounts,
  ) => AsyncIterable<CsvRow[]>;
}

function toTransactionRows(transactions: ExportedTransaction[], t: TFunction): CsvRow[] {
  // Translated once per batch, because a lookup costs more than the rest of a row.
  const paymentLabels: Record<PaymentMethod, string> = {
    cash: t('terms.paymentMethod.cash'),
    transfer: t('terms.paymentMethod.transfer'),
  };
  return transactions.map((transaction) => [
    transaction.number,
    toJapanIsoString(transaction.completedAt),
    transaction.customerName,
    transaction.itemCount,
    transaction.total,
    paymentLabels[transaction.paymentMethod],
  ]);
}

const transactionExporter: Exporter = {
  encoding: UTF8_WITH_BOM,
  getHeader: (t) => [
    t('exports.columns.number'),
    t('exports.columns.completedAt'),
    t('exports.columns.customerName'),
    t('exports.columns.itemCount'),
    t('exports.columns.total'),
    t('terms.field.paymentMethod'),
  ],
  getSummary: getExportSummary,
  async *iterateRows(db, range, t) {
    for await (const batch of iterateTransactions(db, range)) yield toTransactionRows(batch, t);
  },
};

function createPeriodExporter(period: Period): Exporter {
  return {
    encoding: UTF8_WITH_BOM,
    getHeader: (t) => [
      t('exports.columns.period'),
      t('exports.columns.transactionCount'),
      t('exports.columns.totalAmount'),
    ],
    getSummary: (db, range) => getExportSummary(db, range, period),
    async *iterateRows(db, range) {
      for await (const batch of iteratePeriodTotals(db, range, period)) {
        yield batch.map((row) => [row.period, row.transactionCount, row.total]);
      }
    },
  };
}

function createJournalExporter({ encoding, header, buildRow, ...limits }: JournalFormat): Exporter {
  return {
    encoding,
    getHeader: () => header,
    getSummary: getJournalSummary,
    async *iterateRows(db, range, _t, accounts) {
      const translateToJapanese = getTranslator('ja');
      const getCategoryName = (category: Category): string =>
        translateToJapanese(`terms.category.${category}`);
      const options = { ...limits, accounts, getCategoryName };
      let sequenceNumber = 0;
      for await (const batch of iterateJournalTransactions(db, range)) {
        const rows = batch.flatMap((transaction) => {
          const entries = buildJournalEntries(transaction, options);
          if (entries.length > 0) sequenceNumber += 1;
          return entries.map((entry) => buildRow(entry, sequenceNumber));
        });
        if (rows.length > 0) yield rows;
      }
    },
  };
}

export const EXPORTERS: Record<ExportType, Exporter> = {
  transactions: transactionExporter,
  daily: createPeriodExporter('daily'),
  monthly: createPeriodExporter('monthly'),
  yayoi: createJournalExporter(JOURNAL_FORMATS.yayoi),
  freee: createJournalExporter(JOURNAL_FORMATS.freee),
  moneyforward: createJournalExporter(JOURNAL_FORMATS.moneyforward),
};

/** Files use the shop's document language, so that they do not depend on who exports them. */
async function getFileTranslator(db: Executor): Promise<TFunction> {
  return getTranslator((await getShop(db)).docLang);
}

export async function prepareRangeCsv(
  db: Executor,
  type: ExportType,
  range: DateRange,
  accounts = DEFAULT_JOURNAL_ACCOUNTS,
): Promise<CsvFile> {
  const t = await getFileTranslator(db);
  const { encoding, getHeader, iterateRows } = EXPORTERS[type];
  const dates = range.from === range.to ? range.from : `${range.from}_${range.to}`;
  return {
    fileName: `mekiki-${type}_${dates}.csv`,
    encoding,
    header: getHeader(t),
    batches: iterateRows(db, range, t, accounts),
  };
}

export async function prepareTransactionCsv(db: Executor, transactionId: string): Promise<CsvFile> {
  const transaction = await findExportedTransaction(db, transactionId);
  if (!transaction) {
    throw new AppError(`Transaction ${transactionId} does not have status "completed"`, 'exports.empty');
  }
  const t = await getFileTranslator(db);
  return {
    fileName: `mekiki-${transaction.number}.csv`,
    encoding: transactionExporter.encoding,
    header: transactionExporter.getHeader(t),
    batches: [toTransactionRows([transaction], t)],
  };
}
