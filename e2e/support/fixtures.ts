import { test as base, expect } from '@playwright/test';

import { EMULATOR_PORTS, LOOPBACK_HOST, METRO_PORT } from '../../dev/emulators/config';
import { DEV_BAR_HEIGHT } from '../../dev/menu/layout';
import { Phone } from './phone';

const ALLOWED_HOSTS = [
  `localhost:${METRO_PORT}`,
  ...Object.values(EMULATOR_PORTS).map((port) => `${LOOPBACK_HOST}:${port}`),
];

/** In a browser, Firestore's listener transport requests this image after a connection error. Tests abort it. */
const CONNECTION_PROBE_PATTERN = /^https:\/\/www\.google\.com\/images\/cleardot\.gif/;

/** Messages that the browser or a library prints, and that the app's code cannot prevent. */
const FOREIGN_MESSAGES = [
  /^Failed to load resource/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /@firebase\/firestore/,
  /Reduced motion setting is enabled/,
  /^could not find scrollable ref/,
];

function recordViolations(page, violations) {
  page.on('pageerror', (error) => violations.push(`Uncaught ${error.stack}`));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !FOREIGN_MESSAGES.some((pattern) => pattern.test(message.text())))
      violations.push(message.text());
  });
  page.on('request', (request) => {
    const { protocol, host } = new URL(request.url());
    const isExpected = ALLOWED_HOSTS.includes(host) || CONNECTION_PROBE_PATTERN.test(request.url());
    if (protocol.startsWith('http') && !isExpected) violations.push(`Request to ${request.url()}`);
  });
}

/** Every test also fails on a console warning, an uncaught error, or a request to any other host. */
export const test = base.extend({
  phoneSize: [{ width: 390, height: 844 }, { option: true }],

  async openPhone({ browser, phoneSize }, provideFixture) {
    const contexts = [];
    const violations = [];

    await provideFixture(async (account, { fixedTime, ...contextOptions } = {}) => {
      const viewport = { width: phoneSize.width, height: phoneSize.height + DEV_BAR_HEIGHT };
      const context = await browser.newContext({ viewport, reducedMotion: 'reduce', ...contextOptions });
      contexts.push(context);
      // Metro's sockets stay unconnected, so that saving a file does not reload a running test.
      await context.routeWebSocket(/\/(hot|message)/, () => {});
      await context.route(CONNECTION_PROBE_PATTERN, (route) => route.abort());
      if (fixedTime) await context.clock.setFixedTime(fixedTime);

      const phone = new Phone(await context.newPage());
      recordViolations(phone.page, violations);
      await phone.page.goto('/');
      if (account) await phone.signIn(account);
      return phone;
    });

    const recordedViolations = [...violations];
    await Promise.all(contexts.map((context) => context.close()));
    expect(recordedViolations).toEqual([]);
  },
});

export { expect };
