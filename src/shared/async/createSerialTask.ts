export interface SerialTask {
  /** Resolves after a run that started after this call. Calls made during a run share one rerun. */
  run(): Promise<void>;
  isRunning(): boolean;
  waitUntilIdle(): Promise<void>;
}

/** Runs `work` one at a time. `work` handles its own errors. */
export function createSerialTask(work: () => Promise<void>): SerialTask {
  let currentRun: Promise<void> | null = null;
  let queuedRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    queuedRun = null;
    // Deferring `work` sets `currentRun` before `work` can call `run` synchronously.
    currentRun = Promise.resolve()
      .then(work)
      .finally(() => {
        currentRun = null;
      });
    return currentRun;
  }

  function isRunning(): boolean {
    return currentRun !== null || queuedRun !== null;
  }

  return {
    isRunning,
    run() {
      if (queuedRun) {
        return queuedRun;
      }
      if (!currentRun) {
        return startRun();
      }
      queuedRun = currentRun.then(startRun, startRun);
      return queuedRun;
    },
    async waitUntilIdle() {
      while (isRunning()) {
        await (queuedRun ?? currentRun);
      }
    },
  };
}
