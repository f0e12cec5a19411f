import { z } from 'zod';

import {
  disciplineSchema,
  idSchema,
  localDateSchema,
  MAX_ELEMENT_COUNT,
  recordFields,
  seasonSchema,
  segmentSchema,
} from './fields';
import { displayNameSchema } from './profile';
import { plannedElementSchema, programNameSchema } from './program';

export const MAX_SCORE_NOTE_LENGTH = 500;
export const MAX_EVENT_NAME_LENGTH = 60;

export const DEDUCTION_REASONS = [
  'fall',
  'time',
  'music',
  'costume',
  'illegal_element',
  'interruption',
  'late_start',
  'extended_lift',
  'other',
] as const;
export type DeductionReason = (typeof DEDUCTION_REASONS)[number];

export const deductionSchema = z.object({ reason: z.enum(DEDUCTION_REASONS), points: z.number() });
export type Deduction = z.infer<typeof deductionSchema>;

/** An element as the coach enters it. Calls are part of `code`. */
export const sheetElementSchema = plannedElementSchema.extend({
  goe: z.int().min(-5).max(5).optional(),
  /** GOE in points, as a protocol prints it. Takes precedence over `goe`. */
  printedGoeValue: z.number().optional(),
  /** Applies only when the element table has no base value for `code`. */
  printedBaseValue: z.number().optional(),
  bonus: z.number().optional(),
  isNotAttempted: z.boolean().optional(),
  /** Index into the score's `plannedElements`; absent for an element that the coach added. */
  plannedIndex: z.int().nonnegative().optional(),
});
export type SheetElement = z.infer<typeof sheetElementSchema>;

const elementResultSchema = z.object({
  baseValue: z.number().nullable(),
  goeValue: z.number().nullable(),
  value: z.number().nullable(),
  noValueReason: z.string().optional(),
  /** True when the base value or the GOE amount is not confirmed for the season. */
  isProvisional: z.boolean().optional(),
});
export type ElementResult = z.infer<typeof elementResultSchema>;

const scoreElementSchema = sheetElementSchema.extend(elementResultSchema.shape);
export type ScoreElement = z.infer<typeof scoreElementSchema>;

const sheetComponentSchema = z.object({ name: z.string(), mark: z.number(), factor: z.number() });
export type SheetComponent = z.infer<typeof sheetComponentSchema>;

const componentScoreSchema = sheetComponentSchema.extend({ value: z.number() });
export type ComponentScore = z.infer<typeof componentScoreSchema>;

export const scoreSchema = z.object({
  ...recordFields,
  /** `coachId` and `coachName` are null after the coach deletes their account. */
  coachId: idSchema.nullable(),
  coachName: displayNameSchema.nullable(),
  kind: z.enum(['practice', 'competition']),
  runThroughId: idSchema.optional(),
  programId: idSchema.optional(),
  programName: programNameSchema.optional(),
  eventName: z.string().min(1).max(MAX_EVENT_NAME_LENGTH).optional(),
  date: localDateSchema,
  season: seasonSchema,
  discipline: disciplineSchema,
  segment: segmentSchema,
  category: z.string(),
  plannedElements: z.array(plannedElementSchema).max(MAX_ELEMENT_COUNT),
  elements: z.array(scoreElementSchema).min(1).max(MAX_ELEMENT_COUNT),
  components: z.array(componentScoreSchema),
  generalFactor: z.number(),
  deductions: z.array(deductionSchema),
  note: z.string().max(MAX_SCORE_NOTE_LENGTH).optional(),
  tes: z.number(),
  pcs: z.number(),
  deductionTotal: z.number(),
  total: z.number(),
  /** Time of the latest correction; absent if the score was never corrected. */
  editedAt: recordFields.updatedAt.optional(),
});
export type Score = z.infer<typeof scoreSchema>;
export type ScoreKind = Score['kind'];
