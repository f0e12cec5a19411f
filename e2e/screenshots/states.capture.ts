import { createTombstone } from '@edgemark/domain';

import { seedLog } from '../../dev/seed/writers';
import { getTestEmail, TEST_PASSWORD } from '../../dev/testLogins';
import { createUniqueName, seedCoach, seedSkater } from '../../test/support/accounts';
import { createTestScore } from '../../test/support/records';
import { defineCapture } from './defineCapture';

defineCapture('sign-up and empty states', async ({ openPhone, captureScreen }) => {
  const username = createUniqueName('new');
  const phone = await openPhone();
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'auth-welcome');
  await phone.submitCredentials(username);
  await phone.page.getByRole('alert').waitFor();
  await captureScreen(phone, 'auth-sign-in-error');
  await phone.tapControl('Reset password');
  await phone.tapControl('Send link');
  await captureScreen(phone, 'auth-reset');
  await phone.tapControl('Back');
  await phone.tapControl('Create account');
  await phone.getField('Email').fill(getTestEmail(username));
  await phone.submitText('Password', 'short');
  await captureScreen(phone, 'auth-create-account');
  await phone.submitText('Password', TEST_PASSWORD);
  await phone.tapControl('Skater', 'radio');
  await phone.getField('Display name').fill('Mia Lund');
  await phone.getField('Username').fill(username);
  await captureScreen(phone, 'auth-profile');
  await phone.tapControl('Continue');

  for (const tab of ['Programs', 'Log', 'Drills', 'Account', 'Season', 'Elements']) {
    await phone.openTab(tab);
    await captureScreen(phone, `empty-${tab.toLowerCase()}`);
  }
});

defineCapture('a coach without skaters', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(await seedCoach());
  await captureScreen(phone, 'empty-skaters');
  await phone.openTab('Invitations');
  await captureScreen(phone, 'empty-invitations');
  await phone.openTab('Account');
  await captureScreen(phone, 'account-coach');
});

defineCapture('loading and failure', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone();
  await phone.page.route(/:batchGet/, (route) => route.abort());
  await phone.submitCredentials((await seedSkater()).username);
  await phone.getButton('Sign out').waitFor();
  await captureScreen(phone, 'state-account-failed');

  await phone.page.unrouteAll();
  await phone.page.route(/:runQuery/, () => {});
  await phone.tapControl('Retry');
  await phone.openTab('Programs');
  await captureScreen(phone, 'state-loading');
  await phone.tapControl('Go offline');
  await captureScreen(phone, 'state-needs-connection');
});

defineCapture('a deleted record and a render error', async ({ openPhone, captureScreen }) => {
  const skater = await seedSkater();
  const score = createTestScore({ skaterId: skater.id });
  await seedLog({ scores: [score] });
  const phone = await openPhone(skater);
  await phone.openTab('Season');
  await phone.tapControl(/^Open score/);
  await seedLog({ scores: [createTombstone(score)] });
  await phone.getButton('Go back').waitFor();
  await captureScreen(phone, 'state-record-deleted');

  await phone.tapControl('Go back');
  await phone.openTab('Programs');
  // The program editor calls `normalize` while it renders. Silencing the log keeps Expo's overlay closed.
  await phone.page.evaluate(() => {
    console.error = () => {};
    delete String.prototype.normalize;
  });
  await phone.tapControl('Create');
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'state-render-error');
});
