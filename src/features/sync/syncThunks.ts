import { writeSettings } from '../../shared/database/settingsRepository';
import type { SqlExecutor } from '../../shared/services/Database';
import { isSyncApiError } from '../../shared/services/SyncApi';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { settingsLoaded } from '../settings/settingsSlice';
import { loadSyncSummary } from './loadSyncSummary';
import { disconnectStore } from './runSync';
import { createSecret, deriveStoreKeys } from './storeKeys';
import { syncRequested } from './syncSlice';
import { createConnection, getServerUrl, readSyncState, updateSyncState } from './syncState';

export type JoinResult = 'joined' | 'noData' | 'storeDeleted';

/** Commits `write` and shows the result without waiting for the refresh. */
function commitSyncChange(
  write: (tx: SqlExecutor) => Promise<void>,
  settings: { syncEnabled?: boolean } = {},
): AppThunk {
  return async dispatch => {
    await dispatch(
      commitChange(async tx => {
        await write(tx);
        await writeSettings(tx, settings);
      }),
    );
    await dispatch(loadSyncSummary());
    dispatch(settingsLoaded(settings));
    dispatch(syncRequested());
  };
}

/** Reuses the keychain's secret. A keychain read error rejects, and never creates a new one. */
export function enableSync(): AppThunk {
  return async (dispatch, _getState, { appInfo, database, keychain }) => {
    const state = await readSyncState(database);
    if (!getServerUrl(state, appInfo)) {
      throw new Error('enableSync requires a serverUrl');
    }
    const isNewSecret = (await keychain.getSecret()) === null;
    if (isNewSecret) {
      await keychain.setSecret(createSecret());
    }
    const connection =
      isNewSecret || !state.connectionId ? { ...createConnection(), isCodeSaved: false } : {};
    const write = (tx: SqlExecutor) => updateSyncState(tx, { ...connection, stopReason: null });
    await dispatch(commitSyncChange(write, { syncEnabled: true }));
  };
}

/** Keeps the secret, the local data and the server's copy. */
export function disableSync(): AppThunk {
  return commitSyncChange(async () => {}, { syncEnabled: false });
}

/** Connects to the store of `secret` if it holds records. The local data merges into it. */
export function joinStore(secret: string, serverUrl: string): AppThunk<JoinResult> {
  return async (dispatch, _getState, { appInfo, database, keychain, syncApi }) => {
    try {
      const { storeKey } = deriveStoreKeys(secret);
      if ((await syncApi.pull({ serverUrl, storeKey }, '')).records.length === 0) {
        return 'noData';
      }
    } catch (error) {
      if (isSyncApiError(error, 'storeDeleted')) {
        return 'storeDeleted';
      }
      throw error;
    }
    const isSameServer = getServerUrl(await readSyncState(database), appInfo) === serverUrl;
    await keychain.setSecret(secret);
    const write = (tx: SqlExecutor) =>
      updateSyncState(tx, {
        ...createConnection(),
        ...(isSameServer ? {} : { serverUrl }),
        hasOtherDevices: true,
        isCodeSaved: true,
        stopReason: null,
      });
    await dispatch(commitSyncChange(write, { syncEnabled: true }));
    return 'joined';
  };
}

/** Saves `serverUrl` if a sync server answers there. The previous server keeps its copy. */
export function changeServer(serverUrl: string): AppThunk {
  return async (dispatch, _getState, { appInfo, database, syncApi }) => {
    const state = await readSyncState(database);
    if (getServerUrl(state, appInfo) === serverUrl) {
      return;
    }
    await syncApi.checkHealth(serverUrl);
    const changes = { serverUrl, ...(state.connectionId ? createConnection() : {}) };
    await dispatch(commitSyncChange(tx => updateSyncState(tx, changes)));
  };
}

/** Erases the server's copy and the secret, and turns sync off. The local data stays. */
export function deleteServerCopy(): AppThunk {
  return async (dispatch, _getState, { appInfo, database, keychain, syncApi }) => {
    const serverUrl = getServerUrl(await readSyncState(database), appInfo);
    const secret = await keychain.getSecret();
    if (!serverUrl || !secret) {
      throw new Error('deleteServerCopy requires a serverUrl and a secret');
    }
    const { storeKey } = deriveStoreKeys(secret);
    await syncApi.deleteStore({ serverUrl, storeKey }).catch(error => {
      if (!isSyncApiError(error, 'storeDeleted')) {
        throw error;
      }
    });
    await dispatch(commitSyncChange(tx => disconnectStore(tx, null), { syncEnabled: false }));
    await keychain.deleteSecret();
  };
}

export function confirmCodeSaved(): AppThunk {
  return commitSyncChange(tx => updateSyncState(tx, { isCodeSaved: true }));
}
