import { useState } from 'react';

import type { RootState } from '../store/createAccountStore';
import { useAppStore } from './storeHooks';

/** Computes a value from the state once, on mount, so that a sync does not reset an open form. */
export function useInitialValue<Value>(compute: (state: RootState) => Value): Value {
  const store = useAppStore();
  const [value] = useState(() => compute(store.getState()));
  return value;
}
