import {
  type Drill,
  type ElementMark,
  getSeasonOfDate,
  getToday,
  type LogCollection,
  type LogRecords,
  type Profile,
  type Program,
  type ProgramElement,
  type RunThrough,
  toLocalDate,
} from '@edgemark/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { generateScore } from './generateScore';
import { getCleanProbability, type ProgramPlan } from './programPlans';
import { createRandom, type Random } from './random';

const JUMP_PATTERN = /^\d(T|S|Lo|F|Lz|A)(Th)?(\+|$)/;
const SKATER_NOTES = [
  'Rushed the toe pick',
  'Left shoulder dropped on take-off',
  'Not enough speed going in',
  'Opened too early',
  'Legs felt tired by now',
];

export type GeneratedLog = { [Name in LogCollection]: LogRecords[Name][] };

type Person = Pick<Profile, 'id' | 'displayName'>;

export interface LogRecipe {
  skater: Person;
  coach: Person;
  plans: ProgramPlan[];
  seed: number;
  /** The records are spread evenly over this many days up to now. */
  dayCount: number;
  /** The number of most recent days without a record. */
  idleDayCount?: number;
  runThroughCount: number;
  scoreCount?: number;
  drillCount?: number;
  eventNames?: string[];
}

function createProgram(
  { name, discipline, segment, codes }: ProgramPlan,
  id: string,
  skaterId: string,
  createdAt: number,
): Program {
  const elements = codes.split(' ').map((entry, index) => ({
    id: `${id}-element-${index}`,
    code: entry.replace(':x', ''),
    isSecondHalf: entry.endsWith(':x'),
  }));
  return {
    id,
    skaterId,
    name,
    discipline,
    segment,
    season: getSeasonOfDate(getToday()),
    elements,
    createdAt,
    updatedAt: createdAt,
  };
}

function generateMark(
  { id, code, isSecondHalf }: ProgramElement,
  progress: number,
  random: Random,
): ElementMark {
  const element = { programElementId: id, code, isSecondHalf };
  if (random.nextBoolean(getCleanProbability(code, progress))) return { ...element, result: 'clean' };
  if (random.nextBoolean(0.04)) return { ...element, result: 'not_attempted' };
  if (!JUMP_PATTERN.test(code)) return { ...element, result: 'error' };

  const note = random.nextBoolean(0.2) ? random.pickItem(SKATER_NOTES) : undefined;
  if (random.nextBoolean(0.28)) return { ...element, result: 'fall', note };
  const edge = random.nextBoolean(0.4)
    ? random.pickItem(['outside', 'outside', 'unclear', 'inside'] as const)
    : undefined;
  return {
    ...element,
    result: 'error',
    note,
    edge,
    landing: random.pickItem(['step_out', 'step_out', 'two_foot', 'hand_down', 'under_rotated'] as const),
  };
}

/** Returns a log that depends only on `recipe` and the current time. */
export function generateLog(recipe: LogRecipe): GeneratedLog {
  const {
    skater,
    coach,
    plans,
    dayCount,
    runThroughCount,
    scoreCount = 0,
    drillCount = 0,
    eventNames = [],
  } = recipe;
  const random = createRandom(recipe.seed);
  const now = Date.now();

  function getDatedFields(
    id: string,
    progress: number,
  ): Pick<Drill, 'id' | 'skaterId' | 'date' | 'createdAt' | 'updatedAt'> {
    const ageInDays = (1 - progress) * dayCount + progress * (recipe.idleDayCount ?? 0);
    const createdAt = Math.round(now - ageInDays * millisecondsInDay);
    return { id, skaterId: skater.id, date: toLocalDate(createdAt), createdAt, updatedAt: createdAt };
  }

  const entries = plans.map((plan, index) => ({
    plan,
    program: createProgram(plan, `program-${index}`, skater.id, now - dayCount * millisecondsInDay + index),
  }));
  const log: GeneratedLog = {
    programs: entries.map(({ program }) => program),
    runThroughs: [],
    drills: [],
    scores: [],
  };
  const scoreInterval = Math.floor(runThroughCount / scoreCount);
  const eventIndexes = eventNames.map((_, index) =>
    Math.round((runThroughCount * (index + 1.4)) / (eventNames.length + 1)),
  );

  for (let index = 1; index <= runThroughCount; index += 1) {
    const progress = index / runThroughCount;
    const eventName = eventNames[eventIndexes.indexOf(index)];
    // The programs alternate, and the first one has the competitions and the latest run-through.
    const entry = entries[eventName ? 0 : (runThroughCount - index) % entries.length];
    if (!entry) break;

    const { id: programId, name: programName, discipline, segment, elements } = entry.program;
    const marks = elements.map((element) => generateMark(element, progress, random));
    const runThrough: RunThrough = {
      ...getDatedFields(`run-${index}`, progress),
      programId,
      programName,
      discipline,
      segment,
      marks,
    };
    log.runThroughs.push(runThrough);

    const context = { plan: entry.plan, coach, progress, random };
    if (index % scoreInterval === 0) log.scores.push(generateScore(runThrough, context));
    if (eventName)
      log.scores.push(generateScore(runThrough, { ...context, eventName, progress: progress * 0.7 }));
  }

  const drillCodes = log.programs.flatMap(({ elements }) => elements.slice(0, 2).map(({ code }) => code));
  for (let index = 1; index <= drillCount; index += 1) {
    const progress = index / drillCount;
    const code = random.pickItem(drillCodes);
    const runBy = index % 4 === 1 ? coach : skater;
    const isAbandoned = index % 7 === 3;
    const tries = Array.from({ length: isAbandoned ? 4 : 10 }, () =>
      random.nextBoolean(getCleanProbability(code, progress)),
    );
    log.drills.push({
      ...getDatedFields(`drill-${index}`, progress),
      runById: runBy.id,
      runByName: runBy.displayName,
      code,
      plannedTries: 10,
      tries,
      status: isAbandoned ? 'abandoned' : 'finished',
    });
  }
  return log;
}
