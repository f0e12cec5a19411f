import { createTestScore } from '../../../test/support/records';
import { compareNewestFirst } from '../common/dates';
import { compareElements, findPreviousScore } from './compareScores';
import { getScoreChange, groupScoreSeries, isSeasonBest } from './scoreSeries';

const createScores = (...overrides) =>
  overrides.map((fields) => createTestScore({ date: '2027-01-05', ...fields })).sort(compareNewestFirst);

describe('groupScoreSeries', () => {
  it('separates segments and disciplines', () => {
    const scores = createScores(
      { createdAt: 3 },
      { createdAt: 2, segment: 'free' },
      { createdAt: 1, discipline: 'pairs' },
    );
    expect(groupScoreSeries(scores).map(({ key }) => key)).toEqual([
      'singles/short',
      'singles/free',
      'pairs/short',
    ]);
  });
});

describe('getScoreChange', () => {
  it('orders two scores of one day by createdAt', () => {
    const scores = createScores({ createdAt: 1, mark: 5 }, { createdAt: 2, mark: 6 });
    expect(getScoreChange(scores[0], scores, 'total')).toBe(3.99);
  });
});

describe('isSeasonBest', () => {
  it.each([
    [{ mark: 9 }, false],
    [{ mark: 5 }, false],
    [{ mark: 9, kind: 'competition' }, true],
    [{ mark: 9, segment: 'free' }, true],
    [{ mark: 9, date: '2026-06-30' }, true],
  ])('returns beside an earlier score with %j %s', (overrides, expected) => {
    const scores = createScores({ createdAt: 2, mark: 5 }, { createdAt: 1, ...overrides });
    expect(isSeasonBest(scores[0], scores)).toBe(expected);
  });
});

describe('findPreviousScore', () => {
  it('skips other kinds and segments', () => {
    const scores = createScores(
      { createdAt: 4 },
      { createdAt: 3, kind: 'competition' },
      { createdAt: 2, segment: 'free' },
      { createdAt: 1, id: 'expected' },
    );
    expect(findPreviousScore(scores[0], scores).id).toBe('expected');
  });
});

describe('compareElements', () => {
  const listPairs = (current, previous) =>
    compareElements(createTestScore(current), createTestScore(previous)).map((pair) => [
      pair.current?.code,
      pair.previous?.code,
      pair.change,
    ]);

  it('pairs elements regardless of order and level', () => {
    expect(
      listPairs(
        { elements: [{ code: 'CCoSp4' }, { code: '2A' }] },
        { elements: [{ code: '3F' }, { code: 'CCoSp3' }] },
      ),
    ).toEqual([
      ['CCoSp4', 'CCoSp3', 0.6],
      ['2A', undefined, 3.3],
      [undefined, '3F', -5.3],
    ]);
  });

  it('pairs a changed element by its planned code', () => {
    const plannedElements = [{ code: '3F', isSecondHalf: false }];
    expect(
      listPairs(
        { plannedElements, elements: [{ code: '2F', plannedIndex: 0 }] },
        { elements: [{ code: '3F' }] },
      ),
    ).toEqual([['2F', '3F', -3.5]]);
  });
});
