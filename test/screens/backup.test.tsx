import { screen, waitFor } from '@testing-library/react-native';
import { seedPurchase, seedShop } from '../../dev/sampleData/builders';
import { createBackup } from '../../src/features/backup/format/createBackup';
import {
  getBackupState,
  updateBackupState,
} from '../../src/features/backup/repository/backupStateRepository';
import { launchApp, launchShop, press, restartApp, typeText } from '../support/app';
import { launchPairedApp } from '../support/pairedApp';
import { seedPin, STAFF_PIN } from '../support/pin';
import { createTestDevice, DEFAULT_NOW, type TestDevice } from '../support/testDevice';

const RECOVERY_KEY = 'ABCD-EFGH-JKMN-PQRS-TVWX-YZ01-2345';
const OTHER_KEY = 'ABCD-EFGH-JKMN-PQRS-TVWX-YZ01-2346';
const REMINDER = 'Some purchases aren’t backed up';

const addHours = (hourCount: number) =>
  new Date(Date.parse(DEFAULT_NOW) + hourCount * 3_600_000).toISOString();

async function openBackup() {
  await press('Settings', 'tab');
  await press(/^Backup/);
}

async function createShopDevice() {
  const device = await createTestDevice();
  await device.database.write(async (context) => {
    await seedShop(context);
    await seedPurchase(context);
  });
  await updateBackupState(device.services, { recoveryKey: RECOVERY_KEY, isKeyConfirmed: true });
  return device;
}

async function launchBackup() {
  const device = await createShopDevice();
  await launchApp(device);
  await openBackup();
  return device;
}

describe('recovery key', () => {
  async function openKeySetup() {
    const device = await launchShop();
    await openBackup();
    await screen.findByTestId('recovery-key');
    return { device, recoveryKey: (await getBackupState(device.services)).recoveryKey! };
  }

  test('typing the key back enables backups', async () => {
    const { recoveryKey } = await openKeySetup();
    await press('I have a copy');
    await typeText('Recovery key', recoveryKey.toLowerCase().replaceAll('-', ' '));
    await press('Confirm key');

    expect(await screen.findByText('Back up now')).toBeOnTheScreen();
  });

  test('a different key is refused', async () => {
    await openKeySetup();
    await press('I have a copy');
    await typeText('Recovery key', OTHER_KEY);
    await press('Confirm key');

    expect(await screen.findByText(/doesn’t match your recovery key/)).toBeOnTheScreen();
  });

  test('the printed key is unchanged after a restart before confirmation', async () => {
    const { device, recoveryKey } = await openKeySetup();
    await restartApp(device);
    await openBackup();
    await press('Print');

    await waitFor(() => expect(device.printJobs[0]?.html).toContain(recoveryKey));
  });

  test('showing the key again requires the staff PIN when one is set', async () => {
    await seedPin(await launchBackup());
    await press(/^Show recovery key/);
    await screen.findByText(/Enter the staff PIN to see/);
    expect(screen.queryByTestId('recovery-key')).not.toBeOnTheScreen();
    await typeText('Staff PIN', STAFF_PIN);

    expect(await screen.findByTestId('recovery-key')).toHaveTextContent(RECOVERY_KEY.replaceAll('-', ' -'));
  });
});

describe('backup', () => {
  test('a confirmed backup is recorded with its start time', async () => {
    const device = await launchBackup();
    await press('Back up now');
    await screen.findByText('Was the file saved?');
    device.state.now = addHours(1);
    await press('Yes, it’s saved');

    expect(await screen.findByText(/^Last backup: .*2:30|^Last backup: .*14:30/)).toBeOnTheScreen();
  });

  test('an unsaved backup is not recorded, and its file is removed', async () => {
    const { services, sharedFiles } = await launchBackup();
    await press('Back up now');
    await press('Not saved');
    await screen.findByText(/doesn’t count as a backup/);

    expect((await getBackupState(services)).lastBackupAt).toBeNull();
    await waitFor(async () => expect(await services.files.exists(sharedFiles[0]!.path)).toBe(false));
  });

  test('a share failure shows its cause', async () => {
    (await launchBackup()).faults.isSharingFailing = true;
    await press('Back up now');

    expect(await screen.findByText(/share sheet is unavailable/)).toBeOnTheScreen();
  });

  test('photos that are absent from the phone are reported', async () => {
    const device = await createShopDevice();
    await device.database.write((context) =>
      seedPurchase(context, { lines: [{ photoUris: ['a'.repeat(64)] }] }),
    );
    await launchApp(device);
    await openBackup();
    await press('Back up now');
    await press('Yes, it’s saved');

    expect(await screen.findByText(/^1 photo isn’t on this phone/)).toBeOnTheScreen();
  });

  test('a child has no backup row', async () => {
    await launchPairedApp('child');
    await press('Settings', 'tab');
    await screen.findByText('Staff PIN');

    expect(screen.queryByText('Backup')).not.toBeOnTheScreen();
  });
});

describe('reminder', () => {
  async function launchAfterHours(device: TestDevice, hourCount: number) {
    device.state.now = addHours(hourCount);
    await launchApp(device);
    await screen.findByText('No appraisals yet');
  }

  test('is absent for a purchase less than a day old', async () => {
    await launchAfterHours(await createShopDevice(), 23);

    await expect(screen.findByText(REMINDER, {}, { timeout: 500 })).rejects.toThrow();
  });

  test('is absent on a parent with a server', async () => {
    await launchPairedApp('parent', (context) => seedPurchase({ ...context, now: new Date(addHours(-48)) }));

    await expect(screen.findByText(REMINDER, {}, { timeout: 500 })).rejects.toThrow();
  });

  test('appears a day after a purchase that followed the last backup', async () => {
    const device = await createShopDevice();
    await updateBackupState(device.services, { lastBackupAt: addHours(-1) });
    await launchAfterHours(device, 24);

    expect(await screen.findByText(REMINDER)).toBeOnTheScreen();
  });

  test('opens the backup screen, and disappears after a confirmed backup', async () => {
    await launchAfterHours(await createShopDevice(), 24);
    await press('Back up');
    await press('Back up now');
    await press('Yes, it’s saved');
    await screen.findByText('Your backup is saved');
    await press('Back');
    await screen.findByText('No appraisals yet');

    expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();
  });
});

describe('restore', () => {
  async function submitRestore(recoveryKey: string, transformFile = (bytes: Uint8Array) => bytes) {
    const source = await createShopDevice();
    const { path } = await createBackup({ ...source, recoveryKey: RECOVERY_KEY, onProgress: jest.fn() });
    const device = await createTestDevice();
    await device.services.files.write(path, transformFile(await source.services.files.read(path)));
    jest.mocked(device.services.documentPicker.pickFile).mockResolvedValue(path);
    await launchApp(device);
    await press('Restore from a backup');
    await press('Choose the backup file');
    await screen.findByText('Backup file chosen');
    await typeText('Recovery key', recoveryKey);
    await press('Restore');
    return device;
  }

  test('a restored phone keeps the key for later backups', async () => {
    const { services } = await submitRestore(RECOVERY_KEY.toLowerCase());
    await openBackup();

    expect(await screen.findByText('Back up now')).toBeOnTheScreen();
    expect((await getBackupState(services)).recoveryKey).toBe(RECOVERY_KEY);
  });

  test('a wrong key is refused, kept in the field and not stored', async () => {
    const { services } = await submitRestore(OTHER_KEY);

    expect(await screen.findByText(/does not open this backup/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery key')).toHaveDisplayValue(OTHER_KEY);
    expect((await getBackupState(services)).recoveryKey).toBeNull();
  });

  test('a truncated file is refused with its cause', async () => {
    await submitRestore(RECOVERY_KEY, (bytes) => bytes.slice(0, -10));

    expect(await screen.findByText(/backup file is incomplete/)).toBeOnTheScreen();
  });
});
