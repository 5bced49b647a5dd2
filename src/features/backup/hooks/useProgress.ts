import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface Progress {
  /** From 0 to 1, or null while no task runs. */
  fraction: number | null;
  trackProgress: <Result>(
    task: (onProgress: (fraction: number) => void) => Promise<Result>,
  ) => Promise<Result>;
}

/** Tracks a task that cannot be cancelled, and keeps the screen open until it ends. */
export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  usePreventRemove(fraction !== null, () => undefined);
  return {
    fraction,
    async trackProgress(task) {
      setFraction(0);
      try {
        // Rounding to whole percentages limits the number of renders.
        return await task((value) => setFraction(Math.round(value * 100) / 100));
      } finally {
        setFraction(null);
      }
    },
  };
}
