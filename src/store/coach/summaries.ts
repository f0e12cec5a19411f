import { RECENT_SCORE_COUNT } from '@edgemark/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import pLimit from 'p-limit';

import { hasErrorKind } from '../../lib/errors';
import type { AppThunk } from '../createAccountStore';
import { selectActiveLinks } from '../links/linkSelectors';
import { selectDrills, selectRunThroughs, selectScores } from '../logs/logSelectors';
import { getLastVisit } from './coachSelectors';
import { storeSummary } from './coachStorage';
import { requestSkaterData } from './purgeSkater';

const SUMMARY_MAX_AGE_MS = millisecondsInMinute;
const SUMMARY_CONCURRENCY = 3;

function refreshSummary(skaterId: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { seenUntil } = getLastVisit(getState(), skaterId);
    const summaryBefore = getState().coach.summaries[skaterId];
    try {
      const summary = await dispatch(
        requestSkaterData(skaterId, () => services.skaterSummaries.fetchSummary(skaterId, seenUntil)),
      );
      // A visit during the request has stored a newer summary.
      if (getState().coach.summaries[skaterId] !== summaryBefore) return;
      await dispatch(storeSummary(skaterId, { ...summary, fetchedAt: Date.now() }));
    } catch (error) {
      // A denial has purged this skater, which is the correct result and no failure of the list.
      if (!hasErrorKind(error, 'denied')) throw error;
    }
  };
}

/** Refreshes the summary of each linked skater whose copy is older than `maxAgeMs`. */
export function refreshSummaries(maxAgeMs = SUMMARY_MAX_AGE_MS): AppThunk {
  return (dispatch, getState, session) =>
    session.runExclusive('summaries', async () => {
      const { summaries } = getState().coach;
      const limitConcurrency = pLimit(SUMMARY_CONCURRENCY);
      const staleLinks = selectActiveLinks(getState()).filter(
        ({ skaterId }) => Math.abs(Date.now() - (summaries[skaterId]?.fetchedAt ?? 0)) >= maxAgeMs,
      );
      await Promise.all(
        staleLinks.map(({ skaterId }) => limitConcurrency(() => dispatch(refreshSummary(skaterId)))),
      ).finally(limitConcurrency.clearQueue);
    });
}

/** Rebuilds the list's summary from the log in memory, which costs no reads. */
export function summarizeLoadedLog(skaterId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const summary = {
      lastRunThrough: selectRunThroughs(state, skaterId)[0],
      lastDrill: selectDrills(state, skaterId)[0],
      recentScores: selectScores(state, skaterId).slice(0, RECENT_SCORE_COUNT),
      newEntryCount: 0,
      fetchedAt: Date.now(),
    };
    return dispatch(storeSummary(skaterId, summary));
  };
}
