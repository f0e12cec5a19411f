import { skaterSummarySchema } from '@edgemark/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { skaterPurged } from '../skaterPurged';

export const cachedSummarySchema = skaterSummarySchema.extend({ fetchedAt: z.number() });
export type CachedSummary = z.infer<typeof cachedSummarySchema>;

/** Both maps are keyed by skater id. */
interface CoachState {
  summaries: Record<string, CachedSummary>;
  /** The `receivedAt` of the newest entry that the coach has seen on this phone. */
  seenUntil: Record<string, number>;
}

const initialState: CoachState = { summaries: {}, seenUntil: {} };

export const coachSlice = createSlice({
  name: 'coach',
  initialState,
  reducers: {
    summaryCached(state, { payload }: PayloadAction<{ skaterId: string; summary: CachedSummary }>) {
      state.summaries[payload.skaterId] = payload.summary;
    },
    entriesSeen(state, { payload }: PayloadAction<{ skaterId: string; seenUntil: number }>) {
      state.seenUntil[payload.skaterId] = payload.seenUntil;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(skaterPurged, (state, { payload }) => {
      delete state.summaries[payload.skaterId];
      delete state.seenUntil[payload.skaterId];
    }),
});

export const { summaryCached, entriesSeen } = coachSlice.actions;
