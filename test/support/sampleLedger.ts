import { SAMPLE_SHOP } from '../../dev/sampleData/builders';
import { buildLedgerEntries } from '../../src/db/purchaseRows';
import type { LedgerCriteria } from '../../src/features/ledger/repository/ledgerRepository';
import { renderLedgerDocument } from '../../src/features/ledger/rules/ledgerDocument';
import { createLedgerFile } from '../../src/features/ledger/rules/ledgerFile';
import type { LedgerRecord } from '../../src/features/ledger/rules/ledgerRows';
import type { Disposal } from '../../src/types/records';
import { createSamplePurchase } from './samplePurchase';

const JANUARY_CRITERIA: LedgerCriteria = { month: '2027-01', category: 'all', searchQuery: '' };

export const SAMPLE_DISPOSAL: Disposal = {
  id: 'disposal',
  fieldTimestamps: {},
  ledgerEntryId: 'entry',
  date: '2027-01-10',
  kind: 'sale',
  quantity: 1,
  counterpartySnapshot: {
    name: '佐藤 一郎',
    address: '東京都新宿区西新宿0-8-1',
    occupation: 'self_employed',
    age: 52,
  },
  voided: false,
};

/** Entry `n` starts with `A<n>A` in its first line, and ends with `Z<n>Z` in its last. */
export function createSampleRecords(entryCount: number): LedgerRecord[] {
  const [template] = buildLedgerEntries(createSamplePurchase('ja'));
  return Array.from({ length: entryCount }, (_, index) => {
    const correction = {
      id: `correction-${index}`,
      ledgerEntryId: 'entry',
      text: `住所の番地は0-4-6が正しい C${index}C`,
      createdAt: '2027-01-11T15:30:00.000Z',
      searchText: '',
    };
    return {
      entry: {
        ...template!,
        features: `A${index}A ${'文字盤に小傷、Ref.16233 箱あり。'.repeat(index % 4)}`,
        serialNumber: `Z${index}Z`,
        price: index === 1 ? 99_999_999 : 2500 + index * 100,
        voided: index % 25 === 3,
      },
      disposals: Array.from({ length: index % 5 === 2 ? 1 + (index % 2) : 0 }, () => SAMPLE_DISPOSAL),
      corrections: index % 20 === 4 ? [correction] : [],
    };
  });
}

export function renderSampleLedger(records: LedgerRecord[]) {
  const validEntries = records.map(({ entry }) => entry).filter(({ voided }) => !voided);
  const summary = {
    month: '2027-01',
    entryCount: records.length,
    voidedCount: records.length - validEntries.length,
    total: validEntries.reduce((sum, { price }) => sum + price, 0),
  };
  return renderLedgerDocument(SAMPLE_SHOP, createLedgerFile(summary, JANUARY_CRITERIA, null), records);
}
