import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  seedAppraisal,
  seedCustomer,
  seedPurchase,
  seedUnfinishedPurchase,
} from '../../dev/sampleData/builders';
import { FREE_APPRAISAL_LIMIT } from '../../src/constants/limits';
import type { WriteContext } from '../../src/db/database';
import { appraisals, customers, transactions, verificationDrafts } from '../../src/db/schema';
import { BLANK_CUSTOMER, updateCustomer } from '../../src/features/customers/repository/customerRepository';
import { suspendTransaction } from '../../src/features/purchase/repository/transactionRepository';
import { launchShop, press, typeText } from '../support/app';

type Seed = (context: WriteContext, customerId: string) => Promise<unknown>;

async function openCustomer(seed?: Seed) {
  let customerId = '';
  const { database } = await launchShop(async (context) => {
    customerId = await seedCustomer(context);
    await seed?.(context, customerId);
  });
  await press('Customers', 'tab');
  await press(/ヤマダ ハナコ/);
  await screen.findByText('Purchase history');
  return { database, customerId, getStoredCustomer: () => database.reader.select().from(customers).get() };
}

async function pressDelete() {
  await press('More actions');
  await press('Delete customer');
}

describe('list', () => {
  test.each(['山田', 'やまだ', '090-0000-1234'])('search finds a customer by "%s"', async (query) => {
    await launchShop(async (context) => {
      await seedCustomer(context);
      await seedCustomer(context, { name: 'Alex Carter', kana: null, phone: '' });
    });
    await press('Customers', 'tab');
    await screen.findByText('Alex Carter');

    await typeText('Name, kana or phone', query);

    await waitFor(() => expect(screen.queryAllByText('Alex Carter').length).toBe(0));
    expect(screen.getByText('山田 花子')).toBeVisible();
  });

  test('a customer saved with a name alone opens and is listed', async () => {
    await launchShop();
    await press('Customers', 'tab');
    await screen.findByText('No customers yet');
    await press('New customer');
    await typeText('Name', 'Alex Carter');
    await press('Save');

    await screen.findByText('No purchases from this customer yet.');
    await press('Back');

    expect(await screen.findByRole('button', { name: /Alex Carter/ })).toBeVisible();
    expect(await screen.findByText('1 customer')).toBeVisible();
  });
});

describe('detail', () => {
  test('the history lists a voided purchase and the total excludes it', async () => {
    await openCustomer(async (context, customerId) => {
      await seedPurchase(context, { customerId });
      await seedPurchase(context, { customerId, lines: [{ unitPrice: 100 }], voidReason: 'Wrong amount' });
    });

    expect(screen.getByText('1 purchase')).toBeVisible();
    expect(screen.getByTestId('customer-total')).toHaveTextContent('¥7,500');
    expect(await screen.findByRole('button', { name: /Voided/ })).toBeVisible();
  });

  test('a started appraisal is saved with the customer', async () => {
    const { database, customerId } = await openCustomer();
    await press('Start an appraisal');
    await typeText('Item name', 'Camera');
    await press('Save draft');
    await screen.findByText('Draft saved');

    expect(await database.reader.select().from(appraisals)).toMatchObject([{ customerId }]);
  });

  test('an untouched appraisal uses no free slot', async () => {
    const { database } = await openCustomer();
    await press('Start an appraisal');
    await press('Save draft');
    await screen.findByText('Nothing was entered, so no draft was made');

    expect(await database.reader.select().from(appraisals)).toEqual([]);
  });

  test('starting an appraisal at the free limit opens the Paywall', async () => {
    await openCustomer(async (context) => {
      for (let index = 0; index < FREE_APPRAISAL_LIMIT; index++) await seedAppraisal(context);
    });
    await press('Start an appraisal');

    expect(await screen.findByRole('heading', { name: 'Plans' })).toBeVisible();
  });
});

describe('editing', () => {
  test('saving keeps a concurrent change to another field', async () => {
    const { database, customerId, getStoredCustomer } = await openCustomer();
    await press('Edit');
    await typeText('Address', '大阪府大阪市北区0-1');
    await act(() =>
      database.write((context) => updateCustomer(context, customerId, { occupation: 'student' })),
    );
    await press('Save');
    await screen.findByText('大阪府大阪市北区0-1');

    expect(await getStoredCustomer()).toMatchObject({
      address: '大阪府大阪市北区0-1',
      occupation: 'student',
    });
  });

  test('the staff fields are normalized and stored', async () => {
    const { getStoredCustomer } = await openCustomer();
    await press('Edit');
    await press('Tiếng Việt', 'radio');
    await typeText(/^Bank account/, 'みずほ 1234567');
    await typeText(/^Invoice registration number/, 'ｔ7000-0120-50002');
    await typeText('Staff note', 'Check serial numbers');
    fireEvent(screen.getByLabelText('Mark for caution'), 'valueChange', true);
    await press('Save');
    await screen.findByText('Check serial numbers');

    expect(await getStoredCustomer()).toMatchObject({
      inputLang: 'vi',
      bankAccount: 'みずほ 1234567',
      invoiceNumber: 'T7000012050002',
      hasStaffWarning: true,
    });
  });

  test('invalid fields show their errors', async () => {
    await openCustomer();
    await press('Edit');
    await typeText('Name', ' ');
    await typeText(/^Invoice registration number/, 'T123');
    await press('Save');

    expect(await screen.findByText('Enter a name')).toBeVisible();
    expect(screen.getByText('Enter T followed by 13 digits')).toBeVisible();
  });

  test('leaving with unsaved input asks first', async () => {
    await openCustomer();
    await press('Edit');
    await typeText('Staff note', 'Unsaved');
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('deletion', () => {
  const LEDGER_MESSAGE = 'Customer is referenced by ledger';
  const UNFINISHED_MESSAGE = 'This customer has a purchase in progress. Cancel it before deleting.';

  test.each<[string, string, Seed]>([
    ['a completed purchase', LEDGER_MESSAGE, (context, customerId) => seedPurchase(context, { customerId })],
    [
      'a voided purchase',
      LEDGER_MESSAGE,
      (context, customerId) => seedPurchase(context, { customerId, voidReason: 'Wrong amount' }),
    ],
    [
      'an unfinished purchase',
      UNFINISHED_MESSAGE,
      (context, customerId) => seedUnfinishedPurchase(context, 'consenting', { customerId }),
    ],
    [
      'an unfinished purchase on another device',
      UNFINISHED_MESSAGE,
      async (context, customerId) => {
        await seedUnfinishedPurchase(context, 'consenting', { customerId });
        await context.db.delete(transactions);
      },
    ],
  ])('is blocked by %s', async (_description, expectedMessage, seed) => {
    const { getStoredCustomer } = await openCustomer(seed);
    await pressDelete();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await getStoredCustomer()).toMatchObject({ name: '山田 花子', deletedAt: null });
  });

  test('erases personal data and leaves the open appraisal without a customer', async () => {
    const { database, getStoredCustomer } = await openCustomer(async (context, customerId) => {
      await suspendTransaction(context, await seedUnfinishedPurchase(context, 'consenting', { customerId }));
    });
    await pressDelete();
    await press('Delete');
    await screen.findByText('No customers yet');

    expect(await getStoredCustomer()).toMatchObject({
      ...BLANK_CUSTOMER,
      searchText: '',
      deletedAt: expect.any(String),
    });
    expect(await database.reader.select().from(verificationDrafts)).toEqual([]);
    await press('Appraisals', 'tab');
    await screen.findByRole('button', { name: /¥7,500/ });
    await waitFor(() => expect(screen.queryAllByText('山田 花子').length).toBe(0));
  });
});
