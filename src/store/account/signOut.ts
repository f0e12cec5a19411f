import type { StorageKey } from '../../lib/sync/accountStorage';
import { clearDeviceData } from '../../lib/sync/clearDeviceData';
import type { AppThunk } from '../createAccountStore';

export function endSession(removedPrefixes: StorageKey[]): AppThunk {
  return async (_dispatch, _getState, session) => {
    // A closed session refuses storage tasks, so a late response cannot refill the cache.
    await session.close();
    await clearDeviceData(session.services, session.user.id, removedPrefixes);
    await session.services.auth.signOut();
  };
}

/** Works offline. Unsent writes and drafts stay on the phone for this account's next sign-in. */
export function signOut(): AppThunk {
  return endSession(['cache/']);
}
