import { act, screen, waitFor } from '@testing-library/react-native';
import { seedCustomer } from '../../dev/sampleData/builders';
import { seedDuplicatePurchases, seedSyncProblem } from '../../dev/sampleData/syncConflicts';
import { syncProblems } from '../../src/db/schema';
import { getTranslator } from '../../src/i18n';
import { launchShop, press, restartApp, typeText } from '../support/app';
import { launchPairedApp } from '../support/pairedApp';

async function launchWithUnsentChange(fault: 'isOffline' | 'isRefusing') {
  const app = await launchPairedApp('child');
  app.server.state[fault] = true;
  await app.device.database.write((context) => seedCustomer(context));
  await restartApp(app.device);
  return app;
}

test('a parent without a server shows no sync status', async () => {
  await launchShop();
  await screen.findByText('No appraisals yet');

  expect(screen.queryAllByText(/sync/i)).toHaveLength(0);
});

test('an unreachable server is reported with the waiting changes and a hint', async () => {
  await launchWithUnsentChange('isOffline');
  await press(/Not synced – parent unreachable/);

  expect(await screen.findByText('1 change')).toBeOnTheScreen();
  expect(screen.getByText(/Check the shop computer and the Wi-Fi/)).toBeOnTheScreen();
});

test('Retry sends the waiting changes', async () => {
  const { server } = await launchWithUnsentChange('isOffline');
  server.state.isOffline = false;
  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  expect(server.listChanges().map(({ entity }) => entity)).toContain('customer');
});

test('a removed device offers to pair again', async () => {
  await launchWithUnsentChange('isRefusing');

  expect(await screen.findByText('Device not registered')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
});

test('erasing a removed device names its unsent changes and returns to onboarding', async () => {
  await launchWithUnsentChange('isRefusing');
  await press(/Device not registered/);
  await screen.findByText('1 change');
  await press('Erase this phone');
  expect(await screen.findByText(/1 change was never sent/)).toBeOnTheScreen();
  await press('Erase');

  expect(await screen.findByRole('heading', { name: 'Mekiki' })).toBeOnTheScreen();
});

test.each([
  [{ status: 'appOutdated' }, /update this app/],
  [{ status: 'serverOutdated' }, /update the shop server/],
  [{ status: 'wrongServer' }, /different server/],
  [{ status: 'syncing', progress: { doneCount: 1, totalCount: 4 } }, /Syncing 25%/],
  [{ isClockWrong: true }, /clock is wrong/],
] as const)('the state %j is explained', async (state, expected) => {
  const { engine } = await launchPairedApp('child');
  await act(() => engine.stop());
  act(() => engine.store.setState(state));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('any other failure shows its cause', async () => {
  const { engine } = await launchPairedApp('child');
  await act(() => engine.stop());
  act(() => engine.store.setState({ status: 'failed', error: new Error('database or disk is full') }));
  await press(/sync failed/);

  expect(
    await screen.findByText(getTranslator('en')('errors.storageFull'), { exact: false }),
  ).toBeOnTheScreen();
});

test('a refused change shows its content and cause', async () => {
  await launchPairedApp('parent', seedSyncProblem);
  await press(/1 change was refused/);

  expect(await screen.findByText('The shop server could not accept this change.')).toBeOnTheScreen();
  expect(screen.getByText('シルクスカーフ')).toBeOnTheScreen();
  expect(screen.getByText('¥2,500')).toBeOnTheScreen();
});

test.each([[['Send again']], [['Dismiss', 'Dismiss']]])(
  '%j removes a problem from the list',
  async (labels) => {
    await launchPairedApp('parent', seedSyncProblem);
    await press('Review');
    for (const label of labels) await press(label);

    expect(await screen.findByText('The shop server has refused no changes.')).toBeOnTheScreen();
  },
);

function launchWithProblem(code: string) {
  return launchPairedApp('parent', async (context) => {
    await seedSyncProblem(context);
    await context.db.update(syncProblems).set({ code });
  });
}

async function openProblem(code: string) {
  await launchWithProblem(code);
  await press('Review');
}

test('a purchase cancelled by another device is not counted as a refused change', async () => {
  await launchWithProblem('purchased_elsewhere');

  expect(await screen.findByText('1 unfinished purchase was cancelled')).toBeOnTheScreen();
  expect(screen.queryByText(/was refused/)).not.toBeOnTheScreen();
});

test('an oversized change names its cause and can be sent again', async () => {
  await openProblem('payload_too_large');

  expect(await screen.findByText('It is too large for the shop server.')).toBeOnTheScreen();
  expect(screen.getByText('Send again')).toBeOnTheScreen();
});

test.each([
  ['purchased_elsewhere', /Another device completed this purchase/],
  ['deleted_elsewhere', /Another device deleted this appraisal/],
])('%s names its cause and can only be dismissed', async (code, cause) => {
  await openProblem(code);
  await screen.findByText(cause);
  expect(screen.queryAllByText('Send again').length).toBe(0);
  await press('Dismiss');

  expect(await screen.findByText('The shop server has refused no changes.')).toBeOnTheScreen();
});

test('the parent is prompted to void one of two purchases of an appraisal', async () => {
  const { writeRemotely, engine } = await launchPairedApp('parent');
  await writeRemotely(seedDuplicatePurchases);
  await act(() => engine.syncNow());
  await press(/One appraisal was bought twice/);
  await press(/-M4D/);
  await press('Void transaction');
  await typeText('Reason', 'Entered twice');
  await press('Void transaction');
  await screen.findByText('Reason: Entered twice');
  await press('Back');

  await screen.findByText('Sync problems');
  await waitFor(() => expect(screen.queryAllByText('One appraisal was bought twice').length).toBe(0));
});

test('a child is neither prompted nor able to void a duplicate purchase', async () => {
  await launchPairedApp('child', seedDuplicatePurchases);
  await press('Transactions', 'tab');
  await screen.findByText(/-M4D/);
  expect(screen.queryByText('One appraisal was bought twice')).not.toBeOnTheScreen();
  await press(/-M4D/);

  await screen.findByText('Statement');
  expect(screen.queryByText('Void transaction')).not.toBeOnTheScreen();
});
