import { LINK_STATUSES } from '@edgemark/domain';

import { adminFirestore } from '../../../dev/emulators/admin';
import { signInClient } from '../../../dev/emulators/signInClient';
import { createUniqueName, readDocument, seedCoach, seedPair, seedSkater } from '../../support/accounts';

const STATES = ['none', ...LINK_STATUSES];

/** The resulting status for each starting state. A state that is not listed must be refused. */
const EXPECTED_TRANSITIONS = [
  [
    'coach',
    'invite',
    { none: 'pending', pending: 'pending', declined: 'pending', withdrawn: 'pending', removed: 'pending' },
  ],
  ['coach', 'withdraw', { pending: 'withdrawn', withdrawn: 'withdrawn' }],
  ['skater', 'accept', { pending: 'active', active: 'active' }],
  ['skater', 'decline', { pending: 'declined', declined: 'declined' }],
  ['coach', 'remove', { active: 'removed', removed: 'removed' }],
  ['skater', 'remove', { active: 'removed', removed: 'removed' }],
];

const applyAction = async (account, action, key) =>
  (await signInClient(account)).links.applyAction(action, key);
const searchSkaters = async (account, query) => (await signInClient(account)).links.searchSkaters(query);
const readStatus = async ({ coachId, skaterId }) =>
  (await readDocument(`coachLinks/${coachId}_${skaterId}`))?.status ?? 'none';

async function blockCoach({ coach, skater }) {
  const { blockedCoaches } = await signInClient(skater);
  await blockedCoaches.blockCoach(skater.id, {
    coachId: coach.id,
    coachName: coach.displayName,
    coachUsername: coach.username,
    createdAt: 1,
  });
}

function seedRequestTimes(coach, limitName, requestCount, ageMinutes) {
  return adminFirestore
    .doc(`users/${coach.id}/rateLimits/${limitName}`)
    .set({ requestTimes: Array(requestCount).fill(Date.now() - ageMinutes * 60_000) });
}

describe.each(EXPECTED_TRANSITIONS)('a %s with action %s', (role, action, statusesByState) => {
  it.each(STATES)('gets the listed result in state %s', async (state) => {
    const pair = await seedPair(state);
    const [outcome] = await Promise.allSettled([applyAction(pair[role], action, pair.key)]);
    const expected =
      state in statusesByState
        ? { status: statusesByState[state] }
        : { status: state, reason: 'link-changed' };
    expect({ status: await readStatus(pair.key), reason: outcome.reason?.reason }).toEqual(expected);
  });
});

describe('link actions', () => {
  it.each([
    ['skater', 'invite'],
    ['skater', 'withdraw'],
    ['coach', 'accept'],
    ['coach', 'decline'],
  ])('deny a %s the action %s', async (role, action) => {
    const pair = await seedPair('pending');
    await expect(applyAction(pair[role], action, pair.key)).rejects.toMatchObject({ kind: 'denied' });
  });

  it('deny remove to a third party', async () => {
    await expect(applyAction(await seedCoach(), 'remove', (await seedPair()).key)).rejects.toMatchObject({
      kind: 'denied',
    });
  });

  it('let a second coach invite a linked skater', async () => {
    const [{ skater }, coach] = [await seedPair(), await seedCoach()];
    await expect(applyAction(coach, 'invite', { skaterId: skater.id })).resolves.toMatchObject({
      status: 'pending',
    });
  });

  it.each([1, 2, 3])('apply exactly one of a concurrent accept and withdraw, in race %i', async () => {
    const { coach, skater, key } = await seedPair('pending');
    const [coachClient, skaterClient] = await Promise.all([coach, skater].map(signInClient));
    const outcomes = await Promise.allSettled([
      skaterClient.links.applyAction('accept', key),
      coachClient.links.applyAction('withdraw', key),
    ]);
    expect(outcomes.flatMap(({ value }) => value?.status ?? [])).toEqual([await readStatus(key)]);
  });
});

describe('inviteSkater', () => {
  it('answers a blocked coach with skater-not-found', async () => {
    const pair = await seedPair('declined');
    await blockCoach(pair);
    await expect(applyAction(pair.coach, 'invite', pair.key)).rejects.toMatchObject({
      reason: 'skater-not-found',
    });
  });

  it("answers a coach's id with skater-not-found", async () => {
    await expect(
      applyAction(await seedCoach(), 'invite', { skaterId: (await seedCoach()).id }),
    ).rejects.toMatchObject({ reason: 'skater-not-found' });
  });

  it('rejects invitation 101 within a day', async () => {
    const { coach, key } = await seedPair('none');
    await seedRequestTimes(coach, 'invitation', 99, 23 * 60);
    await applyAction(coach, 'invite', key);
    await expect(applyAction(coach, 'invite', { skaterId: (await seedSkater()).id })).rejects.toMatchObject({
      reason: 'invitation-limit',
    });
  });
});

describe('searchSkaters', () => {
  let surname, coach, skater;

  beforeEach(async () => {
    surname = createUniqueName('Lund');
    [coach, skater] = await Promise.all([seedCoach(`Léa ${surname}`), seedSkater(`Léa ${surname}`)]);
  });

  it('returns only id, displayName and username for an exact username', async () => {
    expect(await searchSkaters(coach, ` @${skater.username.toUpperCase()}`)).toEqual([
      { id: skater.id, displayName: skater.displayName, username: skater.username },
    ]);
  });

  it('returns every skater and no coach for a full name, ignoring case, accents and spaces', async () => {
    const namesake = await seedSkater(`Lea ${surname}`);
    const results = await searchSkaters(coach, ` LEA   ${surname} `);
    expect(results.map(({ id }) => id).sort()).toEqual([skater.id, namesake.id].sort());
  });

  it.each(['username', 'displayName'])('returns nothing for a prefix of %s', async (field) => {
    expect(await searchSkaters(coach, skater[field].slice(0, -1))).toEqual([]);
  });

  it('omits a skater who blocked the coach', async () => {
    await blockCoach({ coach, skater });
    expect(await searchSkaters(coach, skater.username)).toEqual([]);
  });

  it('denies a skater', async () => {
    await expect(searchSkaters(skater, skater.username)).rejects.toMatchObject({ kind: 'denied' });
  });

  it('rejects search 301 within an hour', async () => {
    await seedRequestTimes(coach, 'search', 299, 59);
    await searchSkaters(coach, 'anyone');
    await expect(searchSkaters(coach, 'anyone')).rejects.toMatchObject({ reason: 'search-limit' });
  });

  it('does not count searches older than an hour', async () => {
    await seedRequestTimes(coach, 'search', 300, 61);
    expect(await searchSkaters(coach, skater.username)).toHaveLength(1);
  });
});
