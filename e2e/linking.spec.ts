import { adminFirestore } from '../dev/emulators/admin';
import { createUniqueName, readCollection, seedCoach, seedPair, seedSkater } from '../test/support/accounts';
import { expect, test } from './support/fixtures';
import { seedLinkedLog } from './support/seedLinkedLog';

async function searchSkaters(phone, text) {
  await phone.openTab('Invitations');
  await phone.getField('Find a skater').fill(text);
}

async function removeCoach(phone, coach) {
  await phone.openTab('Account');
  await phone.tapControl(`Remove @${coach.username}`);
  await phone.tapInSheet('Remove');
}

async function openLogAsCoach(openPhone) {
  const { coach, skater } = await seedLinkedLog();
  const [coachPhone, skaterPhone] = await Promise.all([openPhone(coach), openPhone(skater)]);
  await coachPhone.openSkater(skater);
  await coachPhone.tapControl(/^Clair de Lune · /);
  await expect(coachPhone.getByText('Note on 3Lz')).toBeVisible();
  return { coach, skater, coachPhone, skaterPhone };
}

test('an accepted invitation adds the skater to the coach’s list', async ({ openPhone }) => {
  const { coach, skater } = await seedPair('none');
  const [coachPhone, skaterPhone] = await Promise.all([openPhone(coach), openPhone(skater)]);
  await searchSkaters(coachPhone, skater.username);
  await coachPhone.tapControl(`Invite @${skater.username}`);
  await skaterPhone.openTab('Account, 1 invitation');
  await skaterPhone.tapControl(`Accept @${coach.username}`);
  await coachPhone.openTab('Skaters');
  await expect(coachPhone.getButton(`Mia Lund · @${skater.username} · nothing logged yet`)).toBeVisible();
});

test('acceptance check 6: a withdrawn invitation leaves the skater’s list', async ({ openPhone }) => {
  const { coach, skater } = await seedPair('pending');
  const [coachPhone, skaterPhone] = await Promise.all([openPhone(coach), openPhone(skater)]);
  await skaterPhone.openTab('Account, 1 invitation');
  await expect(skaterPhone.getByText('Coach invitation')).toBeVisible();
  await coachPhone.openTab('Invitations');
  await coachPhone.tapControl(`Withdraw @${skater.username}`);
  await expect(skaterPhone.getByText('Coach invitation')).toBeHidden();
});

test('acceptance check 7: removal ends an open screen’s access without a tap', async ({ openPhone }) => {
  const { coach, coachPhone, skaterPhone } = await openLogAsCoach(openPhone);
  await removeCoach(skaterPhone, coach);
  await expect(coachPhone.getByText('Access has ended')).toBeVisible();
});

test('acceptance check 7: a removed skater leaves the coach’s list', async ({ openPhone }) => {
  const { coach, coachPhone, skaterPhone } = await openLogAsCoach(openPhone);
  await removeCoach(skaterPhone, coach);
  await coachPhone.tapControl('Back to skaters');
  await expect(coachPhone.getByText('0 linked')).toBeVisible();
});

test('removal purges the skater from the coach’s storage', async ({ openPhone }) => {
  const { coach, skater, coachPhone, skaterPhone } = await openLogAsCoach(openPhone);
  await removeCoach(skaterPhone, coach);
  await expect
    .poll(() => coachPhone.readStorage())
    .not.toMatch(new RegExp(`${skater.id}|Note on|Clair de Lune`));
});

test('a removal while the coach’s app was closed is purged at the next start', async ({ openPhone }) => {
  const { coach, skater, coachPhone, skaterPhone } = await openLogAsCoach(openPhone);
  await coachPhone.page.goto('about:blank');
  await removeCoach(skaterPhone, coach);
  await expect(skaterPhone.getByText('Your log is private')).toBeVisible();
  await coachPhone.page.goto('/');
  await expect
    .poll(() => coachPhone.readStorage())
    .not.toMatch(new RegExp(`${skater.id}|Note on|Clair de Lune`));
});

test('removal offline fails with Needs a connection', async ({ openPhone }) => {
  const { coach, skater } = await seedPair();
  const phone = await openPhone(skater);
  await phone.tapControl('Go offline');
  await removeCoach(phone, coach);
  await expect(phone.getByText(/^Needs a connection/)).toBeVisible();
});

test('a coach who is declined and blocked no longer finds the skater', async ({ openPhone }) => {
  const { coach, skater } = await seedPair('pending');
  const [coachPhone, skaterPhone] = await Promise.all([openPhone(coach), openPhone(skater)]);
  await skaterPhone.openTab('Account');
  await skaterPhone.tapControl(`Decline @${coach.username}`);
  await skaterPhone.tapInSheet('Block this coach', 'switch');
  await skaterPhone.tapInSheet('Decline');
  await expect(skaterPhone.page.getByRole('dialog')).toBeHidden();
  await searchSkaters(coachPhone, skater.username);
  await expect(coachPhone.getByText('No skater found')).toBeVisible();
});

test('Unblock deletes the block', async ({ openPhone }) => {
  const { coach, skater } = await seedPair('declined');
  await adminFirestore
    .doc(`users/${skater.id}/blockedCoaches/${coach.id}`)
    .set({ coachId: coach.id, coachName: coach.displayName, coachUsername: coach.username, createdAt: 1 });
  const phone = await openPhone(skater);
  await phone.openTab('Account');
  await phone.tapControl('Blocked coaches');
  await phone.tapControl(`Unblock @${coach.username}`);
  await expect.poll(() => readCollection(skater, 'blockedCoaches')).toEqual([]);
});

test('acceptance check 11: two skaters with one name are listed with their usernames', async ({
  openPhone,
}) => {
  // The suffix excludes the skaters named Mia Lund that other tests create.
  const displayName = createUniqueName('Mia Lund');
  const skaters = [await seedSkater(displayName), await seedSkater(displayName)];
  const phone = await openPhone(await seedCoach());
  await searchSkaters(phone, displayName);
  for (const { username } of skaters) await expect(phone.getByText(`@${username}`)).toBeVisible();
});
