import { seedLink } from '../dev/seed/writers';
import { readCollection, seedPair, seedSkater } from '../test/support/accounts';
import { expect, test } from './support/fixtures';

/** Starts a drill of 10 tries on 2A and records the given tries. */
async function recordTries(phone, landedCount, missedCount) {
  await phone.openTab('Drills');
  await phone.tapControl('Start drill');
  await phone.submitText('Element', 'double axel');
  await phone.tapControl('Start');
  for (const result of [...Array(landedCount).fill('Landed'), ...Array(missedCount).fill('Missed')])
    await phone.tapControl(result);
}

test('acceptance check 5: 7 landed and 3 missed is 70%', async ({ openPhone }) => {
  const phone = await openPhone(await seedSkater());
  await recordTries(phone, 7, 3);
  await expect(phone.getByRole('img', '70%, 7 of 10 landed')).toBeVisible();
});

test('acceptance check 5: a later drill on the same code shows the last time', async ({ openPhone }) => {
  const phone = await openPhone(await seedSkater());
  await recordTries(phone, 7, 3);
  await phone.tapControl('Done');
  await recordTries(phone, 10, 0);
  await expect(phone.getByText(/^Last time: 7\/10 \(70%\) on \d\d \w{3}$/)).toBeVisible();
});

test('a drill that is left early is kept as abandoned', async ({ openPhone }) => {
  const skater = await seedSkater();
  const phone = await openPhone(skater);
  await recordTries(phone, 1, 1);
  await phone.tapControl('Back');
  await phone.tapInSheet('End drill');
  await expect(phone.getByText('Abandoned')).toBeVisible();
  await expect
    .poll(() => readCollection(skater, 'drills'))
    .toMatchObject([{ status: 'abandoned', tries: [true, false] }]);
});

test('a drill resumes after a restart with every try', async ({ openPhone }) => {
  const phone = await openPhone(await seedSkater());
  await recordTries(phone, 2, 1);
  await phone.restartApp();
  await phone.openTab('Drills');
  await phone.tapControl('Resume drill');
  await expect(phone.getByRole('img', 'Tries: landed, landed, missed')).toBeVisible();
});

test('an offline drill syncs after reconnecting', async ({ openPhone }) => {
  const skater = await seedSkater();
  const phone = await openPhone(skater);
  await phone.tapControl('Go offline');
  await recordTries(phone, 10, 0);
  await expect(phone.getByText('Pending')).toBeVisible();
  await phone.tapControl('Go online');
  await expect.poll(() => readCollection(skater, 'drills')).toMatchObject([{ status: 'finished' }]);
});

test('a coach’s drill reaches the skater’s open app', async ({ openPhone }) => {
  const { coach, skater } = await seedPair();
  const [coachPhone, skaterPhone] = await Promise.all([openPhone(coach), openPhone(skater)]);
  await coachPhone.openSkater(skater);
  await recordTries(coachPhone, 7, 3);
  await expect.poll(() => readCollection(skater, 'drills')).toHaveLength(1);
  await skaterPhone.openTab('Drills');
  await expect(skaterPhone.getButton(/7\/10 \(70%\) · Run by Elena Rossi/)).toBeVisible();
});

test('a coach is told that an offline drill was not saved because the link ended', async ({ openPhone }) => {
  const { coach, skater } = await seedPair();
  const phone = await openPhone(coach);
  await phone.openSkater(skater);
  await phone.tapControl('Go offline');
  await recordTries(phone, 10, 0);
  await seedLink(coach, skater, 'removed');
  await phone.tapControl('Go online');
  await expect(phone.getByText(/^1 drill was not saved/)).toBeVisible();
});
