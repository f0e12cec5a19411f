import { getAreaPrefixes } from '../../lib/sync/accountStorage';
import type { AppThunk } from '../createAccountStore';
import { runOnline } from '../sync/runOnline';
import { endSession } from './signOut';

export const DELETION_STEPS = ['password', 'server', 'phone'] as const;
export type DeletionStep = (typeof DELETION_STEPS)[number];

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
