import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { loadTypeface } from '../config/fonts';
import type { Services } from '../services/types';
import { eraseStorage, startRuntime, stopRuntime, type Runtime } from './runtime';

type StartupState =
  { status: 'loading' } | { status: 'ready'; runtime: Runtime } | { status: 'failed'; error: unknown };

interface StartupActions {
  retry: () => void;
  eraseDevice: () => Promise<void>;
}

/** Starts the runtime behind the splash screen, and stops it on unmount. */
export function useStartup(services: Services): StartupState & StartupActions {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);
  const previousShutdown = useRef<Promise<void>>(undefined);
  const isEraseRequested = useRef(false);

  useEffect(() => {
    const startup = Promise.resolve(previousShutdown.current).then(async () => {
      if (isEraseRequested.current) await eraseStorage(services);
      isEraseRequested.current = false;
      return startRuntime(services);
    });
    // Shop records are Japanese in every interface language. Without a font, the system's applies.
    const fonts = Promise.allSettled([loadTypeface('Montserrat'), loadTypeface('NotoSansJP')]);
    Promise.all([startup, fonts])
      .then(
        ([runtime]) => setState({ status: 'ready', runtime }),
        (error: unknown) => setState({ status: 'failed', error }),
      )
      .finally(services.system.hideSplashScreen);
    return () => {
      previousShutdown.current = startup.then(stopRuntime).catch(() => undefined);
    };
  }, [services, attemptCount]);

  useEffect(() => {
    if (state.status !== 'ready') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') state.runtime.syncEngine.handleForeground();
    });
    return () => subscription.remove();
  }, [state]);

  const restart = (): void => setAttemptCount((count) => count + 1);
  return {
    ...state,
    retry: restart,
    async eraseDevice() {
      isEraseRequested.current = true;
      setState({ status: 'loading' });
      restart();
    },
  };
}
