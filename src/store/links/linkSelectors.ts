import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../createAccountStore';
import type { ConfirmedLink } from './linksSlice';

/** Most recently changed first. */
export const selectOpenLinks = createSelector([(state: RootState) => state.links.openLinks], (links = []) =>
  [...links].sort((first, second) => second.changedAt - first.changedAt),
);

export const selectActiveLinks = createSelector([selectOpenLinks], (links) =>
  links.filter((link) => link.status === 'active'),
);

export const selectPendingInvitations = createSelector([selectOpenLinks], (links) =>
  links.filter((link) => link.status === 'pending'),
);

export function selectHasLoadedLinks(state: RootState): boolean {
  return state.links.openLinks !== undefined;
}

/** Returns the signed-in coach's active link with `skaterId`. */
export function selectSkaterLink(state: RootState, skaterId: string): ConfirmedLink | undefined {
  return selectActiveLinks(state).find((link) => link.skaterId === skaterId);
}
