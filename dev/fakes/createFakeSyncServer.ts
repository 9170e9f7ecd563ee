import {
  type EncryptedRecord,
  MAX_BATCH_SIZE,
  type PullPage,
  type StoreListener,
  SyncApiError,
} from '../../src/shared/services/SyncApi';

const MAX_PAYLOAD_LENGTH = Math.ceil((16 * 1024) / 3) * 4;

type Store = {
  epoch: number;
  revision: number;
  /** In revision order. */
  rows: Map<string, { record: EncryptedRecord; revision: number }>;
};

const isValidRecord = ({ id, type, updatedAt, payload }: EncryptedRecord) =>
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(id) &&
  /^.{1,64}$/.test(type) &&
  /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/.test(updatedAt) &&
  payload.length <= MAX_PAYLOAD_LENGTH;

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;

/** The sync server's rules, in memory. Devices share it, each through its own `FakeSyncApi`. */
export function createFakeSyncServer({ pageSize = MAX_BATCH_SIZE } = {}) {
  const stores = new Map<string, Store>();
  const deletedKeys = new Set<string>();
  const listeners = new Map<StoreListener, string>();
  let epochCount = 0;

  function authorize(storeKey: string): void {
    if (!/^[0-9a-f]{64}$/i.test(storeKey)) {
      throw new SyncApiError('rejected');
    }
    if (deletedKeys.has(storeKey)) {
      throw new SyncApiError('storeDeleted');
    }
  }

  function notifyListeners(storeKey: string): void {
    listeners.forEach((key, listener) => key === storeKey && listener.onChange());
  }

  function push(storeKey: string, records: readonly EncryptedRecord[]): string[] {
    authorize(storeKey);
    if (records.length > MAX_BATCH_SIZE || !records.every(isValidRecord)) {
      throw new SyncApiError('rejected');
    }
    const store: Store = stores.get(storeKey) ?? {
      epoch: ++epochCount,
      revision: 0,
      rows: new Map(),
    };
    stores.set(storeKey, store);
    const previousRevision = store.revision;
    for (const record of records) {
      if (record.updatedAt > (store.rows.get(record.id)?.record.updatedAt ?? '')) {
        store.rows.delete(record.id);
        store.rows.set(record.id, { record: { ...record }, revision: ++store.revision });
      }
    }
    if (store.revision > previousRevision) {
      notifyListeners(storeKey);
    }
    return records.map(record => record.id);
  }

  function pull(storeKey: string, cursor: string): PullPage {
    authorize(storeKey);
    const store = stores.get(storeKey);
    if (!store && cursor === '') {
      return { records: [], cursor: '', hasMore: false };
    }
    const [epoch, since = NaN] = cursor === '' ? [store?.epoch, 0] : cursor.split('.').map(Number);
    if (!store || epoch !== store.epoch || !(since <= store.revision)) {
      throw new SyncApiError('unknownCursor');
    }
    const changedRows = [...store.rows.values()].filter(row => row.revision > since);
    const rows = changedRows.slice(0, pageSize);
    return {
      records: rows.map(row => ({ ...row.record })),
      cursor: `${store.epoch}.${rows[rows.length - 1]?.revision ?? since}`,
      hasMore: changedRows.length > pageSize,
    };
  }

  return {
    push,
    pull,
    deleteStore(storeKey: string): void {
      authorize(storeKey);
      stores.delete(storeKey);
      deletedKeys.add(storeKey);
      notifyListeners(storeKey);
    },
    subscribe(storeKey: string, listener: StoreListener) {
      authorize(storeKey);
      listeners.set(listener, storeKey);
      listener.onChange();
      return () => void listeners.delete(listener);
    },
    closeSubscriptions(): void {
      const closedListeners = [...listeners.keys()];
      listeners.clear();
      closedListeners.forEach(listener => listener.onClose());
    },
    getSubscriptionCount: () => listeners.size,
    /** The stored records of every store. Changing one changes what the server returns. */
    listRecords: () =>
      [...stores.values()].flatMap(store => [...store.rows.values()].map(row => row.record)),
    wipeDatabase(): void {
      stores.clear();
      deletedKeys.clear();
    },
  };
}
