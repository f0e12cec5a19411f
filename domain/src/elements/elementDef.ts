import { z } from 'zod';

import { divideRounded, toHundredths } from '../common/hundredths';
import { disciplineSchema } from '../schemas/fields';

/** A level's spelling in a code, indexed by `ElementDef.level`. */
export const LEVELS = ['B', '1', '2', '3', '4'] as const;
export const GRADES = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5] as const;

/** One row of a season's scale of values. */
export const elementDefSchema = z.object({
  code: z.string(),
  /** `code` without its level and calls. */
  baseCode: z.string(),
  name: z.string(),
  disciplines: z.array(disciplineSchema),
  kind: z.enum(['jump', 'spin', 'step', 'lift', 'throw', 'twizzle', 'other']),
  /** 0 is the basic level. */
  level: z.int().min(0).max(4).optional(),
  partner: z.enum(['W', 'M']).optional(),
  baseValue: z.number().positive().nullable(),
  noValueReason: z.string().optional(),
  /** Points for each of `GRADES`. Present only where they differ from `getDefaultGoe`. */
  goeValues: z.array(z.number()).length(GRADES.length).optional(),
  /** True if the figures are those of an earlier season. */
  isProvisional: z.boolean().optional(),
  estimatedGrades: z.array(z.int()).optional(),
});
export type ElementDef = z.infer<typeof elementDefSchema>;

/** Returns 10% of `baseValue` per grade, in hundredths. */
export function getDefaultGoe(baseValue: number, grade: number): number {
  return divideRounded(toHundredths(baseValue) * grade, 10);
}

/** Returns the points that `grade` adds to `definition`, in hundredths. */
export function getGoe(definition: ElementDef, grade: number): number {
  const listedAmount = definition.goeValues?.[grade - GRADES[0]];
  return listedAmount === undefined
    ? getDefaultGoe(definition.baseValue ?? 0, grade)
    : toHundredths(listedAmount);
}
