import fc from 'fast-check';

import { createMemoryLogServer } from '../support/memoryLogServer';
import { SKATER } from '../support/records';
import { assertScheduleConverges, scheduleArbitrary } from './simulation/schedule';

function createMemoryBackend() {
  const server = createMemoryLogServer();
  return {
    accounts: [SKATER, { ...SKATER, id: 'skater-2' }],
    getLogService: () => server,
    listDocuments: (account) => server.listDocuments(account.id, 'runThroughs'),
    advanceTime: (choice) => jest.advanceTimersByTimeAsync(choice * 300),
  };
}

it('keeps every confirmed save exactly once and converges, over 1,000 schedules', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8) });
  // Fixes the backoff's jitter, so that the seed determines the whole run.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, (schedule) =>
      assertScheduleConverges(schedule, createMemoryBackend()),
    ),
    { seed: 1, numRuns: 1_000 },
  );
}, 180_000);
