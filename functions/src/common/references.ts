import { getLinkId, type LogCollection } from '@edgemark/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import { firestore } from './admin';

export function getProfileRef(userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export function getUsernameRef(username: string): DocumentReference {
  // Firestore reserves ids of the form __name__, which is a valid username. No username contains "@".
  const documentId = /^__.*__$/.test(username) ? `@${username}` : username;
  return firestore.collection('usernames').doc(documentId);
}

export function getLinkRef(coachId: string, skaterId: string): DocumentReference {
  return firestore.collection('coachLinks').doc(getLinkId(coachId, skaterId));
}

export function getLogDocumentRef(
  collection: LogCollection,
  key: { skaterId: string; id: string },
): DocumentReference {
  return getProfileRef(key.skaterId).collection(collection).doc(key.id);
}
