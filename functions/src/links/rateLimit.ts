import { RATE_LIMITS } from '@edgemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getProfileRef } from '../common/references';

/** Counts one request in a sliding window. It writes, so it must follow the transaction's other reads. */
export async function consumeRateLimit(
  transaction: Transaction,
  userId: string,
  limitName: keyof typeof RATE_LIMITS,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const snapshot = await transaction.get(getProfileRef(userId).collection('rateLimits').doc(limitName));
  const now = Date.now();
  const storedTimes: number[] = snapshot.get('requestTimes') ?? [];
  const requestTimes = storedTimes.filter((time) => now - time < windowMs);

  if (requestTimes.length >= maxCount) {
    throw new HttpsError('resource-exhausted', `${limitName} allows ${maxCount} requests in ${windowMs} ms`, {
      reason: `${limitName}-limit`,
    });
  }
  transaction.set(snapshot.ref, { requestTimes: [...requestTimes, now] });
}
