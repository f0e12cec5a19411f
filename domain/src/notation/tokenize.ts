import type { ElementFamily } from '../elements/elementFamily';
import type { ElementIndex } from '../elements/elementIndex';
import { getAliases } from './aliases';
import { CALLS, type ElementPart, isPart, NO_CALLS, type Token } from './tokens';

const MAX_TOKEN_COUNT = 7;

const MARKERS = ['SEQ', 'COMBO', 'REP', 'RFE', 'ExEl'];
const KEY_POINTS_PATTERN = /^kp([yntx]{1,4}<{0,2})/;
const LEVEL_PATTERN = /^l?([b1-4])/;
// `e` before `u` starts an Euler. Digits after `b` are bonus points only where no jump follows them.
const CALL_PATTERN = /^(?:<<|[<q!v*]|e(?!u)|b(?:\d(?:\.\d\d?)?(?![a-z]))?)/;

interface Match {
  tokens: Token[];
  remainder: string;
}

/** Reads the level and the calls, in any order, that follow a code. Fails if two calls conflict. */
function matchSuffix(families: ElementFamily[], text: string): Match[] {
  const suffix: Omit<ElementPart, 'family'> = { level: '', ...NO_CALLS };
  let remainder = text;

  const [levelText, level] = (families[0]?.levels.length ? LEVEL_PATTERN.exec(remainder) : null) ?? [];
  if (levelText && level) {
    suffix.level = level.toUpperCase();
    remainder = remainder.slice(levelText.length);
  }

  for (let match = CALL_PATTERN.exec(remainder); match; match = CALL_PATTERN.exec(remainder)) {
    const callText = match[0].replace('v', 'V');
    const field = CALLS.find(({ call }) => call === callText)?.field ?? 'bonus';
    if (suffix[field]) return [];
    suffix[field] = callText;
    remainder = remainder.slice(callText.length);
  }

  return [{ tokens: families.map((family) => ({ family, ...suffix })), remainder }];
}

function matchMarker(text: string): Match[] {
  const keyPoints = KEY_POINTS_PATTERN.exec(text)?.[1];
  const marker = keyPoints
    ? `kp${keyPoints.toUpperCase()}`
    : MARKERS.find((candidate) => text.startsWith(candidate.toLowerCase()));
  return marker ? [{ tokens: [marker], remainder: text.slice(marker.length) }] : [];
}

/** Returns every token that `text` can start with. */
function matchPrefixes(text: string, index: ElementIndex): Match[] {
  const aliases = getAliases(index);
  const matches = matchMarker(text);
  for (let length = 1; length <= text.length; length += 1) {
    for (const families of aliases.get(text.slice(0, length)) ?? [])
      matches.push(...matchSuffix(families, text.slice(length)));
  }
  return matches;
}

/** Returns every way to read `text`, which is in alias form. The `+` between two tokens is optional. */
export function tokenize(text: string, index: ElementIndex): Token[][] {
  const readings: Token[][] = [];

  function extendReading(previousTokens: Token[], remainingText: string, isAfterSeparator: boolean): void {
    if (previousTokens.length >= MAX_TOKEN_COUNT) return;
    for (const { tokens, remainder } of matchPrefixes(remainingText, index)) {
      const hasSeparator = remainder.startsWith('+');
      const isDelimited = isAfterSeparator && (hasSeparator || remainder === '');
      // Unlisted codes are as short as one letter: without delimiters, "fast" would read as F+A+S+T.
      if (!isDelimited && tokens.some((token) => isPart(token) && token.family.unlistedReason)) continue;

      const reading = [...previousTokens, ...tokens];
      if (remainder === '') readings.push(reading);
      else extendReading(reading, hasSeparator ? remainder.slice(1) : remainder, hasSeparator);
    }
  }

  extendReading([], text, true);
  return readings;
}
