import type { components } from '../api/syncApi.generated';
import type { Unsubscribe } from './Unsubscribe';

export type EncryptedRecord = components['schemas']['SyncRecord'];

export type PullPage = components['schemas']['PullResponse'];

/** The most records in one push or one page. */
export const MAX_BATCH_SIZE = 500;

export type StoreAddress = { serverUrl: string; storeKey: string };

export type SyncErrorKind =
  /** No reply: offline, an unknown host or a timeout. */
  | 'network'
  /** A reply that is not the API's, such as a captive portal's. */
  | 'invalidResponse'
  | 'unknownCursor'
  | 'storeDeleted'
  | 'quotaExceeded'
  /** 429 or 5xx. */
  | 'unavailable'
  /** Any other refusal. */
  | 'rejected';

export class SyncApiError extends Error {
  constructor(readonly kind: SyncErrorKind, readonly retryAfterMs = 0) {
    super(`Sync request failed with kind "${kind}"`);
    this.name = 'SyncApiError';
  }
}

export function isSyncApiError(error: unknown, kind: SyncErrorKind): boolean {
  return error instanceof SyncApiError && error.kind === kind;
}

export type StoreListener = {
  /** Called once the subscription is active, and after each commit to the store. */
  onChange(): void;
  /** Called at most once, and not after unsubscribing. */
  onClose(): void;
};

/** The API in server/api/openapi.yaml. A failed request rejects with a `SyncApiError`. */
export interface SyncApi {
  checkHealth(serverUrl: string): Promise<void>;
  /** Resolves the acknowledged ids, which include stale records that the server did not store. */
  push(store: StoreAddress, records: readonly EncryptedRecord[]): Promise<string[]>;
  /** An empty `cursor` starts from the beginning. */
  pull(store: StoreAddress, cursor: string): Promise<PullPage>;
  deleteStore(store: StoreAddress): Promise<void>;
  subscribe(store: StoreAddress, listener: StoreListener): Unsubscribe;
}
