import { createSerialTask } from '../../shared/async/createSerialTask';
import type { Services } from '../../shared/services/Services';
import { SyncApiError } from '../../shared/services/SyncApi';
import type { AppDispatch, RootState } from '../../shared/store/thunk';
import { selectSettings } from '../settings/settingsSlice';
import { createChangeFeed } from './createChangeFeed';
import { createRetryScheduler } from './createRetryScheduler';
import { loadSyncSummary } from './loadSyncSummary';
import { runSync } from './runSync';
import { SyncCancelledError } from './syncSession';
import { attemptFinished, selectSyncStatus, type SyncFailure } from './syncSlice';

type SyncLoopOptions = {
  services: Services;
  store: { dispatch: AppDispatch; getState(): RootState };
  /** Keeps a background task alive until `task` settles. */
  runTask(operation: string, task: () => Promise<unknown>): Promise<void>;
};

/** Runs sync attempts one at a time. `runTask` covers an attempt, but never the wait for a retry. */
export function createSyncLoop({ services, store, runTask }: SyncLoopOptions) {
  const { clock, lifecycle, logger, syncApi } = services;
  const retries = createRetryScheduler(clock, () => requestSync({ isImmediate: false }));
  const feed = createChangeFeed(syncApi, () => requestSync({ isImmediate: true }));
  let hasImmediateRequest = false;
  let isStopped = false;

  const getStatus = () => selectSyncStatus(store.getState());
  const isEnabled = () => !isStopped && selectSettings(store.getState()).syncEnabled;

  function disconnect(): void {
    retries.reset();
    feed.close();
  }

  async function attemptSync(): Promise<SyncFailure | null> {
    try {
      const address = await store.dispatch(runSync());
      retries.reset();
      if (address && isEnabled() && lifecycle.getState() !== 'background') {
        feed.open(address);
      }
      return null;
    } catch (error) {
      if (error instanceof SyncCancelledError || !isEnabled()) {
        return null;
      }
      if (error instanceof SyncApiError) {
        retries.recordFailure(error.retryAfterMs);
        return error.kind;
      }
      logger.logError('sync', error);
      retries.recordFailure(0);
      return 'device';
    }
  }

  const syncTask = createSerialTask(async () => {
    const { requestCount, failure: previousFailure } = getStatus();
    const canAttempt = !isStopped && retries.canAttempt(hasImmediateRequest);
    hasImmediateRequest = false;
    const failure = canAttempt ? await attemptSync() : previousFailure;
    try {
      await store.dispatch(loadSyncSummary());
    } finally {
      store.dispatch(attemptFinished({ failure, handledRequestCount: requestCount }));
    }
  });

  function requestSync({ isImmediate }: { isImmediate: boolean }): void {
    hasImmediateRequest ||= isImmediate;
    runTask('sync', syncTask.run);
  }

  return {
    requestSync,
    isEnabled,
    closeFeed: feed.close,
    /** Closes the feed and forgets earlier failures. */
    disconnect,
    stop(): void {
      isStopped = true;
      disconnect();
    },
  };
}
