import { createClient, signInClient } from '../../../dev/emulators/signInClient';
import { getTestEmail, TEST_PASSWORD } from '../../../dev/testLogins';
import { createUniqueName, readDocument, seedPair, seedSkater } from '../../support/accounts';

async function createNewUser() {
  const client = createClient();
  await client.auth.createAccount(getTestEmail(createUniqueName('new')), TEST_PASSWORD);
  return client;
}

const createRequest = (overrides) => ({
  role: 'skater',
  username: createUniqueName('mia'),
  displayName: 'Mia Lund',
  ...overrides,
});

describe('createProfile', () => {
  it('stores the normalised username and display name', async () => {
    const username = createUniqueName('mia');
    const { id } = await (
      await createNewUser()
    ).users.createProfile(
      createRequest({ username: ` @${username.toUpperCase()}`, displayName: ' Mia   Lund ' }),
    );
    expect(await readDocument(`users/${id}`)).toMatchObject({
      username,
      displayName: 'Mia Lund',
      notifyScores: true,
      notifyUpdates: true,
    });
  });

  it('accepts a username that Firestore reserves as a document id', async () => {
    const username = `__${createUniqueName('mia')}__`;
    await expect(
      (await createNewUser()).users.createProfile(createRequest({ username })),
    ).resolves.toMatchObject({ username });
  });

  it.each([
    { username: 'ab' },
    { username: 'mia lund' },
    { displayName: ' ' },
    { displayName: 'x'.repeat(41) },
    { role: 'admin' },
  ])('rejects %j', async (overrides) => {
    await expect((await createNewUser()).users.createProfile(createRequest(overrides))).rejects.toMatchObject(
      { kind: 'rejected' },
    );
  });

  it('gives a username to only one of two concurrent callers', async () => {
    const request = createRequest();
    const clients = [await createNewUser(), await createNewUser()];
    const outcomes = await Promise.allSettled(clients.map(({ users }) => users.createProfile(request)));
    expect(outcomes.map((outcome) => outcome.reason?.reason ?? 'created').sort()).toEqual([
      'created',
      'username-taken',
    ]);
  });

  it('does not change the role of an existing profile', async () => {
    const { users } = await signInClient(await seedSkater());
    await expect(users.createProfile(createRequest({ role: 'coach' }))).resolves.toMatchObject({
      role: 'skater',
    });
  });
});

describe('updateProfile', () => {
  it('updates displayName and searchName', async () => {
    const skater = await seedSkater();
    await (await signInClient(skater)).users.updateProfile({ displayName: 'Mía Berg', role: 'coach' });
    expect(await readDocument(`users/${skater.id}`)).toEqual({
      ...skater,
      displayName: 'Mía Berg',
      searchName: 'mia berg',
    });
  });

  it.each([
    ['skater', 'active', 'New Name'],
    ['coach', 'pending', 'New Name'],
    ['skater', 'removed', 'Mia Lund'],
  ])('leaves the name of a %s on a link in status %s as %s', async (role, status, expectedName) => {
    const pair = await seedPair(status);
    await (await signInClient(pair[role])).users.updateProfile({ displayName: 'New Name' });
    expect((await readDocument(`coachLinks/${pair.coach.id}_${pair.skater.id}`))[`${role}Name`]).toBe(
      expectedName,
    );
  });
});
