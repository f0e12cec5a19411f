// Usage: npm run icons
import { chromium } from '@playwright/test';

import { WELCOME_GRADIENT } from '../../src/constants/colors';
import { getChromiumOptions } from './chromium';

/** The brand motif, redrawn for a 100 × 100 square. */
const TRACE_PATH = 'M14 76C40 74 69 58 69 38C69 28 62 21 53 21C44 21 37 28 37 39C37 58 62 72 86 62';

interface IconSpec {
  name: string;
  size: number;
  /** Space around the square, in its own units. */
  margin: number;
  hasBackground?: boolean;
}

const ICONS: IconSpec[] = [
  { name: 'icon', size: 1024, margin: 0, hasBackground: true },
  // Android masks an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', size: 1024, margin: 30 },
  { name: 'splash-icon', size: 1024, margin: 4 },
  { name: 'notification-icon', size: 96, margin: -8 },
];

function buildSvg({ size, margin, hasBackground }: IconSpec): string {
  const stops = WELCOME_GRADIENT.map(
    (color, index) => `<stop offset="${[0.1, 0.7, 1][index]}" stop-color="${color}"/>`,
  ).join('');
  const background = `<linearGradient id="brand" x2="0.6" y2="1.2">${stops}</linearGradient><rect width="100" height="100" fill="url(#brand)"/>`;
  return `<svg width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}">
    ${hasBackground ? background : ''}
    <g fill="none" stroke="#fff" stroke-linecap="round">
      <path d="${TRACE_PATH}" stroke-width="1.4" opacity="0.35" transform="translate(3 5.5)"/>
      <path d="${TRACE_PATH}" stroke-width="5"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const icon of ICONS) {
    await page.setContent(buildSvg(icon));
    await page
      .locator('svg')
      .screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.hasBackground });
  }
  await browser.close();
}

void renderIcons();
