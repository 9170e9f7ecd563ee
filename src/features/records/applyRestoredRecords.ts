import { enqueueRecords } from '../../shared/database/syncQueue';
import type { ClockReading } from '../../shared/datetime/clockReading';
import type { SqlExecutor } from '../../shared/services/Database';
import { mergeRecords } from './mergeRecords';
import { readDeletedMedicationIds } from './recordRepository';
import { getRecordHeader, type LiveRecord } from './recordSchema';

/**
 * Stores the records that are newer than the local ones and queues them for sync. Records of a
 * deleted medication are ignored. Resolves the number stored. Pass a few hundred records per call,
 * in any order, and dispatch `dataChanged` after the commit.
 */
export async function applyRestoredRecords(
  tx: SqlExecutor,
  records: readonly LiveRecord[],
  now: ClockReading,
): Promise<number> {
  const deletedIds = await readDeletedMedicationIds(tx);
  const liveRecords = records.filter(
    record => !deletedIds.has(getRecordHeader(record).medicationId),
  );
  const { written } = await mergeRecords(tx, liveRecords, 'local', now);
  await enqueueRecords(tx, written);
  return written.length;
}
