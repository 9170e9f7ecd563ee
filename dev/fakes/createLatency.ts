export type LatencyControls = {
  /** Delays every later call by `delayMs`. */
  setDelay(delayMs: number): void;
  /** Suspends every later call until `resume`. */
  pause(): void;
  resume(): void;
};

export function createLatency() {
  let currentDelayMs = 0;
  let suspendedCalls: (() => void)[] | null = null;

  async function applyLatency() {
    if (currentDelayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, currentDelayMs));
    }
    const queue = suspendedCalls;
    if (queue) {
      await new Promise<void>(resolve => queue.push(resolve));
    }
  }

  const latencyControls: LatencyControls = {
    setDelay(delayMs) {
      currentDelayMs = delayMs;
    },
    pause() {
      suspendedCalls ??= [];
    },
    resume() {
      suspendedCalls?.forEach(resolve => resolve());
      suspendedCalls = null;
    },
  };
  return { latencyControls, applyLatency };
}
