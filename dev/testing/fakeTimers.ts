import { performance } from 'node:perf_hooks';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';

const SETTLE_TIMEOUT_MS = 30_000;

/**
 * Awaits `promise` under Jest's fake timers. Timers without a delay run, so that work which yields
 * to the UI can finish. No fake time passes.
 */
export async function awaitWithFakeTimers<Result>(promise: Promise<Result>): Promise<Result> {
  const deadline = performance.now() + SETTLE_TIMEOUT_MS;
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  do {
    if (performance.now() > deadline) {
      throw new Error(`promise did not settle in ${SETTLE_TIMEOUT_MS} ms. Is a fake paused?`);
    }
    jest.advanceTimersByTime(0);
    await waitForEventLoop();
  } while (!isSettled);
  return promise;
}
