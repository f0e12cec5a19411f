import { type Profile, profileSchema, type Role } from '@edgemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getLinkRef, getProfileRef } from './references';

/** Returns the profile of `userId`. Throws permission-denied if it is missing or its role is not `role`. */
export async function requireProfile(
  transaction: Transaction,
  userId: string,
  role?: Role,
): Promise<Profile> {
  const snapshot = await transaction.get(getProfileRef(userId));
  if (!snapshot.exists) throw new HttpsError('permission-denied', `users/${userId} does not exist`);

  const profile = profileSchema.parse(snapshot.data());
  if (role !== undefined && profile.role !== role) {
    throw new HttpsError('permission-denied', `role must be ${role}, received ${profile.role}`);
  }
  return profile;
}

/** Reads the link inside `transaction`, so that a concurrent removeLink aborts the caller's write. */
export async function assertActiveLink(
  transaction: Transaction,
  coachId: string,
  skaterId: string,
): Promise<void> {
  const snapshot = await transaction.get(getLinkRef(coachId, skaterId));
  if (snapshot.get('status') !== 'active') {
    throw new HttpsError('permission-denied', `${snapshot.ref.path} is not active`, {
      reason: 'link-inactive',
    });
  }
}
