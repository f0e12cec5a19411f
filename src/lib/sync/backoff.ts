const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential, capped delay, jittered between half and all of its nominal value. */
export function getRetryDelayMs(failureCount: number): number {
  const nominalDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return nominalDelayMs * (0.5 + Math.random() / 2);
}
