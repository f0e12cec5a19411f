import { MESSAGE_LIFETIME_MS, type PushMessage } from '@edgemark/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { getProfileRef } from '../common/references';

/** Writes `message` under each unexpired token of its recipient. A failed delivery is dropped. */
export async function deliverMessage(message: PushMessage): Promise<void> {
  const tokens = await getProfileRef(message.userId)
    .collection('deviceTokens')
    .where('expiresAt', '>', Timestamp.now())
    .get();
  const expiresAt = Timestamp.fromMillis(Date.now() + MESSAGE_LIFETIME_MS);
  await Promise.allSettled(
    tokens.docs.map(({ ref }) =>
      ref
        .collection('messages')
        .doc(message.id)
        .create({ ...message, expiresAt }),
    ),
  );
}
