import { seedLink } from '../../dev/seed/writers';
import { defineCapture, seedUniqueClub } from './defineCapture';

defineCapture('skaters and invitations', async ({ openPhone, captureScreen }) => {
  const { elena, mia, jonas, ava } = await seedUniqueClub();
  const phone = await openPhone(elena);
  await phone.getButton(/nothing logged yet/).waitFor();
  await captureScreen(phone, 'coach-skaters');
  await phone.openTab('Invitations');
  await phone.getField('Find a skater').fill(jonas.username);
  await phone.getByText('Pending').waitFor();
  await captureScreen(phone, 'coach-invitations');
  await phone.openTab('Skaters');
  await phone.openSkater(ava);
  await captureScreen(phone, 'coach-skater-empty');
  await phone.tapControl('Back');
  await phone.openSkater(mia);
  for (const section of ['Log', 'Drills', 'Season', 'Overview']) {
    await phone.openTab(section);
    await captureScreen(phone, `coach-skater-${section.toLowerCase()}`);
  }
  await phone.tapControl('View Firebird');
  await captureScreen(phone, 'coach-program');
  await seedLink(elena, mia, 'removed');
  await phone.getButton('Back to skaters').waitFor();
  await captureScreen(phone, 'state-access-ended');
});

defineCapture('practice score', async ({ openPhone, captureScreen }) => {
  const { elena, mia } = await seedUniqueClub();
  const phone = await openPhone(elena);
  await phone.openSkater(mia);
  await phone.tapControl(/^Clair de Lune · Today/);
  await captureScreen(phone, 'coach-run-through');
  await phone.tapControl('Score this run-through');
  await phone.tapControl('3T a quarter short', 'checkbox');
  await phone.tapControl('GOE −1', 'radio');
  await phone.tapControl('GOE +2', 'radio');
  await phone.tapControl('FCSp level 4', 'checkbox');
  await captureScreen(phone, 'score-no-value');
  await phone.tapControl(/^Element 1,/);
  await captureScreen(phone, 'score-sheet');
  await phone.tapControl(/^Category: /);
  await captureScreen(phone, 'score-category');
  await phone.tapInSheet('Close');
  await phone.tapControl(/^Composition: /);
  await phone.tapControl('Composition 6', 'radio');
  await captureScreen(phone, 'score-components');
  await phone.tapControl('Add deduction');
  await phone.tapInSheet('2 falls', 'radio');
  await captureScreen(phone, 'score-deduction');
});

defineCapture('competition result', async ({ openPhone, captureScreen }) => {
  const { elena, lea } = await seedUniqueClub();
  const phone = await openPhone(elena);
  await phone.openSkater(lea);
  await phone.getButton('View Masquerade Waltz').waitFor();
  await phone.tapControl('Add competition result');
  await phone.getField('Event name').fill('Winter Trophy');
  await captureScreen(phone, 'score-competition-setup');
  await phone.tapControl('Continue');
  await phone.getField('GOE points').fill('1639');
  await captureScreen(phone, 'score-protocol');
  await phone.tapControl(/^Category: /);
  await phone.tapInSheet('Custom', 'radio');
  await phone.getField('Official total').fill('61,20');
  await captureScreen(phone, 'score-custom-factors');
});
