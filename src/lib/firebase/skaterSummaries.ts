import {
  DISCIPLINES,
  drillSchema,
  type LogCollection,
  RECENT_SCORE_COUNT,
  runThroughSchema,
  scoreSchema,
  type SkaterSummary,
} from '@edgemark/domain';
import {
  collection,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import type { FirebaseClients } from './clients';
import { parseDocuments } from './parseDocuments';
import { awaitResponse } from './requests';

export interface SkaterSummaryService {
  /** `newEntryCount` counts on the server what `isNewEntry` selects for `seenUntil`. */
  fetchSummary(skaterId: string, seenUntil: number): Promise<SkaterSummary>;
}

// Every query names a content field, which excludes tombstones.
export function createSkaterSummaryService({ firestore }: FirebaseClients): SkaterSummaryService {
  return {
    async fetchSummary(skaterId, seenUntil) {
      async function fetchLatest<Value>(
        collectionName: LogCollection,
        schema: z.ZodType<Value>,
        maxCount: number,
      ): Promise<Value[]> {
        const latestQuery = query(
          collection(firestore, 'users', skaterId, collectionName),
          orderBy('date', 'desc'),
          orderBy('createdAt', 'desc'),
          limit(maxCount),
        );
        return parseDocuments((await awaitResponse(getDocs(latestQuery))).docs, schema);
      }

      async function countNewEntries(
        collectionName: LogCollection,
        filter: QueryConstraint,
      ): Promise<number> {
        const newQuery = query(
          collection(firestore, 'users', skaterId, collectionName),
          filter,
          where('syncedAt', '>', new Date(seenUntil)),
        );
        return (await awaitResponse(getCount(newQuery))).data().count;
      }

      const [[lastRunThrough], [lastDrill], recentScores, runThroughCount, drillCount] = await Promise.all([
        fetchLatest('runThroughs', runThroughSchema, 1),
        fetchLatest('drills', drillSchema, 1),
        fetchLatest('scores', scoreSchema, RECENT_SCORE_COUNT),
        countNewEntries('runThroughs', where('discipline', 'in', DISCIPLINES)),
        countNewEntries('drills', where('runById', '==', skaterId)),
      ]);
      return { lastRunThrough, lastDrill, recentScores, newEntryCount: runThroughCount + drillCount };
    },
  };
}
