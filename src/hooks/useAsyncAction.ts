import { useRef, useState } from 'react';

import { getErrorMessage } from '../lib/format/errorMessages';

interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while an earlier call is running. Never rejects. */
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  error: unknown;
  errorMessage: string | undefined;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // State alone would not stop a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    try {
      await action(...args);
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, errorMessage: error === undefined ? undefined : getErrorMessage(error) };
}
