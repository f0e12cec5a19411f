import { LOG_COLLECTIONS } from '@edgemark/domain';

import { writeCursor } from '../../lib/sync/logCache';
import {
  getResumeCursor,
  isCursorAfter,
  PULL_OVERLAP_SECONDS,
  type PullCursor,
  START_CURSOR,
} from '../../lib/sync/pullCursor';
import { requestSkaterData } from '../coach/purgeSkater';
import type { AppThunk } from '../createAccountStore';
import { cacheDocuments } from './logCacheThunks';
import { type CollectionTarget, cursorAdvanced } from './logsSlice';

function advanceCursor(target: CollectionTarget, loadId: string, cursor: PullCursor): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      const log = getState().logs[target.skaterId];
      if (log?.loadId !== loadId || !isCursorAfter(cursor, log[target.collection].cursor)) return;
      await writeCursor(storage, target.skaterId, target.collection, cursor);
      dispatch(cursorAdvanced({ ...target, cursor }));
    });
}

/** Resolves to the position of the last document read, if any. */
function pullPages(
  target: CollectionTarget,
  settledCursor: PullCursor | undefined,
): AppThunk<Promise<PullCursor | undefined>> {
  return async (dispatch, getState, { services }) => {
    const { skaterId, collection } = target;
    const log = getState().logs[skaterId];
    if (!log) return undefined;

    let endCursor: PullCursor | undefined;
    let hasMore = true;
    while (hasMore) {
      const startCursor = endCursor ?? log[collection].cursor ?? START_CURSOR;
      const page = await dispatch(
        requestSkaterData(skaterId, () => services.log.fetchPage(skaterId, collection, startCursor)),
      );
      endCursor = page.endCursor ?? endCursor;
      hasMore = page.hasMore;
      // Documents are stored before the cursor, so an interruption repeats a page and never skips one.
      await dispatch(cacheDocuments(target, page.documents));
      await dispatch(
        advanceCursor(
          target,
          log.loadId,
          endCursor ? getResumeCursor(endCursor, settledCursor) : startCursor,
        ),
      );
    }
    return endCursor;
  };
}

/**
 * Pulls the changes to one collection. After reading new documents it pulls once more when the overlap has
 * elapsed, which moves the cursor past them; without that, every later pull would read them again.
 */
export function pullCollection(target: CollectionTarget, settledCursor?: PullCursor): AppThunk {
  return async (dispatch, _getState, session) => {
    const name = `pull/${target.skaterId}/${target.collection}`;
    const endCursor = await session.runExclusive(name, () => dispatch(pullPages(target, settledCursor)));
    if (!endCursor || !isCursorAfter(endCursor, settledCursor)) return;

    session.setTimer(name, PULL_OVERLAP_SECONDS * 1_000, () => {
      // On failure the cursor stays before the overlap, and the next pull schedules this again.
      void Promise.allSettled([dispatch(pullCollection(target, endCursor))]);
    });
  };
}

export function pullLog(skaterId: string): AppThunk {
  return async (dispatch) => {
    await Promise.all(
      LOG_COLLECTIONS.map((collection) => dispatch(pullCollection({ skaterId, collection }))),
    );
  };
}
