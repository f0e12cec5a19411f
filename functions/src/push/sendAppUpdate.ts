import { PUSH_TEXTS } from '@edgemark/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestore } from '../common/admin';
import { deliverMessage } from './deliverMessage';

const PAGE_SIZE = 200;

export const sendAppUpdate = onDocumentCreated(
  { document: 'appUpdates/{version}', timeoutSeconds: 540 },
  async ({ params: { version } }) => {
    const recipients = firestore
      .collection('users')
      .where('notifyUpdates', '==', true)
      .orderBy(FieldPath.documentId())
      .select()
      .limit(PAGE_SIZE);

    let page = await recipients.get();
    while (!page.empty) {
      await Promise.allSettled(
        page.docs.map(({ id }) =>
          deliverMessage({ id: `update-${version}`, userId: id, text: PUSH_TEXTS.appUpdate }),
        ),
      );
      page = await recipients.startAfter(page.docs.at(-1)).get();
    }
  },
);
