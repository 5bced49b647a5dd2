import { digest } from 'expo-crypto';
import { notificationAsync } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { createExpoServices } from '../../src/services/expo/createExpoServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-crypto', () => ({ digest: jest.fn(), CryptoDigestAlgorithm: { SHA256: 'SHA-256' } }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6 }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const services = createExpoServices();
const renderSignature = (toDataURL: (callback: (base64?: string) => void) => void) =>
  services.signatureRenderer.renderPng({ toDataURL } as any);

afterEach(() => jest.useRealTimers());

test('the splash screen stays until the app hides it', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  services.system.hideSplashScreen();
  expect(hide).toHaveBeenCalled();
});

test('secrets are bound to this device', async () => {
  await services.secureStorage.setItem('staffPin', 'hash');
  expect(setItemAsync).toHaveBeenCalledWith('staffPin', 'hash', { keychainAccessible: 6 });
});

test('sharing passes a file URI and the MIME type', async () => {
  await services.sharing.shareFile('cache/quote.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/quote\.pdf$/), {
    mimeType: 'application/pdf',
  });
});

test.each([
  [0, false],
  [1, true],
])('at security level %i, screenLock.isEnabled is %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  expect(await services.screenLock.isEnabled()).toBe(expected);
});

test('cancelled authentication returns false', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await services.screenLock.authenticate('Reset PIN')).toBe(false);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Reset PIN' });
});

test('haptic feedback maps the outcome to a notification type', () => {
  jest.mocked(notificationAsync).mockResolvedValue();
  services.haptics.notify('error');
  expect(notificationAsync).toHaveBeenCalledWith('error');
});

test('a signature PNG has no line breaks', async () => {
  expect(await renderSignature((callback) => callback('iVBO\r\nRw0K\n'))).toBe('iVBORw0K');
});

test('a signature without image data is an error', async () => {
  await expect(renderSignature((callback) => callback())).rejects.toThrow('no image data');
});

test('a signature that never renders times out', async () => {
  jest.useFakeTimers();
  const result = renderSignature(() => undefined);
  jest.runAllTimers();
  await expect(result).rejects.toThrow('did not call back');
});

test('SHA-256 covers only the given view and is returned as hexadecimal', async () => {
  jest.mocked(digest).mockResolvedValue(Uint8Array.of(0x0a, 0xff).buffer);
  expect(await services.crypto.computeSha256(Uint8Array.of(1, 2, 3).subarray(1))).toBe('0aff');
  expect(digest).toHaveBeenCalledWith('SHA-256', Uint8Array.of(2, 3));
});

test('a failed statement is finalized and keeps its own error', async () => {
  const statement = {
    executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('finalize failed')),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement } as any);
  const connection = await services.sqlite.open();
  await expect(connection.query('INSERT INTO t VALUES (?)', [1])).rejects.toThrow('disk is full');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1]);
  expect(statement.finalizeAsync).toHaveBeenCalled();
});
