import { v4 as createUuid } from 'uuid';

import { defineStoredValue } from '../../shared/database/settingsRepository';
import type { AppInfo } from '../../shared/services/AppInfo';
import type { SqlExecutor } from '../../shared/services/Database';
import { parseServerUrl } from './parseServerUrl';

/** Why the app turned sync off by itself. */
export type StopReason = 'storeDeleted' | 'secretMissing';

export type SyncState = {
  /** The user's own address, which overrides the build's. */
  serverUrl: string | null;
  /** Random. It changes with the secret or the server, and is null while there is no store. */
  connectionId: string | null;
  /** The number of pulled pages that this database has committed. */
  pageCount: number;
  /** True once this device has joined the store, or a pull has changed its data. */
  hasOtherDevices: boolean;
  /** Records on the server that failed decryption or validation. */
  unreadableIds: string[];
  /** The build that last tried to read the deferred records. */
  deferredCheckBuild: string | null;
  isCodeSaved: boolean;
  stopReason: StopReason | null;
};

const storedState = defineStoredValue<SyncState>('syncState', {
  serverUrl: null,
  connectionId: null,
  pageCount: 0,
  hasOtherDevices: false,
  unreadableIds: [],
  deferredCheckBuild: null,
  isCodeSaved: false,
  stopReason: null,
});

export const readSyncState = storedState.read;

export async function updateSyncState(tx: SqlExecutor, changes: Partial<SyncState>): Promise<void> {
  await storedState.write(tx, { ...(await storedState.read(tx)), ...changes });
}

/** Invalidates the cursor, so that the next sync pulls and pushes everything. */
export function createConnection(): Partial<SyncState> {
  return { connectionId: createUuid() };
}

export function getServerUrl(state: SyncState, appInfo: AppInfo): string | null {
  const result = parseServerUrl(state.serverUrl ?? appInfo.defaultSyncUrl ?? '');
  return result.ok ? result.url : null;
}
