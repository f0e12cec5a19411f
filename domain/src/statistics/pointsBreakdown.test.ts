import { createTestScore } from '../../../test/support/records';
import { sumPoints } from '../common/hundredths';
import { computePointsBreakdown } from './pointsBreakdown';

const score = createTestScore({
  plannedElements: ['3Lz', 'CCoSp4', '3F', '2A', 'StSq3'].map((code) => ({ code, isSecondHalf: false })),
  elements: [
    { code: '3Lz<', goe: -1, plannedIndex: 0 },
    { code: 'CCoSp3', goe: 2, plannedIndex: 1 },
    { code: '2F', goe: 0, plannedIndex: 2 },
    { code: '2A', isNotAttempted: true, plannedIndex: 3 },
    { code: '3Tb', goe: 0, bonus: 1 },
  ],
});

describe('computePointsBreakdown', () => {
  it('attributes each difference to its cause', () => {
    // changedElements: 3F to 2F -3.50, 2A not attempted -3.30, StSq3 removed -3.50, 3T added +4.20.
    expect(computePointsBreakdown(score)).toEqual({
      plannedBaseValue: 22.2,
      changedElements: -6.1,
      calls: -1.18,
      levels: -0.6,
      goe: 0.25,
      bonus: 1,
    });
  });

  it('returns parts that add up to tes', () => {
    expect(sumPoints(Object.values(computePointsBreakdown(score)))).toBe(score.tes);
  });
});
