import { seedLog } from '../dev/seed/writers';
import { getTestEmail, TEST_PASSWORD } from '../dev/testLogins';
import { createUniqueName, readCollection, seedSkater } from '../test/support/accounts';
import { createTestProgram } from '../test/support/records';
import { expect, test } from './support/fixtures';

const FREE_CODES = ['3Lz+3T', '3F', '2A', 'FCSp4', '3Lo', 'StSq3', '3S+2T', '3T', 'ChSq1', 'CCoSp4', 'ChSp1'];
const BANNER_TEXT = 'Offline – changes will sync';

async function openWithProgram(openPhone, { codes, ...phoneOptions } = {}) {
  const skater = await seedSkater();
  await seedLog({ programs: [createTestProgram({ skaterId: skater.id, codes })] });
  return { skater, phone: await openPhone(skater, phoneOptions) };
}

async function openEditor(openPhone) {
  const skater = await seedSkater();
  const phone = await openPhone(skater);
  await phone.tapControl('Create');
  return { skater, phone };
}

test('acceptance check 1: a new skater sees the empty state with Create', async ({ openPhone }) => {
  const username = createUniqueName('new');
  const phone = await openPhone();
  await phone.tapControl('Sign in');
  await phone.tapControl('Create account');
  await phone.getField('Email').fill(getTestEmail(username));
  await phone.submitText('Password', TEST_PASSWORD);
  await phone.tapControl('Skater', 'radio');
  await phone.getField('Display name').fill('Mia Lund');
  await phone.getField('Username').fill(`@${username.toUpperCase()}`);
  await phone.tapControl('Continue');
  await expect(phone.getByText('Create your first program')).toBeVisible();
  await expect(phone.getButton('Create')).toBeVisible();
});

test('acceptance check 2: 3lz+3t is saved as 3Lz+3T', async ({ openPhone }) => {
  const { skater, phone } = await openEditor(openPhone);
  await phone.getField('Program name').fill('Firebird');
  await phone.submitText('Add element', '3lz+3t');
  await phone.tapControl('Save');
  await expect
    .poll(() => readCollection(skater, 'programs'))
    .toMatchObject([{ elements: [{ code: '3Lz+3T' }] }]);
});

test('acceptance check 2: 9Q is not recognised', async ({ openPhone }) => {
  const { phone } = await openEditor(openPhone);
  await phone.getField('Add element').pressSequentially('9Q');
  await expect(phone.getByText('Not a recognised element')).toBeVisible();
});

test('acceptance check 3: Save is enabled by the fifth of five marks', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone);
  await phone.tapControl(/^Log run-through/);
  for (const code of ['3Lz+3T', '2A', 'FCSp4', '3F']) await phone.tapControl(`${code}: Clean`, 'radio');
  await expect(phone.getButton('Save')).toBeDisabled();
  await phone.tapControl('StSq3: Error', 'radio');
  await phone.tapControl('Save');
  await expect(phone.getByText('Today · 4 of 5 clean')).toBeVisible();
});

test('acceptance check 4: a run-through logged in airplane mode is pending', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone);
  await phone.page.context().setOffline(true);
  await phone.logCleanRunThrough();
  await expect(phone.getByText(BANNER_TEXT)).toBeVisible();
  await expect(phone.getByText('Pending')).toBeVisible();
});

test('acceptance check 4: a pending run-through syncs after reconnecting', async ({ openPhone }) => {
  const { skater, phone } = await openWithProgram(openPhone);
  await phone.page.context().setOffline(true);
  await phone.logCleanRunThrough();
  await phone.page.context().setOffline(false);
  await expect.poll(() => readCollection(skater, 'runThroughs')).toHaveLength(1);
  await expect(phone.getByText('Pending')).toBeHidden();
});

test('a queued run-through survives a restart without a connection', async ({ openPhone }) => {
  const { skater, phone } = await openWithProgram(openPhone);
  await phone.tapControl('Go offline');
  await phone.logCleanRunThrough();
  await phone.restartApp();
  await expect(phone.getByText('Last run: today')).toBeVisible();
  await phone.tapControl('Go online');
  await expect.poll(() => readCollection(skater, 'runThroughs')).toHaveLength(1);
});

test('a lost response makes no duplicate', async ({ openPhone }) => {
  const { skater, phone } = await openWithProgram(openPhone);
  await phone.page.route(/:commit/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lostResponse = phone.page.waitForEvent('requestfailed', (request) =>
    request.url().includes(':commit'),
  );
  await phone.logCleanRunThrough();
  await lostResponse;
  await expect(phone.getByText('Pending')).toBeHidden();
  expect(await readCollection(skater, 'runThroughs')).toHaveLength(1);
});

test('Wi-Fi without internet blocks neither the start nor Save', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone);
  await phone.page.route(/127\.0\.0\.1/, () => {});
  await phone.restartApp();
  await phone.logCleanRunThrough();
  await expect(phone.getByText('Pending')).toBeVisible();
});

test('a half-marked run-through survives a restart', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone);
  await phone.tapControl(/^Log run-through/);
  await phone.tapControl('2A: Fall', 'radio');
  await phone.restartApp();
  await phone.tapControl(/^Continue run-through/);
  await expect(phone.getByRole('radio', '2A: Fall')).toBeChecked();
});

test('editing a program leaves its history unchanged', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone);
  await phone.logCleanRunThrough();
  await phone.openTab('Programs');
  await phone.tapControl('Edit Clair de Lune');
  await phone.getField('Program name').fill('Firebird');
  await phone.tapControl('Delete 2A');
  await phone.tapControl('Save');
  await phone.openTab('Log');
  await expect(phone.getButton('Clair de Lune · Today · 5 of 5 clean')).toBeVisible();
});

test('dragging an element reorders the program', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone, { codes: ['2A', '3F', 'LSp4'] });
  await phone.tapControl('Edit Clair de Lune');
  const { x, y } = await phone.getButton('Reorder 2A').boundingBox();
  await phone.page.mouse.move(x + 24, y + 28);
  await phone.page.mouse.down();
  await phone.page.waitForTimeout(800);
  await phone.page.mouse.move(x + 24, y + 200, { steps: 30 });
  await phone.page.mouse.up();
  await expect(phone.getButton(/^Change /)).toHaveText([/^3F/, /^LSp4/, /^2A/]);
});

for (const [timezoneId, fixedTime] of [
  ['Asia/Kolkata', '2027-01-06T00:55+05:30'],
  ['America/Los_Angeles', '2027-01-06T23:30-08:00'],
]) {
  test(`${fixedTime} in ${timezoneId} logs the local day`, async ({ openPhone }) => {
    const { skater, phone } = await openWithProgram(openPhone, { timezoneId, fixedTime });
    await phone.logCleanRunThrough();
    await expect.poll(() => readCollection(skater, 'runThroughs')).toMatchObject([{ date: '2027-01-06' }]);
  });
}

test('an 11-element run-through takes 13 taps', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone, { codes: FREE_CODES });
  await phone.tapControl(/^Log run-through/);
  for (const code of FREE_CODES) await phone.tapControl(`${code}: Error`, 'radio');
  await phone.tapControl('Save');
  await expect(phone.getByText('Today · 0 of 11 clean')).toBeVisible();
  expect(phone.tapCount).toBe(13);
});

test('a clean run-through takes 3 taps', async ({ openPhone }) => {
  const { phone } = await openWithProgram(openPhone, { codes: FREE_CODES });
  await phone.logCleanRunThrough();
  expect(phone.tapCount).toBe(3);
});
