export type Scale = (value: number) => number;

export interface Point {
  x: number;
  y: number;
}

/** Maps `domain` onto `range`. If the domain is a single value, it maps to the middle of the range. */
export function createLinearScale(
  [domainStart, domainEnd]: [number, number],
  [rangeStart, rangeEnd]: [number, number],
): Scale {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

export function getExtent(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}

/** Returns the value of an SVG `points` attribute. */
export function formatPolyline(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** Vertical distance counts for less, so that it decides only between points of about the same date. */
export function findNearestPoint<Candidate extends Point>(
  points: Candidate[],
  target: Point,
): Candidate | undefined {
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x, (y - target.y) / 4));
  return points[distances.indexOf(Math.min(...distances))];
}
