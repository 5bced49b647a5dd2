import { screen } from '@testing-library/react-native';
import { seedAppraisal, seedPurchase, type PurchaseOptions } from '../../dev/sampleData/builders';
import { FREE_APPRAISAL_LIMIT } from '../../src/constants/limits';
import { getPurchase } from '../../src/db/purchases';
import { appraisals } from '../../src/db/schema';
import {
  deleteAppraisal,
  getAppraisalDetail,
} from '../../src/features/appraisals/repository/appraisalRepository';
import { getPlanUsage } from '../../src/features/appraisals/repository/freeLimitRepository';
import { reissuePurchase } from '../../src/features/transactions/repository/reissueRepository';
import { launchShop, press } from '../support/app';
import { completeWithoutSignature, proceedToConsent } from '../support/purchaseFlow';

const START_LABEL = 'Start corrected appraisal';
const RESUME_LABEL = 'Open corrected appraisal';
const DUPLICATE_WARNING = 'One purchase was corrected more than once';

async function openPurchase(options: PurchaseOptions = {}, usedCount = 1) {
  let transactionId = '';
  const { database } = await launchShop(async (context) => {
    transactionId = await seedPurchase(context, { voidReason: 'Wrong price', ...options });
    for (let index = 1; index < usedCount; index++) await seedAppraisal(context);
  });
  await press('Transactions', 'tab');
  await press(/T-2027/);
  await screen.findByTestId('transaction-total');
  const listCorrectedAppraisals = async () =>
    (await database.reader.select().from(appraisals)).filter(
      (row) => row.replacesTransactionId === transactionId,
    );
  return { database, transactionId, listCorrectedAppraisals };
}

async function openEditor(label: string) {
  await press(label);
  await screen.findByRole('button', { name: 'Issue quote' });
}

test('the corrected appraisal copies the bought lines, photos, customer and document language', async () => {
  const line = { name: 'Camera', serialNumber: '7K0412', unitPrice: 900, photoUris: ['a'.repeat(64)] };
  const { database, transactionId, listCorrectedAppraisals } = await openPurchase({
    docLang: 'vi',
    lines: [{}, { name: 'Ring', withdrawn: true }, line],
  });
  await openEditor(START_LABEL);

  const [{ id }] = await listCorrectedAppraisals();
  const { customerId } = await getPurchase(database.reader, transactionId);
  expect(await getAppraisalDetail(database.reader, id)).toMatchObject({
    appraisal: { status: 'draft', docLang: 'vi', customerId, total: 10_200 },
    lines: [{ name: 'シルクスカーフ' }, line],
  });
  expect(await getPlanUsage(database.reader)).toMatchObject({ usedCount: 2 });
});

test('a second tap opens the existing appraisal, even at the free limit', async () => {
  const { listCorrectedAppraisals } = await openPurchase({}, FREE_APPRAISAL_LIMIT - 1);
  await openEditor(START_LABEL);
  await press('Back');
  await openEditor(RESUME_LABEL);

  expect(await listCorrectedAppraisals()).toHaveLength(1);
});

test('the free limit opens the Paywall and creates nothing', async () => {
  const { listCorrectedAppraisals } = await openPurchase({}, FREE_APPRAISAL_LIMIT);
  await press(START_LABEL);

  await screen.findByRole('button', { name: /Restore/ });
  expect(await listCorrectedAppraisals()).toEqual([]);
});

test('deleting the corrected appraisal allows another', async () => {
  const { database, transactionId, listCorrectedAppraisals } = await openPurchase();
  const { id } = await database.write((context) => reissuePurchase(context, transactionId));
  await database.write((context) => deleteAppraisal(context, id));
  await openEditor(START_LABEL);

  expect(await listCorrectedAppraisals()).toHaveLength(2);
});

test('a purchase that is not voided cannot be reissued', async () => {
  const { database, transactionId } = await openPurchase({ voidReason: undefined });

  expect(screen.queryByText(START_LABEL)).not.toBeOnTheScreen();
  await expect(database.write((context) => reissuePurchase(context, transactionId))).rejects.toThrow(
    'is not voided',
  );
});

test('the voided purchase and its replacement link to each other', async () => {
  await openPurchase();
  await openEditor(START_LABEL);
  await press('Issue quote');
  await proceedToConsent();
  await completeWithoutSignature();

  expect(screen.getByText('Replaces')).toBeOnTheScreen();
  await press(/T-20270110-001/);
  await screen.findByText('Replaced by');
  expect(screen.queryByText(/corrected appraisal/)).not.toBeOnTheScreen();
  await press(/T-20270110-002/);
  await screen.findByText('Replaces');
});

async function launchWithTwoReplacements(secondOptions: PurchaseOptions = {}) {
  await launchShop(async (context) => {
    const replacesTransactionId = await seedPurchase(context, { voidReason: 'Wrong price' });
    await seedPurchase(context, { replacesTransactionId });
    await seedPurchase(context, { replacesTransactionId, ...secondOptions });
  });
  await press('Transactions', 'tab');
}

test.each([/T-20270110-001/, /T-20270110-002/])('%s warns of two completed replacements', async (number) => {
  await launchWithTwoReplacements();
  await press(number);

  expect(await screen.findByText(DUPLICATE_WARNING)).toBeOnTheScreen();
});

test('voiding one of two replacements removes the warning', async () => {
  await launchWithTwoReplacements({ voidReason: 'Duplicate' });
  await press(/T-20270110-002/);

  await screen.findByText('Replaces');
  expect(screen.queryByText(DUPLICATE_WARNING)).not.toBeOnTheScreen();
});
