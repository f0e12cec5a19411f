import type { DecimalRange } from '../common/decimals';
import { divideRounded, fromHundredths, sumPoints } from '../common/hundredths';
import type { TableScope } from '../elements/elementIndex';
import type { PlannedElement } from '../schemas/program';
import { computeElement, isMissingFromTable } from './computeScore';
import { getGradeHundredths, getValuationLookup } from './valuation';

const MIN_TRIMMED_PANEL_SIZE = 5;
const UNCONFIRMED_GOE_RANGE: DecimalRange = { min: -10, max: 10 };

/** Only singles jumps earn more in the second half. */
export function allowsSecondHalf(code: string, scope: TableScope): boolean {
  return getValuationLookup(scope)(code).allowsSecondHalf;
}

export function needsPrintedBaseValue(code: string, scope: TableScope): boolean {
  return isMissingFromTable(getValuationLookup(scope)(code));
}

/** Returns the GOE points that a protocol can print for `code`: from all judges at -5 to all at +5. */
export function getGoeRange(code: string, scope: TableScope): DecimalRange {
  const valuation = getValuationLookup(scope)(code);
  const isUncertain =
    valuation.isProvisional || valuation.goeDefinitions.some((definition) => definition.estimatedGrades);
  if (isMissingFromTable(valuation) || isUncertain) return UNCONFIRMED_GOE_RANGE;
  return {
    min: fromHundredths(getGradeHundredths(valuation, -5)),
    max: fromHundredths(getGradeHundredths(valuation, 5)),
  };
}

/** Returns the sum of the base values, or null if no element has one. */
export function computePlannedBaseValue(elements: PlannedElement[], scope: TableScope): number | null {
  return sumPoints(elements.map((element) => computeElement(element, scope).baseValue ?? 0)) || null;
}

/** Returns a panel's GOE in points: the mean of its judges' grades without the highest and the lowest. */
export function computePanelGoe(code: string, grades: number[], scope: TableScope): number {
  const valuation = getValuationLookup(scope)(code);
  const sortedGrades = [...grades].sort((first, second) => first - second);
  const countedGrades = grades.length >= MIN_TRIMMED_PANEL_SIZE ? sortedGrades.slice(1, -1) : sortedGrades;
  const sum = countedGrades.reduce((total, grade) => total + getGradeHundredths(valuation, grade), 0);
  return countedGrades.length === 0 ? 0 : fromHundredths(divideRounded(sum, countedGrades.length));
}
