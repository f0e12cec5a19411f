import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AuthUser } from '../lib/firebase/auth';
import type { Services } from '../lib/services';
import { type AccountSession, createAccountSession } from '../lib/sync/accountSession';
import { accountSlice } from './account/accountSlice';
import { coachSlice } from './coach/coachSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { linksSlice } from './links/linksSlice';
import { logsSlice } from './logs/logsSlice';
import { syncSlice } from './sync/syncSlice';

const rootReducer = combineReducers({
  account: accountSlice.reducer,
  coach: coachSlice.reducer,
  drafts: draftsSlice.reducer,
  links: linksSlice.reducer,
  logs: logsSlice.reducer,
  sync: syncSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AccountSession, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, AccountSession, UnknownAction>;
export type AccountStore = Store<RootState> & { dispatch: AppDispatch };

/** Each sign-in gets its own store, so a response that arrives after sign-out cannot reach the next account. */
export function createAccountStore(services: Services, user: AuthUser): AccountStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { account: { ...accountSlice.getInitialState(), user } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: createAccountSession(services, user) },
        // Both checks traverse the whole log on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
