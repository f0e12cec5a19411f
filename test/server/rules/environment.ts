import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../../dev/emulators/config';

setLogLevel('silent');

/** Uses its own project id, so that clearing it leaves other tests and the dev data alone. */
export function createRulesEnvironment() {
  const firestore = {
    host: LOOPBACK_HOST,
    port: EMULATOR_PORTS.firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  };
  return initializeTestEnvironment({ projectId: 'demo-edgemark-rules', firestore });
}

export function addSyncedAt(document) {
  return { ...document, syncedAt: serverTimestamp() };
}

/** Writes without rules. An undefined value deletes its path. */
export function seedDocuments(environment, documentsByPath) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documentsByPath).map(([path, data]) =>
        data ? firestore.doc(path).set(data) : firestore.doc(path).delete(),
      ),
    );
  });
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
