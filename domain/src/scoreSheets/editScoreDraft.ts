import type { Deduction, DeductionReason, Score } from '../schemas/score';
import {
  computeFallDeduction,
  CUSTOM_CATEGORY_ID,
  findCategory,
  listCategories,
} from '../scoring/categories';
import { createDraftElement } from './createScoreDraft';
import type { DraftComponent, DraftElement, ScoreDraft } from './scoreDraft';

export function updateDraftElement(
  draft: ScoreDraft,
  elementIndex: number,
  changes: Partial<DraftElement>,
): ScoreDraft {
  return {
    ...draft,
    elements: draft.elements.map((element, index) =>
      index === elementIndex ? { ...element, ...changes } : element,
    ),
  };
}

export function addDraftElements(draft: ScoreDraft, codes: string[]): ScoreDraft {
  return {
    ...draft,
    elements: [...draft.elements, ...codes.map((code) => createDraftElement({ code, isSecondHalf: false }))],
  };
}

export function removeDraftElement(draft: ScoreDraft, elementIndex: number): ScoreDraft {
  return { ...draft, elements: draft.elements.filter((_, index) => index !== elementIndex) };
}

export function updateDraftComponent(
  draft: ScoreDraft,
  componentIndex: number,
  changes: Partial<DraftComponent>,
): ScoreDraft {
  return {
    ...draft,
    components: draft.components.map((component, index) =>
      index === componentIndex ? { ...component, ...changes } : component,
    ),
  };
}

export function removeDeduction(draft: ScoreDraft, reason: DeductionReason): ScoreDraft {
  return { ...draft, deductions: draft.deductions.filter((deduction) => deduction.reason !== reason) };
}

/** A protocol prints one total per reason, so this replaces an existing deduction with the same reason. */
export function setDeduction(draft: ScoreDraft, deduction: Deduction): ScoreDraft {
  return { ...draft, deductions: [...removeDeduction(draft, deduction.reason).deductions, deduction] };
}

/** A preset sets the factors. The custom category starts from the current ones. */
export function applyCategory(draft: ScoreDraft, categoryId: string): ScoreDraft {
  const factor = findCategory(categoryId)?.factors[draft.segment];
  if (factor === undefined) return { ...draft, category: CUSTOM_CATEGORY_ID };
  const components = draft.components.map((component) => ({ ...component, factorText: factor.toFixed(2) }));
  return { ...draft, category: categoryId, components, generalFactorText: '1.00' };
}

/** Applies the category of the skater's latest score in this discipline. `scores` must be newest first. */
export function applyPreviousCategory(draft: ScoreDraft, scores: Score[]): ScoreDraft {
  const disciplineScores = scores.filter((score) => score.discipline === draft.discipline);
  const categoryId = disciplineScores[0]?.category;
  if (categoryId && listCategories(draft).some(({ id }) => id === categoryId))
    return applyCategory(draft, categoryId);

  // Custom factors differ between segments, so they carry over only within one.
  const segmentScore = disciplineScores.find((score) => score.segment === draft.segment);
  if (categoryId !== CUSTOM_CATEGORY_ID || segmentScore?.category !== CUSTOM_CATEGORY_ID)
    return { ...draft, category: null };
  return {
    ...draft,
    category: CUSTOM_CATEGORY_ID,
    components: draft.components.map((component, index) => ({
      ...component,
      factorText: segmentScore.components[index]?.factor.toFixed(2) ?? '',
    })),
    generalFactorText: segmentScore.generalFactor.toFixed(2),
  };
}

export interface FallSuggestion {
  fallCount: number;
  /** Undefined for the custom category, whose deduction is not known. */
  points: number | undefined;
}

/** Returns the deduction for the falls that the skater marked, unless the sheet has one or the category has none. */
export function suggestFallDeduction(draft: ScoreDraft): FallSuggestion | undefined {
  const fallCount = draft.elements.filter((element) => element.skaterResult === 'fall').length;
  const category = findCategory(draft.category);
  const hasFallDeduction = draft.deductions.some((deduction) => deduction.reason === 'fall');
  if (fallCount === 0 || hasFallDeduction || category?.deductsElementFalls === false) return undefined;
  return { fallCount, points: category && computeFallDeduction(category, fallCount) };
}
