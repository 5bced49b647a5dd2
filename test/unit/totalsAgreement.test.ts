import * as fc from 'fast-check';
import { seedShop } from '../../dev/sampleData/builders';
import { PAYMENT_METHODS } from '../../src/constants/enums';
import { EXPORTERS } from '../../src/features/exports/repository/exporters';
import { getLedgerTotal } from '../../src/features/ledger/repository/ledgerRepository';
import { getRangeSummary } from '../../src/features/transactions/repository/historyRepository';
import { getMonthRange } from '../../src/utils/japanTime';
import { exportRows, seedPurchaseAt } from '../support/csv';
import { createTestDevice } from '../support/testDevice';

const MONTH = '2026-12';
const MONTH_START_MS = Date.parse('2026-12-01T00:00:00+09:00');
const MONTH_END_MS = Date.parse('2027-01-01T00:00:00+09:00');

const purchaseArbitrary = fc.record({
  completedAtMs: fc.oneof(
    fc.constantFrom(MONTH_START_MS - 1, MONTH_START_MS, MONTH_END_MS - 1, MONTH_END_MS),
    fc.integer({ min: MONTH_START_MS, max: MONTH_END_MS }),
  ),
  lines: fc.array(fc.record({ quantity: fc.integer({ min: 1, max: 9 }), unitPrice: fc.nat(1_000_000) }), {
    minLength: 1,
    maxLength: 3,
  }),
  paymentMethod: fc.constantFrom(...PAYMENT_METHODS),
  voidReason: fc.constantFrom(undefined, undefined, 'Wrong price'),
});

const sumColumn = (rows: string[][], columnIndex: number) =>
  rows.reduce((sum, row) => sum + Number(row[columnIndex]), 0);

test('the ledger, the three CSVs and the on-screen totals agree for any mix of purchases', async () => {
  const property = fc.asyncProperty(fc.array(purchaseArbitrary, { maxLength: 8 }), async (purchases) => {
    const device = await createTestDevice();
    await device.database.write(async (context) => {
      await seedShop(context, { pro: true });
      for (const { completedAtMs, ...options } of purchases)
        await seedPurchaseAt(context, completedAtMs, options);
    });
    const included = purchases.filter(
      ({ completedAtMs, voidReason }) =>
        !voidReason && completedAtMs >= MONTH_START_MS && completedAtMs < MONTH_END_MS,
    );
    const lines = included.flatMap((purchase) => purchase.lines);
    const total = lines.reduce((sum, line) => sum + line.quantity * line.unitPrice, 0);
    const db = device.database.reader;
    const range = getMonthRange(MONTH);

    expect(await getRangeSummary(db, range)).toMatchObject({ purchaseCount: included.length, total });
    expect(await getLedgerTotal(db, { month: MONTH, category: 'all', searchQuery: '' })).toEqual({
      entryCount: lines.length,
      total,
    });
    for (const type of ['transactions', 'daily', 'monthly'] as const) {
      const rows = await exportRows(device, type, range);
      const countAndTotal =
        type === 'transactions'
          ? [rows.length, sumColumn(rows, 4)]
          : [sumColumn(rows, 1), sumColumn(rows, 2)];
      expect(countAndTotal).toEqual([included.length, total]);
      expect(await EXPORTERS[type].getSummary(db, range)).toEqual({ rowCount: rows.length, total });
    }
  });

  await fc.assert(property, { seed: 20270110, numRuns: 20 });
});
