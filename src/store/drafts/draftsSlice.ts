import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deleteSkaterEntries, skaterPurged } from '../skaterPurged';

interface DraftsState {
  /** By `formatDraftKey`. */
  values: Record<string, unknown>;
  /** True if the latest draft change exists only in memory. */
  hasWriteFailed: boolean;
}

const initialState: DraftsState = { values: {}, hasWriteFailed: false };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded(state, { payload }: PayloadAction<Record<string, unknown>>) {
      state.values = payload;
    },
    draftChanged(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.values[payload.key] = payload.value;
    },
    draftDeleted(state, { payload: key }: PayloadAction<string>) {
      delete state.values[key];
    },
    draftWriteSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(skaterPurged, (state, { payload }) => {
      deleteSkaterEntries(state.values, payload.skaterId);
    }),
});

export const { draftsLoaded, draftChanged, draftDeleted, draftWriteSettled } = draftsSlice.actions;
