import { fireEvent, screen } from '@testing-library/react-native';
import { seedPurchase, type PurchaseOptions } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { installations, ledgerEntries, transactions } from '../../src/db/schema';
import { voidTransaction } from '../../src/features/transactions/repository/voidRepository';
import { launchShop, press, typeText } from '../support/app';

const SECOND_PURCHASE: PurchaseOptions = {
  customer: { name: 'Alex Carter', kana: null },
  lines: [{ quantity: 1, unitPrice: 10_000 }],
  paymentMethod: 'transfer',
};

async function openHistory(seed?: (context: WriteContext) => Promise<unknown>) {
  const device = await launchShop(seed);
  await press('Transactions', 'tab');
  await screen.findByTestId('history-total');
  return device;
}

/** Seeds ¥7,500 in cash today, and ¥10,000 by transfer at `instant`. */
function openTwoPurchases(instant?: string) {
  return openHistory(async (context) => {
    await seedPurchase(context);
    await seedPurchase({ ...context, now: new Date(instant ?? context.now) }, SECOND_PURCHASE);
  });
}

async function selectDate(label: string, date: string) {
  await press(label);
  fireEvent(await screen.findByTestId('date-picker'), 'select', date);
}

test('the summary splits the month’s total by payment method', async () => {
  await openTwoPurchases();

  for (const text of ['Jan 1 – Jan 10 · 2 purchases', 'Cash ¥7,500', 'Bank transfer ¥10,000']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a voided purchase leaves every total and the chart, and stays in the list and ledger', async () => {
  const device = await openTwoPurchases();
  await press(/Alex Carter/);
  await press('Void transaction');
  await typeText('Reason', 'Wrong amount');
  await press('Void transaction');
  await screen.findByText('Reason: Wrong amount');
  await press('Back');

  expect(await screen.findByText('Jan 1 – Jan 10 · 1 purchase')).toBeOnTheScreen();
  expect(screen.getByTestId('history-total')).toHaveTextContent('¥7,500');
  expect(screen.getByTestId('day-total-2027-01-10')).toHaveTextContent('¥7,500');
  expect(screen.getByLabelText('Purchase amounts by date: Jan 10, ¥7,500')).toBeOnTheScreen();
  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  expect(
    await device.database.reader.select().from(ledgerEntries).orderBy(ledgerEntries.price),
  ).toMatchObject([
    { price: 7500, voided: false },
    { price: 10_000, voided: true },
  ]);
});

test('Last month ends at midnight in Japan', async () => {
  await openTwoPurchases('2026-12-31T14:59:00.000Z');
  await press('Last month', 'radio');

  expect(await screen.findByText('Alex Carter')).toBeOnTheScreen();
  expect(screen.queryByText('山田 花子')).not.toBeOnTheScreen();
});

test.each(['carter', 'T-20251103'])('a search for %s covers all dates and says so', async (searchQuery) => {
  await openTwoPurchases('2025-11-03T03:00:00.000Z');
  await typeText('Customer or number', searchQuery);

  expect(await screen.findByText('Alex Carter')).toBeOnTheScreen();
  expect(screen.getByText('Searching all dates')).toBeOnTheScreen();
});

test('a custom range includes its start date', async () => {
  await openTwoPurchases('2025-11-03T03:00:00.000Z');
  await press('Dates', 'radio');
  await selectDate('From', '2025-11-03');
  await press('Apply');

  expect(await screen.findByText('Nov 3, 2025 – Jan 10, 2027 · 2 purchases')).toBeOnTheScreen();
});

test('a range that ends before it starts is refused with the cause', async () => {
  await openHistory();
  await press('Dates', 'radio');
  await selectDate('To', '2026-12-01');

  expect(await screen.findByText('The end date is before the start date')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('a void without a reason is refused', async () => {
  await openTwoPurchases();
  await press(/Alex Carter/);
  await press('Void transaction');
  await typeText('Reason', '  ');
  await press('Void transaction');

  expect(await screen.findByText('Enter the reason for voiding')).toBeOnTheScreen();
  expect(screen.queryByText(/This changes the totals/)).not.toBeOnTheScreen();
});

test('the void reason survives a dismissal of the sheet', async () => {
  await openTwoPurchases();
  await press(/Alex Carter/);
  await press('Void transaction');
  await typeText('Reason', 'Wrong amount');
  await press('Back');
  expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen();
  await press('Void transaction');

  expect(await screen.findByDisplayValue('Wrong amount')).toBeOnTheScreen();
});

test('voiding a purchase of an earlier month warns about its totals', async () => {
  await openTwoPurchases('2026-12-15T03:00:00.000Z');
  await press('Last month', 'radio');
  await press(/Alex Carter/);
  await press('Void transaction');

  expect(await screen.findByText('This changes the totals for December 2026')).toBeOnTheScreen();
});

test('a child device cannot void', async () => {
  const { database } = await openHistory(async (context) => {
    await seedPurchase(context);
    await context.db.update(installations).set({ deviceRole: 'child' });
  });
  await press(/山田 花子/);
  await screen.findByTestId('transaction-total');
  const [transaction] = await database.reader.select().from(transactions);

  expect(screen.queryByText('Void transaction')).not.toBeOnTheScreen();
  await expect(
    database.write((context) => voidTransaction(context, transaction!.id, 'Duplicate')),
  ).rejects.toMatchObject({ messageKey: 'errors.parentOnly' });
});

test('a voided purchase offers its documents but no CSV', async () => {
  await openHistory((context) => seedPurchase(context, { voidReason: 'Duplicate' }));
  await press(/山田 花子/);

  expect(await screen.findByRole('button', { name: 'Statement' })).toBeOnTheScreen();
  expect(screen.queryByText('Share CSV')).not.toBeOnTheScreen();
});
