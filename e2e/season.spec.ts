import { format } from 'date-fns/format';

import { seedLog } from '../dev/seed/writers';
import { seedSkater } from '../test/support/accounts';
import { createTestScore } from '../test/support/records';
import { expect, test } from './support/fixtures';
import { scoreRunThrough } from './support/scoreSheet';
import { seedLinkedLog } from './support/seedLinkedLog';

async function openSeasonWithScores(openPhone) {
  const skater = await seedSkater();
  const fields = [
    { date: '2026-09-01' },
    { date: '2026-10-01', segment: 'free', factor: 2.67 },
    { date: '2026-12-01', mark: 6 },
  ];
  await seedLog({
    scores: fields.map((overrides) => createTestScore({ skaterId: skater.id, ...overrides })),
  });
  const phone = await openPhone(skater);
  await phone.openTab('Season');
  return phone;
}

test('a score saved by the coach appears on the skater’s open chart under its date', async ({
  openPhone,
}) => {
  const { coach, skater } = await seedLinkedLog();
  const dateLabel = format(Date.now(), 'd MMM');
  const [coachPhone, skaterPhone] = await Promise.all([openPhone(coach), openPhone(skater)]);
  await skaterPhone.openTab('Season');
  await scoreRunThrough(coachPhone, skater);
  await expect(skaterPhone.getByRole('img', /^Chart of 1 score .* highest 27\.03/)).toContainText(dateLabel);
});

test('short and free scores stay on separate charts', async ({ openPhone }) => {
  const phone = await openSeasonWithScores(openPhone);
  await expect(phone.getByRole('img', /^Chart of 2 scores .* Lowest 27\.03, highest 31\.02/)).toBeVisible();
  await phone.tapControl('Segment: Singles · Short');
  await phone.tapInSheet('Singles · Free', 'radio');
  await expect(phone.getByRole('img', /^Chart of 1 score .* highest 47\.13/)).toBeVisible();
});

test('touching the chart leads to that score’s detail', async ({ openPhone }) => {
  const phone = await openSeasonWithScores(openPhone);
  await phone.getByRole('img', /^Chart of 2 scores/).click({ position: { x: 50, y: 80 } });
  await phone.tapControl('Open score 27.03 · 1 Sep 2026 · Practice');
  await expect(phone.getByLabel('Total 27.03')).toBeVisible();
});

test('a fall logged offline changes the weekly rate and the failure list', async ({ openPhone }) => {
  const phone = await openPhone((await seedLinkedLog()).skater);
  await phone.openTab('Season');
  await phone.openTab('Elements');
  await expect(phone.getByLabel('This week: 100%, 1/1')).toBeVisible();

  await phone.tapControl('Go offline');
  await phone.openTab('Programs');
  await phone.tapControl(/^Log run-through/);
  await phone.tapControl('3Lz: Fall', 'radio');
  await phone.tapControl('Save');
  await phone.openTab('Season');
  await expect(phone.getByLabel('This week: 50%, 1/2')).toBeVisible();
  await expect(phone.getButton('3Lz: 0 errors · 1 fall in 2')).toBeVisible();
});

test('a linked coach sees the same season', async ({ openPhone }) => {
  const { coach, skater } = await seedLinkedLog();
  const phone = await openPhone(coach);
  await phone.openSkater(skater);
  await phone.openTab('Season');
  await phone.openTab('Elements');
  await expect(phone.getByLabel('In programs: 100%, 1/1')).toBeVisible();
});
