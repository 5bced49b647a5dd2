import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  seedAppraisal,
  seedCustomer,
  seedPurchase,
  seedUnfinishedPurchase,
} from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import {
  changeAppraisalStatus,
  getAppraisal,
} from '../../src/features/appraisals/repository/appraisalRepository';
import { launchShop, press, typeText } from '../support/app';

const NUMBER_PATTERN = /^A-\d{8}-/;

function seedDrafts(draftCount: number) {
  return async (context: WriteContext) => {
    for (let index = 0; index < draftCount; index++) await seedAppraisal(context);
  };
}

/** Waits until the rows show exactly these sequence numbers, in order. */
function expectSequenceNumbers(expected: number[]) {
  return waitFor(() => {
    const numbers = screen.queryAllByText(NUMBER_PATTERN).map((text) => String(text.props.children));
    expect(numbers.map((number) => Number(number.split('-')[2]))).toEqual(expected);
  });
}

const findDraftRow = () => screen.findByRole('button', { name: /No customer yet/ });

test('an empty shop offers one button to create an appraisal', async () => {
  await launchShop();

  expect(await screen.findByText('No appraisals yet')).toBeVisible();
  expect(screen.getAllByRole('button', { name: 'New appraisal' })).toHaveLength(1);
  expect(await screen.findByText('0/10 used')).toBeVisible();
});

test('the eleventh New opens the Paywall', async () => {
  await launchShop(seedDrafts(10));
  await screen.findByText('10/10 used');
  await press('New appraisal');

  expect(await screen.findByText('You’ve used all 10 free appraisals.')).toBeVisible();
  expect(screen.getByText('Unlimited appraisals')).toBeVisible();
});

test('an existing appraisal still opens at the limit', async () => {
  await launchShop(seedDrafts(10));
  await press(/No customer yet/);

  expect(await screen.findByRole('button', { name: 'Issue quote' })).toBeVisible();
});

test('Pro hides the counter and lifts the limit', async () => {
  await launchShop(seedDrafts(10), { pro: true });
  await screen.findAllByText(NUMBER_PATTERN);
  expect(screen.queryByText(/\/10 used/)).toBeNull();
  await press('New appraisal');

  expect(await screen.findByRole('button', { name: 'Issue quote' })).toBeVisible();
});

test('unfinished purchases come first, then the newest appraisal, and purchased ones never show', async () => {
  await launchShop(async (context) => {
    await seedUnfinishedPurchase(context, 'consenting');
    await seedDrafts(2)(context);
    await seedPurchase(context);
  });

  await expectSequenceNumbers([1, 3, 2]);
  expect(screen.getByRole('heading', { name: 'In progress' })).toBeVisible();
  expect(screen.getByText('Consent due')).toBeVisible();
});

test('today’s total excludes voided purchases', async () => {
  await launchShop(async (context) => {
    await seedPurchase(context);
    await seedPurchase(context, { voidReason: 'Wrong amount' });
  });

  expect(await screen.findByText('Today · 1 purchase')).toBeVisible();
  expect(screen.getByText('¥7,500')).toBeVisible();
});

test('each filter shows only its status', async () => {
  await launchShop(async (context) => {
    await seedAppraisal(context);
    await seedAppraisal(context, { isQuoted: true });
    await changeAppraisalStatus(context, await seedAppraisal(context), 'declined');
  });

  await expectSequenceNumbers([2, 1]);
  for (const [index, label] of ['Draft', 'Quoted', 'Declined'].entries()) {
    await press(label, 'radio');
    await expectSequenceNumbers([index + 1]);
  }
});

test.each(['やまだ', 'a-20270110-002', 'watch', '7k-0412', '山田 watch'])(
  'searching for %s finds the appraisal',
  async (query) => {
    await launchShop(async (context) => {
      await seedAppraisal(context);
      const lines = [{}, { name: 'Watch', serialNumber: '7K0412' }];
      await seedAppraisal(context, { customerId: await seedCustomer(context), lines });
    });
    await expectSequenceNumbers([2, 1]);
    await typeText('Customer, number or item', query);

    await expectSequenceNumbers([2]);
  },
);

test('a quote past its validity date is marked as expired', async () => {
  await launchShop((context) =>
    seedAppraisal({ ...context, now: new Date('2027-01-02T03:00:00Z') }, { isQuoted: true }),
  );

  expect(await screen.findByText('Expired')).toBeVisible();
});

test('deleting an appraisal does not refund its slot', async () => {
  await launchShop(seedDrafts(1));
  fireEvent(await findDraftRow(), 'longPress');
  await press('Delete');

  expect(await screen.findByText('No appraisals yet')).toBeVisible();
  expect(screen.getByText('1/10 used')).toBeVisible();
});

test('Edit shows a delete button beside each appraisal', async () => {
  await launchShop(seedDrafts(2));
  await press('Edit');
  await press(/^Delete A-\d{8}-001/);
  await press('Delete');

  await expectSequenceNumbers([2]);
  await press('Done');
  expect(screen.queryByRole('button', { name: /^Delete A-/ })).not.toBeOnTheScreen();
});

test('the accessibility action asks before deleting', async () => {
  await launchShop(seedDrafts(1));
  fireEvent(await findDraftRow(), 'accessibilityAction', { nativeEvent: { actionName: 'secondary' } });
  await screen.findByText('Delete this appraisal?');
  await press('Cancel');

  await expectSequenceNumbers([1]);
});

test('a purchase started on another device is taken over after a confirmation', async () => {
  let appraisalId = '';
  const { database } = await launchShop(async (context) => {
    appraisalId = await seedAppraisal(context, { isQuoted: true });
    await changeAppraisalStatus(context, appraisalId, 'converted');
  });
  await press(/On another device/);
  await press('Take over');

  await waitFor(async () => expect((await getAppraisal(database.reader, appraisalId)).status).toBe('quoted'));
});

test.each<[string, string, (context: WriteContext) => Promise<string>]>([
  ['Quoted', 'Step 1 of 4: Quote', (context) => seedAppraisal(context, { isQuoted: true })],
  ['Consent due', 'Step 3 of 4: Consent', (context) => seedUnfinishedPurchase(context, 'consenting')],
  ['Payment due', 'Step 4 of 4: Complete', (context) => seedUnfinishedPurchase(context, 'consented')],
])('a row marked %s opens %s', async (badgeLabel, expectedStep, seed) => {
  await launchShop(seed);
  await press(new RegExp(badgeLabel));

  expect(await screen.findByLabelText(expectedStep)).toBeVisible();
});
