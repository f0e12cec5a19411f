import { z } from 'zod';

export const MAX_CODE_LENGTH = 48;
export const MAX_ELEMENT_COUNT = 20;

export const DISCIPLINES = ['singles', 'pairs', 'dance'] as const;
export const disciplineSchema = z.enum(DISCIPLINES);
export type Discipline = z.infer<typeof disciplineSchema>;

export const segmentSchema = z.enum(['short', 'rhythm', 'free']);
export type Segment = z.infer<typeof segmentSchema>;

export const SEGMENTS_BY_DISCIPLINE: Record<Discipline, readonly [Segment, Segment]> = {
  singles: ['short', 'free'],
  pairs: ['short', 'free'],
  dance: ['rhythm', 'free'],
};

/** Excludes `/` and `_`, which separate ids in document paths, storage keys and link ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** Identifies an element within its program. It is never part of a path, so any character is allowed. */
export const elementIdSchema = z.string().min(1).max(128);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export const localDateSchema = z.iso.date();
export const seasonSchema = z.string().regex(/^\d{4}-\d{2}$/);
export const elementCodeSchema = z.string().min(1).max(MAX_CODE_LENGTH);

/** The fields that every program, run-through, drill and score has. */
export const recordFields = {
  id: idSchema,
  skaterId: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The document's `syncedAt`, added when it is read. It is never written to Firestore. */
  receivedAt: timestampSchema.optional(),
};
