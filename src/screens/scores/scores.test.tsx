import { screen } from '@testing-library/react-native';

import { createTestRunThrough, createTestScore, SKATER } from '../../../test/support/records';
import {
  pressControl,
  renderApp,
  renderSkaterPage,
  runAndSettle,
  typeText,
} from '../../../test/support/renderApp';

describe('ScoreSheetScreen from a run-through', () => {
  beforeEach(async () => {
    await renderSkaterPage({
      log: {
        runThroughs: [
          createTestRunThrough({
            results: [
              ['3Lz', 'fall'],
              ['CCoSp4', 'clean'],
            ],
          }),
        ],
        scores: [createTestScore()],
      },
    });
    await pressControl(/^Clair de Lune/);
    await pressControl('Score this run-through');
  });

  it("shows the skater's mark beside the element", () => {
    expect(screen.getByText('Base 5.90 · Mia marked Fall')).toBeVisible();
  });

  it('opens the next element after a grade', async () => {
    await pressControl('GOE −5', 'radio');
    expect(screen.getByLabelText('CCoSp level 4')).toBeChecked();
  });

  it('applies an edge call and a rotation call together', async () => {
    await pressControl('3Lz under-rotated', 'checkbox');
    await pressControl('3Lz wrong edge', 'checkbox');
    expect(screen.getByLabelText('Change 3Lze<')).toHaveTextContent(/Base 3.54/);
  });

  it('suggests the deduction for a marked fall', async () => {
    await pressControl('Deduct 1.00');
    expect(screen.getByLabelText('Remove deduction: Fall')).toBeVisible();
  });

  it('restores the draft after Back', async () => {
    await pressControl('GOE +2', 'radio');
    await pressControl('Back');
    await pressControl('Continue score');
    expect(screen.getByLabelText('Element 1, 3Lz: 7.08')).toBeVisible();
  });

  it('removes an element', async () => {
    await pressControl('Change 3Lz');
    await pressControl('Remove element');
    expect(screen.getByText('Total so far · 4 to go')).toBeVisible();
  });
});

describe('CompetitionSetupScreen', () => {
  beforeEach(async () => {
    await renderSkaterPage({ log: { scores: [createTestScore()] } });
    await pressControl('Add competition result');
  });

  it('requires an event name', async () => {
    await pressControl('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent('Type the name of the event.');
  });

  it('opens a sheet that refuses an impossible mark at its field', async () => {
    await typeText('Event name', 'Winter Trophy');
    await pressControl('Continue');
    await typeText('Composition', '639');
    expect(screen.getByRole('alert')).toHaveTextContent('Must be from 0.25 to 10.00');
  });
});

describe('ScoreDetailScreen', () => {
  const message = { id: 'score-first', userId: SKATER.id, text: '', scoreId: 'first' };

  function renderFromNotification(tappedMessage) {
    return renderApp({
      configure(services) {
        services.log.storeDocument(
          'scores',
          createTestScore({ id: 'first', elements: [{ code: '3Lz', goe: 2 }, { code: 'LSp' }] }),
        );
        services.openNotification(tappedMessage);
      },
    });
  }

  it('opens from a notification that started the app', async () => {
    await renderFromNotification(message);
    await runAndSettle(() => {});
    expect(screen.getByLabelText('Total 27.03')).toBeVisible();
  });

  it("does not open from another account's notification", async () => {
    await renderFromNotification({ ...message, userId: 'skater-2' });
    expect(screen.getByRole('heading', { name: 'Programs' })).toBeVisible();
  });

  it('shares the score as text', async () => {
    const { sharedItems } = await renderFromNotification(message);
    await pressControl('Share score');
    expect(sharedItems[0]).toContain(
      '1. 3Lz: 7.08 (base 5.90 · GOE +2)\n2. LSp: no value (No level was given)',
    );
  });
});
