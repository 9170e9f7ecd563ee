import { readClock } from '../../shared/datetime/clockReading';
import { type EncryptedRecord, SyncApiError } from '../../shared/services/SyncApi';
import { dataChanged } from '../../shared/store/thunk';
import { decryptRecord } from './recordPayload';
import { storeDecodedRecords } from './storeDecodedRecords';
import { type Checkpoint, writeCheckpoint } from './syncCursor';
import {
  assertConnected,
  mapInSlices,
  runConnectedTransaction,
  type SyncSession,
} from './syncSession';
import { progressChanged } from './syncSlice';
import { readSyncState, updateSyncState } from './syncState';

async function commitPage(session: SyncSession, records: readonly EncryptedRecord[]) {
  const items = await mapInSlices(session, records, record =>
    decryptRecord(session.encryptionKey, record),
  );
  return runConnectedTransaction(session, async tx => {
    const { hasChanges } = await storeDecodedRecords(tx, items, readClock(session.services.clock));
    const pageCount = (await readSyncState(tx)).pageCount + 1;
    await updateSyncState(tx, { pageCount, ...(hasChanges ? { hasOtherDevices: true } : {}) });
    return { hasChanges, pageCount };
  });
}

/**
 * Applies every page after `start`, saving the cursor after each commit. `pushedRecords` come back
 * unchanged and need no decryption.
 */
export async function pullRecords(
  session: SyncSession,
  start: Checkpoint,
  pushedRecords: readonly EncryptedRecord[] = [],
): Promise<Checkpoint> {
  const { services, dispatch } = session;
  const pushedPayloads = new Map(pushedRecords.map(({ id, payload }) => [id, payload]));
  let checkpoint = start;
  let recordCount = 0;
  let hasChanges = false;
  let hasProgress = false;
  try {
    for (let hasMore = true; hasMore; ) {
      await assertConnected(session);
      const page = await services.syncApi.pull(session.store, checkpoint.cursor);
      hasMore = page.hasMore;
      if (page.cursor === checkpoint.cursor) {
        if (hasMore) {
          throw new SyncApiError('invalidResponse');
        }
        break;
      }
      const records = page.records.filter(({ id, payload }) => pushedPayloads.get(id) !== payload);
      const result = await commitPage(session, records);
      hasChanges ||= result.hasChanges;
      checkpoint = { ...checkpoint, cursor: page.cursor, pageCount: result.pageCount };
      await writeCheckpoint(services.flags, checkpoint);
      recordCount += records.length;
      if (hasMore && recordCount > 0) {
        hasProgress = true;
        dispatch(progressChanged({ phase: 'download', recordCount }));
      }
    }
  } finally {
    if (hasProgress) {
      dispatch(progressChanged(null));
    }
    // One refresh recomputes the dose events for all pages, also after an interrupted pull.
    if (hasChanges) {
      dispatch(dataChanged());
    }
  }
  return checkpoint;
}
