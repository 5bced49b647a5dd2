/** The staff PIN of this device and its delays, as one value in secure storage. It is never synced. */
import { SECURE_STORAGE_KEYS } from '../../../constants/storageKeys';
import type { Services } from '../../../services/types';
import { encodeHex } from '../../../utils/encodeHex';
import { createResetDelay, createRetryDelay, getRemainingSeconds, type Delay } from '../rules/pinPolicy';

const SALT_BYTE_COUNT = 16;

export interface PinState {
  /** Null until staff set a PIN. */
  credential: { salt: string; hash: string } | null;
  failedAttemptCount: number;
  retryDelay: Delay | null;
  resetDelay: Delay | null;
}

const INITIAL_STATE: PinState = {
  credential: null,
  failedAttemptCount: 0,
  retryDelay: null,
  resetDelay: null,
};

function hashPin({ crypto }: Services, salt: string, pin: string): Promise<string> {
  return crypto.computeSha256(new TextEncoder().encode(`${salt}:${pin}`));
}

function writePinState({ secureStorage }: Services, state: PinState): Promise<void> {
  return secureStorage.setItem(SECURE_STORAGE_KEYS.staffPin, JSON.stringify(state));
}

export async function getPinState({ secureStorage }: Services): Promise<PinState> {
  const storedState = await secureStorage.getItem(SECURE_STORAGE_KEYS.staffPin);
  return storedState ? (JSON.parse(storedState) as PinState) : INITIAL_STATE;
}

/** Replaces the PIN and clears both delays. */
export async function savePin(services: Services, pin: string): Promise<void> {
  const salt = encodeHex(services.crypto.getRandomBytes(SALT_BYTE_COUNT));
  const hash = await hashPin(services, salt, pin);
  await writePinState(services, { ...INITIAL_STATE, credential: { salt, hash } });
}

/**
 * Returns false during the retry delay and when no PIN is stored. The attempt is stored as failed before the
 * comparison, so that neither a failed write nor a terminated process yields an uncounted attempt.
 */
export async function verifyPin(services: Services, pin: string): Promise<boolean> {
  const state = await getPinState(services);
  const now = services.clock.now();
  if (getRemainingSeconds(state.retryDelay, now)) return false;

  const failedAttemptCount = state.failedAttemptCount + 1;
  const retryDelay = createRetryDelay(failedAttemptCount, now);
  await writePinState(services, { ...state, failedAttemptCount, retryDelay });

  const { credential } = state;
  if (!credential || (await hashPin(services, credential.salt, pin)) !== credential.hash) return false;
  await writePinState(services, { ...INITIAL_STATE, credential });
  return true;
}

export async function startResetDelay(services: Services): Promise<void> {
  const state = await getPinState(services);
  await writePinState(services, { ...state, resetDelay: createResetDelay(services.clock.now()) });
}
