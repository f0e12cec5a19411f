import { getToday } from '@edgemark/domain';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Returns the local date, read again whenever the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(useServices().lifecycle.onForeground, getToday);
}
