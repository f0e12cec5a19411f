import type { CreateProfileRequest, Profile } from '@edgemark/domain';

import type { AppThunk } from '../createAccountStore';
import { runOnline } from '../sync/runOnline';
import { profileNotFound, profileReceived } from './accountSlice';

export const PROFILE_KEY = 'cache/profile';

export function cacheProfile(profile: Profile): AppThunk {
  return (dispatch, _getState, session) =>
    session.withStorage(async (storage) => {
      await storage.writeRows([[PROFILE_KEY, profile]]);
      dispatch(profileReceived(profile));
    });
}

export function refreshProfile(): AppThunk {
  return (dispatch, _getState, session) =>
    // The queue's lock keeps this read from overwriting a setting that is uploaded while it is in flight.
    session.runExclusive('queue', async () => {
      const profile = await session.services.users.fetchProfile(session.user.id);
      if (profile) await dispatch(cacheProfile(profile));
      else dispatch(profileNotFound());
    });
}

export function createProfile(request: CreateProfileRequest): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(cacheProfile(await services.users.createProfile(request)));
  };
}

export function updateDisplayName(displayName: string): AppThunk {
  return async (dispatch) => {
    const profile = await dispatch(runOnline(({ users }) => users.updateProfile({ displayName })));
    await dispatch(cacheProfile(profile));
  };
}
