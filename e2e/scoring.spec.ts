import { COMPONENT_NAMES } from '@edgemark/domain';

import { readCollection, seedPair } from '../test/support/accounts';
import { expect, test } from './support/fixtures';
import { PUBLISHED_RESULTS } from './support/publishedResults';
import { fillScoreSheet, openScoreSheet, scoreRunThrough } from './support/scoreSheet';
import { seedLinkedLog } from './support/seedLinkedLog';

async function openAsCoach(openPhone, codes) {
  const { coach, skater } = await seedLinkedLog(codes);
  return { skater, phone: await openPhone(coach) };
}

async function addDeduction(phone, reason, points) {
  await phone.tapControl('Add deduction');
  await phone.tapInSheet(reason, 'radio');
  await phone.getField('Points to take off').fill(points);
  await phone.tapInSheet('Add');
}

async function copyProtocol(
  phone,
  { eventName, discipline, category, factors, elements, marks, deductions = {}, total },
) {
  await phone.tapControl('Add competition result');
  await phone.getField('Event name').fill(eventName);
  await phone.tapControl('Discipline: Singles');
  await phone.tapInSheet(discipline, 'radio');
  await phone.tapControl('Continue');
  await phone.tapInSheet(category, 'radio');

  await phone.submitText('Add element', elements.map(([code]) => code).join(', '));
  await phone.tapControl(/^Element 1,/);
  for (const [, goePoints, { isSecondHalf, baseValue } = {}] of elements) {
    if (isSecondHalf) await phone.tapControl('2nd half', 'checkbox');
    if (baseValue) await phone.getField('Base value').fill(baseValue);
    if (goePoints) await phone.getField('GOE points').fill(goePoints);
    await phone.tapControl('Next');
  }
  for (const [index, name] of COMPONENT_NAMES.entries()) {
    await phone.getField(name).fill(marks[index]);
    if (factors) await phone.getField(`${name} factor`).fill(factors[index]);
  }
  for (const [reason, points] of Object.entries(deductions)) await addDeduction(phone, reason, points);
  await phone.getField('Official total').fill(total);
}

test('acceptance check 8: base 5.90 at GOE +2 is 7.08', async ({ openPhone }) => {
  const { skater, phone } = await openAsCoach(openPhone);
  await openScoreSheet(phone, skater);
  await phone.tapControl('GOE +2', 'radio');
  await expect(phone.getButton('Element 1, 3Lz: 7.08')).toContainText('Base 5.90');
});

test('acceptance check 8: the total is TES + PCS − deductions', async ({ openPhone }) => {
  const { skater, phone } = await openAsCoach(openPhone);
  await openScoreSheet(phone, skater);
  await fillScoreSheet(phone);
  await addDeduction(phone, 'Time', '0,5');
  await phone.tapControl('Save score');
  await expect(phone.getByLabel('Total 26.53')).toBeVisible();
  expect(await readCollection(skater, 'scores')).toMatchObject([
    { tes: 7.08, pcs: 19.95, deductionTotal: 0.5, total: 26.53 },
  ]);
});

test('acceptance check 9: an element without a base value shows no value and its reason', async ({
  openPhone,
}) => {
  const { skater, phone } = await openAsCoach(openPhone, ['3Lz', 'CCoSp']);
  await openScoreSheet(phone, skater);
  await expect(phone.getButton(/^Element 2,/)).toHaveText(/No level was given.*no value$/);
  await expect(phone.getByText(/\b0\.00/)).toHaveCount(0);
});

for (const result of PUBLISHED_RESULTS) {
  test(`the ${result.category} result of ${result.eventName} gives its printed total`, async ({
    openPhone,
  }) => {
    const { coach, skater } = await seedPair();
    const phone = await openPhone(coach);
    await phone.openSkater(skater);
    await copyProtocol(phone, result);
    await expect(phone.getByText('Matches the official total')).toBeVisible();
    await phone.tapControl('Save score');
    await expect(phone.getByLabel(`Total ${result.total}`)).toBeVisible();
  });
}

test('a 7-element practice score takes 16 taps, including the first choice of category', async ({
  openPhone,
}) => {
  const { skater, phone } = await openAsCoach(openPhone, [
    '3Lz+3T',
    '2A',
    'FCSp4',
    '3F',
    'CCoSp4',
    'StSq3',
    'LSp4',
  ]);
  await scoreRunThrough(phone, skater, 7);
  expect(phone.tapCount).toBe(16);
});

test('a sheet that could not be saved offline is saved after a restart', async ({ openPhone }) => {
  const { skater, phone } = await openAsCoach(openPhone);
  await openScoreSheet(phone, skater);
  await fillScoreSheet(phone);
  await phone.tapControl('Go offline');
  await phone.tapControl('Save score');
  await expect(phone.getByText(/^Needs a connection/)).toBeVisible();

  await phone.restartApp();
  await phone.tapControl('Go online');
  await phone.openSkater(skater);
  for (const name of [/^Clair de Lune · /, 'Continue score', 'Save score']) await phone.tapControl(name);
  await expect(phone.getByLabel('Total 27.03')).toBeVisible();
});

test('a correction reaches the skater’s open score as edited', async ({ openPhone }) => {
  const { skater, phone } = await openAsCoach(openPhone);
  await scoreRunThrough(phone, skater);
  const skaterPhone = await openPhone(skater);
  await skaterPhone.openTab('Season');
  await skaterPhone.tapControl(/^Open score/);
  await phone.tapControl('Correct score');
  await phone.getField('Note').fill('Good speed');
  await phone.tapControl('Save score');
  await expect(skaterPhone.getByText('Senior women · Short · Edited today')).toBeVisible();
});

test('the skater deletes a score', async ({ openPhone }) => {
  const { skater, phone } = await openAsCoach(openPhone);
  await scoreRunThrough(phone, skater);
  const skaterPhone = await openPhone(skater);
  await skaterPhone.openTab('Season');
  await skaterPhone.tapControl(/^Open score/);
  await skaterPhone.tapControl('Delete score');
  await skaterPhone.tapInSheet('Delete');
  await expect(skaterPhone.getByText('No scores yet')).toBeVisible();
});
