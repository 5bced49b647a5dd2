import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedUnfinishedPurchase, type PurchaseOptions } from '../../dev/sampleData/builders';
import {
  appraisals,
  customers,
  idVerifications,
  itemLines,
  ledgerEntries,
  transactions,
  verificationDrafts,
} from '../../src/db/schema';
import { writeRecord } from '../../src/db/writeRecord';
import { launchShop, press, restartApp, typeText } from '../support/app';
import type { TestDevice } from '../support/testDevice';

const THREE_LINES = [{}, { name: 'Camera' }, { name: 'Guitar' }];
const UNDER_AGE_MESSAGE = 'The seller is under 18, so this purchase can’t be completed';

async function resumePurchase() {
  await press(/山田 花子/);
  await screen.findByText('Complete purchase');
  await screen.findByTestId('completion-total');
}

async function openCompletion(options: PurchaseOptions = {}, now?: string) {
  const device = await launchShop((context) => seedUnfinishedPurchase(context, 'consented', options), {
    now,
  });
  await resumePurchase();
  return device;
}

async function completeSuccessfully() {
  await press('Complete');
  await screen.findByText('Purchase completed');
}

async function readRecords({ database: { reader } }: TestDevice) {
  return {
    appraisal: await reader.select().from(appraisals).get(),
    customer: await reader.select().from(customers).get(),
    transactions: await reader.select().from(transactions),
    verifications: await reader.select().from(idVerifications),
    verificationDrafts: await reader.select().from(verificationDrafts),
    entries: await reader.select().from(ledgerEntries),
  };
}

describe('completing a purchase', () => {
  test('a skipped signature completes with signatureSkipped and ledger entries', async () => {
    const device = await launchShop((context) => seedUnfinishedPurchase(context, 'consenting'));
    await press(/山田 花子/);
    await press('Skip signature');
    await press('Verbal consent');
    await completeSuccessfully();

    expect(screen.getByText('Skipped: Verbal consent')).toBeOnTheScreen();
    expect(await readRecords(device)).toMatchObject({
      transactions: [{ status: 'completed', signatureSkipped: true, signaturePng: null }],
      entries: [{ name: 'シルクスカーフ', quantity: 3, price: 7500 }],
    });
    await press('View ledger');
    expect(await screen.findByRole('tab', { name: 'Ledger', selected: true })).toBeOnTheScreen();
    expect(await screen.findByText(/シルクスカーフ/)).toBeOnTheScreen();
  });

  test('success shows the amount and number, with haptic feedback', async () => {
    const device = await openCompletion();
    await completeSuccessfully();

    expect(screen.getByTestId('transaction-total')).toHaveTextContent('¥7,500');
    expect(screen.getByText(/^T-20270110-001-\w{3}$/)).toBeOnTheScreen();
    expect(device.services.haptics.notify).toHaveBeenCalledWith('success');
  });

  test('08:30 JST on an 18th birthday is accepted and dated in Japan time', async () => {
    const device = await openCompletion(
      { customer: { birthDate: '2009-02-01' } },
      '2027-01-31T23:30:00.000Z',
    );
    await completeSuccessfully();

    expect(await readRecords(device)).toMatchObject({
      transactions: [{ number: expect.stringMatching(/^T-20270201-/) }],
      entries: [{ date: '2027-02-01', counterpartySnapshot: { age: 18 } }],
    });
  });

  test('a double tap on three lines makes one completion and three ledger entries', async () => {
    const device = await openCompletion({ lines: THREE_LINES });
    const button = screen.getByRole('button', { name: 'Complete' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Purchase completed');

    const records = await readRecords(device);
    expect(records.transactions).toHaveLength(1);
    expect(records.entries).toHaveLength(3);
    expect(device.services.haptics.notify).toHaveBeenCalledTimes(1);
  });

  test('a full disk leaves no partial purchase, and a retry takes the first number', async () => {
    const device = await openCompletion({ lines: THREE_LINES });
    const expectedRecords = await readRecords(device);
    await press('Bank transfer', 'radio');
    await typeText('Bank account (optional)', 'さくら銀行 普通 1234567');
    device.faults.failingSqlPattern = 'insert into "ledger_entries"';
    await press('Complete');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(await readRecords(device)).toEqual(expectedRecords);

    device.faults.failingSqlPattern = undefined;
    await completeSuccessfully();
    expect(screen.getByText(/^T-20270110-001-/)).toBeOnTheScreen();
    expect(screen.getByText('さくら銀行 普通 1234567')).toBeOnTheScreen();
  });

  test('a consented purchase resumes at Complete after a restart', async () => {
    const device = await openCompletion();
    await restartApp(device);
    await resumePurchase();
    await completeSuccessfully();

    expect((await readRecords(device)).entries).toHaveLength(1);
  });
});

describe('payment', () => {
  test('a transfer is prefilled with the customer’s bank account', async () => {
    const device = await openCompletion({ customer: { bankAccount: '普通 7654321' } });
    await press('Bank transfer', 'radio');
    expect(await screen.findByDisplayValue('普通 7654321')).toBeOnTheScreen();
    await completeSuccessfully();

    expect((await readRecords(device)).transactions).toMatchObject([
      { paymentMethod: 'transfer', snapshot: { customer: { bankAccount: '普通 7654321' } } },
    ]);
  });

  test('a bank account cleared for a transfer is removed from the customer', async () => {
    const device = await openCompletion({ customer: { bankAccount: '普通 7654321' } });
    await press('Bank transfer', 'radio');
    await typeText('Bank account (optional)', '');
    await completeSuccessfully();

    expect((await readRecords(device)).customer).toMatchObject({ bankAccount: null });
  });

  test('an overlong bank account blocks a transfer but not cash', async () => {
    const device = await openCompletion();
    await press('Bank transfer', 'radio');
    await typeText('Bank account (optional)', '1'.repeat(201));
    await press('Complete');
    expect(await screen.findByText('Use 200 characters or fewer')).toBeOnTheScreen();

    await press('Cash', 'radio');
    await completeSuccessfully();
    expect((await readRecords(device)).transactions).toMatchObject([
      { paymentMethod: 'cash', snapshot: { customer: { bankAccount: null } } },
    ]);
  });
});

describe('completion checks', () => {
  test('a missing occupation blocks completion and highlights the field', async () => {
    const device = await openCompletion({ customer: { occupation: '' } });
    await press('Complete');

    expect(await screen.findByText('Enter an occupation')).toBeOnTheScreen();
    expect(screen.getByLabelText('Occupation')).toHaveProp('aria-invalid', true);
    expect(screen.getByLabelText('Address')).toHaveProp('aria-invalid', false);
    expect(await readRecords(device)).toMatchObject({ transactions: [{ status: 'consented' }], entries: [] });
  });

  test('a missing field is filled in on the screen, without new consent', async () => {
    const device = await openCompletion({ customer: { occupation: '' } });
    await press('Complete');
    await press('Student', 'radio');
    await completeSuccessfully();

    expect(await readRecords(device)).toMatchObject({
      customer: { occupation: 'student' },
      entries: [{ counterpartySnapshot: { occupation: 'student' } }],
    });
  });

  test('leaving with an unsaved correction asks first', async () => {
    await openCompletion({ customer: { address: '' } });
    await press('Complete');
    await typeText('Address', '東京都中野区');
    await waitFor(() => expect(screen.queryAllByLabelText('More actions').length).toBe(0));
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a seller aged 17 is refused', async () => {
    const device = await openCompletion({ customer: { birthDate: '2009-01-11' } });
    await press('Complete');

    await waitFor(() => expect(device.services.haptics.notify).toHaveBeenCalledWith('error'));
    expect(screen.getAllByText(UNDER_AGE_MESSAGE)).not.toHaveLength(0);
    expect(screen.getByText(/aged 17 today/)).toBeOnTheScreen();
    expect(await readRecords(device)).toMatchObject({ transactions: [{ status: 'consented' }], entries: [] });
  });

  test('a mistyped birth date can be corrected', async () => {
    const device = await openCompletion({ customer: { birthDate: '2009-01-11' } });
    await press('Correct the date of birth');
    await typeText('Birth year', '1990');
    await completeSuccessfully();

    expect((await readRecords(device)).entries).toMatchObject([{ counterpartySnapshot: { age: 36 } }]);
  });

  test('a price changed after consent leads back to Consent', async () => {
    await launchShop(async (context) => {
      await seedUnfinishedPurchase(context, 'consented');
      const line = await context.db.select().from(itemLines).get();
      await writeRecord(context, 'itemLine', { id: line!.id, update: { unitPrice: 2000 } });
    });
    await resumePurchase();
    expect(screen.queryByRole('button', { name: 'Complete' })).toBeNull();

    await press('Take consent again');
    await press('Skip signature');
    await press('Verbal consent');
    await completeSuccessfully();
    expect(screen.getByTestId('transaction-total')).toHaveTextContent('¥6,000');
  });
});

describe('leaving an unfinished purchase', () => {
  async function requestCancellation() {
    await press('More actions');
    await press('Cancel purchase');
    await screen.findByText('Cancel this purchase?');
  }

  test('Cancel purchase returns the appraisal to quoted and discards the identity check', async () => {
    const device = await openCompletion();
    await requestCancellation();
    await press('Cancel purchase');

    await screen.findByRole('tab', { name: 'Appraisals' });
    expect(await readRecords(device)).toMatchObject({
      appraisal: { status: 'quoted' },
      transactions: [],
      verifications: [],
      verificationDrafts: [],
    });
  });

  test('declining the confirmation keeps the purchase', async () => {
    await openCompletion();
    await requestCancellation();
    await press('Keep purchase');

    await completeSuccessfully();
  });

  test('Change items opens the editor and keeps the customer and identity check', async () => {
    const device = await openCompletion();
    await press('More actions');
    await press('Change items');

    await screen.findByRole('button', { name: 'Issue quote' });
    const records = await readRecords(device);
    expect(records).toMatchObject({
      appraisal: { status: 'quoted', customerId: records.customer!.id },
      transactions: [],
      verificationDrafts: [{ fields: { docNumberLast4: '0412' } }],
    });
  });
});
