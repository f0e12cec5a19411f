import { defineCapture, seedUniqueClub } from './defineCapture';

defineCapture('programs and log', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone((await seedUniqueClub()).mia);
  await captureScreen(phone, 'programs-list');
  await phone.tapControl('Edit Clair de Lune');
  await captureScreen(phone, 'programs-editor');
  await phone.tapControl('Change 3F');
  await captureScreen(phone, 'programs-element-sheet');
  await phone.tapInSheet('Done');
  await phone.tapControl('More actions');
  await captureScreen(phone, 'programs-menu');
  await phone.tapInSheet('Delete program');
  await captureScreen(phone, 'programs-delete');
  await phone.tapInSheet('Cancel');
  await phone.tapControl('Back');

  await phone.tapControl('New program');
  await captureScreen(phone, 'programs-new');
  await phone.submitText('Add element', '3lz3t, double axel, fcsp, 9Q');
  await captureScreen(phone, 'programs-unknown-code');
  await phone.getField('Add element').fill('cco');
  await captureScreen(phone, 'programs-suggestions');
  await phone.tapControl('Discipline: Singles');
  await captureScreen(phone, 'programs-discipline');
  await phone.tapInSheet('Close');
  await phone.tapControl('Back');
  await captureScreen(phone, 'programs-discard');
  await phone.tapInSheet('Discard');

  await phone.tapControl('Go offline');
  await phone.tapControl('Log run-through: Clair de Lune');
  for (const mark of ['3Lz+3T: Error', '2A: Clean', 'FCSp4: Clean', '3F: Fall'])
    await phone.tapControl(mark, 'radio');
  await phone.tapControl('Details for 3Lz+3T');
  await phone.tapInSheet('Step-out', 'radio');
  await phone.getField('Note').fill('Rushed the toe pick on the second jump');
  await captureScreen(phone, 'log-mark-details');
  await phone.tapInSheet('Done');
  await captureScreen(phone, 'log-marking');
  await phone.tapControl(/^Date: /);
  await captureScreen(phone, 'log-date');
  await phone.restartApp();
  await phone.openTab('Log');
  await captureScreen(phone, 'log-resume');
  await phone.tapControl('Continue run-through');
  await phone.tapControl('Mark the rest clean');
  await phone.tapControl('Save');
  await captureScreen(phone, 'log-pending');
  await phone.tapControl(/Pending$/);
  await captureScreen(phone, 'log-detail');
  await phone.tapControl('Back');
  await phone.tapControl('Go online');
  await phone.tapControl('Show month');
  await captureScreen(phone, 'log-month');
  await phone.tapControl('New run-through');
  await captureScreen(phone, 'log-choose-program');
});

defineCapture('drills', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone((await seedUniqueClub()).mia);
  await phone.openTab('Drills');
  await captureScreen(phone, 'drills-list');
  await phone.tapControl('Start drill');
  await captureScreen(phone, 'drills-setup');
  await phone.tapControl('2A', 'radio');
  await phone.tapControl('Start');
  for (const result of ['Landed', 'Landed', 'Missed', 'Landed', 'Landed', 'Landed', 'Missed'])
    await phone.tapControl(result);
  await captureScreen(phone, 'drills-live');
  await phone.tapControl('End');
  await captureScreen(phone, 'drills-end-early');
  await phone.restartApp();
  await phone.openTab('Drills');
  await captureScreen(phone, 'drills-resume');
  await phone.tapControl('Resume drill');
  for (const result of ['Landed', 'Landed', 'Landed']) await phone.tapControl(result);
  await captureScreen(phone, 'drills-result');
  await phone.tapControl('Done');
  await phone.tapControl(/Abandoned/);
  await captureScreen(phone, 'drills-detail');
});

defineCapture('season', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone((await seedUniqueClub()).mia);
  await phone.openTab('Season');
  await captureScreen(phone, 'season-scores');
  await phone.tapControl(/^Open score/);
  await captureScreen(phone, 'season-score-detail');
  await phone.getByText('Where the points went').evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, 'season-score-analysis');
  await phone.tapControl('Back');
  await phone.openTab('Elements');
  await captureScreen(phone, 'season-elements');
  await phone.tapControl(/^Element: /);
  await captureScreen(phone, 'season-element-picker');
  await phone.tapInSheet('3F', 'radio');
  await phone.getByText('Fails most often').evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, 'season-rankings');
  await phone.tapControl('Details and notes');
  await captureScreen(phone, 'season-element-detail');
  await phone.getByText('GOE from coaches').evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, 'season-element-notes');
});

defineCapture('account', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone((await seedUniqueClub()).mia);
  await phone.openTab('Account');
  await captureScreen(phone, 'account-skater');
  await phone.tapControl(/^Decline @/);
  await phone.tapInSheet('Block this coach', 'switch');
  await captureScreen(phone, 'account-decline');
  await phone.tapInSheet('Decline');

  for (const title of ['Profile', 'Blocked coaches', 'Privacy', 'Export my data', 'Delete account']) {
    await phone.tapControl(title);
    await captureScreen(phone, `account-${title.split(' ')[0].toLowerCase()}`);
    await phone.tapControl('Back');
  }

  await phone.page.route(/:commit/, (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED' } } }),
  );
  for (const control of ['Dev menu', 'Notify: denied', 'Dev menu']) await phone.tapControl(control);
  await phone.tapControl('App updates', 'switch');
  await captureScreen(phone, 'state-rejected');
  await phone.tapControl('Review');
  await captureScreen(phone, 'state-review');
  await phone.tapControl('Back');
  await phone.tapControl('Sign out');
  await captureScreen(phone, 'account-sign-out');
});
