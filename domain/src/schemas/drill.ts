import { z } from 'zod';

import { elementCodeSchema, idSchema, localDateSchema, recordFields } from './fields';
import { displayNameSchema } from './profile';

export const MAX_TRY_COUNT = 100;

export const drillSchema = z.object({
  ...recordFields,
  /** `runById` and `runByName` are null after the coach who ran the drill deletes their account. */
  runById: idSchema.nullable(),
  runByName: displayNameSchema.nullable(),
  code: elementCodeSchema,
  plannedTries: z.int().min(1).max(MAX_TRY_COUNT),
  /** True for a landed try. */
  tries: z.array(z.boolean()).max(MAX_TRY_COUNT),
  status: z.enum(['in_progress', 'finished', 'abandoned']),
  date: localDateSchema,
});
export type Drill = z.infer<typeof drillSchema>;
