import { readFileSync } from 'node:fs';

import { PROJECT_ID } from '../emulators/config';
import { getTestEmail, TEST_PASSWORD } from '../testLogins';
import { exportBundles } from './exportBundles';

const DEV_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;
const DEV_STRINGS = [TEST_PASSWORD, PROJECT_ID, getTestEmail('')];

/** A CSS variable that appears only in NativeWind's output. */
const STYLE_MARKER = '--accentTint';

function findDevContent(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`${bundlePath}.map does not list sources relative to the project root`);

  const bundle = readFileSync(bundlePath);
  return [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    ...DEV_STRINGS.filter((text) => bundle.includes(text)),
  ];
}

async function buildBundles(): Promise<void> {
  for (const { platform, bundlePath } of await exportBundles()) {
    const devContent = findDevContent(bundlePath);
    if (devContent.length > 0)
      throw new Error(`The ${platform} bundle contains dev content: ${devContent.join(', ')}`);
    if (!readFileSync(bundlePath).includes(STYLE_MARKER))
      throw new Error(`The ${platform} bundle contains no compiled styles`);
    console.log(`${platform}: ${bundlePath} contains nothing from dev/`);
  }
}

void buildBundles();
