import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedAppraisal } from '../../dev/sampleData/builders';
import { seedDevice } from '../../dev/sampleData/syncConflicts';
import { FREE_APPRAISAL_LIMIT } from '../../src/constants/limits';
import type { WriteContext } from '../../src/db/database';
import { updateLine } from '../../src/features/appraisals/repository/lineRepository';
import { updateShop } from '../../src/features/settings/repository/shopRepository';
import { press } from '../support/app';
import { openListedAppraisal, readLines } from '../support/editor';
import { launchPairedApp } from '../support/pairedApp';
import { DEFAULT_NOW } from '../support/testDevice';

async function seedFreeLimit(context: WriteContext) {
  for (let index = 0; index < FREE_APPRAISAL_LIMIT; index++) await seedAppraisal(context);
}

async function openExports() {
  await press('Transactions', 'tab');
  await press('Export');
  await screen.findByText('Nothing to export');
}

test('an appraisal from another device appears in the open list', async () => {
  const { engine, writeRemotely } = await launchPairedApp('parent');
  await writeRemotely((context) => seedAppraisal(context));
  await act(() => engine.syncNow());

  expect(await screen.findByText(/シルクスカーフ/)).toBeOnTheScreen();
});

test('a remote edit updates the editor but not the focused field', async () => {
  const { device, engine, writeRemotely } = await launchPairedApp('child', (context) =>
    seedAppraisal(context),
  );
  const [line] = await readLines(device);
  await openListedAppraisal(/シルクスカーフ/);
  const nameInput = await screen.findByLabelText('Item name');
  fireEvent(nameInput, 'focus');
  fireEvent.changeText(nameInput, 'Silk sca');
  await writeRemotely((context) =>
    updateLine(context, line!.appraisalId, line!.id, { name: 'Remote name', unitPrice: 4000 }),
  );
  await act(() => engine.syncNow());

  await waitFor(() => expect(screen.getByTestId('editor-total')).toHaveTextContent('¥12,000'));
  expect(screen.getByLabelText('Item name') === nameInput).toBe(true);
  expect(nameInput.props.value).toBe('Silk sca');
});

test('the free count includes the appraisals of other devices', async () => {
  await launchPairedApp('child', seedFreeLimit);

  expect(await screen.findByText('10/10 used')).toBeOnTheScreen();
});

test('Pro on the parent lifts the limit on a child', async () => {
  const { engine, writeRemotely } = await launchPairedApp('child', seedFreeLimit);
  await screen.findByText('10/10 used');
  await writeRemotely((context) => updateShop(context, { pro: true }));
  await act(() => engine.syncNow());
  await press('New appraisal');

  expect(await screen.findByLabelText('Item name')).toBeOnTheScreen();
});

test('an export names only the active devices that have not synced since its range ended', async () => {
  await launchPairedApp('parent', async (context) => {
    await seedDevice(context, { name: 'Back office', lastSyncAt: '2026-12-31T14:59:00.000Z' });
    await seedDevice(context, { name: 'Counter 2', lastSyncAt: '2026-12-31T15:00:00.000Z' });
    await seedDevice(context, { name: 'Old phone', active: false });
    await seedDevice(context, { name: 'Tablet' });
  });
  await openExports();
  await press('Last month', 'radio');

  expect(
    await screen.findByText('Back office last synced Dec 31, 2026 23:59.\nTablet has never synced.'),
  ).toBeOnTheScreen();
});

test('a device that has just synced is current for a range that has not ended', async () => {
  await launchPairedApp('parent', async (context) => {
    await seedDevice(context, { name: 'Counter 2', lastSyncAt: DEFAULT_NOW });
    await seedDevice(context, { name: 'Tablet' });
  });
  await openExports();

  expect(await screen.findByText('Tablet has never synced.')).toBeOnTheScreen();
});

test('an export warns when this device is not synced', async () => {
  const { server, engine } = await launchPairedApp('child');
  server.state.isOffline = true;
  await act(() => engine.syncNow());
  await openExports();

  expect(await screen.findByText(/This device is not synced/)).toBeOnTheScreen();
});
