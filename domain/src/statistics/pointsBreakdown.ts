import { sumPoints } from '../common/hundredths';
import { getElementKey, removeCalls } from '../notation/describeElement';
import type { Score, SheetElement } from '../schemas/score';
import { computeElement } from '../scoring/computeScore';

/** The steps from the planned base value to the technical score. They add up to `tes` exactly. */
export interface PointsBreakdown {
  plannedBaseValue: number;
  /** Elements that were replaced, added, left out, not attempted or moved between halves. */
  changedElements: number;
  calls: number;
  levels: number;
  goe: number;
  bonus: number;
}

export function computePointsBreakdown(score: Score): PointsBreakdown {
  const getBaseValue = (element: SheetElement): number => computeElement(element, score).baseValue ?? 0;
  const getUncalledValue = (element: SheetElement): number =>
    getBaseValue({ ...element, code: removeCalls(element.code, score) });

  // A result that was typed without a program is its own plan, before calls.
  const hasPlan = score.plannedElements.length > 0;
  const plannedBaseValue = sumPoints(
    hasPlan ? score.plannedElements.map(getBaseValue) : score.elements.map(getUncalledValue),
  );

  const callTerms: number[] = [];
  const levelTerms: number[] = [];
  for (const skated of score.elements.filter((element) => !element.isNotAttempted)) {
    callTerms.push(getBaseValue(skated), -getUncalledValue(skated));

    const planned = score.plannedElements[skated.plannedIndex ?? -1];
    if (planned && getElementKey(planned.code) === getElementKey(skated.code)) {
      callTerms.push(getUncalledValue(planned), -getBaseValue(planned));
      levelTerms.push(
        getUncalledValue({ ...skated, isSecondHalf: planned.isSecondHalf }),
        -getUncalledValue(planned),
      );
    }
  }

  const calls = sumPoints(callTerms);
  const levels = sumPoints(levelTerms);
  const skatedBaseValue = sumPoints(score.elements.map((element) => element.baseValue ?? 0));
  return {
    plannedBaseValue,
    changedElements: sumPoints([skatedBaseValue, -plannedBaseValue, -calls, -levels]),
    calls,
    levels,
    goe: sumPoints(score.elements.map((element) => element.goeValue ?? 0)),
    bonus: sumPoints(score.elements.map((element) => (element.value === null ? 0 : (element.bonus ?? 0)))),
  };
}
