import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedPurchase, type PurchaseOptions } from '../../dev/sampleData/builders';
import { launchShop, press, typeText } from '../support/app';
import { readLines } from '../support/editor';

/** Completes `purchases` an hour apart, oldest first, and opens a new appraisal. */
async function openEditorAfterPurchases(...purchases: PurchaseOptions[]) {
  const device = await launchShop(async (context) => {
    for (const [index, purchase] of purchases.entries()) {
      const now = new Date(context.now.getTime() - (purchases.length - index) * 3_600_000);
      await seedPurchase({ ...context, now }, purchase);
    }
  });
  await press('New appraisal');
  await screen.findByLabelText('Item name');
  return device;
}

const createScarfPurchase = (unitPrice: number): PurchaseOptions => ({ lines: [{ unitPrice }] });

test('a suggestion matches folded text, and fills in the name and category', async () => {
  const device = await openEditorAfterPurchases({});
  await typeText('Item name', 'すかーふ');
  await press(/^Use シルクスカーフ/);

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('シルクスカーフ');
  expect(screen.queryAllByLabelText(/^Use /)).toHaveLength(0);
  await waitFor(async () =>
    expect((await readLines(device)).filter(({ unitPrice }) => unitPrice === 0)).toMatchObject([
      { name: 'シルクスカーフ', category: 'clothing' },
    ]),
  );
});

test('the price history is per unit, omits voided purchases and fills in the last price', async () => {
  const voidedPurchase = { ...createScarfPurchase(9000), voidReason: 'Wrong price' };
  await openEditorAfterPurchases(...[1800, 3000, 2200].map(createScarfPurchase), voidedPurchase);
  await typeText('Item name', 'シルク');
  await press('Use シルクスカーフ, last paid ¥2,200');
  await press('Last paid ¥2,200 · range ¥1,800–¥3,000');

  expect(screen.getByTestId('editor-total')).toHaveTextContent('¥2,200');
});

test('a name bought only in a voided purchase is not suggested', async () => {
  await openEditorAfterPurchases({}, { lines: [{ name: 'シルクシャツ' }], voidReason: 'Wrong item' });
  await typeText('Item name', 'シルク');

  expect(await screen.findAllByLabelText(/^Use /)).toHaveLength(1);
});

test('suggestions leave a composition untouched, and close when another field has focus', async () => {
  await openEditorAfterPurchases({});
  const input = screen.getByLabelText('Item name');
  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'しるく ');
  await screen.findByLabelText(/^Use /);
  expect(screen.getByLabelText('Item name') === input).toBe(true);
  expect(input.props.value).toBe('しるく ');

  fireEvent(screen.getByLabelText('Unit price'), 'focus');
  expect(screen.queryAllByLabelText(/^Use /)).toHaveLength(0);
});

test.each([
  [undefined, /^Already in the ledger: \w+ \d+, \d{4}, T-\S+$/],
  ['Wrong price', /^Already in the ledger: \w+ \d+, \d{4}, T-\S+ \(voided\)$/],
])('a serial number in the ledger is flagged (void reason: %s)', async (voidReason, expectedWarning) => {
  await openEditorAfterPurchases({ lines: [{ serialNumber: 'AB-123' }], voidReason });
  await typeText('Serial number', 'ａｂ123');
  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();

  await typeText('Serial number', 'AB-1234');
  await waitFor(() => expect(screen.queryAllByText(expectedWarning).length).toBe(0));
});
