import { searchRequestSchema, type SearchResult, searchResultSchema, toSearchKey } from '@edgemark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore } from '../common/admin';
import { requireProfile } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { isCoachBlocked } from './isCoachBlocked';
import { consumeRateLimit } from './rateLimit';

const MAX_MATCH_COUNT = 50;

async function findSkaters(
  transaction: Transaction,
  coachId: string,
  searchKey: string,
): Promise<SearchResult[]> {
  const skaters = firestore.collection('users').where('role', '==', 'skater').limit(MAX_MATCH_COUNT);
  const snapshots = await Promise.all(
    ['username', 'searchName'].map((field) => transaction.get(skaters.where(field, '==', searchKey))),
  );
  const matchesById = new Map(
    snapshots.flatMap(({ docs }) => docs).map((match) => [match.id, searchResultSchema.parse(match.data())]),
  );

  const matches = [...matchesById.values()];
  const blockedFlags = await Promise.all(
    matches.map(({ id }) => isCoachBlocked(transaction, { coachId, skaterId: id })),
  );
  return matches.filter((_, index) => !blockedFlags[index]);
}

/** Matches whole usernames and whole names only, so that skaters cannot be browsed. */
export const searchSkaters = defineCallable(searchRequestSchema, async ({ query }, { uid }) => {
  await firestore.runTransaction(async (transaction) => {
    await requireProfile(transaction, uid, 'coach');
    await consumeRateLimit(transaction, uid, 'search');
  });
  return firestore.runTransaction((transaction) => findSkaters(transaction, uid, toSearchKey(query)), {
    readOnly: true,
  });
});
