import { toSearchKey } from '../common/names';
import type { CreateProfileRequest, Profile } from '../schemas/profile';

export function buildProfile(userId: string, request: CreateProfileRequest): Profile {
  return {
    ...request,
    id: userId,
    searchName: toSearchKey(request.displayName),
    notifyScores: true,
    notifyUpdates: true,
    createdAt: Date.now(),
  };
}
