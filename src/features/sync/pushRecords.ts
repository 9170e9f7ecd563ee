import { MAX_BATCH_SIZE, SyncApiError } from '../../shared/services/SyncApi';
import { pullRecords } from './pullRecords';
import { encryptRecord } from './recordPayload';
import type { Checkpoint } from './syncCursor';
import { countQueuedRecords, dequeueRecords, readQueueBatch } from './syncQueueRepository';
import {
  assertConnected,
  mapInSlices,
  runConnectedTransaction,
  type SyncSession,
} from './syncSession';
import { progressChanged } from './syncSlice';

async function pushNextBatch(session: SyncSession) {
  const { entries, records } = await runConnectedTransaction(session, tx =>
    readQueueBatch(tx, MAX_BATCH_SIZE),
  );
  if (entries.length === 0) {
    return null;
  }
  const encryptedRecords = await mapInSlices(session, records, record =>
    encryptRecord(session.encryptionKey, record),
  );
  await assertConnected(session);
  const acceptedIds = new Set(await session.services.syncApi.push(session.store, encryptedRecords));
  if (encryptedRecords.some(({ id }) => !acceptedIds.has(id))) {
    throw new SyncApiError('invalidResponse');
  }
  return { entries, encryptedRecords };
}

/**
 * Empties the queue. Each batch is followed by a pull: the server also acknowledges a record that
 * lost to another device's, and the pull fetches the winner.
 */
export async function pushRecords(session: SyncSession, start: Checkpoint): Promise<Checkpoint> {
  const totalCount = await countQueuedRecords(session.services.database);
  let checkpoint = start;
  let recordCount = 0;
  for (;;) {
    if (totalCount > MAX_BATCH_SIZE) {
      const fraction = Math.min(1, recordCount / totalCount);
      session.dispatch(progressChanged({ phase: 'upload', fraction }));
    }
    const batch = await pushNextBatch(session);
    if (!batch) {
      return checkpoint;
    }
    if (checkpoint.cursor === '') {
      // Without a cursor, the loss of the store would go unnoticed. These entries therefore leave
      // the queue only when the pull returns their records.
      checkpoint = await pullRecords(session, checkpoint);
      if (checkpoint.cursor === '') {
        throw new SyncApiError('invalidResponse');
      }
    } else {
      await runConnectedTransaction(session, tx => dequeueRecords(tx, batch.entries));
      checkpoint = await pullRecords(session, checkpoint, batch.encryptedRecords);
    }
    recordCount += batch.entries.length;
  }
}
