import { LEVELS } from '../elements/elementDef';
import type { TableScope } from '../elements/elementIndex';
import { hasListedCalls, isEuler } from './grammar';
import { readStoredCode } from './parseElementCode';
import { CALLS, type ElementPart, formatTokens, isPart, type Token } from './tokens';

/** A toggle on the score sheet. */
export interface CodeOption {
  label: string;
  isSelected: boolean;
  /** The element's code after the toggle is pressed. */
  nextCode: string;
}

export interface PartOptions {
  baseCode: string;
  levels: CodeOption[];
  calls: CodeOption[];
}

export interface ElementOptions {
  parts: PartOptions[];
  markers: CodeOption[];
  /** One per key point of a pattern dance element. Pressing one moves it to its next result. */
  keyPoints: CodeOption[];
}

const PATTERN_ELEMENT_PATTERN = /^\d[A-Z]{2}$/;
const NEXT_KEY_POINT_RESULTS: Record<string, string> = { Y: 'T', T: 'N' };

function getPartOptions(tokens: Token[], part: ElementPart): PartOptions {
  const replacePart = (nextPart: ElementPart): string =>
    formatTokens(tokens.map((token) => (token === part ? nextPart : token)));

  const levels = part.family.levels.map((level) => {
    const isSelected = part.level === level;
    return {
      label: level,
      isSelected,
      nextCode: replacePart({ ...part, level: isSelected ? '' : level, bonus: '' }),
    };
  });

  const calls = CALLS.flatMap(({ call, field }) => {
    const isSelected = part[field] === call;
    const toggledPart = { ...part, [field]: isSelected ? '' : call };
    // The table lists no bonus beside <, << or e, so choosing one of those drops the bonus.
    const nextPart =
      hasListedCalls(toggledPart) || field === 'bonus' ? toggledPart : { ...toggledPart, bonus: '' };
    return hasListedCalls(nextPart) ? [{ label: call, isSelected, nextCode: replacePart(nextPart) }] : [];
  });

  return { baseCode: part.family.baseCode, levels, calls };
}

function getMarkerOptions(tokens: Token[]): CodeOption[] {
  return ['COMBO', 'SEQ', 'REP'].map((marker) => {
    const isSelected = tokens.includes(marker);
    const nextTokens = isSelected ? tokens.filter((token) => token !== marker) : [...tokens, marker];
    return { label: `+${marker}`, isSelected, nextCode: formatTokens(nextTokens) };
  });
}

/** The level follows the number of correct key points. The coach can still lower it afterwards. */
function getKeyPointOptions(tokens: Token[], part: ElementPart): CodeOption[] {
  const marker = tokens.filter((token) => typeof token === 'string').find((token) => token.startsWith('kp'));
  const results = Array.from(
    (marker?.replace(/kp|</g, '') ?? 'Y'.repeat(Number(part.level) || 0)).padEnd(4, 'N'),
  );

  return results.map((result, index) => {
    const nextResults = results.map((other, otherIndex) =>
      otherIndex === index ? (NEXT_KEY_POINT_RESULTS[result] ?? 'Y') : other,
    );
    const level = LEVELS[nextResults.filter((other) => other === 'Y').length] ?? '';
    return {
      label: result,
      isSelected: result === 'Y',
      nextCode: formatTokens([{ ...part, level }, `kp${nextResults.join('')}`]),
    };
  });
}

/** Returns the levels, calls and markers that apply to `code`. */
export function getElementOptions(code: string, scope: TableScope): ElementOptions {
  const tokens = readStoredCode(code, scope);
  const parts = tokens.filter(isPart);
  const [firstPart] = parts;
  const isReadable = (option: CodeOption): boolean => readStoredCode(option.nextCode, scope).length > 0;
  return {
    parts: parts.filter((part) => !isEuler(part)).map((part) => getPartOptions(tokens, part)),
    markers: firstPart?.family.kind === 'jump' ? getMarkerOptions(tokens).filter(isReadable) : [],
    keyPoints:
      firstPart && PATTERN_ELEMENT_PATTERN.test(firstPart.family.baseCode)
        ? getKeyPointOptions(tokens, firstPart)
        : [],
  };
}
