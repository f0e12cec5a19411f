import type { NotificationSetting, Profile } from '@edgemark/domain';

import { getSettingKey } from '../../lib/sync/queueEntry';
import type { RootState } from '../createAccountStore';

export function selectUserId(state: RootState): string {
  return state.account.user.id;
}

/** For code that runs only after the account has loaded. */
export function selectProfile(state: RootState): Profile {
  const { profile, status } = state.account;
  if (!profile) throw new Error(`account.profile is null while account.status is ${status}`);
  return profile;
}

/** Returns the queued value of `setting` if there is one, otherwise the profile's. */
export function selectSetting(state: RootState, setting: NotificationSetting): boolean {
  const write = state.sync.queue[getSettingKey(selectUserId(state), setting)]?.write;
  return write?.collection === 'users' ? write.isEnabled : selectProfile(state)[setting];
}
