import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/describe-error';

export interface Action<Arguments extends unknown[]> {
  /** Resolves to whether the action succeeded. A call made while one is pending is ignored. */
  run: (...args: Arguments) => Promise<boolean>;
  isPending: boolean;
  error: unknown;
  /** Why the last run failed, in the user's words. Show it next to the control. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Tracks something that the user sets off, such as a save. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // State updates too late to stop the second tap of a double tap.
  const isRunning = useRef(false);

  async function run(...args: Arguments): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    const hasSucceeded = await perform(...args).then(
      () => true,
      (cause: unknown) => {
        setError(cause);
        return false;
      },
    );
    isRunning.current = false;
    setIsPending(false);
    return hasSucceeded;
  }

  return {
    run,
    isPending,
    error,
    errorMessage: error === null ? undefined : describeError(error, t),
    clearError: () => setError(null),
  };
}
