import {
  buildLink,
  type CoachLink,
  coachLinkSchema,
  getLinkTransition,
  type LinkAction,
  type LinkKey,
  type Profile,
  profileSchema,
} from '@edgemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { firestore } from '../common/admin';
import { requireProfile } from '../common/authorization';
import { getLinkRef, getProfileRef } from '../common/references';
import { isCoachBlocked } from './isCoachBlocked';
import { consumeRateLimit } from './rateLimit';

async function prepareInvitation(transaction: Transaction, coach: Profile, key: LinkKey): Promise<CoachLink> {
  const snapshot = await transaction.get(getProfileRef(key.skaterId));
  // A blocked coach gets the same response as for an unknown id, which does not reveal the block.
  if (snapshot.get('role') !== 'skater' || (await isCoachBlocked(transaction, key))) {
    throw new HttpsError('not-found', `skaterId ${key.skaterId} matches no skater`, {
      reason: 'skater-not-found',
    });
  }
  await consumeRateLimit(transaction, coach.id, 'invitation');

  return buildLink(coach, profileSchema.parse(snapshot.data()), Date.now());
}

/** Applies `action` on behalf of `userId` and returns the resulting link. */
export function applyLinkAction(userId: string, action: LinkAction, key: LinkKey): Promise<CoachLink> {
  return firestore.runTransaction(async (transaction) => {
    const actor = await requireProfile(transaction, userId);
    const snapshot = await transaction.get(getLinkRef(key.coachId, key.skaterId));
    const currentState = snapshot.get('status') ?? 'none';
    const transition = getLinkTransition(action, actor.role, currentState);

    const isParty = userId === (actor.role === 'coach' ? key.coachId : key.skaterId);
    if (!isParty || transition.outcome === 'wrongRole') {
      throw new HttpsError(
        'permission-denied',
        `${actor.role} ${userId} cannot ${action} ${snapshot.ref.path}`,
      );
    }
    if (transition.outcome === 'unchanged') return coachLinkSchema.parse(snapshot.data());
    if (transition.outcome !== 'changed') {
      throw new HttpsError(
        'failed-precondition',
        `action ${action} is not allowed in status ${currentState}`,
        { reason: 'link-changed' },
      );
    }

    const fields = action === 'invite' ? await prepareInvitation(transaction, actor, key) : snapshot.data();
    const link = coachLinkSchema.parse({ ...fields, status: transition.status, changedAt: Date.now() });
    transaction.set(snapshot.ref, link);
    return link;
  });
}
