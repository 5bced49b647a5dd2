import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { ScreenLock } from '../types';

export const expoScreenLock: ScreenLock = {
  // `isEnrolledAsync` covers biometrics only, and would miss a phone with just a passcode.
  isEnabled: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
