import { parseDecimal } from '../common/decimals';
import { subtractPoints, sumPoints } from '../common/hundredths';
import { collapseWhitespace } from '../common/names';
import { readStoredCode } from '../notation/parseElementCode';
import { isPart } from '../notation/tokens';
import type { PlannedElement } from '../schemas/program';
import type { ElementResult, SheetElement } from '../schemas/score';
import { findCategory } from '../scoring/categories';
import { computeComponentValue, computeElement, computeScore } from '../scoring/computeScore';
import { allowsSecondHalf, getGoeRange, needsPrintedBaseValue } from '../scoring/elementQueries';
import type { DraftComponent, DraftElement, ScoreDraft } from './scoreDraft';
import { getScoreScope, isEventNameMissing, SCORE_RANGES, type ScoreRequest } from './scoreRequest';

export interface ElementEvaluation {
  element: DraftElement;
  input: SheetElement;
  result: ElementResult;
  /** False while the element lacks a grade or has an invalid figure. */
  isComplete: boolean;
}

export interface DraftEvaluation {
  elements: ElementEvaluation[];
  /** Undefined for a component whose mark or factors are missing or invalid. */
  componentValues: (number | undefined)[];
  /** The total of the complete elements and components. */
  total: number;
  incompleteCount: number;
  /** `total` minus the official total; undefined unless a valid one is typed. */
  officialDifference: number | undefined;
  /** Undefined until the sheet can be saved. */
  request: ScoreRequest | undefined;
}

/** Returns true if the second-half factor can apply to `code` in the draft's discipline and category. */
export function offersSecondHalf(code: string, draft: ScoreDraft): boolean {
  return (
    findCategory(draft.category)?.hasSecondHalfFactor !== false &&
    allowsSecondHalf(code, getScoreScope(draft))
  );
}

function resolveSecondHalf({ code, isSecondHalf }: PlannedElement, draft: ScoreDraft): PlannedElement {
  return { code, isSecondHalf: isSecondHalf && offersSecondHalf(code, draft) };
}

/** The call `b` is worth one point unless it names its points, as in `b0.5`. */
function getCalledBonus(code: string, draft: ScoreDraft): number | undefined {
  const bonusCalls = readStoredCode(code, getScoreScope(draft)).flatMap(
    (token) => (isPart(token) && token.bonus) || [],
  );
  return sumPoints(bonusCalls.map((call) => Number(call.slice(1) || 1))) || undefined;
}

function evaluateElement(element: DraftElement, draft: ScoreDraft): ElementEvaluation {
  const scope = getScoreScope(draft);
  const { code, plannedIndex, isNotAttempted } = element;
  const ungraded: SheetElement = {
    ...resolveSecondHalf(element, draft),
    plannedIndex,
    isNotAttempted: isNotAttempted || undefined,
  };
  const createEvaluation = (input: SheetElement, isComplete: boolean): ElementEvaluation => ({
    element,
    input,
    isComplete,
    result: computeElement(input, scope),
  });

  const needsBaseValue =
    draft.entryMode === 'protocol' && !isNotAttempted && needsPrintedBaseValue(code, scope);
  if (!needsBaseValue && computeElement(ungraded, scope).value === null)
    return createEvaluation(ungraded, true);

  if (draft.entryMode === 'grades') {
    return createEvaluation(
      { ...ungraded, goe: element.goe, bonus: getCalledBonus(code, draft) },
      element.goe !== undefined,
    );
  }

  const printedGoeValue = parseDecimal(element.goeText, getGoeRange(code, scope)).value;
  const printedBaseValue = needsBaseValue
    ? parseDecimal(element.baseValueText, SCORE_RANGES.baseValue).value
    : undefined;
  const bonus = parseDecimal(element.bonusText.trim() || '0', SCORE_RANGES.bonus).value;
  const isComplete =
    printedGoeValue !== undefined &&
    bonus !== undefined &&
    (!needsBaseValue || printedBaseValue !== undefined);
  return createEvaluation(
    { ...ungraded, printedGoeValue, printedBaseValue, bonus: bonus || undefined },
    isComplete,
  );
}

function parseComponent({
  name,
  markText,
  factorText,
}: DraftComponent): ScoreRequest['components'][number] | undefined {
  const mark = parseDecimal(markText, SCORE_RANGES.mark).value;
  const factor = parseDecimal(factorText, SCORE_RANGES.factor).value;
  return mark === undefined || factor === undefined ? undefined : { name, mark, factor };
}

/** Scores what is complete so far, and builds the request for `saveScore` once everything is. */
export function evaluateScoreDraft(draft: ScoreDraft): DraftEvaluation {
  const { category, generalFactorText, officialTotalText, entryMode, ...fields } = draft;
  const generalFactor = parseDecimal(generalFactorText, SCORE_RANGES.factor).value;
  const elements = draft.elements.map((element) => evaluateElement(element, draft));
  const components = draft.components.map((component) =>
    generalFactor === undefined ? undefined : parseComponent(component),
  );

  const completePart = {
    ...fields,
    eventName: collapseWhitespace(draft.eventName ?? '') || undefined,
    note: draft.note?.trim() || undefined,
    plannedElements: draft.plannedElements.map((element) => resolveSecondHalf(element, draft)),
    elements: elements.filter(({ isComplete }) => isComplete).map(({ input }) => input),
    components: components.filter((component) => component !== undefined),
    generalFactor: generalFactor ?? 1,
  };
  const { total } = computeScore({ ...completePart, ...getScoreScope(draft) });

  const incompleteCount =
    elements.length - completePart.elements.length + components.length - completePart.components.length;
  const canSave =
    incompleteCount === 0 && elements.length > 0 && category !== null && !isEventNameMissing(draft);
  const officialTotal =
    entryMode === 'protocol' ? parseDecimal(officialTotalText, SCORE_RANGES.total).value : undefined;

  return {
    elements,
    componentValues: components.map(
      (component) => component && computeComponentValue(component, generalFactor),
    ),
    total,
    incompleteCount,
    officialDifference: officialTotal === undefined ? undefined : subtractPoints(total, officialTotal),
    request: canSave ? { ...completePart, category } : undefined,
  };
}
