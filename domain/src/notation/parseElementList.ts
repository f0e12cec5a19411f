import { parseElementCode, type ParseOptions } from './parseElementCode';

export const MAX_LIST_LENGTH = 2_000;

// Line breaks, commas, semicolons, bullets, and numbering such as "1." or "2)".
const ITEM_SEPARATOR_PATTERN = /(?:^|[\s,;])\d{1,2}[.):]|[\n\r,;•]/;
const LEADING_NUMBER_PATTERN = /^(?:\d{1,2}\s|\*)\s*/;

export interface ElementList {
  codes: string[];
  /** The items that were not added, as typed: unknown, ambiguous, or beyond `maxCount`. */
  remainingItems: string[];
}

export function splitElementList(text: string): string[] {
  return text
    .normalize('NFKC')
    .split(ITEM_SEPARATOR_PATTERN)
    .map((item) => item.trim())
    .filter(Boolean);
}

function parseItem(item: string, options: ParseOptions): string | undefined {
  // The whole item is tried first, because the 2 of "2 lo" is a rotation count and not a list number.
  const whole = parseElementCode(item, options);
  const result =
    whole.status === 'unknown' ? parseElementCode(item.replace(LEADING_NUMBER_PATTERN, ''), options) : whole;
  return result.status === 'valid' ? result.code : undefined;
}

/** Parses up to `maxCount` elements from a pasted list. Text beyond `MAX_LIST_LENGTH` is returned unread. */
export function parseElementList(text: string, options: ParseOptions, maxCount: number): ElementList {
  if (text.length > MAX_LIST_LENGTH) return { codes: [], remainingItems: [text] };

  const list: ElementList = { codes: [], remainingItems: [] };
  for (const item of splitElementList(text)) {
    const code = list.codes.length < maxCount ? parseItem(item, options) : undefined;
    if (code) list.codes.push(code);
    else list.remainingItems.push(item);
  }
  return list;
}
