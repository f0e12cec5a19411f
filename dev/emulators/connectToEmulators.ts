import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import * as realtimeSdk from 'firebase/firestore';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { type FirebaseClients, FIRESTORE_SETTINGS } from '../../src/lib/firebase/clients';
import { createRealtimeClient } from '../../src/lib/firebase/realtime';
import { EMULATOR_PORTS, PROJECT_ID } from './config';

export function connectToEmulators(appName: string, host: string, persistence: Persistence): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });

  const firestore = initializeFirestore(app, FIRESTORE_SETTINGS);
  connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);

  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);

  const realtime = createRealtimeClient(() => {
    const instance = realtimeSdk.getFirestore(app);
    realtimeSdk.connectFirestoreEmulator(instance, host, EMULATOR_PORTS.firestore);
    return instance;
  });

  return { auth, firestore, functions, realtime };
}
