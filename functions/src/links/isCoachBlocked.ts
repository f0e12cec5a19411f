import type { LinkKey } from '@edgemark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getProfileRef } from '../common/references';

export async function isCoachBlocked(
  transaction: Transaction,
  { coachId, skaterId }: LinkKey,
): Promise<boolean> {
  const snapshot = await transaction.get(getProfileRef(skaterId).collection('blockedCoaches').doc(coachId));
  return snapshot.exists;
}
