import { type BlockedCoach, blockedCoachSchema, type LinkKey } from '@edgemark/domain';
import { collection, deleteDoc, doc, getDocs, setDoc } from 'firebase/firestore/lite';

import type { FirebaseClients } from './clients';
import { parseDocuments } from './parseDocuments';
import { awaitResponse } from './requests';

export interface BlockedCoachService {
  fetchBlockedCoaches(skaterId: string): Promise<BlockedCoach[]>;
  blockCoach(skaterId: string, coach: BlockedCoach): Promise<void>;
  unblockCoach(key: LinkKey): Promise<void>;
}

function getCollectionPath(skaterId: string): string {
  return `users/${skaterId}/blockedCoaches`;
}

export function createBlockedCoachService({ firestore }: FirebaseClients): BlockedCoachService {
  return {
    async fetchBlockedCoaches(skaterId) {
      const { docs } = await awaitResponse(getDocs(collection(firestore, getCollectionPath(skaterId))));
      return parseDocuments(docs, blockedCoachSchema);
    },
    blockCoach: (skaterId, coach) =>
      awaitResponse(setDoc(doc(firestore, getCollectionPath(skaterId), coach.coachId), coach)),
    unblockCoach: ({ skaterId, coachId }) =>
      awaitResponse(deleteDoc(doc(firestore, getCollectionPath(skaterId), coachId))),
  };
}
