import { OPEN_LINK_STATUSES, toSearchKey, updateProfileRequestSchema } from '@edgemark/domain';

import { firestore } from '../common/admin';
import { requireProfile } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { getProfileRef } from '../common/references';

export const updateProfile = defineCallable(updateProfileRequestSchema, ({ displayName }, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const profile = await requireProfile(transaction, uid);
    // An ended link keeps the old name, because its other party can still read it.
    const links = await transaction.get(
      firestore
        .collection('coachLinks')
        .where(`${profile.role}Id`, '==', uid)
        .where('status', 'in', OPEN_LINK_STATUSES),
    );

    const changes = { displayName, searchName: toSearchKey(displayName) };
    transaction.update(getProfileRef(uid), changes);
    for (const link of links.docs) transaction.update(link.ref, { [`${profile.role}Name`]: displayName });
    return { ...profile, ...changes };
  }),
);
