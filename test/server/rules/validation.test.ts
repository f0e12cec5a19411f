import { createTombstone } from '@edgemark/domain';

import {
  COACH,
  createTestDrill,
  createTestProgram,
  createTestRunThrough,
  SKATER,
} from '../../support/records';
import { addSyncedAt, createRulesEnvironment, isAllowed, seedDocuments } from './environment';

let environment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.clearFirestore();
  await seedDocuments(environment, { [`users/${SKATER.id}`]: SKATER, [`users/${COACH.id}`]: COACH });
});

afterAll(() => environment.cleanup());

function canWriteOwnDocument(userId, collection, document, overrides = {}) {
  const reference = environment
    .authenticatedContext(userId)
    .firestore()
    .doc(`users/${userId}/${collection}/${document.id}`);
  return isAllowed(reference.set({ ...addSyncedAt(document), ...overrides }));
}

describe('a profile update by its owner', () => {
  it.each([
    [{ notifyScores: false }, true],
    [{ notifyUpdates: false }, true],
    [{ notifyScores: 'no' }, false],
    [{ role: 'coach' }, false],
    [{ username: 'other' }, false],
    [{ displayName: 'Other' }, false],
    [{ isPaid: true }, false],
  ])('with %j is allowed: %s', async (changes, expected) => {
    const reference = environment.authenticatedContext(SKATER.id).firestore().doc(`users/${SKATER.id}`);
    expect(await isAllowed(reference.update(changes))).toBe(expected);
  });
});

describe('a log write', () => {
  const records = {
    programs: createTestProgram(),
    runThroughs: createTestRunThrough(),
    drills: createTestDrill(),
  };

  it('is allowed with 20 marks', async () => {
    expect(
      await canWriteOwnDocument(
        SKATER.id,
        'runThroughs',
        createTestRunThrough({ results: Array(20).fill(['2A', 'clean']) }),
      ),
    ).toBe(true);
  });

  it.each([
    ['programs', { name: 'x'.repeat(41) }],
    ['programs', { elements: Array(21).fill(0) }],
    ['programs', { discipline: 'hockey' }],
    ['programs', { unknownField: 1 }],
    ['programs', { skaterId: 'skater-2' }],
    ['programs', { id: 'other' }],
    ['programs', { syncedAt: new Date(0) }],
    ['programs', { isDeleted: true }],
    ['runThroughs', { marks: [] }],
    ['runThroughs', { date: 'today' }],
    ['drills', { runById: COACH.id }],
    ['drills', { plannedTries: 101 }],
    ['drills', { plannedTries: 9 }],
  ])('to %s is denied with %j', async (collection, overrides) => {
    expect(await canWriteOwnDocument(SKATER.id, collection, records[collection], overrides)).toBe(false);
  });

  it.each([
    ['a coach', COACH.id],
    ['a user without a profile', 'deleted-user'],
  ])('is denied to %s under their own id', async (_title, userId) => {
    expect(await canWriteOwnDocument(userId, 'programs', createTestProgram({ skaterId: userId }))).toBe(
      false,
    );
  });
});

describe("a coach's drill in the skater's log", () => {
  const drill = createTestDrill({ runById: COACH.id });

  beforeEach(() => seedDocuments(environment, { [`users/${SKATER.id}/drills/${drill.id}`]: drill }));

  it('cannot be rewritten by the skater', async () => {
    expect(await canWriteOwnDocument(SKATER.id, 'drills', { ...drill, runById: SKATER.id })).toBe(false);
  });

  it('can be deleted by the skater', async () => {
    expect(await canWriteOwnDocument(SKATER.id, 'drills', createTombstone(drill))).toBe(true);
  });
});
