import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the installed Chromium, so that Playwright downloads no browser. */
export function getChromiumOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'), args: ['--disable-quic'] };
}
