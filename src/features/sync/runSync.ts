import { yieldToEventLoop } from '../../shared/async/yieldToEventLoop';
import { readSettings, writeSettings } from '../../shared/database/settingsRepository';
import type { SqlExecutor } from '../../shared/services/Database';
import { isSyncApiError, type StoreAddress } from '../../shared/services/SyncApi';
import { type AppThunk, dataChanged } from '../../shared/store/thunk';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { retryDeferredRecords } from './retryDeferredRecords';
import { deriveStoreKeys } from './storeKeys';
import { type Checkpoint, deleteCheckpoint, readCheckpoint, writeCheckpoint } from './syncCursor';
import { enqueueAllRecords } from './syncQueueRepository';
import { runConnectedTransaction, type SyncSession } from './syncSession';
import { getServerUrl, readSyncState, type StopReason, updateSyncState } from './syncState';

/** Turns sync off and forgets the store. The local data stays. */
export async function disconnectStore(tx: SqlExecutor, stopReason: StopReason | null) {
  await writeSettings(tx, { syncEnabled: false });
  await updateSyncState(tx, {
    connectionId: null,
    hasOtherDevices: false,
    isCodeSaved: false,
    stopReason,
  });
}

/** Without a valid checkpoint, nothing is known about the store, so everything is queued. */
async function loadCheckpoint({ services, connectionId }: SyncSession): Promise<Checkpoint> {
  const { database, flags, lifecycle } = services;
  const savedCheckpoint = await readCheckpoint(flags, await readSyncState(database));
  if (savedCheckpoint?.connectionId === connectionId) {
    return savedCheckpoint;
  }
  await database.transaction(tx => updateSyncState(tx, { unreadableIds: [] }));
  await enqueueAllRecords(database, () => yieldToEventLoop(lifecycle));
  const checkpoint = { cursor: '', connectionId, pageCount: 0, lastSyncedAt: null };
  await writeCheckpoint(flags, checkpoint);
  return checkpoint;
}

/** Pulling first drops the queue entries that the server already has. */
async function exchangeRecords(session: SyncSession): Promise<void> {
  const { clock, flags } = session.services;
  const pulledCheckpoint = await pullRecords(session, await loadCheckpoint(session));
  const checkpoint = await pushRecords(session, pulledCheckpoint);
  await writeCheckpoint(flags, { ...checkpoint, lastSyncedAt: clock.getNow() });
}

async function syncStore(session: SyncSession): Promise<void> {
  await retryDeferredRecords(session);
  try {
    await exchangeRecords(session);
  } catch (error) {
    if (!isSyncApiError(error, 'unknownCursor')) {
      throw error;
    }
    await deleteCheckpoint(session.services.flags);
    await exchangeRecords(session);
  }
}

/**
 * One sync attempt. Resolves the store, or null when sync is off. It can stop at any step without
 * losing a change.
 */
export function runSync(): AppThunk<StoreAddress | null> {
  return async (dispatch, _getState, services) => {
    const { appInfo, database, keychain } = services;
    const state = await readSyncState(database);
    const { connectionId } = state;
    const serverUrl = getServerUrl(state, appInfo);
    if (!(await readSettings(database)).syncEnabled || !connectionId || !serverUrl) {
      return null;
    }

    const stopSync = async (reason: StopReason) => {
      await runConnectedTransaction({ services, connectionId }, tx => disconnectStore(tx, reason));
      dispatch(dataChanged());
    };

    const secret = await keychain.getSecret();
    if (secret === null) {
      await stopSync('secretMissing');
      return null;
    }
    const { storeKey, encryptionKey } = deriveStoreKeys(secret);
    const store = { serverUrl, storeKey };
    try {
      await syncStore({ services, dispatch, connectionId, store, encryptionKey });
      return store;
    } catch (error) {
      if (!isSyncApiError(error, 'storeDeleted')) {
        throw error;
      }
      // The user may have joined another store during the request.
      if ((await keychain.getSecret()) === secret) {
        await stopSync('storeDeleted');
        await keychain.deleteSecret();
      }
      return null;
    }
  };
}
