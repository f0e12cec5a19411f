import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useServices } from '../hooks/useServices';
import type { AuthUser } from '../lib/firebase/auth';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { loadAccount } from '../store/account/loadAccount';
import { type AccountStore, createAccountStore } from '../store/createAccountStore';
import { closeSession, startSync } from '../store/sync/startSync';
import { AppNavigator } from './AppNavigator';

function AccountContent(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.account.status);
  const hasProfile = status === 'ready';

  useEffect(() => (hasProfile ? dispatch(startSync()) : undefined), [dispatch, hasProfile]);

  return status === 'loading' || status === 'failed' ? (
    <AccountLoadingScreen />
  ) : (
    <AppNavigator hasProfile={hasProfile} />
  );
}

/** Owns the store of one sign-in. It is keyed by user id, so nothing carries over to the next account. */
export function AccountRoot({ user: { id, email } }: { user: AuthUser }): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<AccountStore>();

  useEffect(() => {
    const accountStore = createAccountStore(services, { id, email });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A closed store cannot be reused, so each run of this effect needs its own.
    setStore(accountStore);
    void accountStore.dispatch(loadAccount());
    return () => void accountStore.dispatch(closeSession());
  }, [services, id, email]);

  if (!store) return null;
  return (
    <Provider store={store}>
      <AccountContent />
    </Provider>
  );
}
