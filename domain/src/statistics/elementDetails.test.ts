import { createTestDrill, createTestRunThrough, createTestScore } from '../../../test/support/records';
import { collectMarkDetails, computeGoeAverages, listElementRates } from './elementDetails';

describe('collectMarkDetails', () => {
  it('orders landings by frequency', () => {
    const results = [
      ['2A', 'two_foot'],
      ['2A', 'step_out'],
      ['2A', 'step_out'],
      ['3F', 'two_foot'],
    ].map(([code, landing]) => [code, 'error', { landing }]);
    expect(collectMarkDetails('2A', [createTestRunThrough({ results })]).landings).toEqual([
      { value: 'step_out', count: 2 },
      { value: 'two_foot', count: 1 },
    ]);
  });
});

describe('computeGoeAverages', () => {
  it('excludes elements without a value', () => {
    const score = createTestScore({
      elements: [
        { code: '2A', goe: 2 },
        { code: '2Aq', goe: -1 },
        { code: '2A*', goe: 5 },
      ],
    });
    expect(computeGoeAverages('2A', [score])).toEqual({ gradedCount: 2, grade: 0.5, points: 0.17 });
  });
});

describe('listElementRates', () => {
  it('includes an element that was only drilled', () => {
    expect(listElementRates([], [createTestDrill({ code: 'CCoSp4' })])).toEqual([
      { key: 'CCoSp', programRate: null, drillRate: 0.7 },
    ]);
  });
});
