import { getSeasonOfDate, getSeasonRange, getToday, parseLocalDate, type Profile } from '@edgemark/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { adminFirestore } from '../emulators/admin';
import { TEST_LOGINS } from '../testLogins';
import { generateLog, type LogRecipe } from './generateLog';
import { PROGRAM_PLANS } from './programPlans';
import { seedAccount, seedLink, seedLog } from './writers';

const MAX_DAY_COUNT = 160;

type LoginName = keyof typeof TEST_LOGINS;
export type SeededAccounts = Record<LoginName, Profile>;

/** Seeds a club of two coaches and seven skaters. `usernameSuffix` allows several clubs in one emulator. */
export async function seedClub(usernameSuffix = ''): Promise<SeededAccounts> {
  const entries = await Promise.all(
    Object.entries(TEST_LOGINS).map(async ([name, login]) => [
      name,
      await seedAccount({ ...login, username: login.username + usernameSuffix }),
    ]),
  );
  const accounts: SeededAccounts = Object.fromEntries(entries);
  const { mia, otherMia, noah, sofia, lea, jonas, ava, elena, tomas } = accounts;

  const seasonStart = parseLocalDate(getSeasonRange(getSeasonOfDate(getToday())).firstDate);
  const dayCount = Math.min(differenceInCalendarDays(Date.now(), seasonStart), MAX_DAY_COUNT);
  const linkedAt = Date.now() - dayCount * millisecondsInDay;

  for (const skater of [mia, otherMia, noah, sofia, lea, ava])
    await seedLink(elena, skater, 'active', linkedAt);
  await seedLink(tomas, lea, 'active', linkedAt);
  await seedLink(tomas, mia, 'pending');
  await seedLink(elena, jonas, 'pending', Date.now() - 3 * millisecondsInDay);

  const { seniorShort, seniorFree, juniorShort, noviceShort, pairsShort, rhythmDance, freeDance } =
    PROGRAM_PLANS;
  const recipes: Omit<LogRecipe, 'seed' | 'dayCount'>[] = [
    { skater: jonas, coach: jonas, plans: [juniorShort], runThroughCount: 6 },
    {
      skater: otherMia,
      coach: elena,
      plans: [noviceShort],
      idleDayCount: 9,
      runThroughCount: 12,
      scoreCount: 3,
    },
    {
      skater: lea,
      coach: tomas,
      plans: [rhythmDance, freeDance],
      idleDayCount: 8,
      runThroughCount: 24,
      scoreCount: 8,
      drillCount: 2,
    },
    {
      skater: sofia,
      coach: elena,
      plans: [pairsShort],
      idleDayCount: 3,
      runThroughCount: 20,
      scoreCount: 4,
      drillCount: 2,
    },
    {
      skater: noah,
      coach: elena,
      plans: [juniorShort],
      idleDayCount: 1,
      runThroughCount: 30,
      scoreCount: 6,
      drillCount: 4,
    },
    {
      skater: mia,
      coach: elena,
      plans: [seniorShort, seniorFree],
      runThroughCount: 100,
      scoreCount: 20,
      drillCount: 18,
      eventNames: ['Autumn Cup', 'Regional Championships', 'Winter Trophy'],
    },
  ];
  for (const [seed, recipe] of recipes.entries()) await seedLog(generateLog({ ...recipe, seed, dayCount }));
  return accounts;
}

/** Seeds only an empty emulator, so that a developer's changes survive a restart. */
export async function seedDevData(): Promise<void> {
  const users = await adminFirestore.collection('users').limit(1).get();
  if (users.empty) await seedClub();
}
