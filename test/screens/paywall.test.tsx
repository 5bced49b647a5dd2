import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { seedAppraisal, seedShop } from '../../dev/sampleData/builders';
import { entitlements, installations } from '../../src/db/schema';
import { STORE_TIMEOUT_MS } from '../../src/features/billing/rules/storeRequest';
import { getShop } from '../../src/features/settings/repository/shopRepository';
import { launchApp, launchShop, press, restartApp, typeText } from '../support/app';
import { openListedAppraisal, readLines } from '../support/editor';
import { createTestDevice, DEFAULT_NOW, type TestDevice } from '../support/testDevice';

const RETRY_MESSAGE = /Couldn’t reach the store/;
const readPro = async (device: TestDevice) => (await getShop(device.database.reader)).pro;

async function openPaywall(configureDevice?: (device: TestDevice) => unknown, storeAccount = {}) {
  const device = await createTestDevice({ storeAccount });
  await device.database.write(async (context) => {
    await seedShop(context);
    for (let index = 0; index < 10; index++) await seedAppraisal(context);
  });
  await configureDevice?.(device);
  await launchApp(device);
  await screen.findByText('10/10 used');
  await press('New appraisal');
  await screen.findByText('Keep buying with Pro');
  return device;
}

function enterForeground() {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener('active');
  }
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('after ten appraisals New opens the Paywall, and everything else keeps working', async () => {
  const device = await launchShop();
  for (let index = 0; index < 10; index++) {
    await press('New appraisal');
    await typeText('Item name', `Scarf ${index}`);
    await press('Save draft');
    await screen.findByText(`${index + 1}/10 used`);
  }
  await press('New appraisal');
  expect(await screen.findByText('You’ve used all 10 free appraisals.')).toBeVisible();

  await press('Back');
  await openListedAppraisal(/Scarf 3/);
  await typeText('Item name', 'Silk tie');
  await press('Save draft');
  await screen.findByText(/Silk tie/);
  expect((await readLines(device)).map((line) => line.name)).toContain('Silk tie');

  for (const name of ['Transactions', 'Ledger', 'Customers', 'Settings']) {
    await press(name, 'tab');
    expect(await screen.findByRole('heading', { name })).toBeVisible();
  }
}, 120_000);

test('Pro bought before a reinstall is restored and lifts the limit', async () => {
  const { storeAccount } = await openPaywall();
  await screen.findByText('¥9,800');
  await press('Buy Pro');
  await screen.findByText('You’re on Pro');
  screen.unmount();

  const device = await openPaywall(({ faults }) => (faults.storeFailure = 'unreachable'), storeAccount);
  await screen.findByText(RETRY_MESSAGE);
  device.faults.storeFailure = undefined;
  await press('Restore purchases');
  await screen.findByText('You’re on Pro');
  await press('Back');
  await press('New appraisal');

  expect(await screen.findByLabelText('Item name')).toBeVisible();
  expect(await device.database.reader.select().from(entitlements)).toEqual([
    { productId: 'jp.mekiki.app.pro', pro: true, verifiedAt: DEFAULT_NOW },
  ]);
});

test('a cancelled purchase is not an error', async () => {
  const device = await openPaywall(({ faults }) => (faults.purchaseStatus = 'cancelled'));
  const buySpy = jest.spyOn(device.services.billing, 'buy');
  await press('Buy Pro');
  await waitFor(() => expect(buySpy).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Buy Pro', busy: false });

  expect(device.services.haptics.notify).not.toHaveBeenCalled();
  expect(await readPro(device)).toBe(false);
});

test('a pending purchase becomes Pro on foreground after its approval', async () => {
  const device = await openPaywall(({ faults }) => (faults.purchaseStatus = 'pending'));
  await press('Buy Pro');
  await screen.findByText(/waiting for approval/);
  device.storeAccount.pro = true;
  enterForeground();

  expect(await screen.findByText('You’re on Pro')).toBeVisible();
});

test('a store timeout shows the retry message', async () => {
  const device = await openPaywall();
  await screen.findByText('¥9,800');
  device.faults.storeFailure = 'timeout';
  await press('Buy Pro');

  expect(await screen.findByText(RETRY_MESSAGE, {}, { timeout: STORE_TIMEOUT_MS * 2 })).toBeVisible();
});

test('Restore reports an account without a purchase', async () => {
  await openPaywall();
  await press('Restore purchases');

  expect(await screen.findByText(/has no Pro purchase/)).toBeOnTheScreen();
});

test('a refund removes Pro only once the store responds', async () => {
  const device = await launchShop(undefined, { pro: true });
  device.storeAccount.pro = false;
  device.faults.storeFailure = 'unreachable';
  await restartApp(device);
  await screen.findByText('No appraisals yet');
  expect(await readPro(device)).toBe(true);

  device.faults.storeFailure = undefined;
  enterForeground();
  expect(await screen.findByText('0/10 used')).toBeVisible();
});

test('the Paywall of a child points to the parent', async () => {
  await openPaywall(({ database }) =>
    database.write(async ({ db }) => db.update(installations).set({ deviceRole: 'child' })),
  );

  expect(await screen.findByText(/on the parent device/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Buy Pro' })).not.toBeOnTheScreen();
});
