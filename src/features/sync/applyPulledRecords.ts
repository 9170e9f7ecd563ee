import { enqueueRecords } from '../../shared/database/syncQueue';
import type { ClockReading } from '../../shared/datetime/clockReading';
import type { SqlExecutor } from '../../shared/services/Database';
import { eraseMedication } from '../medications/eraseMedication';
import { mergeRecords } from '../records/mergeRecords';
import { readDeletedMedicationIds, readRecords } from '../records/recordRepository';
import { type DataRecord, getRecordHeader, type RecordHeader } from '../records/recordSchema';
import { dequeueRecords } from './syncQueueRepository';

/**
 * Any tombstone proves that its medication was deleted. When the medication's own tombstone is not
 * among `tombstones`, the deleting device may never push it, so this device queues one.
 */
async function eraseDeletedMedication(
  tx: SqlExecutor,
  id: string,
  tombstones: readonly RecordHeader[],
): Promise<void> {
  const [local] = await readRecords(tx, 'medication', [id]);
  const updatedAt =
    tombstones.find(tombstone => tombstone.id === id)?.updatedAt ??
    (local ? getRecordHeader(local).updatedAt : 0) + 1;
  await eraseMedication(tx, id, updatedAt);
  await enqueueRecords(tx, [
    { id, type: 'medication', medicationId: id, updatedAt, tombstone: true },
  ]);
}

/**
 * Merges records that the server holds, and queues whatever supersedes them. On equal `updatedAt`
 * the server's version wins, as it does on the server. Resolves true when local data changed.
 */
export async function applyPulledRecords(
  tx: SqlExecutor,
  records: readonly DataRecord[],
  now: ClockReading,
): Promise<boolean> {
  const deletedIds = await readDeletedMedicationIds(tx);
  const knownDeletionCount = deletedIds.size;
  const headers = records.map(getRecordHeader);
  const tombstones = headers.filter(header => header.tombstone);
  for (const { medicationId } of tombstones) {
    if (!deletedIds.has(medicationId)) {
      deletedIds.add(medicationId);
      await eraseDeletedMedication(tx, medicationId, tombstones);
    }
  }

  const liveRecords = records
    .filter(record => record.type !== 'tombstone')
    .filter(record => !deletedIds.has(getRecordHeader(record).medicationId));
  const { written, newerLocal } = await mergeRecords(tx, liveRecords, 'incoming', now);
  const newTombstones = headers
    .filter(header => !header.tombstone && deletedIds.has(header.medicationId))
    .map(header => ({ ...header, updatedAt: header.updatedAt + 1, tombstone: true }));
  await enqueueRecords(tx, [...newerLocal, ...newTombstones]);
  await dequeueRecords(tx, headers);
  return written.length > 0 || deletedIds.size > knownDeletionCount;
}
