import { TextDecoder } from 'node:util';
import Papa from 'papaparse';
import { seedPurchase, seedShop, type PurchaseOptions } from '../../dev/sampleData/builders';
import { getPurchase, insertPurchases } from '../../src/db/purchases';
import { BATCH_SIZE } from '../../src/db/iterateBatches';
import { writeCsvFile } from '../../src/features/exports/repository/csvWriter';
import { EXPORTERS, prepareRangeCsv } from '../../src/features/exports/repository/exporters';
import { CP932, isCp932Encodable } from '../../src/features/exports/rules/cp932';
import type { JournalType } from '../../src/features/exports/rules/journalFormats';
import { exportRows } from '../support/csv';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const RANGE = { from: '2027-01-01', to: '2027-01-31' };
const WATCH = { category: 'watches_jewelry', name: '腕時計', quantity: 1, unitPrice: 11_000 } as const;
const VOUCHER = {
  category: 'vouchers',
  name: '商品券',
  quantity: 2,
  unitPrice: 900,
  taxExempt: true,
} as const;
const MIXED_PURCHASE: PurchaseOptions = { lines: [VOUCHER, WATCH], paymentMethod: 'transfer' };
const YAYOI_DESCRIPTION_INDEX = 16;
const cp932Decoder = new TextDecoder('shift_jis', { fatal: true });

async function createShopDevice(...purchases: PurchaseOptions[]) {
  const device = await createTestDevice();
  const transactionIds = await device.database.write(async (context) => {
    await seedShop(context, { docLang: 'en', pro: true });
    const ids = [];
    for (const options of purchases) ids.push(await seedPurchase(context, options));
    return ids;
  });
  return { device, transactionIds };
}

async function exportJournal({ database, services }: TestDevice, type: JournalType) {
  const path = await writeCsvFile(services.files, await prepareRangeCsv(database.reader, type, RANGE));
  const bytes = Buffer.from(await services.files.read(path));
  const text = type === 'yayoi' ? cp932Decoder.decode(bytes) : bytes.toString();
  const rows = Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true }).data;
  return { text: text.replace(/(T-\d{8}-\d{3})-\w{3}/g, '$1-K7Q'), rows };
}

test('the Yayoi file is the documented example row, without a header', async () => {
  const { device } = await createShopDevice({ customer: { name: '山田太郎' }, lines: [WATCH] });

  expect((await exportJournal(device, 'yayoi')).text).toBe(
    '2000,,,2027/01/10,仕入高,,,課対仕入込10%適格,11000,,現金,,,対象外,11000,,古物商特例 山田太郎 腕時計,,,0,,T-20270110-001-K7Q,0,0,no\r\n',
  );
});

test('the freee file has a BOM, a header and one settled row per tax category', async () => {
  const { device } = await createShopDevice(MIXED_PURCHASE);

  expect((await exportJournal(device, 'freee')).text.split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeff収支区分,管理番号,/),
    '支出,T-20270110-001-K7Q,2027/01/10,,,,仕入高,課対仕入10%,11000,内税,1000,古物商特例 山田 花子 腕時計,,,,,,,2027/01/10,普通預金,11000',
    '支出,T-20270110-001-K7Q,2027/01/10,,,,仕入高,非課仕入,1800,内税,0,山田 花子 商品券,,,,,,,2027/01/10,普通預金,1800',
    '',
  ]);
});

test('the Money Forward rows of one transaction share a sequence number', async () => {
  const { device } = await createShopDevice(MIXED_PURCHASE, { lines: [WATCH] });

  expect((await exportJournal(device, 'moneyforward')).text.split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeff取引No,取引日,/),
    '1,2027/01/10,仕入高,,,,課税仕入 10%,適格,11000,,普通預金,,,,対象外,,11000,,古物商特例 山田 花子 腕時計,T-20270110-001-K7Q,,,,,,,',
    '1,2027/01/10,仕入高,,,,非課税仕入,,1800,,普通預金,,,,対象外,,1800,,山田 花子 商品券,T-20270110-001-K7Q,,,,,,,',
    expect.stringMatching(/^2,/),
    '',
  ]);
});

test.each([
  ['yayoi', 25, [8, 14]],
  ['freee', 21, [8, 20]],
  ['moneyforward', 27, [8, 16]],
] as const)(
  'the %s total equals the daily CSV total and the summary',
  async (type, columnCount, amountIndexes) => {
    const { device } = await createShopDevice(
      { ...MIXED_PURCHASE, customer: { name: '张伟', kana: 'チョウ イ' } },
      { customer: { name: 'Nguyễn Thị Mai', kana: null } },
      { customer: { name: 'Tran, "Mai"' }, lines: [WATCH, { ...VOUCHER, unitPrice: 0 }] },
      { lines: [WATCH], voidReason: 'Wrong price' },
    );
    const { text, rows } = await exportJournal(device, type);
    const entries = rows.slice(type === 'yayoi' ? 0 : 1);
    const total = Number((await exportRows(device, 'daily', RANGE))[0]?.[2]);

    expect(total).toBe(31_300);
    expect(rows.map((row) => row.length)).toEqual(rows.map(() => columnCount));
    for (const index of amountIndexes) {
      expect(entries.reduce((sum, row) => sum + Number(row[index]), 0)).toBe(total);
    }
    expect(await EXPORTERS[type].getSummary(device.database.reader, RANGE)).toEqual({
      rowCount: entries.length,
      total,
    });
    expect(text).not.toContain('?');
    expect(text.includes('张伟') && text.includes('Nguyễn Thị Mai')).toBe(type !== 'yayoi');
  },
);

test.each<[string, PurchaseOptions, string | RegExp]>([
  [
    'uses the kana for a name outside CP932',
    { customer: { name: '𠮷田', kana: 'ヨシダ' } },
    '古物商特例 ヨシダ 腕時計',
  ],
  [
    'uses the number when there is no kana',
    { customer: { name: 'Nguyễn', kana: null } },
    /^古物商特例 T-20270110-001-\w{3} 腕時計$/,
  ],
  ['keeps CP932 extension characters', { customer: { name: '髙﨑①' } }, '古物商特例 髙﨑① 腕時計'],
  [
    'uses the category for an item name outside CP932',
    { lines: [{ ...WATCH, name: '劳力士😀' }] },
    '古物商特例 山田 花子 時計・宝飾品類',
  ],
  [
    'replaces variant code points',
    { lines: [{ name: '\u301c\u2212\u00a5' }] },
    '古物商特例 山田 花子 \uff5e\uff0d\uffe5',
  ],
  ['counts the other items', { lines: [WATCH, {}] }, '古物商特例 山田 花子 腕時計 他3点'],
  [
    'omits the exception for a registered seller',
    { customer: { invoiceNumber: 'T7010705000725' } },
    '山田 花子 腕時計',
  ],
  [
    'is truncated to 30 characters',
    { lines: [{ name: 'あ'.repeat(40) }] },
    `古物商特例 山田 花子 ${'あ'.repeat(18)}`,
  ],
  [
    'counts the apostrophe of an escaped formula',
    { customer: { name: `=${'1'.repeat(40)}` }, lines: [VOUCHER] },
    `'=${'1'.repeat(28)}`,
  ],
])('the Yayoi description %s', async (_name, options, expected) => {
  const { device } = await createShopDevice({ lines: [WATCH], ...options });

  const { rows } = await exportJournal(device, 'yayoi');
  expect(rows[0]?.[YAYOI_DESCRIPTION_INDEX]).toEqual(
    typeof expected === 'string' ? expected : expect.stringMatching(expected),
  );
});

test('sequence numbers continue across batches', async () => {
  const { device, transactionIds } = await createShopDevice({});
  const template = await getPurchase(device.database.reader, transactionIds[0]!);
  const purchases = Array.from({ length: BATCH_SIZE }, (_value, index) => ({
    ...template,
    id: `transaction-${index}`,
    number: `T-${index}`,
    appraisalId: `appraisal-${index}`,
  }));
  await device.database.write(({ db }) => insertPurchases(db, purchases));

  const { rows } = await exportJournal(device, 'moneyforward');
  expect(rows.slice(1).map((row) => Number(row[0]))).toEqual(
    Array.from({ length: BATCH_SIZE + 1 }, (_value, index) => index + 1),
  );
});

test('an independent decoder reads back every encodable character, except the replaced variants', () => {
  const changedCharacters = Array.from({ length: 0xff80 }, (_value, index) =>
    String.fromCharCode(index + 0x80),
  )
    .filter(isCp932Encodable)
    .filter((character) => cp932Decoder.decode(CP932.encodeText(character)) !== character);

  expect(changedCharacters.join('')).toBe(
    '\u00a2\u00a3\u00a5\u00ac\u00b7\u2013\u2014\u2016\u203e\u2212\u301c',
  );
});

test.each(['𠮷', '张', 'ễ'])('encoding %s as CP932 throws instead of writing "?"', (character) => {
  expect(() => CP932.encodeText(character)).toThrow();
});
