import { seedLog } from '../../dev/seed/writers';
import { seedPair } from '../../test/support/accounts';
import { createTestProgram, createTestRunThrough } from '../../test/support/records';

/** Seeds a linked coach and skater, with a program of `codes` and one clean run-through of it. */
export async function seedLinkedLog(codes = ['3Lz']) {
  const pair = await seedPair();
  const skaterId = pair.skater.id;
  await seedLog({
    programs: [createTestProgram({ skaterId, codes })],
    runThroughs: [
      createTestRunThrough({
        skaterId,
        results: codes.map((code) => [code, 'clean', { note: `Note on ${code}` }]),
      }),
    ],
  });
  return pair;
}
