import BetterSqlite3 from 'better-sqlite3';
import type { Executor } from '../../src/db/database';
import { FIRST_PAGE } from '../../src/db/paging';
import { seedAppraisal, seedShop } from '../../dev/sampleData/builders';
import {
  getDailyTotal,
  listAppraisals,
} from '../../src/features/appraisals/repository/appraisalListRepository';
import { findExcessDisposalEntry } from '../../src/features/ledger/repository/disposalRepository';
import { getLedgerTotal, listLedgerEntries } from '../../src/features/ledger/repository/ledgerRepository';
import { listDuplicatePurchases } from '../../src/features/sync/repository/conflictRepository';
import {
  getRangeSummary,
  listCustomerPurchases,
  listHistory,
} from '../../src/features/transactions/repository/historyRepository';
import { createTestDevice } from '../support/testDevice';

type Read = (db: Executor) => Promise<unknown>;

/** Returns the EXPLAIN QUERY PLAN steps of every SELECT that `read` runs. */
async function explainQueries(read: Read) {
  const device = await createTestDevice();
  await device.database.write(async (context) => {
    await seedShop(context);
    await seedAppraisal(context);
  });
  const prepare = jest.spyOn(BetterSqlite3.prototype, 'prepare');
  await read(device.database.reader);
  const statements = prepare.mock.calls.map(([statement]) => statement);
  prepare.mockRestore();

  const connection = new BetterSqlite3(device.databasePath, { readonly: true });
  const steps = statements.flatMap((statement) => {
    const parameters = Array.from(statement.matchAll(/\?/g), () => 1);
    return connection.prepare(`EXPLAIN QUERY PLAN ${statement}`).all(parameters) as { detail: string }[];
  });
  connection.close();
  return steps.map((step) => step.detail);
}

const MONTH = { month: '2027-01', category: 'cameras', searchQuery: '' } as const;
const SEARCH = { month: null, category: 'all', searchQuery: 'camera' } as const;
const UNDISPOSED = { month: null, category: 'all', searchQuery: '', isUndisposedOnly: true } as const;

test.each<[string, string, Read]>([
  [
    'open appraisals',
    'INDEX appraisals_by_status',
    (db) => listAppraisals(db, { filter: 'open', searchQuery: '' }, FIRST_PAGE),
  ],
  [
    'appraisal search',
    'INDEX appraisals_by_status',
    (db) => listAppraisals(db, { filter: 'declined', searchQuery: 'watch' }, FIRST_PAGE),
  ],
  ['daily total', 'COVERING INDEX transactions_by_date', (db) => getDailyTotal(db, '2027-01-10')],
  [
    'history search',
    'INDEX transactions_by_date',
    (db) => listHistory(db, { range: null, searchQuery: 'lan' }, FIRST_PAGE),
  ],
  [
    'range summary',
    'COVERING INDEX transactions_by_date',
    (db) => getRangeSummary(db, { from: '2027-01-01', to: '2027-01-31' }),
  ],
  [
    'customer purchases',
    'INDEX transactions_by_customer',
    (db) => listCustomerPurchases(db, 'customer-id', FIRST_PAGE),
  ],
  ['ledger month', 'INDEX ledger_entries_by_date', (db) => listLedgerEntries(db, MONTH, FIRST_PAGE)],
  ['ledger search', 'INDEX ledger_entries_by_date', (db) => listLedgerEntries(db, SEARCH, FIRST_PAGE)],
  [
    'undisposed goods',
    'INDEX ledger_entries_undisposed',
    (db) => listLedgerEntries(db, UNDISPOSED, FIRST_PAGE),
  ],
  [
    'undisposed goods total',
    'COVERING INDEX ledger_entries_undisposed',
    (db) => getLedgerTotal(db, UNDISPOSED),
  ],
  ['excess disposal', 'INDEX ledger_entries_with_excess_disposal', findExcessDisposalEntry],
  ['ledger month total', 'COVERING INDEX ledger_entries_by_date', (db) => getLedgerTotal(db, MONTH)],
  ['ledger search total', 'COVERING INDEX ledger_entries_by_date', (db) => getLedgerTotal(db, SEARCH)],
])('the %s query uses %s and scans no table', async (_name, expectedIndex, read) => {
  const steps = await explainQueries(read);

  expect(steps.join('\n')).toContain(expectedIndex);
  expect(steps.filter((step) => /^SCAN \w+$|AUTOMATIC/.test(step))).toEqual([]);
});

test('the duplicate purchase query reads transactions only by appraisal', async () => {
  const steps = await explainQueries(listDuplicatePurchases);

  expect(steps.filter((step) => step.includes('transactions'))).toEqual([
    expect.stringContaining('SEARCH transactions USING INDEX transactions_by_appraisal'),
  ]);
});
