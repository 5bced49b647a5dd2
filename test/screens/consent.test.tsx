import { renderHook, act, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_LINE, seedUnfinishedPurchase, type PurchaseOptions } from '../../dev/sampleData/builders';
import { useSignature } from '../../src/features/purchase/hooks/useSignature';
import { getUnfinishedPurchase } from '../../src/features/purchase/repository/transactionRepository';
import { buildConsentText } from '../../src/features/purchase/rules/consentText';
import { updateShop } from '../../src/features/settings/repository/shopRepository';
import { launchShop, press, typeText } from '../support/app';
import { SAMPLE_STROKES } from '../support/signature';
import { drawSignature } from '../support/signaturePad';
import { SAMPLE_SIGNATURE_PNG } from '../support/testDevice';

const ADDITIONAL_TERMS = { ja: '付属品も売却に含みます。', vi: 'Phụ kiện được bán kèm.' };
const INVOICE_LABEL = 'Invoice registration number';
const SIGNATURE_ERROR = 'Ask the seller to sign, or skip the signature';

async function openConsentStep(options: PurchaseOptions = {}) {
  let appraisalId = '';
  const device = await launchShop(async (context) => {
    await updateShop(context, { additionalTerms: ADDITIONAL_TERMS });
    appraisalId = await seedUnfinishedPurchase(context, 'consenting', options);
  });
  await press(/山田 花子/);
  await screen.findByText('Terms of sale');
  return { device, readPurchase: () => getUnfinishedPurchase(device.database.reader, appraisalId) };
}

async function waitForCompletionStep() {
  await screen.findByLabelText('Step 4 of 4: Complete');
}

async function skipSignature(reason = 'Verbal consent') {
  await press('Skip signature');
  await press(reason);
}

test('the terms are in the document language, with the seller’s language beneath', async () => {
  await openConsentStep({ customer: { inputLang: 'vi' } });

  for (const language of ['ja', 'vi'] as const) {
    const { clauses, additionalTerms } = buildConsentText(language, ADDITIONAL_TERMS);
    for (const paragraph of [...clauses, additionalTerms])
      expect(screen.getByText(paragraph)).toBeOnTheScreen();
  }
});

test('the terms appear once when the seller reads the document language', async () => {
  await openConsentStep({ customer: { inputLang: 'ja' } });

  expect(screen.getAllByText(ADDITIONAL_TERMS.ja)).toHaveLength(1);
});

test('signing stores the PNG with the lines and text that were shown', async () => {
  const { readPurchase } = await openConsentStep();
  await drawSignature();
  expect(screen.getAllByTestId('stroke').length).toBe(3);
  await press('Agree and continue');
  await waitForCompletionStep();

  expect((await readPurchase()).transaction).toMatchObject({
    status: 'consented',
    signaturePng: SAMPLE_SIGNATURE_PNG,
    signatureSkipped: false,
    consent: {
      lines: [{ name: SAMPLE_LINE.name, quantity: 3, unitPrice: 2500 }],
      text: buildConsentText('ja', ADDITIONAL_TERMS),
      invoiceNumber: null,
    },
  });
});

test.each([
  ['a blank pad', []],
  ['a single tap', [[{ x: 50, y: 50 }]]],
])('%s is not a signature', async (_description, strokes) => {
  const { readPurchase } = await openConsentStep();
  await drawSignature(strokes);
  await press('Agree and continue');

  expect(await screen.findByText(SIGNATURE_ERROR)).toBeOnTheScreen();
  expect((await readPurchase()).transaction.status).toBe('consenting');
});

test('Clear removes every stroke', async () => {
  await openConsentStep();
  await drawSignature();
  await press('Clear');

  await waitFor(() => expect(screen.queryAllByTestId('stroke').length).toBe(0));
});

test('a signature is cleared when the signed content changes', () => {
  const { result, rerender } = renderHook(useSignature, { initialProps: 'original lines' });
  act(() => SAMPLE_STROKES.forEach((stroke) => result.current.addStroke(stroke)));
  rerender('original lines');
  expect(result.current.strokes).toHaveLength(3);

  rerender('changed lines');
  expect(result.current.strokes).toHaveLength(0);
});

test.each([
  ['Verbal consent', 'verbal'],
  ['No signature taken', 'none'],
])('staff skip the signature with the reason "%s"', async (label, signatureSkipReason) => {
  const { readPurchase } = await openConsentStep();
  await skipSignature(label);
  await waitForCompletionStep();

  expect((await readPurchase()).transaction).toMatchObject({
    status: 'consented',
    signaturePng: null,
    signatureSkipped: true,
    signatureSkipReason,
  });
});

test('a registered invoice issuer must give a number', async () => {
  await openConsentStep();
  await press('Yes', 'radio');
  await press('Skip signature');

  expect(await screen.findByText('Enter the registration number')).toBeOnTheScreen();
  expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
});

test('a wrong check digit warns, and the normalized number is stored', async () => {
  const { readPurchase } = await openConsentStep();
  await press('Yes', 'radio');
  await typeText(INVOICE_LABEL, 'Ｔ１－２３４５－６７８９－０１２３');
  expect(await screen.findByText(/may have a typo/)).toBeOnTheScreen();
  await skipSignature();
  await waitForCompletionStep();

  expect((await readPurchase()).customer.invoiceNumber).toBe('T1234567890123');
});

test('answering No removes a returning seller’s invoice number', async () => {
  const { readPurchase } = await openConsentStep({ customer: { invoiceNumber: 'T7010705000725' } });
  expect(screen.getByLabelText(INVOICE_LABEL)).toHaveDisplayValue('T7010705000725');
  await press('No', 'radio');
  await skipSignature();
  await waitForCompletionStep();

  expect((await readPurchase()).customer.invoiceNumber).toBeNull();
});

test('a failed write shows an error and keeps the signature', async () => {
  const { device, readPurchase } = await openConsentStep();
  await drawSignature();
  device.faults.failingSqlPattern = 'update "transactions"';
  await press('Agree and continue');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('stroke').length).toBe(3);
  expect((await readPurchase()).transaction.status).toBe('consenting');
});

test('Back asks before it discards a drawn signature', async () => {
  await openConsentStep();
  await drawSignature();
  await press('Back');
  await screen.findByText('Discard the signature?');
  await press('Discard');

  expect(await screen.findByRole('tab', { name: 'Appraisals' })).toBeOnTheScreen();
});
