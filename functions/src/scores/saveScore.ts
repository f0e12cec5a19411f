import { isDeepStrictEqual } from 'node:util';

import {
  buildScore,
  findScoreViolation,
  getNextUpdatedAt,
  isTombstone,
  scoreRequestSchema,
} from '@edgemark/domain';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from '../common/admin';
import { assertActiveLink, requireProfile } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { readLogDocument, writeLogDocument } from '../common/logDocuments';
import { assertAuthor } from './assertAuthor';

/** Creates or corrects a score. Repeating a request changes nothing. */
export const saveScore = defineCallable(scoreRequestSchema, async (request, { uid }) => {
  const violation = findScoreViolation(request, Date.now());
  if (violation) throw new HttpsError('invalid-argument', violation, { reason: 'invalid-score' });

  return firestore.runTransaction(async (transaction) => {
    const coach = await requireProfile(transaction, uid, 'coach');
    await assertActiveLink(transaction, uid, request.skaterId);
    const stored = await readLogDocument(transaction, 'scores', request);

    if (stored && isTombstone(stored)) {
      throw new HttpsError('failed-precondition', `score ${request.id} was deleted`, {
        reason: 'score-deleted',
      });
    }
    if (stored) {
      assertAuthor(stored, uid);
      // Parsing reduces the stored score to the fields of a request.
      if (isDeepStrictEqual(scoreRequestSchema.safeParse(stored).data, request)) return stored;
    }

    const savedAt = getNextUpdatedAt(stored);
    const correction = stored && { createdAt: stored.createdAt, editedAt: savedAt };
    const score = { ...buildScore(request, coach, savedAt), ...correction };
    writeLogDocument(transaction, 'scores', score);
    return score;
  });
});
