import { isNewerVersion } from '@edgemark/domain';

import type { Unsubscribe } from '../../lib/services';
import { selectProfile } from '../account/accountSelectors';
import type { AppThunk } from '../createAccountStore';
import { watchLinks } from '../links/linkSync';
import { pullCollection } from '../logs/pullLog';
import { runSyncTask, syncAccount } from './syncAccount';
import { connectionChanged } from './syncSlice';

/** Pulls instead of caching the reported score, because earlier ones may have been written since the last pull. */
function watchScores(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, user }) =>
    services.scores.watchLatestScore(user.id, (document) => {
      const cached = getState().logs[user.id]?.scores.documents[document.id];
      if (isNewerVersion(document, cached))
        void dispatch(runSyncTask(pullCollection({ skaterId: user.id, collection: 'scores' })));
    });
}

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

    if (selectProfile(getState()).role === 'skater') subscriptions.push(dispatch(watchScores()));

    void dispatch(syncAccount());
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Stops the session's timers and storage tasks. The store cannot be used afterwards. */
export function closeSession(): AppThunk {
  return (_dispatch, _getState, session) => session.close();
}
