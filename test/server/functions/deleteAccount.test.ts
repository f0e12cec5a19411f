import { adminAuth, adminFirestore } from '../../../dev/emulators/admin';
import { signInClient } from '../../../dev/emulators/signInClient';
import { seedLog } from '../../../dev/seed/writers';
import { readCollection, seedPair } from '../../support/accounts';
import {
  createTestDrill,
  createTestProgram,
  createTestRunThrough,
  createTestScore,
} from '../../support/records';

const COLLECTION_IDS = [
  'users',
  'usernames',
  'coachLinks',
  'programs',
  'runThroughs',
  'drills',
  'scores',
  'blockedCoaches',
  'deviceTokens',
  'messages',
  'rateLimits',
];

let pair;

beforeEach(async () => {
  pair = await seedPair();
  const { coach, skater } = pair;
  const skaterId = skater.id;
  await seedLog({
    programs: [createTestProgram({ skaterId })],
    runThroughs: [createTestRunThrough({ skaterId })],
    drills: [createTestDrill({ skaterId, runById: coach.id, runByName: coach.displayName })],
    scores: [createTestScore({ skaterId, coach, note: 'Good speed' })],
  });
  await adminFirestore
    .doc(`users/${skaterId}/blockedCoaches/${coach.id}`)
    .set({ coachId: coach.id, coachUsername: coach.username });
  for (const { id } of [coach, skater]) {
    await adminFirestore.doc(`users/${id}/deviceTokens/detached/messages/message`).set({ userId: id });
    await adminFirestore.doc(`users/${id}/rateLimits/search`).set({ requestTimes: [] });
  }
});

async function findReferences({ id, username }) {
  const snapshots = await Promise.all(
    COLLECTION_IDS.map((collectionId) => adminFirestore.collectionGroup(collectionId).get()),
  );
  const pattern = new RegExp(`${id}|${username}`);
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => pattern.test(snapshot.ref.path + JSON.stringify(snapshot.data())))
    .map(({ ref }) => ref.path);
}

async function deleteAccount(account) {
  const client = await signInClient(account);
  await client.users.deleteAccount();
  return client;
}

describe('deleteAccount', () => {
  it.each(['skater', 'coach'])("leaves no document with a %s's id or username", async (role) => {
    await deleteAccount(pair[role]);
    expect(await findReferences(pair[role])).toEqual([]);
  });

  it('deletes the Auth record', async () => {
    await deleteAccount(pair.skater);
    await expect(adminAuth.getUser(pair.skater.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it("keeps a coach's score without the coach's name or note", async () => {
    await deleteAccount(pair.coach);
    const [{ total, coachId, coachName, note }] = await readCollection(pair.skater, 'scores');
    expect({ total, coachId, coachName, note }).toEqual({
      total: 27.03,
      coachId: null,
      coachName: null,
      note: undefined,
    });
  });

  it("keeps a coach's drill without the coach's name", async () => {
    await deleteAccount(pair.coach);
    expect(await readCollection(pair.skater, 'drills')).toMatchObject([
      { code: '2A', runById: null, runByName: null },
    ]);
  });

  it('completes a deletion that was interrupted after the profile was removed', async () => {
    await adminFirestore.doc(`users/${pair.skater.id}`).delete();
    await adminFirestore.doc(`usernames/${pair.skater.username}`).delete();
    await deleteAccount(pair.skater);
    expect(await findReferences(pair.skater)).toEqual([]);
  });

  it('succeeds when it is repeated', async () => {
    const { users } = await deleteAccount(pair.skater);
    await expect(users.deleteAccount()).resolves.toBeUndefined();
  });
});

describe("a deleted user's ID token", () => {
  it('cannot write a record', async () => {
    const { log } = await deleteAccount(pair.skater);
    await expect(
      log.writeDocument('programs', createTestProgram({ skaterId: pair.skater.id })),
    ).rejects.toMatchObject({ kind: 'denied' });
  });

  it('cannot recreate the profile', async () => {
    const { users } = await deleteAccount(pair.skater);
    await expect(users.createProfile(pair.skater)).rejects.toMatchObject({ kind: 'denied' });
  });
});
