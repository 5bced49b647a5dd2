import { useEffect, useState } from 'react';
import { useServices } from '../../../providers/RuntimeContext';

const TICK_INTERVAL_MS = 1000;

/** Returns the device's time in epoch milliseconds, and renders again every second. */
export function useNow(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now().getTime());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now().getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}
