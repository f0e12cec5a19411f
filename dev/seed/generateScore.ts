import {
  allowsSecondHalf,
  buildScore,
  COMPONENT_NAMES,
  computeFallDeduction,
  type ElementMark,
  findCategory,
  getElementOptions,
  getScoreScope,
  type Profile,
  type RunThrough,
  type Score,
  type SheetElement,
  type TableScope,
} from '@edgemark/domain';

import type { ProgramPlan } from './programPlans';
import type { Random } from './random';

const COACH_NOTES = [
  'Best speed yet. Hold the last spin position for the level.',
  'Good attack on the opening. Stay over your hip on the landings.',
  'The steps are deeper now. Keep your head up through the turns.',
  'You recovered well after the mistake. Breathe before the second half.',
  'Lovely finish. Next week we work on the entries.',
];

export interface ScoreContext {
  plan: ProgramPlan;
  coach: Pick<Profile, 'id' | 'displayName'>;
  progress: number;
  random: Random;
  /** Makes the score a competition result. */
  eventName?: string;
}

/** Turns an error into a call on a jump, or into a lower level on any other element. */
function applyErrorCall(code: string, scope: TableScope): string {
  const part = getElementOptions(code, scope).parts.at(-1);
  if (allowsSecondHalf(code, scope)) return part?.calls[0]?.nextCode ?? code;
  return part?.levels[part.levels.findIndex(({ isSelected }) => isSelected) - 1]?.nextCode ?? code;
}

function gradeMark(
  { code, isSecondHalf, result }: ElementMark,
  scope: TableScope,
  { random, progress }: ScoreContext,
): SheetElement {
  switch (result) {
    case 'clean':
      return { code, isSecondHalf, goe: Math.round(progress * 2 + random.nextFloat() * 0.8) };
    case 'error':
      return { code: applyErrorCall(code, scope), isSecondHalf, goe: random.pickItem([-1, -1, -2]) };
    case 'fall':
      return { code, isSecondHalf, goe: -5 };
    case 'not_attempted':
      return { code, isSecondHalf, isNotAttempted: true };
  }
}

/** Grades a run-through according to its marks. The totals come from `computeScore`, through `buildScore`. */
export function generateScore(runThrough: RunThrough, context: ScoreContext): Score {
  const { plan, coach, progress, random, eventName } = context;
  const { id, skaterId, programId, programName, date, discipline, segment, marks, createdAt } = runThrough;
  const category = findCategory(plan.category);
  const factor = category?.factors[segment];
  if (!category || !factor) throw new Error(`category ${plan.category} has no factor for segment ${segment}`);

  const fallPoints = computeFallDeduction(category, marks.filter(({ result }) => result === 'fall').length);
  return buildScore(
    {
      ...(eventName ? { kind: 'competition', eventName } : { kind: 'practice', runThroughId: id }),
      id: `${id}-${eventName ? 'result' : 'score'}`,
      skaterId,
      programId,
      programName,
      date,
      discipline,
      segment,
      category: category.id,
      plannedElements: marks.map(({ code, isSecondHalf }) => ({ code, isSecondHalf })),
      elements: marks.map((mark, plannedIndex) => ({
        ...gradeMark(mark, getScoreScope(runThrough), context),
        plannedIndex,
      })),
      components: COMPONENT_NAMES.map((name) => ({
        name,
        factor,
        mark: plan.componentMark + Math.round(progress * 5 + random.nextFloat()) / 4,
      })),
      generalFactor: 1,
      deductions:
        fallPoints > 0 && category.deductsElementFalls ? [{ reason: 'fall', points: fallPoints }] : [],
      note: random.pickItem(COACH_NOTES),
    },
    coach,
    createdAt,
  );
}
