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
import { parseDocuments } from './parseDocuments';
import { callFunction } from './requests';

export interface ScoreService {
  saveScore(request: ScoreRequest): Promise<Score>;
  /** Resolves to the tombstone. */
  deleteScore(key: ScoreKey): Promise<LogDocument<'scores'>>;
  /** Reports the score or tombstone that was written last, once connected and after every write. */
  watchLatestScore(skaterId: string, listener: (document: LogDocument<'scores'>) => void): Unsubscribe;
}

export function createScoreService({ functions, realtime }: FirebaseClients): ScoreService {
  return {
    saveScore: async (request) => scoreSchema.parse(await callFunction(functions, 'saveScore', request)),
    deleteScore: async ({ id, skaterId }) =>
      LOG_DOCUMENT_SCHEMAS.scores.parse(await callFunction(functions, 'deleteScore', { id, skaterId })),
    watchLatestScore: (skaterId, listener) =>
      realtime.watchQuery(
        (instance) =>
          query(collection(instance, 'users', skaterId, 'scores'), orderBy('syncedAt', 'desc'), limit(1)),
        (docs) => parseDocuments(docs, LOG_DOCUMENT_SCHEMAS.scores).forEach(listener),
      ),
  };
}
