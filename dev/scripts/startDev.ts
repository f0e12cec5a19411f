// Usage: npm run dev [-- --lan]
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST, METRO_PORT } from '../emulators/config';
import { seedDevData } from '../seed/seedDevData';
import { runProcess, startProcess, superviseProcesses, waitForExit } from './processes';
import { startEmulators } from './startEmulators';

const DATA_DIRECTORY = '.emulator-data';
const LAN_CONFIG_PATH = 'firebase.lan.json';

/** The emulators take their host only from a configuration file. */
function writeLanConfig(): string {
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(firebaseConfig).replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return LAN_CONFIG_PATH;
}

const { values: flags } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });

void superviseProcesses(async (children) => {
  await runProcess('npm', ['run', '--silent', 'build', '--workspace', 'functions']);
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  await startEmulators(children, [
    '--config',
    flags.lan ? writeLanConfig() : 'firebase.json',
    '--import',
    DATA_DIRECTORY,
    '--export-on-exit',
  ]);
  await seedDevData();

  console.log(`Browser preview: http://localhost:${METRO_PORT}. The test logins are in its dev menu.`);
  if (!flags.lan)
    console.log('The emulators listen on loopback only. For a phone, run: npm run dev -- --lan');
  const expo = startProcess('expo', ['start', 'dev', '--port', String(METRO_PORT)], {
    env: process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' },
  });
  children.push(expo);
  return waitForExit(expo);
});
