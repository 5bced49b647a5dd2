import { screen, waitFor } from '@testing-library/react-native';
import { seedPurchase } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { updateShop } from '../../src/features/settings/repository/shopRepository';
import { launchShop, press, restartApp, typeText } from '../support/app';
import { parseCsv, seedPurchaseAt } from '../support/csv';
import type { TestDevice } from '../support/testDevice';

async function openExports(seed?: (context: WriteContext) => Promise<unknown>) {
  const device = await launchShop(
    async (context) => {
      await updateShop(context, { docLang: 'en' });
      await seed?.(context);
    },
    { pro: true },
  );
  await press(/Transactions/, 'tab');
  await press('Export');
  await screen.findByRole('heading', { name: 'Export CSV' });
  await press('This month', 'radio');
  return device;
}

async function shareFile(device: TestDevice, buttonName = 'Share file') {
  await press(buttonName);
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles[0]!;
}

async function seedCompletedAndVoided(context: WriteContext) {
  await seedPurchase(context);
  await seedPurchase(context, { lines: [{ quantity: 1, unitPrice: 10_000 }], voidReason: 'Wrong price' });
}

test('acceptance check 7: the daily CSV counts one of two transactions when the other is voided', async () => {
  const device = await openExports(seedCompletedAndVoided);
  await press('Daily totals', 'radio');

  expect(await screen.findByText('1 row')).toBeOnTheScreen();
  expect(screen.getByTestId('export-total')).toHaveTextContent('¥7,500');
  const file = await shareFile(device);
  expect(file.bytes.toString()).toBe(
    '\ufeffPeriod,Transaction count,Total purchase amount\r\n2027-01-10,1,7500\r\n',
  );
  expect(file.path).toMatch(/\/mekiki-daily_2027-01-01_2027-01-\d\d\.csv$/);
  expect(file.mimeType).toBe('text/csv');
});

test('the transaction CSV has the specified columns and a Japan timestamp', async () => {
  const device = await openExports(seedCompletedAndVoided);

  expect(parseCsv((await shareFile(device)).bytes)).toEqual([
    ['Number', 'Completed at', 'Customer name', 'Item count', 'Total', 'Payment method'],
    [expect.stringMatching(/^T-20270110-001/), '2027-01-10T14:30:00+09:00', '山田 花子', '3', '7500', 'Cash'],
  ]);
});

test('the monthly CSV of last month ends at midnight in Japan', async () => {
  const device = await openExports(async (context) => {
    await seedPurchaseAt(context, '2026-12-31T14:59:59.000Z');
    await seedPurchaseAt(context, '2026-12-31T15:00:00.000Z');
  });
  await press('Last month', 'radio');
  await press('Monthly totals', 'radio');

  expect(parseCsv((await shareFile(device)).bytes).slice(1)).toEqual([['2026-12', '1', '7500']]);
});

test('seller names with a formula or quotes stay text in a file with one BOM', async () => {
  const device = await openExports(async (context) => {
    await seedPurchase(context, { customer: { name: '=1+1' } });
    await seedPurchase(context, { customer: { name: 'Tran, "Mai"' } });
  });

  const { bytes } = await shareFile(device);
  const rows = parseCsv(bytes);
  expect(rows.map((row) => row[2])).toEqual(['Customer name', "'=1+1", 'Tran, "Mai"']);
  expect(rows.map((row) => row.length)).toEqual([6, 6, 6]);
  expect(bytes.toString().lastIndexOf('\ufeff')).toBe(0);
});

test('a range with only a voided transaction shows "Nothing to export"', async () => {
  await openExports((context) => seedPurchase(context, { voidReason: 'Wrong price' }));

  expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share file' })).not.toBeOnTheScreen();
});

test.each([
  ['isFileWriteFailing', /storage|space/i],
  ['isSharingFailing', /The share sheet is unavailable/],
] as const)('with %s, the cause is shown and Retry shares the file', async (fault, expectedCause) => {
  const device = await openExports(seedPurchase);
  device.faults[fault] = true;
  await press('Share file');
  expect(await screen.findByText(expectedCause)).toBeOnTheScreen();

  device.faults[fault] = false;
  expect(parseCsv((await shareFile(device, 'Retry')).bytes)).toHaveLength(2);
});

test('the transaction detail shares a CSV of that transaction alone', async () => {
  const device = await launchShop(async (context) => {
    await seedPurchase(context);
    await seedPurchase(context, { customer: { name: 'Tran Mai' } });
  });
  await press(/Transactions/, 'tab');
  await press(/Tran Mai/);

  const rows = parseCsv((await shareFile(device, 'Share CSV')).bytes);
  expect(rows.map((row) => row[2])).toEqual(['顧客名', 'Tran Mai']);
});

test.each(['Daily totals', 'Today'])(
  'selecting "%s" clears the error and Retry of a failed export',
  async (option) => {
    const device = await openExports(seedPurchase);
    device.faults.isSharingFailing = true;
    await press('Share file');
    await screen.findByRole('button', { name: 'Retry' });
    await press(option, 'radio');

    expect(await screen.findByRole('button', { name: 'Share file', disabled: false })).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t share the file')).not.toBeOnTheScreen();
  },
);

test('the journal summary counts one row per tax category', async () => {
  await openExports((context) => seedPurchase(context, { lines: [{}, { taxExempt: true }] }));
  await press('Journal entries', 'radio');

  expect(await screen.findByText('Yayoi · 2 rows')).toBeOnTheScreen();
  expect(screen.getByTestId('export-total')).toHaveTextContent('¥15,000');
});

test('an edited account name survives a restart and is written to the journal', async () => {
  const device = await openExports(seedPurchase);
  await press('Journal entries', 'radio');
  await press('Account names');
  await typeText('Credit: paid in cash', '小口現金');
  await press('Save');
  await screen.findByText('仕入高 / 小口現金 / 普通預金');

  await restartApp(device);
  await press(/Transactions/, 'tab');
  await press('Export');
  await press('Journal entries', 'radio');
  await press('Money Forward', 'radio');
  const file = await shareFile(device);
  expect(file.path).toContain('mekiki-moneyforward_');
  expect(parseCsv(file.bytes)[1]?.[10]).toBe('小口現金');
});

test.each([
  [' ', 'Enter an account name'],
  ['现金', /standard Japanese characters/],
  ['あ'.repeat(31), 'Use 30 characters or fewer'],
])('the account name %j is refused', async (name, expectedError) => {
  const device = await openExports(seedPurchase);
  await press('Journal entries', 'radio');
  await press('Account names');
  await typeText('Credit: paid in cash', name);
  await press('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(await device.services.settingsStorage.getItem('journalAccounts')).toBeNull();
});
