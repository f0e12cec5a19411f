import { z } from 'zod';

import { type Drill, drillSchema } from '../schemas/drill';
import { type RunThrough, runThroughSchema } from '../schemas/runThrough';
import { scoreSchema } from '../schemas/score';

export const RECENT_SCORE_COUNT = 7;

/** What a coach's list shows for one skater. Its size does not depend on the skater's history. */
export const skaterSummarySchema = z.object({
  lastRunThrough: runThroughSchema.optional(),
  lastDrill: drillSchema.optional(),
  /** Newest first. */
  recentScores: z.array(scoreSchema),
  newEntryCount: z.int(),
});
export type SkaterSummary = z.infer<typeof skaterSummarySchema>;

/** Returns 0 for a skater without records. */
export function getLastActivityAt(summary: SkaterSummary | undefined): number {
  const records = [summary?.lastRunThrough, summary?.lastDrill, summary?.recentScores[0]];
  return Math.max(...records.map((record) => record?.createdAt ?? 0));
}

/** Returns true if the skater logged or edited `entry` and it reached the server after `seenUntil`. */
export function isNewEntry(entry: RunThrough | Drill, seenUntil: number): boolean {
  const isBySkater = !('runById' in entry) || entry.runById === entry.skaterId;
  return isBySkater && (entry.receivedAt ?? 0) > seenUntil;
}
