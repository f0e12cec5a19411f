import {
  type Drill,
  drillSchema,
  type RunThroughDraft,
  runThroughDraftSchema,
  type ScoreDraft,
  scoreDraftSchema,
} from '@edgemark/domain';
import type { z } from 'zod';

/** Every other score draft has the id of the record that its sheet was opened from. */
export const COMPETITION_DRAFT_ID = 'competition';

export interface DraftValues {
  runThrough: RunThroughDraft;
  drill: Drill;
  score: ScoreDraft;
}
export type DraftType = keyof DraftValues;

export interface DraftKey<Type extends DraftType = DraftType> {
  skaterId: string;
  type: Type;
  id: string;
}

const DRAFT_SCHEMAS: Record<string, z.ZodType> = {
  runThrough: runThroughDraftSchema,
  drill: drillSchema,
  score: scoreDraftSchema,
} satisfies Record<DraftType, z.ZodType>;

export function formatDraftKey({ skaterId, type, id }: DraftKey): string {
  return `${skaterId}/${type}/${id}`;
}

/** Returns true if `value` satisfies the schema of the draft type in `formattedKey`. */
export function isValidDraft(formattedKey: string, value: unknown): boolean {
  const [, type = ''] = formattedKey.split('/');
  return DRAFT_SCHEMAS[type]?.safeParse(value).success ?? false;
}
