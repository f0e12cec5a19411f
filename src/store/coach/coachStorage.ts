import { z } from 'zod';

import type { AppThunk } from '../createAccountStore';
import { selectActiveLinks, selectSkaterLink } from '../links/linkSelectors';
import { type CachedSummary, cachedSummarySchema, entriesSeen, summaryCached } from './coachSlice';

export function loadCoachState(): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      const loads = selectActiveLinks(getState()).map(async ({ skaterId }) => {
        const summary = await storage.readRow(`cache/${skaterId}/summary`, cachedSummarySchema);
        const seenUntil = await storage.readRow(`preferences/${skaterId}/seenUntil`, z.number());
        if (summary) dispatch(summaryCached({ skaterId, summary }));
        if (seenUntil !== undefined) dispatch(entriesSeen({ skaterId, seenUntil }));
      });
      await Promise.all(loads);
    });
}

// Both writes check the link under the storage lock, so that a late response cannot undo a purge.

export function storeSummary(skaterId: string, summary: CachedSummary): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      if (!selectSkaterLink(getState(), skaterId)) return;
      await storage.writeRows([[`cache/${skaterId}/summary`, summary]]);
      dispatch(summaryCached({ skaterId, summary }));
    });
}

export function storeSeenUntil(skaterId: string, seenUntil: number): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      if (!selectSkaterLink(getState(), skaterId)) return;
      await storage.writeRows([[`preferences/${skaterId}/seenUntil`, seenUntil]]);
      dispatch(entriesSeen({ skaterId, seenUntil }));
    });
}
