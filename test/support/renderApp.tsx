import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { seedPhoneCache } from '../../dev/seed/seedPhoneCache';
import { App } from '../../src/App';
import { COACH, createTestLink, SKATER } from './records';
import { createTestServices, toAuthUser } from './services';

/** Longer than a sheet's closing animation. */
const SETTLE_MS = 300;

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then lets the promises, effects and timers that it started finish. */
export async function runAndSettle(action) {
  await act(async () => void (await action()));
  await advanceTime();
}

/** Renders the whole app for `profile`, or signed out for null, with `log` already on the phone. */
export async function renderApp({ profile = SKATER, links = [], log = {}, configure = () => {} } = {}) {
  const services = createTestServices({ profile, links });
  services.auth.onUserChange = (listener) => {
    listener(profile && toAuthUser(profile));
    return () => {};
  };
  if (profile)
    await seedPhoneCache(services.storage, {
      profile,
      links: links.map((link) => ({ confirmedAt: Date.now(), ...link })),
      skaterId: SKATER.id,
      log,
    });
  await configure(services);

  render(<App services={services} />);
  await runAndSettle(() => {});
  return services;
}

/** Presses the last match, which is the one in an open sheet if there is one. */
export function pressControl(name, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  return runAndSettle(() => fireEvent.press(control));
}

export function typeText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function renderSkaterPage({ link = createTestLink(), ...options } = {}) {
  const services = await renderApp({ profile: COACH, links: [link], ...options });
  await pressControl(/@mia_lund/);
  return services;
}
