import { createTombstone } from '@edgemark/domain';

import { signInClient } from '../../../dev/emulators/signInClient';
import { seedLink, seedLog } from '../../../dev/seed/writers';
import { readCollection, seedPair } from '../../support/accounts';
import { createTestDrill } from '../../support/records';

let coach, skater, log, drill;

beforeEach(async () => {
  ({ coach, skater } = await seedPair());
  ({ log } = await signInClient(coach));
  drill = createTestDrill({ skaterId: skater.id, runById: coach.id });
});

describe('saveCoachDrill', () => {
  it("stores the drill under the coach's id and name", async () => {
    await log.saveCoachDrill(drill);
    expect(await readCollection(skater, 'drills')).toMatchObject([
      { runById: coach.id, runByName: 'Elena Rossi', tries: drill.tries },
    ]);
  });

  it('keeps the version with the later updatedAt', async () => {
    await log.saveCoachDrill(drill);
    await expect(
      log.saveCoachDrill({ ...drill, code: '3S', updatedAt: drill.updatedAt - 1 }),
    ).resolves.toMatchObject({ code: '2A' });
  });

  it('rejects when link.status is removed', async () => {
    await seedLink(coach, skater, 'removed');
    await expect(log.saveCoachDrill(drill)).rejects.toMatchObject({ reason: 'link-inactive' });
  });

  it('does not overwrite a drill that someone else ran', async () => {
    await seedLog({ drills: [{ ...drill, runById: skater.id, updatedAt: 1 }] });
    await expect(log.saveCoachDrill(drill)).rejects.toMatchObject({ kind: 'denied' });
  });

  it("rejects another user's runById", async () => {
    await expect(log.saveCoachDrill({ ...drill, runById: skater.id })).rejects.toMatchObject({
      kind: 'denied',
    });
  });

  it('does not restore a deleted drill', async () => {
    await seedLog({ drills: [{ ...createTombstone(drill), updatedAt: 1 }] });
    await expect(log.saveCoachDrill(drill)).resolves.toMatchObject({ isDeleted: true });
  });

  it.each([
    { code: '9Q' },
    { plannedTries: 11 },
    { plannedTries: 9 },
    { status: 'abandoned' },
    { updatedAt: Number.MAX_SAFE_INTEGER },
  ])('rejects %j', async (overrides) => {
    await expect(log.saveCoachDrill({ ...drill, ...overrides })).rejects.toThrow(
      'functions/invalid-argument',
    );
  });
});
