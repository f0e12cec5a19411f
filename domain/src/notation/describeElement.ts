import { memoize } from '../common/memoize';
import type { TableScope } from '../elements/elementIndex';
import { ELEMENT_TABLES } from '../elements/elementTables';
import type { Discipline } from '../schemas/fields';
import { readStoredCode } from './parseElementCode';
import { type ElementPart, formatTokens, isPart, NO_CALLS } from './tokens';

/** Reads `code` with the newest table that knows it, so that a retired element keeps its name. */
function readParts(code: string, discipline?: Discipline): ElementPart[] {
  for (const { season } of ELEMENT_TABLES) {
    const parts = readStoredCode(code, { season, discipline }).filter(isPart);
    if (parts.length > 0) return parts;
  }
  return [];
}

/** Returns `Double Axel` for 2A and `Lutz + Toe Loop` for 3Lz+3T; an empty string for an unknown code. */
export function getElementName(code: string, discipline?: Discipline): string {
  const families = readParts(code, discipline).map((part) => part.family);
  const [first] = families;
  if (!first) return '';
  if (families.length === 1 || first.partner) return first.name;
  return families
    .map(({ name }) => name.replace(/^(Single|Double|Triple|Quadruple|Quintuple) /, ''))
    .join(' + ');
}

/** Returns `code` without levels, calls and markers: the key that groups CCoSp3V with CCoSp4. */
export const getElementKey = memoize((code: string): string => {
  const baseCodes = readParts(code).map((part) => part.family.baseCode);
  return baseCodes.join('+') || code;
});

/** Returns `code` with its levels but without calls and markers. */
export function removeCalls(code: string, scope: TableScope): string {
  const parts = readStoredCode(code, scope).filter(isPart);
  return formatTokens(parts.map((part) => ({ ...part, ...NO_CALLS }))) || code;
}
