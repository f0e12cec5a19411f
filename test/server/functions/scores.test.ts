import { adminFirestore } from '../../../dev/emulators/admin';
import { signInClient } from '../../../dev/emulators/signInClient';
import { seedLink } from '../../../dev/seed/writers';
import { readCollection, seedCoach, seedPair } from '../../support/accounts';
import { createTestScoreRequest } from '../../support/records';

const COMPETITION = { kind: 'competition', eventName: 'Winter Trophy' };
let coach, skater, key, scores, request;

beforeEach(async () => {
  ({ coach, skater, key } = await seedPair());
  ({ scores } = await signInClient(coach));
  request = createTestScoreRequest({ skaterId: skater.id, date: '2026-12-01' });
});

const readScores = () => readCollection(skater, 'scores');

async function signInSecondCoach() {
  const secondCoach = await seedCoach();
  await seedLink(secondCoach, skater, 'active');
  return signInClient(secondCoach);
}

describe('saveScore', () => {
  it("replaces the client's totals and names with its own", async () => {
    await scores.saveScore({
      ...request,
      deductions: [{ reason: 'fall', points: 1 }],
      tes: 99,
      total: 99,
      coachName: 'Other',
      season: '1999-00',
    });
    expect(await readScores()).toMatchObject([
      {
        tes: 7.08,
        pcs: 19.95,
        deductionTotal: 1,
        total: 26.03,
        coachId: coach.id,
        coachName: 'Elena Rossi',
        season: '2026-27',
      },
    ]);
  });

  it('leaves the document unchanged on a retry', async () => {
    await scores.saveScore(request);
    const storedScores = await readScores();
    await scores.saveScore(request);
    expect(await readScores()).toEqual(storedScores);
  });

  it('marks a correction as edited', async () => {
    const { createdAt } = await scores.saveScore(request);
    await scores.saveScore({ ...request, note: 'Corrected' });
    expect(await readScores()).toMatchObject([
      { note: 'Corrected', createdAt, editedAt: expect.any(Number) },
    ]);
  });

  it.each(['pending', 'declined', 'withdrawn', 'removed'])(
    'rejects when link.status is %s',
    async (status) => {
      await seedLink(coach, skater, status);
      await expect(scores.saveScore(request)).rejects.toMatchObject({
        kind: 'denied',
        reason: 'link-inactive',
      });
    },
  );

  it('denies the skater', async () => {
    await expect((await signInClient(skater)).scores.saveScore(request)).rejects.toMatchObject({
      kind: 'denied',
    });
  });

  it('denies a correction by another linked coach', async () => {
    await scores.saveScore(request);
    await expect((await signInSecondCoach()).scores.saveScore(request)).rejects.toMatchObject({
      kind: 'denied',
    });
  });

  it('does not restore a deleted score', async () => {
    await scores.deleteScore(await scores.saveScore(request));
    await expect(scores.saveScore(request)).rejects.toMatchObject({ reason: 'score-deleted' });
  });

  it('commits no score after a concurrent removeLink', async () => {
    const { links } = await signInClient(skater);
    const saves = ['first', 'second', 'third'].map((id) => scores.saveScore({ ...request, id }));
    await Promise.all([links.applyAction('remove', key), Promise.allSettled(saves)]);
    const link = await adminFirestore.doc(`coachLinks/${coach.id}_${skater.id}`).get();
    const { docs } = await adminFirestore.collection(`users/${skater.id}/scores`).get();
    expect(docs.filter(({ createTime }) => createTime > link.updateTime)).toEqual([]);
  });

  it.each([
    { date: '2999-01-01' },
    { mark: 5.1 },
    { mark: 10.25 },
    { factor: 2 },
    { category: 'senior_pairs' },
    { category: 'custom', segment: 'rhythm' },
    { note: 'x'.repeat(501) },
    { deductions: [{ reason: 'fall', points: -1 }] },
    { elements: [{ code: '3Lz' }] },
    { elements: [{ code: '3Lz', goe: 6 }] },
    { elements: [{ code: '3lz', goe: 0 }] },
    { elements: [{ code: '3Tw4', goe: 0 }] },
    { elements: [{ code: '3Lz', goe: 0, plannedIndex: 3 }] },
    { elements: [{ code: '3Lz', printedGoeValue: 1 }] },
    { kind: 'competition' },
    { ...COMPETITION, date: '2026-06-30' },
    { ...COMPETITION, elements: [{ code: '3Lz', printedGoeValue: 118 }] },
    { ...COMPETITION, elements: [{ code: '3Lz', printedGoeValue: 0, printedBaseValue: 9 }] },
  ])('rejects invalid request %#', async (overrides) => {
    await expect(
      scores.saveScore(createTestScoreRequest({ skaterId: skater.id, ...overrides })),
    ).rejects.toThrow('functions/invalid-argument');
  });
});

describe('deleteScore', () => {
  beforeEach(() => scores.saveScore(request));

  it('writes a tombstone for the linked author', async () => {
    await scores.deleteScore(request);
    expect(await readScores()).toMatchObject([{ isDeleted: true }]);
  });

  it('writes a tombstone for the skater after the link has ended', async () => {
    await seedLink(coach, skater, 'removed');
    await (await signInClient(skater)).scores.deleteScore(request);
    expect(await readScores()).toMatchObject([{ isDeleted: true }]);
  });

  it('denies the author after the link has ended', async () => {
    await seedLink(coach, skater, 'removed');
    await expect(scores.deleteScore(request)).rejects.toMatchObject({ kind: 'denied' });
  });

  it('denies another linked coach', async () => {
    await expect((await signInSecondCoach()).scores.deleteScore(request)).rejects.toMatchObject({
      kind: 'denied',
    });
  });
});

describe('removeLink', () => {
  it('leaves the scores with the skater', async () => {
    await scores.saveScore(request);
    await (await signInClient(skater)).links.applyAction('remove', key);
    expect(await readScores()).toMatchObject([{ total: 27.03 }]);
  });
});
