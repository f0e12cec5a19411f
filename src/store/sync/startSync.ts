import type { Unsubscribe } from '../../lib/services';
import { selectProfile } from '../account/accountSelectors';
import type { AppThunk } from '../createAccountStore';
import { watchLinks } from '../links/linkSync';
import { pullCollection } from '../logs/pullLog';
import { runSyncTask, syncAccount } from './syncAccount';
import { connectionChanged } from './syncSlice';

/** Syncs now, on reconnect and on foreground, and starts the account's listeners. Requires a loaded profile. */
export function startSync(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) => {
    const subscriptions = [
      services.network.onChange((isConnected) => {
        if (isConnected === getState().sync.isConnected) return;
        dispatch(connectionChanged(isConnected));
        void dispatch(syncAccount());
      }),
      services.lifecycle.onForeground(() => void dispatch(syncAccount())),
      services.push.onReceive(services.notifications.display),
      dispatch(watchLinks()),
    ];

    const { id, role } = selectProfile(getState());
    if (role === 'skater') {
      const pullScores = runSyncTask(pullCollection({ skaterId: id, collection: 'scores' }));
      subscriptions.push(services.scores.watchChanges(id, () => void dispatch(pullScores)));
    }

    void dispatch(syncAccount());
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Stops the session's timers and storage tasks. The store cannot be used afterwards. */
export function closeSession(): AppThunk {
  return (_dispatch, _getState, session) => session.close();
}
