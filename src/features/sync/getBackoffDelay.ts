const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with `failureCount`, which starts at 1. Jitter picks from the upper half of the delay. */
export function getBackoffDelay(failureCount: number, random = Math.random()): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + random)) / 2;
}
