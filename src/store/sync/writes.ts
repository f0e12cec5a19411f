import {
  createTombstone,
  getNextUpdatedAt,
  type LogDocument,
  type LogRecords,
  type NotificationSetting,
} from '@edgemark/domain';

import {
  getDocumentKey,
  getQueuedDocument,
  type QueuedCollection,
  type QueuedWrite,
  type QueueEntry,
} from '../../lib/sync/queueEntry';
import { selectUserId } from '../account/accountSelectors';
import type { AppThunk, RootState } from '../createAccountStore';
import { flushWriteQueue } from './flushWriteQueue';
import { appendEntry, setEntryRejected } from './queueStorage';
import { runSyncTask } from './syncAccount';

/** The only write path, online or offline. Resolves when the entry is stored; the upload is not awaited. */
function enqueueWrite(createWrite: (state: RootState) => QueuedWrite): AppThunk {
  return async (dispatch) => {
    await dispatch(appendEntry(createWrite));
    void dispatch(runSyncTask(flushWriteQueue()));
  };
}

function enqueueDocument(collection: QueuedCollection, document: LogDocument): AppThunk {
  return enqueueWrite((state) => {
    const cached = state.logs[document.skaterId]?.[collection].documents[document.id];
    const queued = getQueuedDocument(state.sync.queue[getDocumentKey(collection, document)]);
    const updatedAt = Math.max(getNextUpdatedAt(cached), getNextUpdatedAt(queued));
    return { collection, document: { ...document, updatedAt } };
  });
}

/** Creates or replaces `record`. Its `updatedAt` is set here, later than every version known to this phone. */
export function saveRecord<Name extends QueuedCollection>(
  collection: Name,
  record: LogRecords[Name],
): AppThunk {
  return enqueueDocument(collection, record);
}

export function deleteRecord<Name extends QueuedCollection>(
  collection: Name,
  record: LogRecords[Name],
): AppThunk {
  return enqueueDocument(collection, createTombstone(record));
}

export function saveSetting(setting: NotificationSetting, isEnabled: boolean): AppThunk {
  return enqueueWrite((state) => ({ collection: 'users', userId: selectUserId(state), setting, isEnabled }));
}

export function retryRejectedEntry(entry: QueueEntry): AppThunk {
  return async (dispatch) => {
    await dispatch(setEntryRejected(entry, false));
    void dispatch(runSyncTask(flushWriteQueue()));
  };
}
