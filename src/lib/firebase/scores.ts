import {
  LOG_DOCUMENT_SCHEMAS,
  type LogDocument,
  type Score,
  type ScoreKey,
  type ScoreRequest,
  scoreSchema,
} from '@edgemark/domain';
import { collection, limit, orderBy, query } from 'firebase/firestore';

import type { Unsubscribe } from '../services';
import type { FirebaseClients } from './clients';
import { callFunction } from './requests';

export interface ScoreService {
  saveScore(request: ScoreRequest): Promise<Score>;
  /** Resolves to the tombstone. */
  deleteScore(key: ScoreKey): Promise<LogDocument<'scores'>>;
  /** Calls `listener` once connected, and whenever a score is created, corrected or deleted. */
  watchChanges(skaterId: string, listener: () => void): Unsubscribe;
}

export function createScoreService({ functions, realtime }: FirebaseClients): ScoreService {
  return {
    saveScore: async (request) => scoreSchema.parse(await callFunction(functions, 'saveScore', request)),
    deleteScore: async ({ id, skaterId }) =>
      LOG_DOCUMENT_SCHEMAS.scores.parse(await callFunction(functions, 'deleteScore', { id, skaterId })),
    // Every write raises `syncedAt`, so watching the newest document observes them all.
    watchChanges: (skaterId, listener) =>
      realtime.watchQuery(
        (instance) =>
          query(collection(instance, 'users', skaterId, 'scores'), orderBy('syncedAt', 'desc'), limit(1)),
        listener,
      ),
  };
}
