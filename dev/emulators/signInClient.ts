import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import type { FirebaseClients } from '../../src/lib/firebase/clients';
import { createFirebaseServices } from '../../src/lib/firebase/createFirebaseServices';
import type { FirebaseServices } from '../../src/lib/services';
import { getTestEmail, TEST_PASSWORD } from '../testLogins';
import { LOOPBACK_HOST } from './config';
import { connectToEmulators } from './connectToEmulators';

export type EmulatorClient = FirebaseServices & { clients: FirebaseClients };

const openApps: FirebaseApp[] = [];

/** Returns the app's own Firebase services, connected from Node to the emulators. */
export function createClient(): EmulatorClient {
  const clients = connectToEmulators(randomUUID(), LOOPBACK_HOST, inMemoryPersistence);
  openApps.push(clients.auth.app);
  return { ...createFirebaseServices(clients), clients };
}

export async function signInClient({ username }: { username: string }): Promise<EmulatorClient> {
  const client = createClient();
  await client.auth.signIn(getTestEmail(username), TEST_PASSWORD);
  return client;
}

export async function closeClients(): Promise<void> {
  await Promise.all(openApps.splice(0).map(deleteApp));
}
