import fc from 'fast-check';

import { getElementTable } from '../elements/elementTables';
import { computeFallDeduction, findCategory } from './categories';
import { computeScore } from './computeScore';
import { computePanelGoe } from './elementQueries';

const EMPTY_SHEET = {
  season: '2026-27',
  discipline: 'singles',
  elements: [],
  components: [],
  deductions: [],
};

function scoreElement(element, discipline = 'singles') {
  return computeScore({ ...EMPTY_SHEET, discipline, elements: [{ isSecondHalf: false, ...element }] })
    .elements[0];
}

describe('computeScore elements', () => {
  it.each([
    ['3Lz', 'singles', 2, 5.9, 7.08],
    ['3Lz+3T', 'singles', 2, 10.1, 11.28],
    ['3Lo<+3T', 'singles', 1, 8.12, 8.54],
    ['3Lze<', 'singles', -3, 3.54, 2.48],
    ['3F<<', 'singles', 0, 1.8, 1.8],
    ['3F!q', 'singles', 0, 5.3, 5.3],
    ['3Lz+Eu+3S', 'singles', 0, 10.2, 10.2],
    ['3T+2A+SEQ', 'singles', 1, 7.5, 7.92],
    ['4T<+REP', 'singles', -5, 6.08, 2.28],
    ['2Lz+COMBO+2T*', 'singles', -5, 2.1, 1.05],
    ['FCSp2V', 'singles', 0, 2.1, 2.1],
    ['ChSq1', 'singles', 3, 3.5, 5],
    ['3Tw2<<', 'pairs', 0, 3, 3],
    ['ChSt1', 'dance', 3, 1.1, 3.59],
    ['SqTwW4+SqTwM3', 'dance', 2, 6.97, 8.57],
    ['StaLi4+RoLi4', 'dance', 3, 10.9, 13.78],
    ['CuLi1+CuLi*', 'dance', 0, 3.2, 3.2],
    ['1GW3+kpYYYY<', 'dance', 0, 8.7, 8.7],
  ])('values %s in %s at GOE %i with base %d as %d', (code, discipline, goe, baseValue, value) => {
    expect(scoreElement({ code, goe }, discipline)).toMatchObject({ baseValue, value });
  });

  it.each([
    ['3F', 'singles', 5.83],
    ['3Lz<+REP', 'singles', 4.15],
    ['CCoSp4', 'singles', 4.2],
    ['3T', 'pairs', 4.2],
  ])('gives %s in the second half of %s the base value %d', (code, discipline, baseValue) => {
    expect(scoreElement({ code, isSecondHalf: true }, discipline).baseValue).toBe(baseValue);
  });

  it.each([
    [{ code: 'CCoSp' }, 'No level was given'],
    [{ code: '2A*', bonus: 1 }, 'Marked * as not counting'],
    [{ code: '1A<<' }, 'A downgraded single earns no points'],
    [{ code: 'A' }, 'No rotation was awarded'],
    [{ code: 'Eu' }, 'An Euler is not a listed jump'],
    [{ code: 'pChSq1' }, 'Not in the ISU table'],
    [{ code: '3Lz', isNotAttempted: true }, 'Not attempted'],
  ])('gives %j no value', (element, noValueReason) => {
    expect(scoreElement({ goe: 2, ...element })).toEqual({
      baseValue: null,
      goeValue: null,
      value: null,
      noValueReason,
    });
  });

  it('adds printedGoeValue and bonus', () => {
    expect(scoreElement({ code: '2Ab', printedGoeValue: 0.66, bonus: 1 }).value).toBe(4.96);
  });

  it('uses printedBaseValue for a code outside the table', () => {
    expect(scoreElement({ code: 'pChSq1', printedBaseValue: 1.5, printedGoeValue: 0.25 }).value).toBe(1.75);
  });

  it('ignores printedBaseValue for a table code', () => {
    expect(scoreElement({ code: '2A', printedBaseValue: 9 }).value).toBe(3.3);
  });

  it.each([
    ['PSt2', 0, true],
    ['1GW1', -5, true],
    ['1GW1', 1, undefined],
  ])('sets isProvisional of %s at GOE %i to %s', (code, goe, expected) => {
    expect(scoreElement({ code, goe }, 'dance').isProvisional).toBe(expected);
  });
});

describe('computeScore totals', () => {
  const components = Array(3).fill({ name: 'Composition', mark: 7.5, factor: 1.33 });

  it('rounds each factored component before summing', () => {
    expect(computeScore({ ...EMPTY_SHEET, components }).pcs).toBe(29.94);
  });

  it('rounds again after generalFactor', () => {
    expect(computeScore({ ...EMPTY_SHEET, components, generalFactor: 1.4 }).pcs).toBe(41.91);
  });

  it('returns a total that equals its parts for any sheet', () => {
    const code = fc.oneof(
      fc.constantFrom(...getElementTable('2026-27').elements.map((row) => row.code)),
      fc.string(),
    );
    const decimal = fc.integer({ min: 1, max: 1_000 }).map((hundredths) => hundredths / 100);
    const sheet = fc.record({
      season: fc.constantFrom('2026-27', '2027-28'),
      discipline: fc.constantFrom('singles', 'pairs', 'dance'),
      elements: fc.array(
        fc.record({ code, isSecondHalf: fc.boolean(), goe: fc.integer({ min: -5, max: 5 }) }),
      ),
      components: fc.array(fc.record({ name: fc.string(), mark: decimal, factor: decimal })),
      deductions: fc.array(fc.record({ reason: fc.constant('fall'), points: decimal })),
    });

    fc.assert(
      fc.property(sheet, (input) => {
        const result = computeScore(input);
        const parts = [...result.elements, ...result.components]
          .map(({ value }) => value ?? 0)
          .concat(input.deductions.map(({ points }) => -points));
        expect(result.total).toBeCloseTo(
          parts.reduce((sum, part) => sum + part, 0),
          8,
        );
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe('computePanelGoe', () => {
  it('averages the grades without the highest and the lowest', () => {
    expect(
      computePanelGoe('2TwB', [-1, -1, 2, -2, -2, 0, -2], { season: '2026-27', discipline: 'pairs' }),
    ).toBe(-0.31);
  });
});

describe('computeFallDeduction', () => {
  it.each([
    ['senior_men', 2, 2],
    ['senior_men', 3, 4],
    ['senior_women', 6, 12],
    ['junior_men', 3, 3],
    ['advanced_novice_girls', 3, 1.5],
  ])('deducts from %s for %i falls %d points', (categoryId, fallCount, points) => {
    expect(computeFallDeduction(findCategory(categoryId), fallCount)).toBe(points);
  });
});
