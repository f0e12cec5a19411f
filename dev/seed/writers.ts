import {
  buildLink,
  buildProfile,
  type CoachLink,
  type CreateProfileRequest,
  type LinkStatus,
  LOG_COLLECTIONS,
  type Profile,
} from '@edgemark/domain';

import { adminAuth, adminFirestore } from '../emulators/admin';
import { getTestEmail, TEST_PASSWORD } from '../testLogins';
import type { GeneratedLog } from './generateLog';

export async function seedAccount(request: CreateProfileRequest): Promise<Profile> {
  const { uid } = await adminAuth.createUser({
    email: getTestEmail(request.username),
    password: TEST_PASSWORD,
  });
  const profile = buildProfile(uid, request);
  await adminFirestore
    .batch()
    .set(adminFirestore.doc(`users/${uid}`), profile)
    .set(adminFirestore.doc(`usernames/${request.username}`), { userId: uid })
    .commit();
  return profile;
}

export async function seedLink(
  coach: Profile,
  skater: Profile,
  status: LinkStatus,
  changedAt = Date.now(),
): Promise<CoachLink> {
  const link = { ...buildLink(coach, skater, changedAt), status };
  await adminFirestore.doc(`coachLinks/${link.id}`).set(link);
  return link;
}

/** Writes each record as if it had been synced when it was last updated. */
export async function seedLog(log: Partial<GeneratedLog>): Promise<void> {
  const writer = adminFirestore.bulkWriter({ throttling: false });
  const writes = LOG_COLLECTIONS.flatMap((collection) =>
    (log[collection] ?? []).map((record) =>
      writer.set(adminFirestore.doc(`users/${record.skaterId}/${collection}/${record.id}`), {
        ...record,
        syncedAt: new Date(record.updatedAt),
      }),
    ),
  );
  await Promise.all([...writes, writer.close()]);
}
