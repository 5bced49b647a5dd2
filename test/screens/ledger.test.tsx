import { screen, waitFor } from '@testing-library/react-native';
import { seedPurchase } from '../../dev/sampleData/builders';
import { launchShop, press, typeText } from '../support/app';

/** January holds a scarf and a voided watch. December holds a camera. */
async function openLedger() {
  const device = await launchShop(async (context) => {
    await seedPurchase(
      { ...context, now: new Date('2026-12-31T14:59:00Z') },
      {
        customer: { name: 'Nguyễn Thị Lan', kana: null },
        lines: [
          { name: 'Camera', category: 'cameras', serialNumber: 'SN-3082', quantity: 1, unitPrice: 42_000 },
        ],
      },
    );
    await seedPurchase(context, { lines: [{ name: 'Scarf', features: 'Navy silk' }] });
    await seedPurchase(context, {
      lines: [{ name: 'Watch', category: 'watches_jewelry', quantity: 1, unitPrice: 10_000 }],
      voidReason: 'Wrong amount',
    });
  });
  await press('Ledger', 'tab');
  await screen.findByText('Scarf');
  return device;
}

test('an entry shows every statutory field under its day', async () => {
  await openLedger();

  expect(screen.getByRole('heading', { name: 'Sun, Jan 10' })).toBeVisible();
  const entry = screen.getByRole('button', { name: /Scarf/ });
  const expectedFields = [
    'Navy silk',
    'Clothing · 3 items',
    '¥7,500',
    '山田 花子',
    'Company employee · Age 41',
    '東京都杉並区高円寺南0-4-5',
    'In person · Driver’s license',
  ];
  for (const field of expectedFields) expect(entry).toHaveTextContent(field, { exact: false });
});

test('a voided entry is marked and excluded from the total', async () => {
  await openLedger();

  expect(screen.getByRole('button', { name: /Voided/ })).toHaveTextContent(/Watch/);
  expect(await screen.findByText('1 entry · ¥7,500')).toBeVisible();
});

test('the month switcher shows earlier months and stops at the current one', async () => {
  await openLedger();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  await press('Previous month');

  expect(await screen.findByText('Camera')).toBeVisible();
  expect(await screen.findByText('1 entry · ¥42,000')).toBeVisible();
  expect(screen.queryByText('Scarf')).toBeNull();
});

test('a category chip filters the entries', async () => {
  await openLedger();
  await press('Clothing', 'radio');

  await waitFor(() => expect(screen.queryByText('Watch')).not.toBeOnTheScreen());
  expect(await screen.findByText('Scarf')).toBeVisible();
});

test.each(['camera', 'sn3082', 'nguyen'])('searching for %s covers all dates', async (query) => {
  await openLedger();
  await typeText('Item, serial or seller', query);

  expect(await screen.findByText('Camera')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Dec 31, 2026' })).toBeVisible();
  expect(screen.queryByText('Scarf')).toBeNull();
});

test('an entry links to its transaction', async () => {
  await openLedger();
  await press(/Scarf/);
  await press('View transaction');

  expect(await screen.findByTestId('transaction-total')).toHaveTextContent('¥7,500');
});

test('a failed load shows an error, and Retry recovers', async () => {
  const { faults } = await openLedger();
  faults.failingSqlPattern = 'ledger_entries';
  await press('Previous month');
  await screen.findByRole('button', { name: 'Retry' });
  faults.failingSqlPattern = undefined;
  await press('Retry');

  expect(await screen.findByText('Camera')).toBeVisible();
});
