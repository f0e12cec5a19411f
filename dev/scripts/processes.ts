import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { LOOPBACK_HOST } from '../emulators/config';

/** Keeps Expo and firebase-admin from contacting anything but this machine. */
const LOCAL_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', METADATA_SERVER_DETECTION: 'none' };

type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

export function startProcess(command: string, args: string[], options: ProcessOptions = {}): ChildProcess {
  return spawn(command, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...LOCAL_ENVIRONMENT, ...options.env },
  });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

export async function runProcess(command: string, args: string[], options?: ProcessOptions): Promise<void> {
  const exitCode = await waitForExit(startProcess(command, args, options));
  if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) child.kill('SIGINT');
  await waitForExit(child);
}

/** Resolves when `child` prints `text`. Rejects with its output if it exits first. */
export function waitForOutput(child: ChildProcess, text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    let output = '';
    function appendOutput(chunk: Buffer): void {
      if (output.includes(text)) return;
      output += chunk.toString();
      if (output.includes(text)) resolve();
    }
    child.stdout?.on('data', appendOutput);
    child.stderr?.on('data', appendOutput);
    child.once('error', (error) =>
      reject(
        new Error(`Could not start ${child.spawnfile}; see the README's prerequisites`, { cause: error }),
      ),
    );
    child.once('exit', () => reject(new Error(`${child.spawnfile} exited before it was ready:\n${output}`)));
  });
}

export async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  const [outcome] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return outcome.status === 'fulfilled';
}

/** Runs `task`, then stops the processes that it added to its argument. Ctrl+C stops them early. */
export async function superviseProcesses(
  task: (children: ChildProcess[]) => Promise<number>,
): Promise<never> {
  const children: ChildProcess[] = [];
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });

  const exitCode = await Promise.race([task(children), interruption]).catch((error: unknown) => {
    console.error(error);
    return 1;
  });
  await Promise.allSettled(children.map(stopProcess));
  process.exit(exitCode);
}
