import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../providers/RuntimeContext';
import { toJapanDate } from '../utils/japanTime';

const CHECK_INTERVAL_MS = 60_000;

/** Returns today's date in Japan, and renders again when it changes. */
export function useToday(): string {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toJapanDate(clock.now()));
  useEffect(() => {
    const updateToday = (): void => setToday(toJapanDate(clock.now()));
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return today;
}
