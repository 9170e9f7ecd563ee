import { createSyncLoop } from '../../features/sync/createSyncLoop';
import { loadSyncSummary } from '../../features/sync/loadSyncSummary';
import { selectSyncStatus } from '../../features/sync/syncSlice';
import type { StartFeature } from './RuntimeContext';

/** A refresh follows every change, foreground and background fetch, so each of them syncs. */
export const startSync: StartFeature = context => {
  const { services, store, runTask } = context;
  const loop = createSyncLoop(context);
  let isForegroundPending = false;
  let previousStatus = selectSyncStatus(store.getState());

  function handleRefresh(): void {
    runTask('load sync summary', () => store.dispatch(loadSyncSummary()));
    if (loop.isEnabled()) {
      // A background task cannot wait for the backoff to end.
      const isImmediate = isForegroundPending || services.lifecycle.getState() === 'background';
      loop.requestSync({ isImmediate });
    } else {
      loop.disconnect();
    }
    isForegroundPending = false;
  }

  function handleStateChange(): void {
    const status = selectSyncStatus(store.getState());
    const { summary, requestCount } = previousStatus;
    previousStatus = status;
    if (summary && summary.connectionId !== status.summary?.connectionId) {
      loop.disconnect();
    }
    if (requestCount !== status.requestCount) {
      loop.requestSync({ isImmediate: true });
    }
  }

  return [
    context.subscribeToRefresh(handleRefresh),
    context.subscribeToForeground(() => {
      isForegroundPending = true;
    }),
    services.lifecycle.subscribe(state => state === 'background' && loop.closeFeed()),
    store.subscribe(handleStateChange),
    loop.stop,
  ];
};
