// Usage: tsx dev/scripts/runWithServers.ts [--metro] <command> [args...]
// Runs a command with the emulators, and optionally Metro. Servers that are already running are reused.
import type { ChildProcess } from 'node:child_process';

import { EMULATOR_PORTS, METRO_PORT } from '../emulators/config';
import {
  isPortOpen,
  runProcess,
  startProcess,
  superviseProcesses,
  waitForExit,
  waitForOutput,
} from './processes';
import { startEmulators } from './startEmulators';

async function startMetro(children: ChildProcess[]): Promise<void> {
  console.log('Starting Metro');
  const child = startProcess('expo', ['start', 'dev', '--port', String(METRO_PORT)], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  });
  children.push(child);
  await waitForOutput(child, 'Waiting on');
}

const needsMetro = process.argv[2] === '--metro';
const [command, ...args] = process.argv.slice(needsMetro ? 3 : 2);
if (!command) throw new Error('Expected a command as an argument');

void superviseProcesses(async (children) => {
  await runProcess('npm', ['run', '--silent', 'build', '--workspace', 'functions']);
  if (!(await isPortOpen(EMULATOR_PORTS.auth))) await startEmulators(children);
  if (needsMetro && !(await isPortOpen(METRO_PORT))) await startMetro(children);

  const child = startProcess(command, args);
  children.push(child);
  return waitForExit(child);
});
