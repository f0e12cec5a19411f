import { useEffect, useState } from 'react';

import { getErrorMessage } from '../lib/format/errorMessages';
import type { AppThunk } from '../store/createAccountStore';
import { useAppDispatch } from './storeHooks';

interface Outcome<Result> {
  hasSucceeded?: boolean;
  result?: Result;
  errorMessage?: string;
}

/** Dispatches `request`, which must be memoised, and ignores the response to any earlier one. */
export function useRequest<Result>(
  request: AppThunk<Promise<Result>>,
): Outcome<Result> & { retry: () => void } {
  const dispatch = useAppDispatch();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Result>>({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(request).then(
      (result) => isCurrent && setOutcome({ hasSucceeded: true, result }),
      (error: unknown) => isCurrent && setOutcome({ errorMessage: getErrorMessage(error) }),
    );
    return () => {
      isCurrent = false;
      setOutcome({});
    };
  }, [dispatch, request, attemptCount]);

  return { ...outcome, retry: () => setAttemptCount((count) => count + 1) };
}
