import { MS_PER_HOUR } from '../../shared/datetime/localDateTime';
import type { Clock } from '../../shared/services/Clock';
import { getBackoffDelay } from './getBackoffDelay';

const MAX_RETRY_AFTER_MS = 24 * MS_PER_HOUR;

/** Decides when an attempt may follow a failure, and calls `retry` at that time. */
export function createRetryScheduler(clock: Clock, retry: () => void) {
  let failureCount = 0;
  let deadlines: { backoff: number; retryAfter: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    /** An immediate attempt ignores the backoff, but never the server's `Retry-After`. */
    canAttempt(isImmediate: boolean): boolean {
      const now = clock.getElapsedRealtime();
      return (
        !deadlines || (now >= deadlines.retryAfter && (isImmediate || now >= deadlines.backoff))
      );
    },

    recordFailure(requestedDelayMs: number): void {
      failureCount += 1;
      const now = clock.getElapsedRealtime();
      const backoffMs = getBackoffDelay(failureCount);
      const retryAfterMs = Math.min(requestedDelayMs, MAX_RETRY_AFTER_MS);
      deadlines = { backoff: now + backoffMs, retryAfter: now + retryAfterMs };
      clearTimeout(timer);
      timer = setTimeout(() => {
        deadlines = null;
        retry();
      }, Math.max(backoffMs, retryAfterMs));
    },

    reset(): void {
      failureCount = 0;
      deadlines = null;
      clearTimeout(timer);
    },
  };
}
