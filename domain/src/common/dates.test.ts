import { parseLocalDate, toLocalDate } from './dates';
import { getSeasonOfDate } from './seasons';

describe('toLocalDate', () => {
  it.each([
    [0, 55],
    [23, 30],
  ])('returns the local day at %i:%i', (hour, minute) => {
    expect(toLocalDate(new Date(2027, 0, 8, hour, minute))).toBe('2027-01-08');
  });

  it('inverts parseLocalDate', () => {
    expect(toLocalDate(parseLocalDate('2026-11-01'))).toBe('2026-11-01');
  });
});

describe('getSeasonOfDate', () => {
  it.each([
    ['2027-06-30', '2026-27'],
    ['2027-07-01', '2027-28'],
    ['2099-12-31', '2099-00'],
  ])('puts %s in %s', (date, season) => {
    expect(getSeasonOfDate(date)).toBe(season);
  });
});
