import { computeSeasonStatistics, filterBySeason, listSeasons } from '@edgemark/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../createAccountStore';
import { selectDrills, selectRunThroughs, selectScores } from './logSelectors';

const selectSeasonArgument = (_state: RootState, _skaterId: string, season: string): string => season;
const selectTodayArgument = (_state: RootState, _skaterId: string, _season: string, today: string): string =>
  today;

export const selectSeasons = createSelector([selectRunThroughs, selectScores, selectDrills], listSeasons);

export const selectSeasonRunThroughs = createSelector(
  [selectRunThroughs, selectSeasonArgument],
  (records, season) => filterBySeason(records, season),
);
export const selectSeasonScores = createSelector([selectScores, selectSeasonArgument], (records, season) =>
  filterBySeason(records, season),
);
export const selectSeasonDrills = createSelector([selectDrills, selectSeasonArgument], (records, season) =>
  filterBySeason(records, season),
);

/** Covers every element, so choosing another one does not recompute the season. */
export const selectSeasonStatistics = createSelector(
  [selectSeasonRunThroughs, selectTodayArgument],
  computeSeasonStatistics,
);
