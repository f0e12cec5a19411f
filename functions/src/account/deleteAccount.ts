import { DELETION_TIMEOUT_SECONDS } from '@edgemark/domain';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { auth, firestore } from '../common/admin';
import { type Caller, defineCallable } from '../common/defineCallable';
import { getProfileRef, getUsernameRef } from '../common/references';
import { eraseReferences } from './eraseReferences';
import { hasAuthRecord } from './hasAuthRecord';

const MAX_SIGN_IN_AGE_SECONDS = 300;

function assertRecentSignIn({ token }: Caller): void {
  const ageSeconds = Math.round(Date.now() / 1_000 - token.auth_time);
  if (ageSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw new HttpsError(
      'failed-precondition',
      `auth_time must be at most ${MAX_SIGN_IN_AGE_SECONDS} s old, received ${ageSeconds} s`,
    );
  }
}

async function eraseUserData(userId: string): Promise<void> {
  const collections = await getProfileRef(userId).listCollections();
  await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
  await eraseReferences(userId);
}

function deleteProfile(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(getProfileRef(userId));
    if (!profile.exists) return;
    transaction.delete(getUsernameRef(profile.get('username')));
    transaction.delete(profile.ref);
  });
}

/** Every step is idempotent and the Auth record goes last, so an interrupted call can be repeated. */
export const deleteAccount = defineCallable(
  z.strictObject({}),
  async (_request, caller) => {
    assertRecentSignIn(caller);
    await eraseUserData(caller.uid);
    await deleteProfile(caller.uid);
    // Writes are refused only once the profile is gone. This pass removes those that arrived before that.
    await eraseUserData(caller.uid);
    if (await hasAuthRecord(caller.uid)) await auth.deleteUser(caller.uid);
  },
  { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
);
