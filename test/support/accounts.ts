import { randomBytes } from 'node:crypto';

import { adminFirestore } from '../../dev/emulators/admin';
import { seedAccount, seedLink } from '../../dev/seed/writers';

/** Tests share one emulator and never clear it, so each uses its own accounts. */
export function createUniqueName(prefix) {
  return `${prefix}_${randomBytes(4).toString('hex')}`;
}

export function seedSkater(displayName = 'Mia Lund') {
  return seedAccount({ role: 'skater', username: createUniqueName('mia'), displayName });
}

export function seedCoach(displayName = 'Elena Rossi') {
  return seedAccount({ role: 'coach', username: createUniqueName('coach'), displayName });
}

export async function seedPair(status = 'active') {
  const [coach, skater] = await Promise.all([seedCoach(), seedSkater()]);
  if (status !== 'none') await seedLink(coach, skater, status);
  return { coach, skater, key: { coachId: coach.id, skaterId: skater.id } };
}

export async function readCollection(user, collection) {
  const { docs } = await adminFirestore.collection(`users/${user.id}/${collection}`).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function readDocument(path) {
  return (await adminFirestore.doc(path).get()).data();
}
