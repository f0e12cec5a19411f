import { createTestDrill } from '../../../test/support/records';
import { compareNewestFirst } from '../common/dates';
import { findPreviousDrill, getSuccessRate, parseTryCount, recordTry, undoTry } from './drillProgress';

describe('parseTryCount', () => {
  it.each([
    ['1', 1],
    [' 100 ', 100],
    ['１０', 10],
  ])('parses %j as %i', (text, expectedCount) => {
    expect(parseTryCount(text)).toBe(expectedCount);
  });

  it.each(['0', '101', 'ten', '', '2.5', '-3', '1e1'])('rejects %j', (text) => {
    expect(parseTryCount(text)).toBeUndefined();
  });
});

describe('recordTry', () => {
  it('finishes the drill when tries.length reaches plannedTries', () => {
    expect(recordTry(createTestDrill({ plannedTries: 11, status: 'in_progress' }), true).status).toBe(
      'finished',
    );
  });

  it('ignores a try beyond plannedTries', () => {
    expect(recordTry(createTestDrill(), true).tries).toHaveLength(10);
  });
});

describe('undoTry', () => {
  it('returns a finished drill to in_progress', () => {
    expect(undoTry(createTestDrill({ landedCount: 1, missedCount: 1 }))).toMatchObject({
      tries: [true],
      status: 'in_progress',
    });
  });
});

describe('getSuccessRate', () => {
  it.each([
    [[], null],
    [[true, false, true, true], 0.75],
  ])('returns for %j %s', (tries, expectedRate) => {
    expect(getSuccessRate(tries)).toBe(expectedRate);
  });
});

describe('findPreviousDrill', () => {
  const current = createTestDrill({ date: '2027-01-05', createdAt: 300 });
  const findAmong = (...overrides) =>
    findPreviousDrill(current, [current, ...overrides.map(createTestDrill)].sort(compareNewestFirst))?.id;

  it('returns the later of two earlier drills on the same day', () => {
    expect(
      findAmong(
        { id: 'first', date: '2027-01-05', createdAt: 100 },
        { id: 'second', date: '2027-01-05', createdAt: 200 },
      ),
    ).toBe('second');
  });

  it('returns a drill that a coach ran', () => {
    expect(findAmong({ id: 'coached', date: '2027-01-04', runById: 'coach-1' })).toBe('coached');
  });

  it.each([
    { date: '2027-01-04', status: 'abandoned' },
    { date: '2027-01-04', code: '3S' },
    { date: '2027-01-05', createdAt: 400 },
  ])('skips a drill with %j', (overrides) => {
    expect(findAmong(overrides)).toBeUndefined();
  });
});
