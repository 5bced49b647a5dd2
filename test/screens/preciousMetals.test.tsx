import { screen } from '@testing-library/react-native';
import { seedShop, seedUnfinishedPurchase, type PurchaseOptions } from '../../dev/sampleData/builders';
import { idVerifications, transactions } from '../../src/db/schema';
import { completePurchase } from '../../src/features/purchase/repository/completionRepository';
import { launchShop, press, typeText } from '../support/app';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const WATCH = { category: 'watches_jewelry', quantity: 1, unitPrice: 2_000_001 } as const;
const DATE_ONLY_VERIFICATION = { verifiedAt: '2027-01-07T15:00:00.000Z' };
const PURPOSE_LABEL = 'Purpose of the deal';

async function openCompletion(options: PurchaseOptions = {}) {
  const device = await launchShop((context) =>
    seedUnfinishedPurchase(context, 'consented', { lines: [WATCH], docLang: 'en', ...options }),
  );
  await press(/山田 花子/);
  await screen.findByTestId('completion-total');
  return device;
}

async function completeAndRead({ database }: TestDevice) {
  await press('Complete');
  await screen.findByText('Purchase completed');
  return database.reader.select().from(transactions).get();
}

test('Complete asks for the purpose and points out the remaining duties', async () => {
  await openCompletion();
  await press('Complete');

  await screen.findByText('Ask the seller for the purpose of the deal');
  expect(screen.getByText('Gold or platinum bullion')).toBeOnTheScreen();
  expect(screen.getByText('Identify the document in your own records')).toBeOnTheScreen();
});

test('a preset is stored as its key, and shown on the detail and the consent form with the time', async () => {
  const device = await openCompletion();
  await press('Settling an estate', 'radio');

  expect(await completeAndRead(device)).toMatchObject({ transactionPurpose: 'inheritance' });
  expect(screen.getByText('Settling an estate')).toBeOnTheScreen();
  await press(/Consent form/i);
  const { html } = (await screen.findByTestId('html-viewer')).props;
  expect(html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ')).toContain(
    'Purpose of the deal Settling an estate Identity checked at Jan 10, 2027 14:30',
  );
});

test('a check dated on an earlier day requires its time', async () => {
  const device = await openCompletion({ verification: DATE_ONLY_VERIFICATION });
  await typeText(PURPOSE_LABEL, ' 開業資金 ');
  await typeText('Time of the identity check', '25:00');
  await press('Complete');
  await screen.findByText(/such as 14:30/);
  await typeText('Time of the identity check', '９：０５');

  expect(await completeAndRead(device)).toMatchObject({ transactionPurpose: '開業資金' });
  expect(await device.database.reader.select().from(idVerifications)).toMatchObject([
    { verifiedAt: '2027-01-08T00:05:00.000Z' },
  ]);
  expect(screen.getByText('Jan 8, 2027 09:05')).toBeOnTheScreen();
});

test('a bank transfer stores no purpose', async () => {
  const device = await openCompletion();
  await typeText(PURPOSE_LABEL, 'Typed for cash');
  await press(/Bank transfer/, 'radio');

  expect(screen.queryByLabelText(PURPOSE_LABEL)).not.toBeOnTheScreen();
  expect(await completeAndRead(device)).toMatchObject({ transactionPurpose: null });
});

describe('completePurchase in cash', () => {
  async function completeInCash(options: PurchaseOptions, transactionPurpose = ' ') {
    const { database } = await createTestDevice();
    return database.write(async (context) => {
      await seedShop(context);
      const appraisalId = await seedUnfinishedPurchase(context, 'consented', options);
      return completePurchase(context, appraisalId, {
        paymentMethod: 'cash',
        bankAccount: null,
        transactionPurpose,
      });
    });
  }

  test('refuses a blank purpose when the lines together exceed ¥2,000,000', async () => {
    const lines = [
      { ...WATCH, quantity: 2, unitPrice: 1_000_000 },
      { ...WATCH, unitPrice: 1 },
    ];
    await expect(completeInCash({ lines })).rejects.toThrow(/transactionPurpose is required/);
  });

  test('refuses a verification without a time', async () => {
    await expect(
      completeInCash({ lines: [WATCH], verification: DATE_ONLY_VERIFICATION }, 'asset_sale'),
    ).rejects.toThrow(/date-only/);
  });

  test('accepts exactly ¥2,000,000, ignoring other categories and withdrawn lines', async () => {
    const lines = [{ ...WATCH, unitPrice: 2_000_000 }, {}, { ...WATCH, withdrawn: true }];
    await expect(completeInCash({ lines })).resolves.toEqual(expect.any(String));
  });
});
