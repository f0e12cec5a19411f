import { getLastActivityAt } from '@edgemark/domain';
import { createSelector } from '@reduxjs/toolkit';
import { millisecondsInWeek } from 'date-fns/constants';

import type { RootState } from '../createAccountStore';
import { selectActiveLinks } from '../links/linkSelectors';
import type { ConfirmedLink } from '../links/linksSlice';
import type { CachedSummary } from './coachSlice';

export interface LinkedSkater {
  link: ConfirmedLink;
  summary: CachedSummary | undefined;
}

/** Most recent activity first. */
export const selectLinkedSkaters = createSelector(
  [selectActiveLinks, (state: RootState) => state.coach.summaries],
  (links, summaries): LinkedSkater[] =>
    links
      .map((link) => ({ link, summary: summaries[link.skaterId] }))
      .sort(
        (first, second) =>
          getLastActivityAt(second.summary) - getLastActivityAt(first.summary) ||
          first.link.skaterName.localeCompare(second.link.skaterName),
      ),
);

export interface LastVisit {
  seenUntil: number;
  isFirstVisit: boolean;
}

/** Before the first visit on this phone, the entries of the past week count as new. */
export function getLastVisit(state: RootState, skaterId: string): LastVisit {
  const seenUntil = state.coach.seenUntil[skaterId];
  return { seenUntil: seenUntil ?? Date.now() - millisecondsInWeek, isFirstVisit: seenUntil === undefined };
}
