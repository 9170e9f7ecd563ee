import { useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '../../features/backup/backupFormat';

/** Runs one task at a time and tracks its progress. Unmounting cancels it. */
export function useProgressTask() {
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves null when the task was cancelled, or another one is running. */
  async function runTask<Result>(task: (options: ProgressOptions) => Promise<Result>) {
    if (controllerRef.current) {
      return null;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setPercent(0);
    try {
      return await task({ signal, onProgress: fraction => setPercent(Math.floor(fraction * 100)) });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      controllerRef.current = null;
      setPercent(null);
    }
  }

  return {
    /** From 0 to 1. Null while no task is running. */
    progress: percent === null ? null : percent / 100,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
