import { yieldToEventLoop } from '../../shared/async/yieldToEventLoop';
import { readSettings } from '../../shared/database/settingsRepository';
import type { SqlExecutor } from '../../shared/services/Database';
import type { Services } from '../../shared/services/Services';
import type { StoreAddress } from '../../shared/services/SyncApi';
import type { AppDispatch } from '../../shared/store/thunk';
import { readSyncState } from './syncState';

/** A record costs about a millisecond to encrypt or decrypt under an interpreter. */
const RECORDS_PER_SLICE = 50;

/** What one sync attempt works with. */
export type SyncSession = {
  services: Services;
  dispatch: AppDispatch;
  connectionId: string;
  store: StoreAddress;
  encryptionKey: Uint8Array;
};

export class SyncCancelledError extends Error {
  constructor() {
    super('Sync was turned off, or connectionId changed, during the attempt');
    this.name = 'SyncCancelledError';
  }
}

/** Runs `work` only while sync is still on and connected to the same store. */
export function runConnectedTransaction<Result>(
  { services, connectionId }: Pick<SyncSession, 'services' | 'connectionId'>,
  work: (tx: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return services.database.transaction(async tx => {
    const { syncEnabled } = await readSettings(tx);
    if (!syncEnabled || (await readSyncState(tx)).connectionId !== connectionId) {
      throw new SyncCancelledError();
    }
    return work(tx);
  });
}

/** Call before each request. */
export function assertConnected(session: SyncSession): Promise<void> {
  return runConnectedTransaction(session, async () => {});
}

/** Like `Array.map`, but yields to the UI after each full slice. */
export async function mapInSlices<Item, Result>(
  { services }: SyncSession,
  items: readonly Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    if (results.length % RECORDS_PER_SLICE === 0) {
      await yieldToEventLoop(services.lifecycle);
    }
  }
  return results;
}
