import { createTombstone, isTombstone, scoreKeySchema } from '@edgemark/domain';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from '../common/admin';
import { assertActiveLink, requireProfile } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { readLogDocument, writeLogDocument } from '../common/logDocuments';
import { assertAuthor } from './assertAuthor';

/** Replaces a score with a tombstone, for its skater or for its author while linked. */
export const deleteScore = defineCallable(scoreKeySchema, (key, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const isOwner = uid === key.skaterId;
    await requireProfile(transaction, uid, isOwner ? 'skater' : 'coach');
    if (!isOwner) await assertActiveLink(transaction, uid, key.skaterId);

    const stored = await readLogDocument(transaction, 'scores', key);
    if (!stored) throw new HttpsError('not-found', `score ${key.id} does not exist`);
    if (isTombstone(stored)) return stored;
    if (!isOwner) assertAuthor(stored, uid);

    const tombstone = createTombstone(stored);
    writeLogDocument(transaction, 'scores', tombstone);
    return tombstone;
  }),
);
