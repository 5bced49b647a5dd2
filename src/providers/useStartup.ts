import { useEffect, useState } from 'react';
import { loadTypeface } from '../config/fonts';
import type { Services } from '../services/types';
import { startRuntime, stopRuntime, type Runtime } from './runtime';

type StartupState =
  { status: 'loading' } | { status: 'ready'; runtime: Runtime } | { status: 'failed'; error: unknown };

/** Starts the runtime behind the splash screen, and stops it on unmount. */
export function useStartup(services: Services): StartupState & { retry: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const startup = startRuntime(services);
    // Shop records are Japanese in every interface language. Without a font, the system's applies.
    const fonts = Promise.allSettled([loadTypeface('Montserrat'), loadTypeface('NotoSansJP')]);
    Promise.all([startup, fonts])
      .then(
        ([runtime]) => setState({ status: 'ready', runtime }),
        (error: unknown) => setState({ status: 'failed', error }),
      )
      .finally(services.system.hideSplashScreen);
    return () => void startup.then(stopRuntime, () => undefined);
  }, [services, attemptCount]);

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) };
}
