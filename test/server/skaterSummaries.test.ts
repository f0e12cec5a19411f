import { createTombstone } from '@edgemark/domain';

import { signInClient } from '../../dev/emulators/signInClient';
import { seedLog } from '../../dev/seed/writers';
import { seedPair } from '../support/accounts';
import { createTestDrill, createTestRunThrough } from '../support/records';

describe('fetchSummary', () => {
  let summary;

  beforeAll(async () => {
    const { coach, skater } = await seedPair();
    const skaterId = skater.id;
    await seedLog({
      runThroughs: [
        createTestRunThrough({ skaterId, id: 'seen', date: '2026-12-02', updatedAt: 1_000 }),
        createTestRunThrough({ skaterId, id: 'backdated', date: '2026-12-01' }),
        createTombstone(createTestRunThrough({ skaterId })),
      ],
      drills: [createTestDrill({ skaterId }), createTestDrill({ skaterId, runById: coach.id })],
    });
    summary = await (await signInClient(coach)).skaterSummaries.fetchSummary(skaterId, 1_000);
  });

  it('returns the run-through with the latest date', () => {
    expect(summary.lastRunThrough.id).toBe('seen');
  });

  it("counts only the skater's own undeleted entries after seenUntil", () => {
    expect(summary.newEntryCount).toBe(2);
  });
});
