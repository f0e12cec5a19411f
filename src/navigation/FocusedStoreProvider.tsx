import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { AccountStore } from '../store/createAccountStore';

/** Defers store updates while the screen is hidden, so that a save does not wait for its selectors. */
export function FocusedStoreProvider({ children }: PropsWithChildren): ReactNode {
  const store = useAppStore();
  const navigation = useAppNavigation();

  const focusedStore = useMemo(
    (): AccountStore => ({
      ...store,
      subscribe(listener) {
        const subscriptions = [
          store.subscribe(() => navigation.isFocused() && listener()),
          navigation.addListener('focus', listener),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [store, navigation],
  );

  return <Provider store={focusedStore}>{children}</Provider>;
}
