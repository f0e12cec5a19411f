import { profileSchema } from '@edgemark/domain';

import { loadCoachState } from '../coach/coachStorage';
import type { AppThunk } from '../createAccountStore';
import { loadDrafts } from '../drafts/draftThunks';
import { loadLinks } from '../links/linkSync';
import { loadLog } from '../logs/logCacheThunks';
import { loadQueue } from '../sync/queueStorage';
import { accountLoadFailed, accountLoadStarted, profileReceived } from './accountSlice';
import { PROFILE_KEY, refreshProfile } from './profile';

/** Loads the account from storage. It waits for the network only if no profile is cached. */
export function loadAccount(): AppThunk {
  return async (dispatch, _getState, session) => {
    dispatch(accountLoadStarted());
    try {
      await dispatch(loadQueue());
      await dispatch(loadDrafts());
      await dispatch(loadLinks());
      await dispatch(loadCoachState());
      await dispatch(loadLog(session.user.id));

      const cachedProfile = await session.withStorage((storage) =>
        storage.readRow(PROFILE_KEY, profileSchema),
      );
      if (cachedProfile) dispatch(profileReceived(cachedProfile));
      else await dispatch(refreshProfile());
    } catch {
      dispatch(accountLoadFailed());
    }
  };
}
