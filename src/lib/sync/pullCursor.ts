import { z } from 'zod';

/** A write can become visible after one with a later `syncedAt`; this bounds how much later. */
export const PULL_OVERLAP_SECONDS = 5;

/** A position in `(syncedAt, documentId)` order. An empty `documentId` precedes every document of its instant. */
export const pullCursorSchema = z.object({ seconds: z.int(), nanoseconds: z.int(), documentId: z.string() });
export type PullCursor = z.infer<typeof pullCursorSchema>;

export const START_CURSOR: PullCursor = { seconds: 0, nanoseconds: 0, documentId: '' };

export function isCursorAfter(cursor: PullCursor, other: PullCursor | undefined): boolean {
  if (other === undefined) return true;
  if (cursor.seconds !== other.seconds) return cursor.seconds > other.seconds;
  if (cursor.nanoseconds !== other.nanoseconds) return cursor.nanoseconds > other.nanoseconds;
  return cursor.documentId > other.documentId;
}

/**
 * Returns where the next pull can start after this one has read up to `endCursor`. That is the overlap
 * before `endCursor`, except that no write can still appear at or before `settledCursor`.
 */
export function getResumeCursor(endCursor: PullCursor, settledCursor: PullCursor | undefined): PullCursor {
  if (!isCursorAfter(endCursor, settledCursor)) return endCursor;
  const overlapStart = { ...endCursor, seconds: endCursor.seconds - PULL_OVERLAP_SECONDS, documentId: '' };
  return settledCursor && isCursorAfter(settledCursor, overlapStart) ? settledCursor : overlapStart;
}
