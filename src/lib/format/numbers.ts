const MINUS_SIGN = '−';

export function formatPoints(points: number): string {
  return points.toFixed(2).replace('-', MINUS_SIGN);
}

/** Formats an element's value. An element without one never reads 0.00. */
export function formatElementValue(points: number | null): string {
  return points === null ? 'no value' : formatPoints(points);
}

/** Returns `+2`, `0` or `−1`; pass `fractionDigits` 2 for points. */
export function formatSigned(value: number, fractionDigits = 0): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (value === 0) return magnitude;
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** Formats a `ratio` from 0 to 1 as a whole percentage. Null, which means no attempts, gives a dash. */
export function formatPercent(ratio: number | null): string {
  if (ratio === null) return '–';
  // toFixed removes the binary error that would round a tie such as 23/40 down.
  return `${Math.round(Number((ratio * 100).toFixed(6)))}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
