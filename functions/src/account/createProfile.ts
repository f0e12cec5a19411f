import { buildProfile, createProfileRequestSchema, profileSchema } from '@edgemark/domain';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/defineCallable';
import { getProfileRef, getUsernameRef } from '../common/references';
import { hasAuthRecord } from './hasAuthRecord';

/** Creates the caller's profile. A repeated call returns the existing profile, so a role never changes. */
export const createProfile = defineCallable(createProfileRequestSchema, async (request, { uid }) => {
  if (!(await hasAuthRecord(uid)))
    throw new HttpsError('permission-denied', `Auth record ${uid} does not exist`);

  return firestore.runTransaction(async (transaction) => {
    const existingProfile = await transaction.get(getProfileRef(uid));
    if (existingProfile.exists) return profileSchema.parse(existingProfile.data());

    const reservation = await transaction.get(getUsernameRef(request.username));
    if (reservation.exists) {
      throw new HttpsError('already-exists', `username ${request.username} is reserved`, {
        reason: 'username-taken',
      });
    }

    const profile = buildProfile(uid, request);
    transaction.create(reservation.ref, { userId: uid });
    transaction.create(existingProfile.ref, profile);
    return profile;
  });
});
