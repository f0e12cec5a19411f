import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import type { RealtimeClient } from './realtime';

/** The SDK instances behind the Firebase services. An entry point decides which backend they address. */
export interface FirebaseClients {
  auth: Auth;
  /** Firestore Lite has no cache and no write buffer, so every result comes from the server. */
  firestore: Firestore;
  functions: Functions;
  realtime: RealtimeClient;
}

/** Records omit optional fields as `undefined`, which Firestore rejects by default. */
export const FIRESTORE_SETTINGS = { ignoreUndefinedProperties: true };
