import { z } from 'zod';

import { type DecimalRange, isValidDecimal } from '../common/decimals';
import { getSeasonOfDate } from '../common/seasons';
import type { TableScope } from '../elements/elementIndex';
import { MAX_ELEMENT_COUNT } from '../schemas/fields';
import type { Profile } from '../schemas/profile';
import {
  DEDUCTION_REASONS,
  deductionSchema,
  type Score,
  scoreSchema,
  sheetElementSchema,
} from '../schemas/score';
import { COMPONENT_NAMES } from '../scoring/categories';
import { computeScore } from '../scoring/computeScore';

/** The first day of the oldest season that has an element table. */
export const FIRST_COMPETITION_DATE = '2026-07-01';
export const COMPONENT_STEP = 0.25;

export const SCORE_RANGES = {
  mark: { min: 0.25, max: 10 },
  factor: { min: 0.01, max: 10 },
  baseValue: { min: 0.01, max: 30 },
  bonus: { min: 0, max: 10 },
  deduction: { min: 0.01, max: 30 },
  total: { min: 0, max: 400 },
} satisfies Record<string, DecimalRange>;

function createDecimalSchema(range: DecimalRange): z.ZodNumber {
  return z.number().refine((value) => isValidDecimal(value, range), {
    error: ({ input }) =>
      `must be between ${range.min} and ${range.max} with at most 2 decimals, received ${input}`,
  });
}

/** The input of `saveScore`. It has no totals: parsing drops any that a client sends. */
export const scoreRequestSchema = scoreSchema
  .pick({
    id: true,
    skaterId: true,
    kind: true,
    runThroughId: true,
    programId: true,
    programName: true,
    eventName: true,
    date: true,
    discipline: true,
    segment: true,
    plannedElements: true,
    note: true,
  })
  .extend({
    category: z.string().max(40),
    elements: z
      .array(
        sheetElementSchema.extend({
          printedBaseValue: createDecimalSchema(SCORE_RANGES.baseValue).optional(),
          bonus: createDecimalSchema(SCORE_RANGES.bonus).optional(),
        }),
      )
      .min(1)
      .max(MAX_ELEMENT_COUNT),
    components: z
      .array(
        z.object({
          name: z.enum(COMPONENT_NAMES),
          mark: createDecimalSchema(SCORE_RANGES.mark),
          factor: createDecimalSchema(SCORE_RANGES.factor),
        }),
      )
      .length(COMPONENT_NAMES.length),
    generalFactor: createDecimalSchema(SCORE_RANGES.factor),
    deductions: z
      .array(deductionSchema.extend({ points: createDecimalSchema(SCORE_RANGES.deduction) }))
      .max(DEDUCTION_REASONS.length),
  });
export type ScoreRequest = z.infer<typeof scoreRequestSchema>;

export const scoreKeySchema = scoreSchema.pick({ id: true, skaterId: true });
export type ScoreKey = z.infer<typeof scoreKeySchema>;

/** A score uses the values of the season in which it was skated. */
export function getScoreScope({ date, discipline }: Pick<Score, 'date' | 'discipline'>): TableScope {
  return { season: getSeasonOfDate(date), discipline };
}

export function isEventNameMissing({ kind, eventName }: Pick<Score, 'kind' | 'eventName'>): boolean {
  return kind === 'competition' && !eventName?.trim();
}

export function buildScore(
  request: ScoreRequest,
  coach: Pick<Profile, 'id' | 'displayName'>,
  createdAt: number,
): Score {
  const scope = getScoreScope(request);
  const result = computeScore({ ...request, ...scope });
  return scoreSchema.parse({
    ...request,
    ...scope,
    ...result,
    elements: request.elements.map((element, index) => ({ ...element, ...result.elements[index] })),
    coachId: coach.id,
    coachName: coach.displayName,
    createdAt,
    updatedAt: createdAt,
  });
}
