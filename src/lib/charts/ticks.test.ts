import { toLocalDate } from '@edgemark/domain';
import fc from 'fast-check';

import { getDateTicks, getValueTicks } from './ticks';

describe('getValueTicks', () => {
  it.each([
    [
      [49.2, 63.43],
      [45, 50, 55, 60, 65],
    ],
    [
      [27.03, 27.03],
      [26, 27, 28],
    ],
    [
      [50, 50],
      [49, 50, 51],
    ],
    [
      [3, 210],
      [0, 100, 200, 300],
    ],
  ])('encloses %j with %j', (extent, expectedTicks) => {
    expect(getValueTicks(extent)).toEqual(expectedTicks);
  });
});

describe('getDateTicks', () => {
  it('returns one tick for a single day', () => {
    expect(getDateTicks('2027-01-08', '2027-01-08', 4)).toEqual([{ date: '2027-01-08', label: '8 Jan' }]);
  });

  it('labels month starts across several months', () => {
    expect(getDateTicks('2026-09-20', '2027-01-08', 4).map(({ label }) => label)).toEqual([
      'Oct',
      'Nov',
      'Dec',
      'Jan',
    ]);
  });

  it('leaves 7 dp per character between labels on the 192 dp plot of a 320 dp phone', () => {
    fc.assert(
      fc.property(fc.nat(364), fc.integer({ min: 1, max: 365 }), (startOffset, dayCount) => {
        const ticks = getDateTicks(
          toLocalDate(new Date(2026, 6, 1 + startOffset)),
          toLocalDate(new Date(2026, 6, 1 + startOffset + dayCount)),
          4,
        );
        const positions = ticks.map(({ date }) => (Date.parse(date) / 86_400_000 / dayCount) * 192);
        expect(
          ticks
            .slice(1)
            .filter(({ label }, index) => positions[index + 1] - positions[index] < label.length * 7),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
