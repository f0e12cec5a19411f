import { screen } from '@testing-library/react-native';

import { createTestDrill, SKATER } from '../../../test/support/records';
import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({
    log: { drills: [createTestDrill({ date: '2027-01-04', landedCount: 1, missedCount: 1 })] },
  });
  await pressControl('Drills', 'tab');
});

describe('DrillSetupScreen', () => {
  beforeEach(() => pressControl('Start drill'));

  it.each(['0', '101', 'ten'])('refuses %j tries with a message', async (text) => {
    await typeText('Tries', text);
    expect(screen.getByRole('alert')).toHaveTextContent('Type a whole number from 1 to 100.');
  });

  it('disables Start for an unknown code', async () => {
    await typeText('Element', '9Q');
    expect(screen.getByLabelText('Start')).toBeDisabled();
  });

  it('starts with the corrected code of any discipline', async () => {
    await typeText('Element', 'roli 4');
    await pressControl('Start');
    expect(screen.getByRole('heading', { name: 'RoLi4' })).toBeVisible();
  });
});

describe('DrillScreen', () => {
  beforeEach(async () => {
    for (const name of [/^2A drill/, 'Repeat drill', 'Landed']) await pressControl(name);
  });

  it('shows the rate of the tries recorded so far', () => {
    expect(screen.getByLabelText('100%, 1 of 1 landed')).toBeVisible();
  });

  it('shows the previous result with its date', async () => {
    await pressControl('Missed');
    expect(screen.getByText('Last time: 1/2 (50%) on 04 Jan')).toBeVisible();
  });

  it('saves the corrected try after Undo on the result', async () => {
    for (const name of ['Missed', 'Undo', 'Landed']) await pressControl(name);
    expect(services.log.listDocuments(SKATER.id, 'drills')).toMatchObject([
      { tries: [true, true], status: 'finished' },
    ]);
  });

  it('leaves no draft of a finished drill', async () => {
    await pressControl('Missed');
    await pressControl('Back');
    expect(screen.queryByLabelText('Resume drill')).toBeNull();
  });
});

describe('DrillDetailScreen', () => {
  it('deletes the drill after a confirmation', async () => {
    for (const name of [/^2A drill/, 'Delete drill', 'Delete']) await pressControl(name);
    expect(screen.getByText('No drills yet')).toBeVisible();
  });
});
