import { screen } from '@testing-library/react-native';
import { SECURE_STORAGE_KEYS } from '../../src/constants/storageKeys';
import { getPinState, verifyPin } from '../../src/features/applicant/repository/pinRepository';
import { launchApp, press, restartApp, typeText } from '../support/app';
import { launchLocked } from '../support/applicantMode';
import { createNodeSqlite } from '../support/nodeSqlite';
import { seedPin, STAFF_PIN, unlockWithPin } from '../support/pin';
import { createTestDevice, type TestDevice } from '../support/testDevice';

const findStaffTab = () => screen.findByRole('tab', { name: 'Appraisals' });

function advanceClock(device: TestDevice, seconds: number) {
  device.state.now = new Date(Date.parse(device.state.now) + seconds * 1000).toISOString();
}

async function failAttempts(device: TestDevice, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await verifyPin(device.services, '0000');
}

async function enterNewPin(pin: string, repeatedPin = pin) {
  await typeText('New PIN', pin);
  await typeText('Repeat the PIN', repeatedPin);
}

async function openRecovery() {
  await press('Staff');
  await press('Forgot PIN?');
}

test('full-width digits unlock', async () => {
  await launchLocked({ step: 'finished' });
  await unlockWithPin('２５８０');

  expect(await findStaffTab()).toBeOnTheScreen();
});

test('an incorrect PIN keeps the lock', async () => {
  await launchLocked({ step: 'finished' });
  await unlockWithPin('0000');

  expect(await screen.findByText('That PIN is incorrect')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('the delay after three incorrect PINs survives a restart, then ends', async () => {
  const { device } = await launchLocked({ step: 'finished' });
  await failAttempts(device, 2);
  await unlockWithPin('0000');
  await screen.findByText(/Try again in 0:30/);
  await restartApp(device);
  await press('Staff');
  await screen.findByText(/Try again in 0:30/);
  advanceClock(device, 30);
  await typeText('Staff PIN', STAFF_PIN);

  expect(await findStaffTab()).toBeOnTheScreen();
});

test('the correct PIN is refused during a delay, which grows with each failure', async () => {
  const device = await createTestDevice();
  await seedPin(device);
  await failAttempts(device, 3);
  advanceClock(device, 30);
  await failAttempts(device, 1);

  advanceClock(device, 59);
  expect(await verifyPin(device.services, STAFF_PIN)).toBe(false);
  advanceClock(device, 1);
  expect(await verifyPin(device.services, STAFF_PIN)).toBe(true);
});

test('the same PIN is stored under a different hash each time', async () => {
  const device = await createTestDevice();
  await seedPin(device);
  const { credential } = await getPinState(device.services);
  await seedPin(device);

  expect(credential).toEqual({ salt: expect.any(String), hash: expect.stringMatching(/^[0-9a-f]{64}$/) });
  expect((await getPinState(device.services)).credential?.hash).not.toBe(credential?.hash);
});

test('a secure storage failure keeps the lock', async () => {
  const { device } = await launchLocked({ step: 'finished' });
  jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValue(new Error('Keystore unavailable'));
  await unlockWithPin();

  expect(await screen.findByText(/Keystore unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('no PIN unlocks when the stored hash is missing', async () => {
  const device = await createTestDevice();

  expect(await verifyPin(device.services, STAFF_PIN)).toBe(false);
});

test('the screen lock authorizes a new PIN', async () => {
  const { device } = await launchLocked({ step: 'finished' });
  await openRecovery();
  await press('Use screen lock');
  await enterNewPin('1357');

  expect(await findStaffTab()).toBeOnTheScreen();
  expect(await verifyPin(device.services, '1357')).toBe(true);
});

test('a failed screen lock authorizes nothing', async () => {
  const { device } = await launchLocked({ step: 'finished' });
  jest.mocked(device.services.screenLock.authenticate).mockResolvedValue(false);
  await openRecovery();
  await press('Use screen lock');

  expect(await screen.findByText(/screen lock wasn’t confirmed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('New PIN')).toBeNull();
});

test('a repeated PIN that differs is not stored', async () => {
  const { device } = await launchLocked({ step: 'finished' });
  await openRecovery();
  await press('Use screen lock');
  await enterNewPin('1357', '1358');

  expect(await screen.findByText(/didn’t match/)).toBeOnTheScreen();
  expect(await verifyPin(device.services, STAFF_PIN)).toBe(true);
});

test('without a screen lock, a reset takes 30 minutes across a restart', async () => {
  const { device } = await launchLocked({ step: 'finished' });
  device.faults.isScreenLockDisabled = true;
  await openRecovery();
  await press('Start the wait');
  await screen.findByText(/new PIN in 30:00/);
  advanceClock(device, 30 * 60 - 1);
  await restartApp(device);
  await openRecovery();
  await screen.findByText(/new PIN in 0:01/);
  expect(screen.queryByRole('button', { name: 'Choose a new PIN' })).toBeNull();
  advanceClock(device, 1);
  await press('Choose a new PIN');
  await enterNewPin('1357');

  expect(await findStaffTab()).toBeOnTheScreen();
});

test('the correct PIN cancels a pending reset', async () => {
  const { device } = await launchLocked({ step: 'finished' });
  device.faults.isScreenLockDisabled = true;
  await openRecovery();
  await press('Start the wait');
  await screen.findByText(/new PIN in 30:00/);
  await press('Back');
  await typeText('Staff PIN', STAFF_PIN);
  await findStaffTab();

  expect((await getPinState(device.services)).resetDelay).toBeNull();
});

test('a reinstall discards the PIN and the token that secure storage kept', async () => {
  const previousDevice = await createTestDevice();
  const { secureStorage } = previousDevice.services;
  await seedPin(previousDevice);
  await secureStorage.setItem(SECURE_STORAGE_KEYS.deviceToken, 'previous-token');
  const device = await createTestDevice();
  const sqlite = createNodeSqlite(`${device.databasePath}.reinstalled`);
  await launchApp({ ...device, services: { ...device.services, secureStorage, sqlite } });

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(await secureStorage.getItem(SECURE_STORAGE_KEYS.staffPin)).toBeNull();
  expect(await secureStorage.getItem(SECURE_STORAGE_KEYS.deviceToken)).toBeNull();
});
