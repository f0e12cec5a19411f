import { z } from 'zod';

import { type Drill, drillSchema } from './drill';
import { idSchema, timestampSchema } from './fields';
import { type Program, programSchema } from './program';
import { type RunThrough, runThroughSchema } from './runThrough';
import { type Score, scoreSchema } from './score';

/** The record type of each collection under `users/{skaterId}`. */
export interface LogRecords {
  programs: Program;
  runThroughs: RunThrough;
  drills: Drill;
  scores: Score;
}
export type LogCollection = keyof LogRecords;
export const LOG_COLLECTIONS: readonly LogCollection[] = ['programs', 'runThroughs', 'drills', 'scores'];

/** Replaces a deleted record, so that an incremental pull carries the deletion to other phones. */
const tombstoneSchema = z.object({
  isDeleted: z.literal(true),
  id: idSchema,
  skaterId: idSchema,
  updatedAt: timestampSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type LogDocument<Name extends LogCollection = LogCollection> = LogRecords[Name] | Tombstone;

/** Compiled, because every cached row passes through one of them at start-up. */
export const LOG_DOCUMENT_SCHEMAS: { [Name in LogCollection]: z.ZodType<LogDocument<Name>> } = {
  programs: z.compile(z.union([programSchema, tombstoneSchema])),
  runThroughs: z.compile(z.union([runThroughSchema, tombstoneSchema])),
  drills: z.compile(z.union([drillSchema, tombstoneSchema])),
  scores: z.compile(z.union([scoreSchema, tombstoneSchema])),
};

export function isTombstone(document: LogDocument): document is Tombstone {
  return 'isDeleted' in document;
}

interface Versioned {
  updatedAt: number;
}

/** Returns the `updatedAt` of the version after `previous`. It increases even if the clock was set back. */
export function getNextUpdatedAt(previous: Versioned | undefined): number {
  return Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1);
}

/** The conflict rule: the later `updatedAt` wins, and a tie keeps the stored version. */
export function isNewerVersion(candidate: Versioned, stored: Versioned | undefined): boolean {
  return stored === undefined || candidate.updatedAt > stored.updatedAt;
}

export function createTombstone(record: LogRecords[LogCollection]): Tombstone {
  return { isDeleted: true, id: record.id, skaterId: record.skaterId, updatedAt: getNextUpdatedAt(record) };
}
