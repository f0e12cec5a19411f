import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { initializeFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { type FirebaseClients, FIRESTORE_SETTINGS } from './clients';
import { createRealtimeClient } from './realtime';

export function connectToProject(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: initializeFirestore(app, FIRESTORE_SETTINGS),
    functions: getFunctions(app),
    realtime: createRealtimeClient(() => getFirestore(app)),
  };
}
