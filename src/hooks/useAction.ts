import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../providers/RuntimeContext';
import { useToast } from '../providers/ToastProvider';
import { describeError } from '../utils/describeError';

export interface Action<Parameters extends unknown[]> {
  /** Never rejects. A call during a previous call, such as a double tap, is ignored. */
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
  /** The user text of the last call's failure. */
  errorMessage: string | null;
  clearError: () => void;
}

/** Runs what a button does. A failure shows as a toast, or with `inline` wherever the caller puts `errorMessage`. */
export function useAction<Parameters extends unknown[] = []>(
  perform: (...parameters: Parameters) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): Action<Parameters> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await perform(...parameters);
    } catch (error) {
      const message = describeError(error, t);
      haptics.notify('error');
      setErrorMessage(message);
      if (errorDisplay === 'toast') showToast({ tone: 'error', message });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage, clearError: () => setErrorMessage(null) };
}
