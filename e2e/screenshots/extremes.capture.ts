import { toLocalDate } from '@edgemark/domain';
import { subDays } from 'date-fns/subDays';

import { generateLog } from '../../dev/seed/generateLog';
import { PROGRAM_PLANS } from '../../dev/seed/programPlans';
import { seedLink, seedLog } from '../../dev/seed/writers';
import { seedCoach, seedSkater } from '../../test/support/accounts';
import { createTestScore } from '../../test/support/records';
import { defineCapture } from './defineCapture';

const LONG_NAME = 'Alexandra Wolfeschlegelsteinhausen-Marín';
const LONG_PLAN = {
  ...PROGRAM_PLANS.seniorShort,
  name: 'Rhapsody on a Theme of Paganini, Var. 18',
  codes: '3A+Eu+3S+2A+SEQ FCCoSp 3F:x',
};

defineCapture('long names, 200 scores and 100 tries', async ({ openPhone, captureScreen }) => {
  const [skater, coach] = [await seedSkater(LONG_NAME), await seedCoach(LONG_NAME)];
  await seedLink(coach, skater, 'active');
  await seedLog(
    generateLog({
      skater,
      coach,
      plans: [LONG_PLAN],
      seed: 1,
      dayCount: 180,
      runThroughCount: 200,
      scoreCount: 200,
      drillCount: 1,
      eventNames: ['Cup'],
    }),
  );

  const phone = await openPhone(skater);
  for (const tab of ['Programs', 'Log', 'Account', 'Season']) {
    await phone.openTab(tab);
    await captureScreen(phone, `long-${tab.toLowerCase()}`);
  }
  await phone.tapControl(/^Open score/);
  await captureScreen(phone, 'long-score');
  await phone.tapControl('Back');
  await phone.openTab('Programs');
  await phone.tapControl(/^Log run-through/);
  await captureScreen(phone, 'long-marking');
  await phone.tapControl('Back');
  await phone.openTab('Drills');
  await phone.tapControl('Start drill');
  await phone.submitText('Element', '3A+Eu+3S+2A+SEQ');
  await phone.getField('Tries').fill('100');
  await phone.tapControl('Start');
  for (let index = 0; index < 14; index += 1) await phone.tapControl(index % 4 === 0 ? 'Missed' : 'Landed');
  await captureScreen(phone, 'long-drill');

  const coachPhone = await openPhone(coach);
  await captureScreen(coachPhone, 'long-skaters');
  await coachPhone.openSkater(skater);
  await coachPhone.tapControl(/^Score now/);
  await captureScreen(coachPhone, 'long-score-sheet');
});

defineCapture('a coach with 25 skaters', async ({ openPhone, captureScreen }) => {
  const coach = await seedCoach();
  const plans = Object.values(PROGRAM_PLANS);
  for (let index = 0; index < 25; index += 1) {
    const skater = await seedSkater(`Skater ${index + 1}`);
    await seedLink(coach, skater, 'active');
    await seedLog(
      generateLog({
        skater,
        coach,
        plans: [plans[index % plans.length]],
        seed: index,
        dayCount: 60,
        idleDayCount: index,
        runThroughCount: 4,
        scoreCount: 1,
      }),
    );
  }

  const phone = await openPhone(coach);
  await phone.getByText('25 linked · 7 with new entries').waitFor();
  await captureScreen(phone, 'long-skater-list');
  await phone.getField('Filter skaters').fill('nobody');
  await captureScreen(phone, 'empty-filter');
  await phone.getField('Filter skaters').fill('skater 19');
  await phone.tapControl(/^Skater 19/);
  await phone.tapControl('Score now: Libertango');
  await captureScreen(phone, 'score-pairs');
});

defineCapture('charts with one point and with identical values', async ({ openPhone, captureScreen }) => {
  const skater = await seedSkater();
  await seedLog({
    scores: [createTestScore({ skaterId: skater.id, date: toLocalDate(subDays(Date.now(), 9)) })],
  });
  const phone = await openPhone(skater);
  await phone.openTab('Season');
  await captureScreen(phone, 'chart-one-point');
  await seedLog({
    scores: [createTestScore({ skaterId: skater.id, coach: { id: 'coach-2', displayName: 'Tomas Berg' } })],
  });
  await phone.getByText('No change').waitFor();
  await captureScreen(phone, 'chart-two-identical');

  await phone.openTab('Drills');
  await phone.tapControl('Start drill');
  await phone.submitText('Element', 'axel');
  await phone.getField('Tries').fill('1');
  await phone.tapControl('Start');
  await phone.tapControl('Landed');
  await captureScreen(phone, 'chart-one-try');
});
