import { coachLinkSchema } from '@edgemark/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { skaterPurged } from '../skaterPurged';

export const LINKS_KEY = 'cache/links';

/** `confirmedAt` is when, by this phone's clock, the server last returned the link. */
export const confirmedLinkSchema = coachLinkSchema.extend({ confirmedAt: z.number() });
export type ConfirmedLink = z.infer<typeof confirmedLinkSchema>;

interface LinksState {
  /** The account's pending and active links; undefined until they have been read once. */
  openLinks: ConfirmedLink[] | undefined;
}

const initialState: LinksState = { openLinks: undefined };

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linksReplaced(state, { payload }: PayloadAction<ConfirmedLink[]>) {
      state.openLinks = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(skaterPurged, (state, { payload }) => {
      state.openLinks = state.openLinks?.filter(
        (link) => link.skaterId !== payload.skaterId || link.status !== 'active',
      );
    }),
});

export const { linksReplaced } = linksSlice.actions;
