import type { AppThunk } from '../createAccountStore';
import { selectSkaterLink } from '../links/linkSelectors';
import { refreshSkaterLink } from '../links/linkSync';
import { loadLog } from '../logs/logCacheThunks';
import { selectDrills, selectRunThroughs } from '../logs/logSelectors';
import { pullLog } from '../logs/pullLog';
import { runSyncTask } from '../sync/syncAccount';
import { selectIsOffline } from '../sync/syncSelectors';
import { getLastVisit } from './coachSelectors';
import { storeSeenUntil } from './coachStorage';
import { summarizeLoadedLog } from './summaries';

/** Confirms the link with the server if the app is online, then loads the cached log. */
export function openSkater(skaterId: string): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsOffline(getState())) await dispatch(runSyncTask(refreshSkaterLink(skaterId)));
    if (selectSkaterLink(getState(), skaterId)) await dispatch(loadLog(skaterId));
  };
}

/** Pulls the log that the coach is looking at, and records its entries as seen. */
export function visitSkater(skaterId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(pullLog(skaterId));

    const state = getState();
    const previousSeenUntil = getLastVisit(state, skaterId).seenUntil;
    const entries = [...selectRunThroughs(state, skaterId), ...selectDrills(state, skaterId)];
    const seenUntil = entries.reduce(
      (latest, entry) => Math.max(latest, entry.receivedAt ?? 0),
      previousSeenUntil,
    );
    await dispatch(storeSeenUntil(skaterId, seenUntil));
    await dispatch(summarizeLoadedLog(skaterId));
  };
}
