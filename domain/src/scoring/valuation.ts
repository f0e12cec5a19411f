import { toHundredths } from '../common/hundredths';
import { memoize } from '../common/memoize';
import { type ElementDef, getGoe } from '../elements/elementDef';
import { NATIONAL_CODE_REASON } from '../elements/elementFamily';
import { type ElementIndex, getElementIndex, type TableScope } from '../elements/elementIndex';
import { readStoredCode } from '../notation/parseElementCode';
import { type ElementPart, isPart } from '../notation/tokens';

const REPEAT_PERCENT = 80;

/** What the table says about one code. */
export interface Valuation {
  /** Sum of the parts' base values in hundredths; 0 if no part has a value. */
  baseHundredths: number;
  /** The share of the base value that counts: 80 for a repeated jump, otherwise 100. */
  percent: number;
  /** The rows whose GOE amounts are added. */
  goeDefinitions: ElementDef[];
  allowsSecondHalf: boolean;
  isProvisional: boolean;
  /** Applies if `baseHundredths` is 0. */
  noValueReason: string;
}

function findDefinition(part: ElementPart, index: ElementIndex): ElementDef | undefined {
  // In ice dance the printed level is final, so its calls do not select another row.
  const calls = index.discipline === 'dance' ? '' : part.edge + part.rotation + part.reduction;
  const levelCode = part.family.baseCode + part.level;
  return index.definitionsByCode.get(levelCode + calls) ?? index.definitionsByCode.get(levelCode);
}

function getNoValueReason(part: ElementPart | undefined, index: ElementIndex): string {
  if (!part) return NATIONAL_CODE_REASON;
  if (part.invalidation) return 'Marked * as not counting';
  return part.family.unlistedReason ?? findDefinition(part, index)?.noValueReason ?? 'No level was given';
}

function valuateCode(code: string, index: ElementIndex): Valuation {
  const tokens = readStoredCode(code, index);
  const parts = tokens.filter(isPart);
  const definitions = parts
    .flatMap((part) => (part.invalidation ? [] : (findDefinition(part, index) ?? [])))
    .filter((definition) => definition.baseValue !== null)
    .sort((first, second) => (second.baseValue ?? 0) - (first.baseValue ?? 0));
  const isJump = parts[0]?.family.kind === 'jump';

  return {
    baseHundredths: definitions.reduce((sum, definition) => sum + toHundredths(definition.baseValue ?? 0), 0),
    percent: tokens.includes('REP') || tokens.includes('RFE') ? REPEAT_PERCENT : 100,
    // A jump combination is graded on its highest-valued jump; a two-part dance element on both parts.
    goeDefinitions: isJump ? definitions.slice(0, 1) : definitions,
    allowsSecondHalf: isJump && index.discipline === 'singles',
    isProvisional: definitions.some((definition) => definition.isProvisional),
    noValueReason: getNoValueReason(parts[0], index),
  };
}

const getLookupForIndex = memoize((index: ElementIndex) =>
  memoize((code: string) => valuateCode(code, index)),
);

export function getValuationLookup(scope: TableScope): (code: string) => Valuation {
  return getLookupForIndex(getElementIndex(scope));
}

/** Returns the points that `grade` adds to the element, in hundredths. */
export function getGradeHundredths(valuation: Valuation, grade: number): number {
  let hundredths = 0;
  for (const definition of valuation.goeDefinitions) hundredths += getGoe(definition, grade);
  return hundredths;
}
