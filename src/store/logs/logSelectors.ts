import {
  compareNewestFirst,
  isNewerVersion,
  isTombstone,
  type LogCollection,
  type LogDocument,
  type LogRecords,
  type Program,
  type Score,
} from '@edgemark/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { CachedLog } from '../../lib/sync/logCache';
import { getDocumentKey, getQueuedDocument, type QueueEntry } from '../../lib/sync/queueEntry';
import type { RootState } from '../createAccountStore';

type Documents<Name extends LogCollection> = Record<string, LogDocument<Name>>;
type RecordsSelector<Name extends LogCollection> = (state: RootState, skaterId: string) => LogRecords[Name][];

function selectCachedDocuments<Name extends LogCollection>(
  state: RootState,
  skaterId: string,
  collection: Name,
): Documents<Name> | undefined {
  const log: CachedLog | undefined = state.logs[skaterId];
  return log?.[collection].documents;
}

/** Overlays a cached document with its queue entry. Returns undefined if the later version is a tombstone. */
function resolveRecord<Name extends LogCollection>(
  cached: LogDocument<Name> | undefined,
  entry: QueueEntry | undefined,
): LogRecords[Name] | undefined {
  const queued = getQueuedDocument(entry);
  const document = queued && isNewerVersion(queued, cached) ? queued : cached;
  // An entry's key names its collection, so `document` has the type of `Name`.
  return document && !isTombstone(document) ? (document as LogRecords[Name]) : undefined;
}

export function selectRecord<Name extends LogCollection>(
  state: RootState,
  collection: Name,
  key: { skaterId: string; id: string },
): LogRecords[Name] | undefined {
  const cached = selectCachedDocuments(state, key.skaterId, collection)?.[key.id];
  return resolveRecord<Name>(cached, state.sync.queue[getDocumentKey(collection, key)]);
}

function createRecordsSelector<Name extends LogCollection>(
  collection: Name,
  compare: (first: LogRecords[Name], second: LogRecords[Name]) => number,
): RecordsSelector<Name> {
  const selectDocuments = (state: RootState, skaterId: string): Documents<Name> | undefined =>
    selectCachedDocuments(state, skaterId, collection);

  const selectCachedRecords = createSelector([selectDocuments], (documents = {}) =>
    Object.values(documents)
      .filter((document): document is LogRecords[Name] => !isTombstone(document))
      .sort(compare),
  );

  return createSelector(
    [
      selectDocuments,
      selectCachedRecords,
      (state: RootState) => state.sync.queue,
      (_state: RootState, skaterId: string) => skaterId,
    ],
    (documents, cachedRecords, queue, skaterId) => {
      const keyPrefix = getDocumentKey(collection, { skaterId, id: '' });
      const queuedIds = new Set(
        Object.keys(queue)
          .filter((key) => key.startsWith(keyPrefix))
          .map((key) => key.slice(keyPrefix.length)),
      );
      if (queuedIds.size === 0) return cachedRecords;

      const queuedRecords = [...queuedIds].flatMap(
        (id) => resolveRecord<Name>(documents?.[id], queue[keyPrefix + id]) ?? [],
      );
      return [...queuedRecords, ...cachedRecords.filter((record) => !queuedIds.has(record.id))].sort(compare);
    },
  );
}

function comparePrograms(first: Program, second: Program): number {
  if (first.season !== second.season) return first.season < second.season ? 1 : -1;
  return first.createdAt - second.createdAt;
}

/** Latest season first, then in order of creation. */
export const selectPrograms = createRecordsSelector('programs', comparePrograms);
export const selectRunThroughs = createRecordsSelector('runThroughs', compareNewestFirst);
export const selectDrills = createRecordsSelector('drills', compareNewestFirst);
export const selectScores = createRecordsSelector('scores', compareNewestFirst);

/** Returns false until `collection` has been pulled once on this phone, when an empty list proves nothing. */
export function selectHasPulled(state: RootState, skaterId: string, collection: LogCollection): boolean {
  return state.logs[skaterId]?.[collection].cursor !== undefined;
}

/** Each list is newest first. */
export const selectScoresByRunThrough = createSelector([selectScores], (scores) => {
  const scoresById = new Map<string | undefined, Score[]>();
  for (const score of scores)
    scoresById.set(score.runThroughId, [...(scoresById.get(score.runThroughId) ?? []), score]);
  return scoresById;
});
