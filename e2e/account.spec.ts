import { readFile } from 'node:fs/promises';

import { TEST_PASSWORD } from '../dev/testLogins';
import { readCollection, readDocument, seedSkater } from '../test/support/accounts';
import { expect, test } from './support/fixtures';
import { scoreRunThrough } from './support/scoreSheet';
import { seedLinkedLog } from './support/seedLinkedLog';

const NOTIFICATION_LABEL = 'Notification: Your coach scored a run-through';

/** Longer than sendPush needs on the emulator, for tests which assert that nothing arrives. */
const DELIVERY_TIMEOUT_MS = 5_000;

async function openWithPermission(openPhone) {
  const { coach, skater } = await seedLinkedLog();
  const [coachPhone, phone] = await Promise.all([openPhone(coach), openPhone(skater)]);
  await phone.openTab('Account');
  await phone.tapControl('Allow');
  return { skater, coachPhone, phone };
}

async function submitDeletion(phone) {
  await phone.openTab('Account');
  await phone.tapControl('Delete account');
  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.tapControl('Delete my account');
}

test('acceptance check 10: a score sends a notification without a number', async ({ openPhone }) => {
  const { skater, coachPhone, phone } = await openWithPermission(openPhone);
  await scoreRunThrough(coachPhone, skater);
  await expect(phone.getButton(/^Notification:/)).toHaveText(NOTIFICATION_LABEL);
});

test('acceptance check 10: with the toggle off, a score sends nothing', async ({ openPhone }) => {
  const { skater, coachPhone, phone } = await openWithPermission(openPhone);
  await phone.tapControl('New scores', 'switch');
  await expect.poll(() => readDocument(`users/${skater.id}`)).toMatchObject({ notifyScores: false });
  await scoreRunThrough(coachPhone, skater);
  await phone.page.waitForTimeout(DELIVERY_TIMEOUT_MS);
  await expect(phone.getButton(NOTIFICATION_LABEL)).toBeHidden();
});

test('a notification for a score saved while the app was closed opens that score', async ({ openPhone }) => {
  const { skater, coachPhone, phone } = await openWithPermission(openPhone);
  await phone.page.goto('about:blank');
  await scoreRunThrough(coachPhone, skater);
  await phone.page.goto('/');
  await phone.tapControl(NOTIFICATION_LABEL);
  await expect(phone.getByLabel('Total 27.03')).toBeVisible();
});

test('the next account on a phone gets no notification of the previous one', async ({ openPhone }) => {
  const { skater, coachPhone, phone } = await openWithPermission(openPhone);
  await phone.tapControl('Go offline');
  await phone.signOut();
  await phone.tapControl('Go online');
  await phone.signIn(await seedSkater());
  await scoreRunThrough(coachPhone, skater);
  await phone.page.waitForTimeout(DELIVERY_TIMEOUT_MS);
  await expect(phone.getButton(NOTIFICATION_LABEL)).toBeHidden();
});

test('the next account on a phone finds nothing of the previous one', async ({ openPhone }) => {
  const { skater } = await seedLinkedLog();
  const phone = await openPhone(skater);
  await phone.signOut();
  await phone.signIn(await seedSkater());
  await expect(phone.getByText('Create your first program')).toBeVisible();
  expect(await phone.readStorage()).not.toContain(skater.id);
});

test('a run-through logged offline before sign-out syncs only when its owner returns', async ({
  openPhone,
}) => {
  const [{ skater }, otherSkater] = [await seedLinkedLog(), await seedSkater()];
  const countRunThroughs = () =>
    Promise.all(
      [skater, otherSkater].map(async (account) => (await readCollection(account, 'runThroughs')).length),
    );
  const phone = await openPhone(skater);
  await phone.tapControl('Go offline');
  await phone.logCleanRunThrough();
  await phone.signOut();
  await phone.tapControl('Go online');
  await phone.signIn(otherSkater);
  await phone.signOut();
  expect(await countRunThroughs()).toEqual([1, 0]);

  await phone.signIn(skater);
  await expect.poll(countRunThroughs).toEqual([2, 0]);
});

test('sign-out counts the unsent changes', async ({ openPhone }) => {
  const phone = await openPhone((await seedLinkedLog()).skater);
  await phone.tapControl('Go offline');
  await phone.logCleanRunThrough();
  await phone.openTab('Account');
  await phone.tapControl('Sign out');
  await expect(phone.getByText(/^1 unsent change will stay on this phone/)).toBeVisible();
});

test('a new display name reaches the coach’s list', async ({ openPhone }) => {
  const { coachPhone, phone } = await openWithPermission(openPhone);
  await phone.tapControl('Profile');
  await phone.getField('Display name').fill('Mia Berg');
  await phone.tapControl('Save');
  await expect(coachPhone.getByText('Mia Berg')).toBeVisible();
});

test('the JSON export holds the profile and the log', async ({ openPhone }) => {
  const { skater } = await seedLinkedLog();
  const phone = await openPhone(skater);
  await phone.openTab('Account');
  await phone.tapControl('Export my data');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tapControl('Everything')]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    profile: skater,
    runThroughs: [{ marks: [{ note: 'Note on 3Lz' }] }],
  });
});

test('deleting a skater’s account purges both phones', async ({ openPhone }) => {
  const { skater, coachPhone, phone } = await openWithPermission(openPhone);
  await coachPhone.openSkater(skater);
  await expect(coachPhone.getByText('1 new entry')).toBeVisible();
  await submitDeletion(phone);
  for (const device of [phone, coachPhone])
    await expect.poll(() => device.readStorage()).not.toContain(skater.id);
});

test('a deletion whose response was lost finishes on Retry', async ({ openPhone }) => {
  const phone = await openPhone(await seedSkater());
  await phone.page.route(/deleteAccount/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitDeletion(phone);
  await phone.tapControl('Retry');
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('a deleted coach’s score stays in the season without the name', async ({ openPhone }) => {
  const { skater, coachPhone, phone } = await openWithPermission(openPhone);
  await scoreRunThrough(coachPhone, skater);
  await coachPhone.restartApp();
  await submitDeletion(coachPhone);
  await phone.openTab('Season');
  await expect(phone.getButton(/^Score 27\.03/)).toContainText('Former coach');
});
