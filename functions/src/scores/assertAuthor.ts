import type { Score } from '@edgemark/domain';
import { HttpsError } from 'firebase-functions/https';

export function assertAuthor(score: Score, userId: string): void {
  if (score.coachId !== userId)
    throw new HttpsError('permission-denied', `coachId of score ${score.id} is not ${userId}`);
}
