import { hasErrorKind } from '../../lib/errors';
import { getAreaPrefixes } from '../../lib/sync/accountStorage';
import type { AppThunk } from '../createAccountStore';
import { selectSkaterLink } from '../links/linkSelectors';
import { LINKS_KEY } from '../links/linksSlice';
import { skaterPurged } from '../skaterPurged';

/** Removes a skater's link, log, drafts and queued writes from a coach's memory and storage. */
export function purgeSkater(skaterId: string): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      dispatch(skaterPurged({ skaterId }));
      await storage.removeRows(getAreaPrefixes(skaterId));
      const { openLinks } = getState().links;
      if (openLinks) await storage.writeRows([[LINKS_KEY, openLinks]]);
    });
}

/** Inspects the storage as well as the state, which covers a link that ended while the app was closed. */
export function purgeUnlinkedSkaters(): AppThunk {
  return async (dispatch, getState, session) => {
    const storedIds = await session.withStorage((storage) => storage.listSkaterIds());
    for (const skaterId of new Set([...storedIds, ...Object.keys(getState().logs)])) {
      if (skaterId !== session.user.id && !selectSkaterLink(getState(), skaterId))
        await dispatch(purgeSkater(skaterId));
    }
  };
}

/** Runs a request about `skaterId`. If a coach is denied, the skater is purged before the error is rethrown. */
export function requestSkaterData<Result>(
  skaterId: string,
  request: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { user }) => {
    try {
      return await request();
    } catch (error) {
      if (skaterId !== user.id && hasErrorKind(error, 'denied')) await dispatch(purgeSkater(skaterId));
      throw error;
    }
  };
}
