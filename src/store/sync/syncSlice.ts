import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getWriteKey, type QueueEntry } from '../../lib/sync/queueEntry';
import { deleteSkaterEntries, skaterPurged } from '../skaterPurged';

interface SyncState {
  /** Unsent writes by `getWriteKey`. */
  queue: Record<string, QueueEntry>;
  /** NetInfo's view. */
  isConnected: boolean;
  /** False while requests fail, as on Wi-Fi without internet. */
  isServerReachable: boolean;
  /** Consecutive failed sync attempts. */
  failureCount: number;
  /** A coach's queued drills that were purged unsent and not yet acknowledged by the coach. */
  purgedDrillCount: number;
}

const initialState: SyncState = {
  queue: {},
  isConnected: true,
  isServerReachable: true,
  failureCount: 0,
  purgedDrillCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    queueLoaded(state, { payload }: PayloadAction<Record<string, QueueEntry>>) {
      state.queue = payload;
    },
    entryStored(state, { payload }: PayloadAction<QueueEntry>) {
      state.queue[getWriteKey(payload.write)] = payload;
    },
    entryRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state.queue[key];
    },
    connectionChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isConnected = isConnected;
      state.isServerReachable = true;
    },
    syncSucceeded(state) {
      state.isServerReachable = true;
      state.failureCount = 0;
    },
    syncFailed(state, { payload }: PayloadAction<{ isServerReachable: boolean }>) {
      state.isServerReachable = payload.isServerReachable;
      state.failureCount += 1;
    },
    purgedDrillsAcknowledged(state) {
      state.purgedDrillCount = 0;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(skaterPurged, (state, { payload }) => {
      // Drills are the only writes that a coach queues for a skater.
      state.purgedDrillCount += deleteSkaterEntries(state.queue, payload.skaterId);
    }),
});

export const {
  queueLoaded,
  entryStored,
  entryRemoved,
  connectionChanged,
  syncSucceeded,
  syncFailed,
  purgedDrillsAcknowledged,
} = syncSlice.actions;
