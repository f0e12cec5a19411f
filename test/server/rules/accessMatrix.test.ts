import { LINK_STATUSES } from '@edgemark/domain';

import {
  COACH,
  createTestDrill,
  createTestLink,
  createTestProgram,
  createTestRunThrough,
  createTestScore,
  SKATER,
} from '../../support/records';
import { addSyncedAt, createRulesEnvironment, isAllowed, seedDocuments } from './environment';

const USER_PATH = `users/${SKATER.id}`;
const LINK_PATH = `coachLinks/${COACH.id}_${SKATER.id}`;

const ACTORS = [
  { name: 'owner', userId: SKATER.id, linkStatus: 'active' },
  { name: 'another skater', userId: 'skater-2', linkStatus: 'active' },
  { name: 'signed out', linkStatus: 'active' },
  { name: 'unlinked coach', userId: 'coach-2', linkStatus: 'active' },
  ...LINK_STATUSES.map((linkStatus) => ({ name: `${linkStatus} coach`, userId: COACH.id, linkStatus })),
];

const LOG_ACCESS = { owner: 'get list create update', 'active coach': 'get list' };
const OWNER_ACCESS = { owner: 'get list create update delete' };
const LINK_ACCESS = Object.fromEntries(
  ['owner', ...LINK_STATUSES.map((status) => `${status} coach`)].map((name) => [name, 'get list']),
);

/** `access` lists the allowed operations by actor. Every other operation and actor must be denied. */
const TARGETS = [
  { path: USER_PATH, data: SKATER, access: { owner: 'get update' } },
  { path: 'usernames/mia_lund', data: { userId: SKATER.id }, access: {} },
  {
    path: `${USER_PATH}/programs/record`,
    data: addSyncedAt(createTestProgram({ id: 'record' })),
    access: LOG_ACCESS,
  },
  {
    path: `${USER_PATH}/runThroughs/record`,
    data: addSyncedAt(createTestRunThrough({ id: 'record' })),
    access: LOG_ACCESS,
  },
  {
    path: `${USER_PATH}/drills/record`,
    data: addSyncedAt(createTestDrill({ id: 'record' })),
    access: LOG_ACCESS,
  },
  {
    path: `${USER_PATH}/scores/record`,
    data: addSyncedAt(createTestScore({ id: 'record' })),
    access: { ...LOG_ACCESS, owner: 'get list' },
  },
  {
    path: `${USER_PATH}/blockedCoaches/${COACH.id}`,
    data: { coachId: COACH.id, coachName: 'Elena', coachUsername: 'elena', createdAt: 1 },
    access: OWNER_ACCESS,
  },
  {
    path: `${USER_PATH}/deviceTokens/token`,
    data: { userId: SKATER.id, token: 'token', platform: 'ios', updatedAt: 1, expiresAt: new Date() },
    access: OWNER_ACCESS,
  },
  {
    path: `${USER_PATH}/deviceTokens/token/messages/message`,
    data: { text: 'Text' },
    access: { owner: 'get list delete' },
  },
  { path: `${USER_PATH}/rateLimits/search`, data: { requestTimes: [] }, access: {} },
  { path: 'appUpdates/1.1.0', data: { createdAt: 1 }, access: {} },
  {
    path: LINK_PATH,
    data: createTestLink(),
    filters: { coachId: COACH.id, skaterId: SKATER.id },
    access: LINK_ACCESS,
  },
];

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.cleanup());

describe.each(ACTORS)('$name', ({ name, userId, linkStatus }) => {
  let firestore;

  beforeAll(() => {
    firestore = (
      userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()
    ).firestore();
  });

  it.each(TARGETS)('has exactly the listed access to $path', async ({ path, data, filters = {}, access }) => {
    await seedDocuments(environment, {
      [path]: data,
      [USER_PATH]: SKATER,
      'users/skater-2': { ...SKATER, id: 'skater-2' },
      [`users/${COACH.id}`]: COACH,
      'users/coach-2': { ...COACH, id: 'coach-2' },
      [LINK_PATH]: createTestLink({ status: linkStatus }),
    });
    const reference = firestore.doc(path);
    const query = Object.entries(filters).reduce(
      (partialQuery, [field, value]) => partialQuery.where(field, '==', value),
      reference.parent,
    );

    const results = {
      get: await isAllowed(reference.get()),
      list: await isAllowed(query.get()),
      update: await isAllowed(reference.update(data)),
      delete: await isAllowed(reference.delete()),
    };
    await seedDocuments(environment, { [path]: undefined });
    results.create = await isAllowed(reference.set(data));

    expect(
      ['get', 'list', 'create', 'update', 'delete'].filter((operation) => results[operation]).join(' '),
    ).toBe(access[name] ?? '');
  });
});
