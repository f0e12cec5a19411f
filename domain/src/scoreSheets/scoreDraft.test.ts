import { createTestRunThrough, createTestScore } from '../../../test/support/records';
import { applyRunThrough, createCorrectionDraft, createEmptyScoreDraft } from './createScoreDraft';
import {
  applyCategory,
  applyPreviousCategory,
  suggestFallDeduction,
  updateDraftElement,
} from './editScoreDraft';
import { evaluateScoreDraft } from './evaluateScoreDraft';
import { scoreRequestSchema } from './scoreRequest';

function createDraft(results, categoryId = 'senior_women') {
  return applyCategory(
    applyRunThrough(
      createEmptyScoreDraft('score-1', 'skater-1', 'practice'),
      createTestRunThrough({ results }),
    ),
    categoryId,
  );
}

describe('evaluateScoreDraft', () => {
  it('totals only graded elements', () => {
    const draft = updateDraftElement(
      createDraft([
        ['3Lz', 'clean'],
        ['2A', 'clean'],
      ]),
      0,
      { goe: 2 },
    );
    expect(evaluateScoreDraft(draft)).toMatchObject({ total: 7.08, incompleteCount: 4, request: undefined });
  });

  it('requires no grade for an element that was not attempted', () => {
    expect(evaluateScoreDraft(createDraft([['3Lz', 'not_attempted']])).elements[0].isComplete).toBe(true);
  });

  it('omits the second-half factor in a novice category', () => {
    const draft = createDraft([['3F', 'clean', { isSecondHalf: true }]], 'advanced_novice_girls');
    expect(evaluateScoreDraft(draft).elements[0].result.baseValue).toBe(5.3);
  });

  it('adds one point for the call b', () => {
    const draft = updateDraftElement(createDraft([['2A', 'clean']], 'advanced_novice_girls'), 0, {
      code: '2Ab',
      goe: 0,
    });
    expect(evaluateScoreDraft(draft).total).toBe(4.3);
  });

  it.each([
    { note: 'Good speed', deductions: [{ reason: 'fall', points: 1 }] },
    {
      kind: 'competition',
      eventName: 'Cup',
      elements: [{ code: 'pChSq1', printedBaseValue: 1.5, printedGoeValue: -0.25, bonus: 1 }],
    },
  ])('restores the request from the correction draft of a score with %j', (overrides) => {
    const score = createTestScore(overrides);
    expect(evaluateScoreDraft(createCorrectionDraft(score)).request).toEqual(scoreRequestSchema.parse(score));
  });
});

describe('applyPreviousCategory', () => {
  const draft = createEmptyScoreDraft('score-1', 'skater-1', 'practice');

  it.each([
    [{ category: 'junior_men', segment: 'free' }, 'junior_men', '1.67'],
    [{ category: 'custom', factor: 0.9 }, 'custom', '0.90'],
    [{ category: 'custom', segment: 'free' }, null, ''],
    [{ category: 'senior_pairs', discipline: 'pairs' }, null, ''],
  ])(
    'derives from a score with %j the category %s and factor %j',
    (overrides, expectedCategory, expectedFactor) => {
      const { category, components } = applyPreviousCategory(draft, [createTestScore(overrides)]);
      expect([category, components[0].factorText]).toEqual([expectedCategory, expectedFactor]);
    },
  );
});

describe('suggestFallDeduction', () => {
  it.each([
    ['senior_women', { fallCount: 3, points: 4 }],
    ['custom', { fallCount: 3 }],
    ['advanced_novice_girls', undefined],
  ])('suggests for three falls in %s %j', (categoryId, expected) => {
    expect(suggestFallDeduction(createDraft(Array(3).fill(['2A', 'fall']), categoryId))).toEqual(expected);
  });
});
