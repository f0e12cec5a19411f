import { getAreaPrefixes, type StorageKey } from '../../lib/sync/accountStorage';
import { clearDeviceData } from '../../lib/sync/clearDeviceData';
import type { AppThunk } from '../createAccountStore';
import { runOnline } from '../sync/runOnline';

export const DELETION_STEPS = ['password', 'server', 'phone'] as const;
export type DeletionStep = (typeof DELETION_STEPS)[number];

function endSession(removedPrefixes: StorageKey[]): AppThunk {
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

export function confirmPassword(password: string): AppThunk {
  return runOnline(({ auth }) => auth.reauthenticate(password));
}

/** Requires a recent `confirmPassword`. */
export function deleteAccount(onStep: (step: DeletionStep) => void): AppThunk {
  return async (dispatch) => {
    onStep('server');
    await dispatch(runOnline(({ users }) => users.deleteAccount()));
    onStep('phone');
    await dispatch(endSession(getAreaPrefixes()));
  };
}
