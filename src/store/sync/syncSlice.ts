import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getWriteKey, type QueueEntry } from '../../lib/sync/queueEntry';
import { deleteSkaterEntries, skaterPurged } from '../skaterPurged';

const BACKOFF_RESET_MS = 120_000;

interface SyncState {
  /** Unsent writes by `getWriteKey`. */
  queue: Record<string, QueueEntry>;
  /** NetInfo's view. */
  isConnected: boolean;
  /** False while requests fail, as on Wi-Fi without internet. */
  isServerReachable: boolean;
  /** True from a failed sync task until the next complete sync. */
  hasFailed: boolean;
  /** Sets the backoff. Only time resets it, so a request that keeps failing between successful ones slows down too. */
  failureCount: number;
  lastFailedAt: number;
  /** A coach's queued drills that were purged unsent and not yet acknowledged by the coach. */
  purgedDrillCount: number;
}

const initialState: SyncState = {
  queue: {},
  isConnected: true,
  isServerReachable: true,
  hasFailed: false,
  failureCount: 0,
  lastFailedAt: 0,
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
      state.hasFailed = false;
    },
    syncFailed(state, { payload }: PayloadAction<{ isServerReachable: boolean; failedAt: number }>) {
      const isRepeated = Math.abs(payload.failedAt - state.lastFailedAt) < BACKOFF_RESET_MS;
      state.isServerReachable = payload.isServerReachable;
      state.hasFailed = true;
      state.failureCount = isRepeated ? state.failureCount + 1 : 1;
      state.lastFailedAt = payload.failedAt;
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
