import { screen, waitFor } from '@testing-library/react-native';
import { seedPurchase } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { disposals, ledgerCorrections, ledgerEntries } from '../../src/db/schema';
import { launchShop, press, typeText } from '../support/app';
import { parseCsv, seedPurchaseAt } from '../support/csv';
import { SAMPLE_DISPOSAL } from '../support/sampleLedger';
import type { TestDevice } from '../support/testDevice';

async function openPrintScreen(seed: (context: WriteContext) => Promise<unknown>, searchQuery?: string) {
  const device = await launchShop(seed);
  await press('Ledger', 'tab');
  if (searchQuery) {
    await typeText('Item, serial or seller', searchQuery);
    await screen.findByText('All dates');
  }
  await press('Print');
  await screen.findByRole('heading', { name: 'Print the ledger' });
  return device;
}

async function shareCsvRecords(device: TestDevice) {
  await press('Share CSV');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const [header, ...rows] = parseCsv(device.sharedFiles[0]!.bytes);
  return rows.map((row) => Object.fromEntries(header!.map((label, index) => [label, row[index]])));
}

async function seedTwoMonths(context: WriteContext) {
  await seedPurchaseAt(context, '2026-12-31T14:59:00Z', { lines: [{ name: 'Leica M3' }] });
  await seedPurchase(context, { lines: [{ name: 'Leica M6' }, { name: 'Scarf' }] });
}

test('the free plan prints the month in Japanese on landscape paper, with voided entries marked', async () => {
  const device = await openPrintScreen(async (context) => {
    await seedPurchase(context, { lines: [{ features: '<Ref 16233> 箱&保証書' }] });
    await seedPurchase(context, { voidReason: 'Wrong amount' });
  });
  await screen.findByText('2 entries · 1 voided');
  await press('Print');

  await waitFor(() => expect(device.printJobs).toHaveLength(1));
  expect(device.printJobs[0]!.orientation).toBe('landscape');
  for (const text of ['古物台帳', '(取消)', '&lt;Ref 16233&gt; 箱&amp;保証書', '：¥7,500']) {
    expect(device.printJobs[0]!.html).toContain(text);
  }
});

test('the CSV has a row per valid disposal, the price once, and the dated correction', async () => {
  const device = await openPrintScreen(async (context) => {
    await seedPurchase(context);
    const ledgerEntryId = (await context.db.select().from(ledgerEntries))[0]!.id;
    await context.db.insert(disposals).values([
      { ...SAMPLE_DISPOSAL, ledgerEntryId, id: 'a' },
      { ...SAMPLE_DISPOSAL, ledgerEntryId, id: 'b', voided: true },
      { ...SAMPLE_DISPOSAL, ledgerEntryId, id: 'c', date: '2027-01-11', kind: 'return', quantity: 2 },
    ]);
    const createdAt = '2027-01-10T15:00:00.000Z';
    await context.db
      .insert(ledgerCorrections)
      .values({ id: 'correction', ledgerEntryId, text: '色は黒', createdAt, searchText: '' });
  });

  expect(await shareCsvRecords(device)).toMatchObject([
    { '受入れ 代価': '7500', '払出し 区別': '売却', '払出し 職業': '自営業', 訂正: '2027/01/11 色は黒' },
    { '受入れ 代価': '', '払出し 区別': '返還', '払出し 数量': '2', 訂正: '' },
  ]);
});

test('a month longer than one batch is exported whole and in order', async () => {
  const names = Array.from({ length: 510 }, (_, index) => `Item ${index}`);
  const device = await openPrintScreen(async (context) => {
    for (let offset = 0; offset < names.length; offset += 170) {
      await seedPurchase(context, { lines: names.slice(offset, offset + 170).map((name) => ({ name })) });
    }
  });

  const records = await shareCsvRecords(device);
  expect(records.map((record) => record['受入れ 品目'])).toEqual(names.map((name) => `衣類\n${name}`));
});

test('a search result is split into one file per month, shared in turn', async () => {
  const device = await openPrintScreen(seedTwoMonths, 'leica');
  await screen.findByText('0 of 2 done');
  await press('Share PDF');
  await screen.findByText('1 of 2 done');
  await press('Share PDF');
  await screen.findByText('2 of 2 done');

  expect(device.sharedFiles.map(({ path }) => path.split('/').at(-1))).toEqual([
    'mekiki-ledger_2026-12-01_2026-12-31.pdf',
    'mekiki-ledger_2027-01-01_2027-01-31.pdf',
  ]);
  expect(device.sharedFiles[1]!.bytes.toString()).toContain('Leica M6');
  expect(device.sharedFiles[1]!.bytes.toString()).not.toMatch(/Leica M3|Scarf/);
});

test('a failed month shows the cause and can be retried', async () => {
  const device = await openPrintScreen(seedTwoMonths, 'leica');
  device.faults.isPrinterFailing = true;
  await press('Share PDF');

  expect(await screen.findByText('Couldn’t share the PDF of December 2026')).toBeVisible();
  expect(screen.getByText(/The print service is unavailable/)).toBeVisible();
  device.faults.isPrinterFailing = false;
  await press('Retry');
  expect(await screen.findByText('1 entry · PDF created')).toBeVisible();
});

test('a period without entries offers no output', async () => {
  await openPrintScreen(seedPurchase);
  await press('Last month', 'radio');

  expect(await screen.findByText('No entries to print')).toBeVisible();
  expect(screen.queryByText('Share PDF')).not.toBeOnTheScreen();
});
