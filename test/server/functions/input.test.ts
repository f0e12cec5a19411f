import { createClient, signInClient } from '../../../dev/emulators/signInClient';
import { callFunction } from '../../../src/lib/firebase/requests';
import { seedCoach } from '../../support/accounts';
import { createTestDrill, createTestScoreRequest } from '../../support/records';

const LONG_TEXT = 'x'.repeat(100_000);

const OVERSIZED_INPUTS = {
  createProfile: { role: 'skater', username: LONG_TEXT, displayName: 'Mia' },
  updateProfile: { displayName: LONG_TEXT },
  deleteAccount: { padding: LONG_TEXT },
  searchSkaters: { query: LONG_TEXT },
  inviteSkater: { skaterId: LONG_TEXT },
  withdrawInvitation: { skaterId: LONG_TEXT },
  respondToInvitation: { coachId: LONG_TEXT, response: 'accept' },
  removeLink: { coachId: LONG_TEXT, skaterId: 'skater' },
  saveScore: createTestScoreRequest({ elements: Array(5_000).fill({ code: '2A', goe: 0 }) }),
  deleteScore: { skaterId: 'skater', id: LONG_TEXT },
  saveCoachDrill: createTestDrill({ landedCount: 5_000 }),
};

let coachClient;

beforeAll(async () => {
  coachClient = await signInClient(await seedCoach());
});

function getErrorCode({ clients }, name, input) {
  return callFunction(clients.functions, name, input).catch((error) => error.cause.code);
}

describe.each(Object.keys(OVERSIZED_INPUTS))('%s', (name) => {
  it('rejects a signed-out caller with unauthenticated', async () => {
    expect(await getErrorCode(createClient(), name, {})).toBe('functions/unauthenticated');
  });

  it.each([null, 'text', [[]], { skaterId: '../other', coachId: 'a/b' }])(
    'rejects %j with invalid-argument',
    async (input) => {
      expect(await getErrorCode(coachClient, name, input)).toBe('functions/invalid-argument');
    },
  );

  it('rejects oversized input with invalid-argument', async () => {
    expect(await getErrorCode(coachClient, name, OVERSIZED_INPUTS[name])).toBe('functions/invalid-argument');
  });
});
