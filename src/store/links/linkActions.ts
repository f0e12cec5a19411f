import type { BlockedCoach, CoachLink, LinkAction, LinkKey, SearchResult } from '@edgemark/domain';

import type { AppThunk } from '../createAccountStore';
import { runOnline } from '../sync/runOnline';
import { selectHasLoadedLinks, selectOpenLinks } from './linkSelectors';
import { replaceLink } from './linkSync';

/** The state changes only after the server has confirmed `action`. */
export function applyLinkAction(action: LinkAction, key: LinkKey): AppThunk {
  return async (dispatch, getState) => {
    const getChangedAt = (): number | undefined =>
      selectOpenLinks(getState()).find(
        ({ coachId, skaterId }) => coachId === key.coachId && skaterId === key.skaterId,
      )?.changedAt;

    const changedAtBefore = getChangedAt();
    const link = await dispatch(runOnline(({ links }) => links.applyAction(action, key)));
    // Without the other links, a list of only this one would purge every other skater.
    if (!selectHasLoadedLinks(getState())) return;
    // A different `changedAt` means that the listener has already applied this change or a later one.
    if (getChangedAt() === changedAtBefore) await dispatch(replaceLink(key, link));
  };
}

export function searchSkaters(query: string): AppThunk<Promise<SearchResult[]>> {
  return runOnline(({ links }) => links.searchSkaters(query));
}

export function fetchBlockedCoaches(): AppThunk<Promise<BlockedCoach[]>> {
  return (dispatch, _getState, { user }) =>
    dispatch(runOnline(({ blockedCoaches }) => blockedCoaches.fetchBlockedCoaches(user.id)));
}

export function blockCoach({ skaterId, coachId, coachName, coachUsername }: CoachLink): AppThunk {
  return runOnline(({ blockedCoaches }) =>
    blockedCoaches.blockCoach(skaterId, { coachId, coachName, coachUsername, createdAt: Date.now() }),
  );
}

export function unblockCoach(key: LinkKey): AppThunk {
  return runOnline(({ blockedCoaches }) => blockedCoaches.unblockCoach(key));
}
