import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** How long a coach can read a cached log after the server last confirmed the link. */
const OFFLINE_ACCESS_MS = millisecondsInDay;
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

/** A `confirmedAt` in the future is refused, so that setting the clock back does not extend access. */
export function isConfirmationValid(confirmedAt: number, now: number): boolean {
  const ageMs = now - confirmedAt;
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs < OFFLINE_ACCESS_MS;
}
