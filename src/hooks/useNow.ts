import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export const CLOCK_INTERVAL_MS = millisecondsInMinute;

/** Returns the current time, updated every minute and whenever the app returns to the foreground. */
export function useNow(): number {
  const { lifecycle } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, CLOCK_INTERVAL_MS);
    const unsubscribe = lifecycle.onForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return now;
}
