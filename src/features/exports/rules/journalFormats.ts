/** The import formats of the accounting products. Column names and tax categories are the products' own strings. */
import { CP932, isCp932Encodable } from './cp932';
import { UTF8_WITH_BOM, type CsvEncoding, type CsvRow } from './csv';
import type { DescriptionLimits, JournalEntry } from './journalEntries';

export const JOURNAL_TYPES = ['yayoi', 'freee', 'moneyforward'] as const;
export type JournalType = (typeof JOURNAL_TYPES)[number];

export interface JournalFormat extends DescriptionLimits {
  encoding: CsvEncoding;
  header: string[] | null;
  /** `sequenceNumber` counts the file's transactions from 1. */
  buildRow: (entry: JournalEntry, sequenceNumber: number) => CsvRow;
}

const YAYOI_COLUMNS = [
  '識別フラグ',
  '伝票No.',
  '決算',
  '取引日付',
  '借方勘定科目',
  '借方補助科目',
  '借方部門',
  '借方税区分',
  '借方金額',
  '借方税金額',
  '貸方勘定科目',
  '貸方補助科目',
  '貸方部門',
  '貸方税区分',
  '貸方金額',
  '貸方税金額',
  '摘要',
  '番号',
  '期日',
  'タイプ',
  '生成元',
  '仕訳メモ',
  '付箋1',
  '付箋2',
  '調整',
] as const;

const FREEE_COLUMNS = [
  '収支区分',
  '管理番号',
  '発生日',
  '決済期日',
  '取引先コード',
  '取引先',
  '勘定科目',
  '税区分',
  '金額',
  '税計算区分',
  '税額',
  '備考',
  '品目',
  '部門',
  'メモタグ（複数指定可、カンマ区切り）',
  'セグメント1',
  'セグメント2',
  'セグメント3',
  '決済日',
  '決済口座',
  '決済金額',
] as const;

const MONEY_FORWARD_COLUMNS = [
  '取引No',
  '取引日',
  '借方勘定科目',
  '借方補助科目',
  '借方部門',
  '借方取引先',
  '借方税区分',
  '借方インボイス',
  '借方金額(円)',
  '借方税額',
  '貸方勘定科目',
  '貸方補助科目',
  '貸方部門',
  '貸方取引先',
  '貸方税区分',
  '貸方インボイス',
  '貸方金額(円)',
  '貸方税額',
  '摘要',
  '仕訳メモ',
  'タグ',
  'MF仕訳タイプ',
  '決算整理仕訳',
  '作成日時',
  '作成者',
  '最終更新日時',
  '最終更新者',
] as const;

const UTF8_FORMAT = { encoding: UTF8_WITH_BOM, maxDescriptionLength: 200, isEncodable: () => true };

/** Orders `values` by `columns`. A column without a value is empty. */
function orderValues<Column extends string>(
  columns: readonly Column[],
  values: Partial<Record<NoInfer<Column>, CsvRow[number]>>,
): CsvRow {
  return columns.map((column) => values[column] ?? null);
}

export const JOURNAL_FORMATS: Record<JournalType, JournalFormat> = {
  yayoi: {
    encoding: CP932,
    header: null,
    maxDescriptionLength: 30,
    isEncodable: isCp932Encodable,
    buildRow: (entry) =>
      orderValues(YAYOI_COLUMNS, {
        // 2000 identifies a journal entry that consists of one row.
        識別フラグ: 2000,
        取引日付: entry.date,
        借方勘定科目: entry.debitAccount,
        借方税区分: entry.isTaxable ? '課対仕入込10%適格' : '非課仕入',
        借方金額: entry.amount,
        貸方勘定科目: entry.creditAccount,
        貸方税区分: '対象外',
        貸方金額: entry.amount,
        摘要: entry.description,
        タイプ: 0,
        仕訳メモ: entry.transactionNumber,
        付箋1: 0,
        付箋2: 0,
        調整: 'no',
      }),
  },
  freee: {
    ...UTF8_FORMAT,
    header: [...FREEE_COLUMNS],
    buildRow: (entry) =>
      orderValues(FREEE_COLUMNS, {
        収支区分: '支出',
        管理番号: entry.transactionNumber,
        発生日: entry.date,
        勘定科目: entry.debitAccount,
        税区分: entry.isTaxable ? '課対仕入10%' : '非課仕入',
        金額: entry.amount,
        税計算区分: '内税',
        税額: entry.taxAmount,
        備考: entry.description,
        決済日: entry.date,
        決済口座: entry.creditAccount,
        決済金額: entry.amount,
      }),
  },
  moneyforward: {
    ...UTF8_FORMAT,
    header: [...MONEY_FORWARD_COLUMNS],
    buildRow: (entry, sequenceNumber) =>
      orderValues(MONEY_FORWARD_COLUMNS, {
        取引No: sequenceNumber,
        取引日: entry.date,
        借方勘定科目: entry.debitAccount,
        借方税区分: entry.isTaxable ? '課税仕入 10%' : '非課税仕入',
        借方インボイス: entry.isTaxable ? '適格' : null,
        '借方金額(円)': entry.amount,
        貸方勘定科目: entry.creditAccount,
        貸方税区分: '対象外',
        '貸方金額(円)': entry.amount,
        摘要: entry.description,
        仕訳メモ: entry.transactionNumber,
      }),
  },
};

export function isJournalType(type: string): type is JournalType {
  return type in JOURNAL_FORMATS;
}
