import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { METRO_PORT } from './dev/emulators/config';
import { getChromiumOptions } from './dev/scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.ts',
  fullyParallel: true,
  workers: Math.max(1, Math.min(availableParallelism() - 1, 3)),
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${METRO_PORT}`,
    actionTimeout: 25_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.capture.ts' },
    { name: 'bench', testDir: 'bench/screens', testMatch: '*.bench.ts' },
  ],
});
