import { screen } from '@testing-library/react-native';

import { stallRequest } from '../../../dev/standIns/stalledServices';
import { COACH, createTestLink, createTestRunThrough } from '../../../test/support/records';
import {
  advanceTime,
  pressControl,
  renderApp,
  renderSkaterPage,
  typeText,
} from '../../../test/support/renderApp';
import { createFailingRequest } from '../../../test/support/services';

const HOUR_MS = 3_600_000;

const createLog = () => ({ runThroughs: [createTestRunThrough({ receivedAt: Date.now() })] });
const disconnect = (services) => services.setConnected(false);

describe('SkaterScreen', () => {
  const renderOffline = (ageInHours) =>
    renderSkaterPage({
      log: createLog(),
      link: createTestLink({ confirmedAt: Date.now() - ageInHours * HOUR_MS }),
      configure: disconnect,
    });

  it('shows nothing cached until the server confirms the link', async () => {
    await renderSkaterPage({
      log: createLog(),
      configure: ({ links }) => Object.assign(links, { fetchLink: stallRequest }),
    });
    expect(screen.queryByText('Clair de Lune')).toBeNull();
  });

  it('ends access when the server no longer has the link', async () => {
    await renderSkaterPage({
      configure: ({ links }) => Object.assign(links, { fetchLink: async () => undefined }),
    });
    expect(screen.getByText('Access has ended')).toBeVisible();
  });

  it('shows the cached log offline 23 hours after the last confirmation', async () => {
    await renderOffline(23);
    expect(screen.getByText('Clair de Lune')).toBeVisible();
  });

  it('needs a connection 24 hours after the last confirmation', async () => {
    await renderOffline(24);
    expect(screen.getByText('Needs a connection')).toBeVisible();
  });

  it('hides an open log when its confirmation expires', async () => {
    await renderOffline(23.75);
    await advanceTime(0.25 * HOUR_MS);
    expect(screen.getByText('Needs a connection')).toBeVisible();
  });

  it('summarises the entries that are new', async () => {
    await renderSkaterPage({ log: createLog() });
    expect(screen.getByText('1 new entry')).toBeVisible();
  });

  it('reports nothing new on the next visit', async () => {
    await renderSkaterPage({ log: createLog() });
    await pressControl('Back');
    await pressControl(/@mia_lund/);
    expect(screen.getByText('Nothing new')).toBeVisible();
  });
});

describe('SkatersScreen', () => {
  it('filters by name, ignoring accents', async () => {
    await renderApp({
      profile: COACH,
      links: [
        createTestLink(),
        createTestLink({
          id: 'other',
          skaterId: 'skater-2',
          skaterName: 'Léa Petit',
          skaterUsername: 'petit',
        }),
      ],
    });
    await typeText('Filter skaters', 'lea');
    expect(screen.getByLabelText(/@/)).toHaveAccessibleName('Léa Petit · @petit');
  });
});

describe('InvitationsScreen', () => {
  it.each([
    ['offline', disconnect, /^Needs a connection/],
    [
      'at the limit',
      ({ links }) =>
        Object.assign(links, { searchSkaters: createFailingRequest('rejected', 'search-limit') }),
      /300 times an hour/,
    ],
  ])('explains why a search fails %s', async (_title, configure, expectedMessage) => {
    await renderApp({ profile: COACH, configure });
    await pressControl('Invitations', 'tab');
    await typeText('Find a skater', 'mia_lund');
    await advanceTime(500);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
