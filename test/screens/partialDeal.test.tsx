import { fireEvent, screen, within } from '@testing-library/react-native';
import { seedAppraisal, seedCustomer, type AppraisalOptions } from '../../dev/sampleData/builders';
import { ledgerEntries } from '../../src/db/schema';
import { launchShop, press } from '../support/app';
import { completeWithoutSignature, proceedToConsent } from '../support/purchaseFlow';

const SCARF = 'シルクスカーフ';
const RING = { name: 'Gold ring', quantity: 1, unitPrice: 40_000 };

async function openQuote(lines: AppraisalOptions['lines']) {
  const device = await launchShop(async (context) =>
    seedAppraisal(context, { customerId: await seedCustomer(context), isQuoted: true, lines }),
  );
  await press(/A-2027/);
  await screen.findByTestId('html-viewer');
  return device;
}

async function toggleLine(name: string, expectedChecked: boolean) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  await screen.findByRole('checkbox', { name, checked: expectedChecked });
}

const getPreviewHtml = (): string => screen.getByTestId('html-viewer').props.html;

test('a withdrawn line leaves the total, the quote, the consent, the statement and the ledger', async () => {
  const { database } = await openQuote([{}, RING]);
  await press('Seller keeps some items');
  await toggleLine(RING.name, true);
  expect(screen.getByTestId('partial-deal-total')).toHaveTextContent('¥7,500');
  await press('Done');
  expect(getPreviewHtml()).not.toMatch(/Gold ring|47,500/);

  await proceedToConsent();
  expect(screen.getByText(SCARF)).toBeOnTheScreen();
  expect(screen.queryByText(/Gold ring|47,500/)).not.toBeOnTheScreen();

  await completeWithoutSignature();
  expect(screen.getByTestId('transaction-total')).toHaveTextContent('¥7,500');
  await press(/statement/i);
  await screen.findByTestId('html-viewer');
  expect(getPreviewHtml()).toContain(SCARF);
  expect(getPreviewHtml()).not.toMatch(/Gold ring|47,500/);
  expect(await database.reader.select().from(ledgerEntries)).toMatchObject([{ name: SCARF, price: 7500 }]);
});

test('a line that is taken back returns to the total', async () => {
  await openQuote([{}, { ...RING, withdrawn: true }]);
  await press('Seller keeps 1 of 2 lines');
  await toggleLine(RING.name, false);

  expect(screen.getByTestId('partial-deal-total')).toHaveTextContent('¥47,500');
});

test('withdrawing the last active line is refused in the sheet', async () => {
  await openQuote([{}, { ...RING, withdrawn: true }]);
  await press('Seller keeps 1 of 2 lines');
  fireEvent.press(await screen.findByRole('checkbox', { name: SCARF }));

  await within(screen.getByTestId('sheet')).findByText(/at least one/i);
  expect(screen.getByRole('checkbox', { name: SCARF })).not.toBeChecked();
});

test('a quote with one line offers no partial deal', async () => {
  await openQuote([{}]);

  expect(screen.queryByText(/Seller keeps/)).not.toBeOnTheScreen();
});
