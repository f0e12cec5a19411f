import type { LogDocument, ScoreKey, ScoreRequest } from '@edgemark/domain';

import type { Services } from '../../lib/services';
import { requestSkaterData } from '../coach/purgeSkater';
import { summarizeLoadedLog } from '../coach/summaries';
import type { AppThunk } from '../createAccountStore';
import { cacheDocuments } from '../logs/logCacheThunks';
import { runOnline } from '../sync/runOnline';

function changeScore(
  skaterId: string,
  request: (services: Services) => Promise<LogDocument<'scores'>>,
): AppThunk {
  return async (dispatch, _getState, { user }) => {
    const document = await dispatch(requestSkaterData(skaterId, () => dispatch(runOnline(request))));
    await dispatch(cacheDocuments({ skaterId, collection: 'scores' }, [document]));
    if (skaterId !== user.id) await dispatch(summarizeLoadedLog(skaterId));
  };
}

export function saveScore(request: ScoreRequest): AppThunk {
  return changeScore(request.skaterId, ({ scores }) => scores.saveScore(request));
}

export function deleteScore(key: ScoreKey): AppThunk {
  return changeScore(key.skaterId, ({ scores }) => scores.deleteScore(key));
}
