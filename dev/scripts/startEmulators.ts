import type { ChildProcess } from 'node:child_process';

import { PROJECT_ID } from '../emulators/config';
import { startProcess, waitForOutput } from './processes';

// Each concurrent function call is a process, and seeding triggers one call per score.
const MAX_PARALLEL_FUNCTION_CALLS = 5;

/** The emulators log to firebase-debug.log and firestore-debug.log. */
export async function startEmulators(children: ChildProcess[], extraArgs: string[] = []): Promise<void> {
  console.log('Starting the Auth, Firestore and Functions emulators');
  const child = startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, ...extraArgs],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      // In its own process group it gets one SIGINT on Ctrl+C. A second would abort the export of its data.
      detached: true,
      env: {
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_FUNCTION_CALLS),
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  children.push(child);
  await waitForOutput(child, 'All emulators ready');
}
