import { getNextUpdatedAt } from '@edgemark/domain';
import {
  type DocumentData,
  FieldValue,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { firestore } from '../common/admin';

const BATCH_SIZE = 200;

/** Applies `write` in batches until `query` is empty, so `write` must make a document stop matching. */
async function drainQuery(
  query: Query,
  write: (transaction: Transaction, snapshot: QueryDocumentSnapshot) => void,
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(BATCH_SIZE));
      docs.forEach((snapshot) => write(transaction, snapshot));
      return docs.length;
    });
  } while (documentCount === BATCH_SIZE);
}

function deleteMatches(query: Query): Promise<void> {
  return drainQuery(query, (transaction, { ref }) => transaction.delete(ref));
}

/** Raises `updatedAt` and `syncedAt`, so that phones replace their cached copies. */
function updateLogMatches(query: Query, changes: DocumentData): Promise<void> {
  return drainQuery(query, (transaction, snapshot) => {
    const updatedAt = getNextUpdatedAt({ updatedAt: snapshot.get('updatedAt') });
    transaction.update(snapshot.ref, { ...changes, updatedAt, syncedAt: FieldValue.serverTimestamp() });
  });
}

/** Removes `userId` from every document that other users own or share. Links go first, which ends access. */
export async function eraseReferences(userId: string): Promise<void> {
  await deleteMatches(firestore.collection('coachLinks').where('coachId', '==', userId));
  await deleteMatches(firestore.collection('coachLinks').where('skaterId', '==', userId));
  await deleteMatches(firestore.collectionGroup('blockedCoaches').where('coachId', '==', userId));
  await updateLogMatches(firestore.collectionGroup('scores').where('coachId', '==', userId), {
    coachId: null,
    coachName: null,
    note: FieldValue.delete(),
  });
  await updateLogMatches(firestore.collectionGroup('drills').where('runById', '==', userId), {
    runById: null,
    runByName: null,
  });
}
