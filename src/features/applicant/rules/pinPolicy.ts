export const PIN_DIGIT_COUNT = 4;
export const RESET_DELAY_MINUTES = 30;

/** Indexed by the number of consecutive failed attempts. The last value applies to every higher count. */
const RETRY_DELAYS_SECONDS = [0, 0, 0, 30, 60, 300, 900];

/** A period in epoch milliseconds. */
export interface Delay {
  startMs: number;
  endMs: number;
}

export function createRetryDelay(failedAttemptCount: number, now: Date): Delay {
  const seconds = RETRY_DELAYS_SECONDS[Math.min(failedAttemptCount, RETRY_DELAYS_SECONDS.length - 1)] ?? 0;
  return { startMs: now.getTime(), endMs: now.getTime() + seconds * 1000 };
}

export function createResetDelay(now: Date): Delay {
  return { startMs: now.getTime(), endMs: now.getTime() + RESET_DELAY_MINUTES * 60_000 };
}

/** Returns null for a delay that starts after `now`: setting the clock back must not lock staff out for longer. */
export function getRemainingSeconds(delay: Delay | null, now: Date): number | null {
  if (!delay || delay.startMs > now.getTime()) return null;
  return Math.max(0, Math.ceil((delay.endMs - now.getTime()) / 1000));
}

/** Formats as `m:ss`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
