import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDrill, createTestRunThrough, createTestScore } from '../../../test/support/records';
import { pressControl, renderApp, runAndSettle } from '../../../test/support/renderApp';
import { selectSeasonStatistics } from '../../store/logs/seasonSelectors';

beforeEach(async () => {
  await renderApp({
    log: {
      runThroughs: [
        createTestRunThrough({
          results: [
            ['2A', 'fall', { note: 'Rushed' }],
            ['2A', 'clean'],
            ['LSp4', 'clean'],
          ],
        }),
      ],
      drills: [createTestDrill()],
      scores: [
        createTestScore({ mark: 6 }),
        createTestScore({ date: '2026-10-01', coach: { id: 'coach-2', displayName: 'Tomas Berg' } }),
        createTestScore({ date: '2026-06-30', mark: 4 }),
      ],
    },
  });
  await pressControl('Season', 'tab');
});

describe('SeasonScreen scores', () => {
  it('shows the change from the previous score', () => {
    expect(screen.getByText('+3.99 on last score')).toBeVisible();
  });

  it('shows the date and value of a touched point', async () => {
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText(/^Chart of 2 scores/), 'responderGrant', {
        nativeEvent: { locationX: 0, locationY: 0 },
      }),
    );
    expect(screen.getByLabelText('Open score 27.03 · 1 Oct 2026 · Practice')).toBeVisible();
  });

  it.each([
    ['Show: Total', 'Components', '23.94'],
    ['Coach: All coaches', 'Tomas Berg', '27.03'],
    ['Season: 2026-27', '2025-26', '23.04'],
  ])('changes the headline when %j is set to %j', async (selectLabel, optionLabel, expectedPoints) => {
    await pressControl(selectLabel);
    await pressControl(optionLabel, 'radio');
    expect(screen.getByLabelText(new RegExp(`^Open score ${expectedPoints}`))).toBeVisible();
  });
});

describe('SeasonScreen elements', () => {
  beforeEach(() => pressControl('Elements', 'tab'));

  it('shows the rate in drills beside the rate in programs', () => {
    expect(screen.getByText('50% in programs · 70% in drills')).toBeVisible();
  });

  it('does not recompute the season when another element is chosen', async () => {
    selectSeasonStatistics.resetRecomputations();
    await pressControl('Element: 2A');
    await pressControl('LSp', 'radio');
    expect(selectSeasonStatistics.recomputations()).toBe(0);
  });

  it("opens ElementDetailScreen with the element's notes", async () => {
    await pressControl('Details and notes');
    expect(screen.getByText('Rushed')).toBeVisible();
  });
});
