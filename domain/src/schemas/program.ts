import { z } from 'zod';

import {
  disciplineSchema,
  elementCodeSchema,
  elementIdSchema,
  MAX_ELEMENT_COUNT,
  recordFields,
  seasonSchema,
  segmentSchema,
} from './fields';

export const MAX_PROGRAM_NAME_LENGTH = 40;

export const programNameSchema = z.string().min(1).max(MAX_PROGRAM_NAME_LENGTH);

export const plannedElementSchema = z.object({ code: elementCodeSchema, isSecondHalf: z.boolean() });
export type PlannedElement = z.infer<typeof plannedElementSchema>;

const programElementSchema = plannedElementSchema.extend({ id: elementIdSchema });
export type ProgramElement = z.infer<typeof programElementSchema>;

export const programSchema = z.object({
  ...recordFields,
  name: programNameSchema,
  discipline: disciplineSchema,
  segment: segmentSchema,
  season: seasonSchema,
  /** In skating order: an element's position is its index. */
  elements: z.array(programElementSchema).min(1).max(MAX_ELEMENT_COUNT),
});
export type Program = z.infer<typeof programSchema>;
