import { PUSH_TEXTS } from '@edgemark/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { getProfileRef } from '../common/references';
import { deliverMessage } from './deliverMessage';

/** Runs after the save has committed, and only for a new document: never for a retry or a correction. */
export const sendPush = onDocumentCreated(
  'users/{skaterId}/scores/{scoreId}',
  async ({ params: { skaterId, scoreId } }) => {
    const profile = await getProfileRef(skaterId).get();
    if (profile.get('notifyScores') !== true) return;
    await deliverMessage({ id: `score-${scoreId}`, userId: skaterId, text: PUSH_TEXTS.score, scoreId });
  },
);
