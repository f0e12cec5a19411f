import { z } from 'zod';

import {
  disciplineSchema,
  elementIdSchema,
  idSchema,
  localDateSchema,
  MAX_ELEMENT_COUNT,
  recordFields,
  segmentSchema,
} from './fields';
import { plannedElementSchema, programNameSchema } from './program';

export const MAX_MARK_NOTE_LENGTH = 200;

export const MARK_RESULTS = ['clean', 'error', 'fall', 'not_attempted'] as const;
export type MarkResult = (typeof MARK_RESULTS)[number];

export const EDGES = ['inside', 'outside', 'unclear'] as const;
export type Edge = (typeof EDGES)[number];

export const LANDINGS = ['clean', 'two_foot', 'step_out', 'hand_down', 'under_rotated'] as const;
export type Landing = (typeof LANDINGS)[number];

export const elementMarkSchema = plannedElementSchema.extend({
  programElementId: elementIdSchema,
  result: z.enum(MARK_RESULTS),
  edge: z.enum(EDGES).optional(),
  landing: z.enum(LANDINGS).optional(),
  note: z.string().max(MAX_MARK_NOTE_LENGTH).optional(),
});
export type ElementMark = z.infer<typeof elementMarkSchema>;

/** Holds a copy of the program's fields, so that editing or deleting the program leaves it unchanged. */
export const runThroughSchema = z.object({
  ...recordFields,
  programId: idSchema,
  programName: programNameSchema,
  discipline: disciplineSchema,
  segment: segmentSchema,
  date: localDateSchema,
  marks: z.array(elementMarkSchema).min(1).max(MAX_ELEMENT_COUNT),
});
export type RunThrough = z.infer<typeof runThroughSchema>;
