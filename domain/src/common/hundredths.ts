// Points are computed as integer hundredths: binary floating point rounds some ties, such as 7.5 × 1.33, down.

export function toHundredths(points: number): number {
  return Math.round(points * 100);
}

export function fromHundredths(hundredths: number): number {
  return hundredths / 100;
}

/** Divides two integers and rounds ties away from zero, as the ISU does. Never returns -0. */
export function divideRounded(dividend: number, divisor: number): number {
  return dividend < 0 ? 0 - Math.round(-dividend / divisor) : Math.round(dividend / divisor);
}

export function sumPoints(values: number[]): number {
  let hundredths = 0;
  for (const value of values) hundredths += toHundredths(value);
  return fromHundredths(hundredths);
}

export function subtractPoints(minuend: number, subtrahend: number): number {
  return sumPoints([minuend, -subtrahend]);
}
