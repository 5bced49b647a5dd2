import { seedPurchase, seedShop } from '../../dev/sampleData/builders';
import { getPurchase, insertPurchases } from '../../src/db/purchases';
import { BATCH_SIZE } from '../../src/db/iterateBatches';
import { writeCsvFile } from '../../src/features/exports/repository/csvWriter';
import { prepareTransactionCsv } from '../../src/features/exports/repository/exporters';
import { encodeRows, UTF8_WITH_BOM } from '../../src/features/exports/rules/csv';
import { addDays, getDayStart } from '../../src/utils/japanTime';
import { exportRows, parseCsv } from '../support/csv';
import { createTestDevice } from '../support/testDevice';

async function createShopDevice(voidReason?: string) {
  const device = await createTestDevice();
  const transactionId = await device.database.write(async (context) => {
    await seedShop(context);
    return seedPurchase(context, { voidReason });
  });
  return { device, transactionId };
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+1\n2'])('the string %j is escaped', (value) => {
  expect(parseCsv(encodeRows([[value, -1]], UTF8_WITH_BOM))).toEqual([[`'${value}`, '-1']]);
});

test('batches neither skip nor repeat rows that share a timestamp', async () => {
  const { device, transactionId } = await createShopDevice();
  const template = await getPurchase(device.database.reader, transactionId);
  const range = { from: '2020-01-01', to: '2025-12-31' };
  const dayCount = BATCH_SIZE + 1;
  const purchases = Array.from({ length: dayCount * 3 }, (_value, index) => ({
    ...template,
    id: `transaction-${index}`,
    number: `T-${String(index).padStart(5, '0')}`,
    completedAt: getDayStart(addDays(range.from, Math.floor(index / 3))),
  }));
  await device.database.write(({ db }) => insertPurchases(db, purchases));

  const transactionRows = await exportRows(device, 'transactions', range);
  expect(transactionRows.map(([number]) => number)).toEqual(purchases.map(({ number }) => number));
  expect(await exportRows(device, 'daily', range)).toEqual(
    Array.from({ length: dayCount }, (_value, index) => [addDays(range.from, index), '3', '22500']),
  );
});

test('a single transaction is exported in the document language of the shop', async () => {
  const { device, transactionId } = await createShopDevice();
  const { files } = device.services;

  const path = await writeCsvFile(files, await prepareTransactionCsv(device.database.reader, transactionId));

  expect(path).toMatch(/\/mekiki-T-20270110-001.*\.csv$/);
  expect(parseCsv(await files.read(path)).map((row) => row.slice(2))).toEqual([
    ['顧客名', '点数', '合計金額', '支払方法'],
    ['山田 花子', '3', '7500', '現金'],
  ]);
});

test('a voided transaction cannot be exported', async () => {
  const { device, transactionId } = await createShopDevice('Wrong price');

  await expect(prepareTransactionCsv(device.database.reader, transactionId)).rejects.toMatchObject({
    messageKey: 'exports.empty',
  });
});

test('a failed batch removes the partial file', async () => {
  const { files } = (await createTestDevice()).services;
  function* iterateFailingBatches() {
    yield [[1]];
    throw new Error('Read failed');
  }
  const file = { fileName: 'a.csv', encoding: UTF8_WITH_BOM, header: null, batches: iterateFailingBatches() };

  await expect(writeCsvFile(files, file)).rejects.toThrow('Read failed');
  expect(await files.exists('cache/exports/a.csv')).toBe(false);
});
