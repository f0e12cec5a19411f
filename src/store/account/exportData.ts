import { coachLinkSchema } from '@edgemark/domain';

import { type AccountData, buildExportFile, type ExportType } from '../../lib/export/buildExportFile';
import type { ProgressListener } from '../../lib/export/mapInChunks';
import type { AppThunk } from '../createAccountStore';
import { fetchBlockedCoaches } from '../links/linkActions';
import { selectOpenLinks } from '../links/linkSelectors';
import { refreshLinks } from '../links/linkSync';
import { selectDrills, selectPrograms, selectRunThroughs, selectScores } from '../logs/logSelectors';
import { pullLog } from '../logs/pullLog';
import { selectProfile } from './accountSelectors';

/** The share of the progress bar that collecting the data fills; writing the file fills the rest. */
const COLLECTION_SHARE = 0.5;

/** Needs a connection, because the cache alone may be incomplete. Unsent changes are included. */
function collectAccountData(): AppThunk<Promise<AccountData>> {
  return async (dispatch, getState, { user }) => {
    const blockedCoaches = await dispatch(fetchBlockedCoaches());
    await Promise.all([dispatch(refreshLinks()), dispatch(pullLog(user.id))]);

    const state = getState();
    return {
      email: user.email,
      profile: selectProfile(state),
      coachLinks: coachLinkSchema.array().parse(selectOpenLinks(state)),
      blockedCoaches,
      programs: selectPrograms(state, user.id),
      runThroughs: selectRunThroughs(state, user.id),
      drills: selectDrills(state, user.id),
      scores: selectScores(state, user.id),
    };
  };
}

export function exportData(type: ExportType, onProgress: ProgressListener): AppThunk {
  return async (dispatch, _getState, { services, isClosed }) => {
    onProgress(COLLECTION_SHARE / 2);
    const data = await dispatch(collectAccountData());
    onProgress(COLLECTION_SHARE);
    const file = await buildExportFile(type, data, (ratio) =>
      onProgress(COLLECTION_SHARE + ratio * (1 - COLLECTION_SHARE)),
    );
    onProgress(1);
    // After a sign-out, the share sheet would open for the next user.
    if (!isClosed()) await services.sharing.shareFile(file);
  };
}
