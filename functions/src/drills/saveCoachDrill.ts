import {
  type Drill,
  drillSchema,
  getSeasonOfDate,
  hasConsistentStatus,
  isNewerVersion,
  isTombstone,
  parseElementCode,
} from '@edgemark/domain';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from '../common/admin';
import { assertActiveLink, requireProfile } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { readLogDocument, writeLogDocument } from '../common/logDocuments';

function hasNormalizedCode({ code, date }: Drill): boolean {
  const parsed = parseElementCode(code, { season: getSeasonOfDate(date), usage: 'plan' });
  return parsed.status === 'valid' && parsed.code === code;
}

const requestSchema = drillSchema
  .omit({ receivedAt: true })
  // The skater's tombstone needs a later `updatedAt`, so the largest integers are refused.
  .extend({ updatedAt: drillSchema.shape.updatedAt.max(Date.UTC(9999, 0)) })
  .refine(hasConsistentStatus, {
    path: ['status'],
    error: 'must be finished exactly when tries.length equals plannedTries',
  })
  .refine(hasNormalizedCode, { path: ['code'], error: 'must be a normalised element code' });

/** Saves a drill that the caller ran for a linked skater, and returns the version that the server keeps. */
export const saveCoachDrill = defineCallable(requestSchema, (request, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const coach = await requireProfile(transaction, uid, 'coach');
    await assertActiveLink(transaction, uid, request.skaterId);
    const stored = await readLogDocument(transaction, 'drills', request);

    // A coach cannot restore a drill that the skater deleted.
    if (stored && isTombstone(stored)) return stored;
    if (request.runById !== uid || (stored && stored.runById !== uid)) {
      throw new HttpsError('permission-denied', `runById of drill ${request.id} is not ${uid}`);
    }
    if (stored && !isNewerVersion(request, stored)) return stored;

    const drill = { ...request, runByName: coach.displayName };
    writeLogDocument(transaction, 'drills', drill);
    return drill;
  }),
);
