import type { KeyValueStore } from '../../fakes/KeyValueStore';

const STORE_NAME = 'files';
const DATABASE_FILE_KEY = 'doseday.sqlite';

export function createLocalStore(namespace: string): KeyValueStore {
  const getStorageKey = (key: string) => `doseday.${namespace}.${key}`;
  return {
    get: key => localStorage.getItem(getStorageKey(key)) ?? undefined,
    set: (key, value) => localStorage.setItem(getStorageKey(key), value),
    delete: key => localStorage.removeItem(getStorageKey(key)),
  };
}

export function clearLocalStores() {
  Object.keys(localStorage)
    .filter(key => key.startsWith('doseday.'))
    .forEach(key => localStorage.removeItem(key));
}

function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const openRequest = indexedDB.open('doseday');
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
    openRequest.onerror = () => reject(openRequest.error);
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction(STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      openRequest.result.close();
    };
  });
}

export const readDatabaseFile = () =>
  runRequest<Uint8Array | undefined>(store => store.get(DATABASE_FILE_KEY));

export const writeDatabaseFile = (bytes: Uint8Array) =>
  runRequest(store => store.put(bytes, DATABASE_FILE_KEY));

export const deleteDatabaseFile = () => runRequest(store => store.delete(DATABASE_FILE_KEY));
