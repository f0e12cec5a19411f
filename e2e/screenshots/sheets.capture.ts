import { addHours } from 'date-fns/addHours';

import { defineCapture, seedUniqueClub } from './defineCapture';

/** Taps `controlNames` in order, captures the sheet that opens, and closes it. */
function createSheetCapturer(phone, captureScreen) {
  return async (name, ...controlNames) => {
    for (const controlName of controlNames) await phone.tapControl(controlName);
    await captureScreen(phone, `sheet-${name}`);
    await phone.tapInSheet('Close');
  };
}

defineCapture('the skater’s remaining sheets', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone((await seedUniqueClub()).mia);
  const captureSheet = createSheetCapturer(phone, captureScreen);
  await phone.openTab('Log');
  await captureSheet('run-through-menu', /^Clair de Lune · /, 'More actions');
  await captureSheet('delete-run-through', 'More actions', 'Delete run-through');
  await phone.tapControl('Back');
  await phone.openTab('Drills');
  await captureSheet('delete-drill', / drill · /, 'Delete drill');
  await phone.tapControl('Back');
  await phone.openTab('Season');
  for (const title of ['Season', 'Segment', 'Show'])
    await captureSheet(title.toLowerCase(), new RegExp(`^${title}: `));
  await captureSheet('delete-score', /^Open score/, 'Delete score');
  await phone.tapControl('Back');

  await phone.openTab('Account');
  await phone.tapControl('Go offline');
  await phone.tapControl(/^Remove @/);
  await phone.tapInSheet('Remove');
  await captureSheet('remove-coach-offline');
  await phone.tapControl('Export my data');
  await phone.tapControl('Everything');
  await captureScreen(phone, 'state-export-offline');
  await phone.page.route(/:runQuery/, () => {});
  await phone.tapControl('Go online');
  await phone.tapControl('Everything');
  await captureScreen(phone, 'state-export-progress');
});

defineCapture('the coach’s remaining sheets and an expired link', async ({ openPhone, captureScreen }) => {
  const { elena, noah } = await seedUniqueClub();
  const phone = await openPhone(elena);
  const captureSheet = createSheetCapturer(phone, captureScreen);
  await phone.openSkater(noah);
  await captureSheet('remove-skater', 'More actions', 'Remove skater');
  await captureSheet('change-element', /^Score now/, 'Change 2A');
  await captureSheet('discard-draft', 'More actions', 'Discard draft');
  await phone.tapControl('More calls');
  await captureScreen(phone, 'score-more-calls');

  await phone.tapControl('Go offline');
  await phone.page.clock.setSystemTime(addHours(Date.now(), 25));
  await phone.restartApp();
  await phone
    .getButton(/needs a connection/)
    .first()
    .waitFor();
  await captureScreen(phone, 'state-skaters-expired');
  await phone.openSkater(noah);
  await captureScreen(phone, 'state-link-expired');
});
