import { type CoachLink, getLinkId, type LinkKey, OPEN_LINK_STATUSES } from '@edgemark/domain';

import type { Unsubscribe } from '../../lib/services';
import { selectProfile } from '../account/accountSelectors';
import { purgeUnlinkedSkaters, requestSkaterData } from '../coach/purgeSkater';
import type { AppThunk } from '../createAccountStore';
import { selectOpenLinks } from './linkSelectors';
import { type ConfirmedLink, confirmedLinkSchema, LINKS_KEY, linksReplaced } from './linksSlice';

export function loadLinks(): AppThunk {
  return async (dispatch, _getState, session) => {
    const links = await session.withStorage((storage) =>
      storage.readRow(LINKS_KEY, confirmedLinkSchema.array()),
    );
    if (links) dispatch(linksReplaced(links));
  };
}

function confirmLink(link: CoachLink): ConfirmedLink {
  return { ...link, confirmedAt: Date.now() };
}

/** Updates the state before the storage, so that a storage failure cannot prolong a coach's access. */
function replaceLinks(links: ConfirmedLink[]): AppThunk {
  return async (dispatch, getState, session) => {
    dispatch(linksReplaced(links));
    if (selectProfile(getState()).role === 'coach') await dispatch(purgeUnlinkedSkaters());
    await session.withStorage((storage) => storage.writeRows([[LINKS_KEY, selectOpenLinks(getState())]]));
  };
}

/** Applies the server's version of one link; undefined means that the pair has no open link. */
export function replaceLink({ coachId, skaterId }: LinkKey, link: CoachLink | undefined): AppThunk {
  return (dispatch, getState) => {
    const otherLinks = selectOpenLinks(getState()).filter(({ id }) => id !== getLinkId(coachId, skaterId));
    const isOpen = link !== undefined && OPEN_LINK_STATUSES.includes(link.status);
    return dispatch(replaceLinks(isOpen ? [...otherLinks, confirmLink(link)] : otherLinks));
  };
}

/** Discards the response of `request` if the links changed meanwhile, because it may predate that change. */
function applyUnlessStale<Response>(
  request: () => Promise<Response>,
  apply: (response: Response) => AppThunk,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const linksBefore = getState().links.openLinks;
    const response = await request();
    if (getState().links.openLinks !== linksBefore) return false;
    await dispatch(apply(response));
    return true;
  };
}

export function refreshLinks(): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(
      applyUnlessStale(
        () => services.links.fetchLinks(selectProfile(getState())),
        (links) => replaceLinks(links.map(confirmLink)),
      ),
    );
  };
}

/** Asks the server whether the signed-in coach's link with `skaterId` still exists. */
export function refreshSkaterLink(skaterId: string): AppThunk {
  return async (dispatch, _getState, { services, user }) => {
    const key = { coachId: user.id, skaterId };
    const fetchLink = (): Promise<CoachLink | undefined> =>
      dispatch(requestSkaterData(skaterId, () => services.links.fetchLink(key)));
    const wasApplied = await dispatch(applyUnlessStale(fetchLink, (link) => replaceLink(key, link)));
    if (!wasApplied) await dispatch(refreshSkaterLink(skaterId));
  };
}

export function watchLinks(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) =>
    services.links.watchLinks(selectProfile(getState()), (links) => {
      // The state is current even if storage fails; the next sync repeats the purge and the write.
      void Promise.allSettled([dispatch(replaceLinks(links.map(confirmLink)))]);
    });
}
