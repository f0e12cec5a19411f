import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST } from './config';

async function sendHubCommand(command: string): Promise<void> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${firebaseConfig.emulators.hub.port}/functions/${command}`,
    { method: 'PUT' },
  );
  if (!response.ok) throw new Error(`${command} responded with status ${response.status}`);
}

/** Keeps seeded scores from queueing calls of sendPush. Affects the whole emulator, so nothing may run beside it. */
export async function runWithoutTriggers<Result>(task: () => Promise<Result>): Promise<Result> {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await task();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
