import { createTestRunThrough } from '../../../test/support/records';
import { computeSeasonStatistics } from './elementStatistics';
import { filterBySeason, listSeasons } from './listSeasons';
import { getCleanRate } from './markCounts';

function createAttempts(date, code, results) {
  return createTestRunThrough({ date, results: results.split(' ').map((result) => [code, result]) });
}

function getWeeklyRates(runThroughs, today) {
  const { weekStarts, elements } = computeSeasonStatistics(runThroughs, today);
  return Object.fromEntries(
    weekStarts.map((weekStart, index) => [weekStart, getCleanRate(elements[0].weeklyCounts[index])]),
  );
}

describe('seasons', () => {
  const records = [{ date: '2027-06-30' }, { date: '2027-07-01' }];

  it('lists 30 June and 1 July as two seasons', () => {
    expect(listSeasons(records)).toEqual(['2027-28', '2026-27']);
  });

  it('excludes 1 July from the season that ends on 30 June', () => {
    expect(filterBySeason(records, '2026-27')).toEqual([{ date: '2027-06-30' }]);
  });
});

describe('computeSeasonStatistics weeks', () => {
  it('puts 31 December 2026 and 2 January 2027 in one week', () => {
    expect(
      getWeeklyRates(
        [createAttempts('2026-12-31', '2A', 'clean'), createAttempts('2027-01-02', '2A', 'fall')],
        '2027-01-02',
      ),
    ).toEqual({ '2026-12-28': 0.5 });
  });

  it.each([
    ['2026-09-21', '2026-09-27', '2026-09-28'],
    ['2026-10-26', '2026-11-01', '2026-11-02'],
    ['2027-03-08', '2027-03-14', '2027-03-15'],
  ])('ends the week of %s on the daylight-saving change of %s', (weekStart, sunday, monday) => {
    expect(
      getWeeklyRates([createAttempts(sunday, '2A', 'clean'), createAttempts(monday, '2A', 'fall')], monday),
    ).toEqual({ [weekStart]: 1, [monday]: 0 });
  });

  it('gives a week without attempts the rate null', () => {
    expect(getWeeklyRates([createAttempts('2026-12-21', '2A', 'error')], '2026-12-28')).toEqual({
      '2026-12-21': 0,
      '2026-12-28': null,
    });
  });

  it('ends a past season at its last run-through', () => {
    expect(getWeeklyRates([createAttempts('2027-03-01', '2A', 'clean')], '2027-07-01')).toEqual({
      '2027-03-01': 1,
    });
  });
});

describe('computeSeasonStatistics elements', () => {
  const computeForOneDay = (attemptsByCode) =>
    computeSeasonStatistics(
      Object.entries(attemptsByCode).map(([code, results]) => createAttempts('2027-01-05', code, results)),
      '2027-01-08',
    );

  it('excludes not_attempted from the clean rate', () => {
    expect(
      getCleanRate(computeForOneDay({ '2A': 'clean clean error fall not_attempted' }).elements[0].counts),
    ).toBe(0.5);
  });

  it('gives an element that was never attempted the rate null', () => {
    expect(getCleanRate(computeForOneDay({ '3A': 'not_attempted' }).elements[0].counts)).toBeNull();
  });

  it('groups levels and calls under one key', () => {
    const { elements } = computeForOneDay({
      CCoSp3: 'clean',
      CCoSp4V: 'error',
      '3Lzq+3T': 'fall',
      '3Lz+3T': 'fall',
    });
    expect(elements.map(({ key }) => key)).toEqual(['CCoSp', '3Lz+3T']);
  });

  it('orders mostFailed by failures, then by falls', () => {
    const { mostFailed } = computeForOneDay({
      '2A': 'error error',
      '3F': 'error fall',
      '3Lz': 'error error error',
      '3S': 'clean',
    });
    expect(mostFailed.map(({ key }) => key)).toEqual(['3Lz', '3F', '2A']);
  });
});

describe('computeSeasonStatistics improving', () => {
  // On 8 January the last four weeks start on 14 December, and the four before on 16 November.
  const computeTrends = (previousDate, previousResults, recentResults) =>
    computeSeasonStatistics(
      [
        createAttempts(previousDate, '2A', previousResults),
        createAttempts('2026-12-14', '2A', recentResults),
      ],
      '2027-01-08',
    ).improving.map(({ trend }) => trend);

  it('compares the last four weeks with the four before', () => {
    expect(computeTrends('2026-11-16', 'clean fall fall fall fall', 'clean clean clean clean fall')).toEqual([
      { previousRate: 0.2, recentRate: 0.8 },
    ]);
  });

  it.each([
    ['four previous attempts', '2026-12-13', 'fall fall fall fall', 'clean clean clean clean clean'],
    ['four recent attempts', '2026-12-13', 'fall fall fall fall fall', 'clean clean clean clean'],
    [
      'attempts older than eight weeks',
      '2026-11-15',
      'fall fall fall fall fall',
      'clean clean clean clean clean',
    ],
    ['an unchanged rate', '2026-12-13', 'clean fall fall fall fall', 'clean fall fall fall fall'],
  ])('omits an element with %s', (_title, ...args) => {
    expect(computeTrends(...args)).toEqual([]);
  });
});
