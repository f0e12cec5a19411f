import { fromHundredths, toHundredths } from './hundredths';

export interface DecimalRange {
  min: number;
  max: number;
}

export type DecimalResult =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'malformed' | 'tooPrecise' | 'outOfRange'; value?: undefined };

function hasTwoDecimalsAtMost(value: number): boolean {
  return fromHundredths(toHundredths(value)) === value;
}

/** Returns true if `value` is within `range` and has at most two decimals. */
export function isValidDecimal(value: number, range: DecimalRange): boolean {
  return value >= range.min && value <= range.max && hasTwoDecimalsAtMost(value);
}

/** Parses a number as people type it: with a decimal point or comma, a sign, and surrounding spaces. */
export function parseDecimal(text: string, range: DecimalRange): DecimalResult {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(',', '.')
    .replace(/^[-−–]\s*/, '-');
  if (normalizedText === '' || normalizedText === '-') return { status: 'empty' };
  if (!/^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText)) return { status: 'malformed' };

  // Adding 0 converts -0 to 0.
  const value = Number(normalizedText) + 0;
  if (value < range.min || value > range.max) return { status: 'outOfRange' };
  return hasTwoDecimalsAtMost(value) ? { status: 'valid', value } : { status: 'tooPrecise' };
}
