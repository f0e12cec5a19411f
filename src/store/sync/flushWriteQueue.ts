import { hasErrorKind } from '../../lib/errors';
import type { DocumentWrite, QueueEntry, SettingWrite } from '../../lib/sync/queueEntry';
import { selectProfile } from '../account/accountSelectors';
import { cacheProfile } from '../account/profile';
import { purgeSkater } from '../coach/purgeSkater';
import type { AppThunk } from '../createAccountStore';
import { cacheDocuments } from '../logs/logCacheThunks';
import { removeEntry, setEntryRejected } from './queueStorage';
import { selectQueueEntries } from './syncSelectors';

function uploadSetting({ userId, setting, isEnabled }: SettingWrite): AppThunk {
  return async (dispatch, getState, { services }) => {
    await services.users.writeSetting(userId, setting, isEnabled);
    await dispatch(cacheProfile({ ...selectProfile(getState()), [setting]: isEnabled }));
  };
}

function uploadDocument({ collection, document }: DocumentWrite): AppThunk {
  return async (dispatch, _getState, { services, user }) => {
    const { skaterId } = document;
    const keptVersion = await (skaterId === user.id
      ? services.log.writeDocument(collection, document)
      : services.log.saveCoachDrill(document));
    await dispatch(cacheDocuments({ skaterId, collection }, [keptVersion]));
  };
}

/** Rejects on a transient failure. A permanent refusal marks the entry, so that it blocks no later one. */
function uploadEntry(entry: QueueEntry): AppThunk {
  return async (dispatch) => {
    const { write } = entry;
    try {
      await dispatch(write.collection === 'users' ? uploadSetting(write) : uploadDocument(write));
      await dispatch(removeEntry(entry));
    } catch (error) {
      if (!hasErrorKind(error, 'denied', 'rejected')) throw error;
      const hasLinkEnded = error.reason === 'link-inactive' && write.collection === 'drills';
      await dispatch(hasLinkEnded ? purgeSkater(write.document.skaterId) : setEntryRejected(entry, true));
    }
  };
}

/** Uploads the queue in order, including entries that are appended meanwhile. */
export function flushWriteQueue(): AppThunk {
  return (dispatch, getState, session) =>
    session.runExclusive('queue', async () => {
      while (!session.isClosed()) {
        const entry = selectQueueEntries(getState()).find(({ isRejected }) => !isRejected);
        if (!entry) return;
        await dispatch(uploadEntry(entry));
      }
    });
}
