import {
  type CreateProfileRequest,
  DELETION_TIMEOUT_SECONDS,
  type NotificationSetting,
  type Profile,
  profileSchema,
} from '@edgemark/domain';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';

import type { FirebaseClients } from './clients';
import { awaitResponse, callFunction } from './requests';

export interface UserService {
  /** Resolves to null if the user has no profile. */
  fetchProfile(userId: string): Promise<Profile | null>;
  createProfile(request: CreateProfileRequest): Promise<Profile>;
  updateProfile(request: Pick<Profile, 'displayName'>): Promise<Profile>;
  deleteAccount(): Promise<void>;
  writeSetting(userId: string, setting: NotificationSetting, isEnabled: boolean): Promise<void>;
}

export function createUserService({ firestore, functions }: FirebaseClients): UserService {
  return {
    async fetchProfile(userId) {
      const snapshot = await awaitResponse(getDoc(doc(firestore, 'users', userId)));
      return snapshot.exists() ? profileSchema.parse(snapshot.data()) : null;
    },
    createProfile: async (request) =>
      profileSchema.parse(await callFunction(functions, 'createProfile', request)),
    updateProfile: async (request) =>
      profileSchema.parse(await callFunction(functions, 'updateProfile', request)),
    async deleteAccount() {
      await callFunction(functions, 'deleteAccount', {}, DELETION_TIMEOUT_SECONDS * 1_000);
    },
    writeSetting: (userId, setting, isEnabled) =>
      awaitResponse(updateDoc(doc(firestore, 'users', userId), { [setting]: isEnabled })),
  };
}
