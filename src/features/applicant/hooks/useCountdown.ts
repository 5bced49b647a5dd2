import { useSyncExternalStore } from 'react';
import { useServices } from '../../../providers/RuntimeContext';
import { getRemainingSeconds, type Delay } from '../rules/pinPolicy';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the seconds left of `delay`: 0 once it has elapsed, and null if it has not started. */
export function useCountdown(delay: Delay | null): number | null {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(delay, clock.now()));
}
