import { randomBytes } from 'node:crypto';

import { DEV_BAR_HEIGHT } from '../../dev/menu/layout';
import { seedClub } from '../../dev/seed/seedDevData';
import { expect, test } from '../support/fixtures';

const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_DELAY_MS = 450;

export function seedUniqueClub() {
  return seedClub(randomBytes(2).toString('hex'));
}

function createCapturer(directory, size) {
  return async ({ page }, name) => {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${directory}/${name}.png`, clip: { x: 0, y: DEV_BAR_HEIGHT, ...size } });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(size.width);
  };
}

/** Runs `scenario` in both themes at both phone sizes. */
export function defineCapture(title, scenario) {
  for (const colorScheme of ['light', 'dark']) {
    for (const phoneSize of PHONE_SIZES) {
      const variant = `${colorScheme}-${phoneSize.width}`;
      test.describe(variant, () => {
        test.use({ colorScheme, phoneSize, deviceScaleFactor: 2 });
        test(title, ({ openPhone }) =>
          scenario({ openPhone, captureScreen: createCapturer(`screenshots/${variant}`, phoneSize) }),
        );
      });
    }
  }
}
