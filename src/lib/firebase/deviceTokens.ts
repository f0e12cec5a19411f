import { type PushMessage, pushMessageSchema, TOKEN_LIFETIME_MS } from '@edgemark/domain';
import * as realtimeSdk from 'firebase/firestore';
import { collection, deleteDoc, doc, getDocs, query, setDoc, where } from 'firebase/firestore/lite';

import type { Unsubscribe } from '../services';
import type { FirebaseClients } from './clients';
import { parseDocuments } from './parseDocuments';
import { awaitResponse } from './requests';

/** Sign-out waits for the deletion, so it gets less time than other requests. */
const DELETE_TOKEN_TIMEOUT_MS = 2_000;

export interface TokenKey {
  userId: string;
  token: string;
}

export interface DeviceTokenService {
  writeToken(key: TokenKey): Promise<void>;
  deleteToken(key: TokenKey): Promise<void>;
  fetchMessages(key: TokenKey): Promise<PushMessage[]>;
  watchMessages(key: TokenKey, listener: (messages: PushMessage[]) => void): Unsubscribe;
  deleteMessage(key: TokenKey, messageId: string): Promise<void>;
}

function getTokenPath({ userId, token }: TokenKey): string {
  return `users/${userId}/deviceTokens/${token}`;
}

// The message queries exclude expired documents, because Firestore's TTL policy deletes them with a delay.
export function createDeviceTokenService(
  { firestore, realtime }: FirebaseClients,
  platform: string,
): DeviceTokenService {
  return {
    writeToken({ userId, token }) {
      const updatedAt = Date.now();
      const fields = {
        userId,
        token,
        platform,
        updatedAt,
        expiresAt: new Date(updatedAt + TOKEN_LIFETIME_MS),
      };
      return awaitResponse(setDoc(doc(firestore, getTokenPath(fields)), fields));
    },

    deleteToken: (key) =>
      awaitResponse(deleteDoc(doc(firestore, getTokenPath(key))), DELETE_TOKEN_TIMEOUT_MS),

    async fetchMessages(key) {
      const messages = collection(firestore, getTokenPath(key), 'messages');
      const { docs } = await awaitResponse(getDocs(query(messages, where('expiresAt', '>', new Date()))));
      return parseDocuments(docs, pushMessageSchema);
    },

    watchMessages: (key, listener) =>
      realtime.watchQuery(
        (instance) =>
          realtimeSdk.query(
            realtimeSdk.collection(instance, getTokenPath(key), 'messages'),
            realtimeSdk.where('expiresAt', '>', new Date()),
          ),
        (docs) => listener(parseDocuments(docs, pushMessageSchema)),
      ),

    deleteMessage: (key, messageId) =>
      awaitResponse(deleteDoc(doc(firestore, getTokenPath(key), 'messages', messageId))),
  };
}
