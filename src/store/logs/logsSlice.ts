import type { LogCollection, LogDocument } from '@edgemark/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CachedCollection, CachedLog } from '../../lib/sync/logCache';
import type { PullCursor } from '../../lib/sync/pullCursor';
import { skaterPurged } from '../skaterPurged';

interface LoadedLog extends CachedLog {
  /** Differs after a purge and a new load, which invalidates a pull that was in flight. */
  loadId: string;
}

/** The logs in memory, by skater id. */
type LogsState = Record<string, LoadedLog>;

export interface CollectionTarget {
  skaterId: string;
  collection: LogCollection;
}

const initialState: LogsState = {};

export const logsSlice = createSlice({
  name: 'logs',
  initialState,
  reducers: {
    logLoaded(state, { payload }: PayloadAction<{ skaterId: string; log: LoadedLog }>) {
      // Immer does not traverse a frozen object, so this avoids a deep freeze of the whole history.
      state[payload.skaterId] = Object.freeze(payload.log);
    },
    documentsCached(state, { payload }: PayloadAction<CollectionTarget & { documents: LogDocument[] }>) {
      const cached: CachedCollection | undefined = state[payload.skaterId]?.[payload.collection];
      if (!cached) return;
      for (const document of payload.documents) cached.documents[document.id] = document;
    },
    cursorAdvanced(state, { payload }: PayloadAction<CollectionTarget & { cursor: PullCursor }>) {
      const cached = state[payload.skaterId]?.[payload.collection];
      if (cached) cached.cursor = payload.cursor;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(skaterPurged, (state, { payload }) => {
      delete state[payload.skaterId];
    }),
});

export const { logLoaded, documentsCached, cursorAdvanced } = logsSlice.actions;
