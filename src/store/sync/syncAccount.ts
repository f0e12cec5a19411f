import { isConnectionError } from '../../lib/errors';
import { getRetryDelayMs } from '../../lib/sync/backoff';
import { selectProfile } from '../account/accountSelectors';
import { refreshProfile } from '../account/profile';
import type { AppThunk } from '../createAccountStore';
import { selectHasLoadedLinks } from '../links/linkSelectors';
import { refreshLinks } from '../links/linkSync';
import { pullLog } from '../logs/pullLog';
import { flushWriteQueue } from './flushWriteQueue';
import { syncFailed, syncSucceeded } from './syncSlice';

/** Runs `task` and never rejects: a failure is recorded and schedules `syncAccount` with backoff. */
export function runSyncTask(task: AppThunk): AppThunk {
  return async (dispatch, getState, session) => {
    if (session.isClosed() || !getState().sync.isConnected) return;
    try {
      await dispatch(task);
    } catch (error) {
      dispatch(syncFailed({ isServerReachable: !isConnectionError(error), failedAt: Date.now() }));
      session.setTimer(
        'retry',
        getRetryDelayMs(getState().sync.failureCount),
        () => void dispatch(syncAccount()),
      );
    }
  };
}

/** Uploads the queue, then refreshes everything that the account owns. Never rejects. */
export function syncAccount(): AppThunk {
  return runSyncTask(async (dispatch, getState, { services, user, isClosed }) => {
    await dispatch(flushWriteQueue());
    // A sign-out during the upload has detached the token, which must not be registered again.
    if (isClosed()) return;
    const isSkater = selectProfile(getState()).role === 'skater';
    // A listener keeps the links current, but only a request renews a coach's `confirmedAt`.
    const needsLinks = !isSkater || !selectHasLoadedLinks(getState());
    await Promise.all([
      dispatch(refreshProfile()),
      needsLinks && dispatch(refreshLinks()),
      isSkater && dispatch(pullLog(user.id)),
      services.push.registerToken(user.id),
    ]);
    dispatch(syncSucceeded());
  });
}
