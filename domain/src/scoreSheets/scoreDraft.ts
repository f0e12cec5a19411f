import { z } from 'zod';

import { elementMarkSchema } from '../schemas/runThrough';
import { sheetElementSchema } from '../schemas/score';
import { COMPONENT_NAMES } from '../scoring/categories';
import { scoreRequestSchema } from './scoreRequest';

const draftElementSchema = sheetElementSchema
  .pick({ code: true, isSecondHalf: true, goe: true, isNotAttempted: true, plannedIndex: true })
  .extend({
    /** The skater's own mark, if the sheet was opened from a run-through. */
    skaterResult: elementMarkSchema.shape.result.optional(),
    goeText: z.string(),
    baseValueText: z.string(),
    bonusText: z.string(),
  });
export type DraftElement = z.infer<typeof draftElementSchema>;

const draftComponentSchema = z.object({
  name: z.enum(COMPONENT_NAMES),
  markText: z.string(),
  factorText: z.string(),
});
export type DraftComponent = z.infer<typeof draftComponentSchema>;

/** A score sheet in progress. Numbers are kept as typed, so that an invalid one is not lost. */
export const scoreDraftSchema = scoreRequestSchema.omit({ generalFactor: true }).extend({
  /** Null until the coach has chosen one. */
  category: z.string().nullable(),
  /** `grades` uses each element's `goe`; `protocol` uses its three text fields. */
  entryMode: z.enum(['grades', 'protocol']),
  eventName: z.string().optional(),
  elements: z.array(draftElementSchema),
  components: z.array(draftComponentSchema),
  generalFactorText: z.string(),
  officialTotalText: z.string(),
});
export type ScoreDraft = z.infer<typeof scoreDraftSchema>;
