import type { StoreAddress, SyncApi } from '../../shared/services/SyncApi';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';
import { getBackoffDelay } from './getBackoffDelay';

/**
 * Holds at most one subscription, and calls `requestSync` on each change notice. After a lost
 * connection it calls `requestSync` with backoff; a successful sync then opens the feed again.
 */
export function createChangeFeed(syncApi: SyncApi, requestSync: () => void) {
  let subscription: { store: StoreAddress; unsubscribe: Unsubscribe } | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(reconnectTimer);
    subscription?.unsubscribe();
    subscription = null;
  }

  function open(store: StoreAddress): void {
    const current = subscription?.store;
    if (current?.serverUrl === store.serverUrl && current.storeKey === store.storeKey) {
      return;
    }
    close();
    const unsubscribe = syncApi.subscribe(store, {
      onChange() {
        failureCount = 0;
        requestSync();
      },
      onClose() {
        close();
        failureCount += 1;
        reconnectTimer = setTimeout(requestSync, getBackoffDelay(failureCount));
      },
    });
    subscription = { store, unsubscribe };
  }

  return { open, close };
}
