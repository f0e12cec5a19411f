import { getWriteKey, type QueuedWrite, type QueueEntry, queueEntrySchema } from '../../lib/sync/queueEntry';
import type { AppThunk, RootState } from '../createAccountStore';
import { selectQueueEntries } from './syncSelectors';
import { entryRemoved, entryStored, queueLoaded } from './syncSlice';

export function loadQueue(): AppThunk {
  return (dispatch, _getState, session) =>
    session.withStorage(async (storage) => {
      const { values } = await storage.readRows('queue/', queueEntrySchema);
      dispatch(queueLoaded(values));
    });
}

/** Persists a write at the end of the queue. `createWrite` runs under the storage lock, on the current state. */
export function appendEntry(createWrite: (state: RootState) => QueuedWrite): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      const sequence = (selectQueueEntries(getState()).at(-1)?.sequence ?? 0) + 1;
      const entry = queueEntrySchema.parse({ sequence, isRejected: false, write: createWrite(getState()) });
      await storage.writeRows([[`queue/${getWriteKey(entry.write)}`, entry]]);
      dispatch(entryStored(entry));
    });
}

/** Returns false if `entry` was removed, or replaced by an edit made during its upload. */
function selectIsCurrent(state: RootState, entry: QueueEntry): boolean {
  return state.sync.queue[getWriteKey(entry.write)] === entry;
}

export function setEntryRejected(entry: QueueEntry, isRejected: boolean): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      if (!selectIsCurrent(getState(), entry)) return;
      const updatedEntry = { ...entry, isRejected };
      await storage.writeRows([[`queue/${getWriteKey(entry.write)}`, updatedEntry]]);
      dispatch(entryStored(updatedEntry));
    });
}

export function removeEntry(entry: QueueEntry): AppThunk {
  return (dispatch, getState, session) =>
    session.withStorage(async (storage) => {
      if (!selectIsCurrent(getState(), entry)) return;
      const key = getWriteKey(entry.write);
      await storage.removeRow(`queue/${key}`);
      dispatch(entryRemoved(key));
    });
}
