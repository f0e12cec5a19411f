import type { Profile } from '@edgemark/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthUser } from '../../lib/firebase/auth';

interface AccountState {
  user: AuthUser;
  status: 'loading' | 'failed' | 'needsProfile' | 'ready';
  profile: Profile | null;
}

const initialState: AccountState = { user: { id: '', email: '' }, status: 'loading', profile: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountLoadStarted(state) {
      state.status = 'loading';
    },
    accountLoadFailed(state) {
      state.status = 'failed';
    },
    profileNotFound(state) {
      state.status = 'needsProfile';
    },
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      state.status = 'ready';
      state.profile = payload;
    },
  },
});

export const { accountLoadStarted, accountLoadFailed, profileNotFound, profileReceived } =
  accountSlice.actions;
