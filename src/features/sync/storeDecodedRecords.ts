import type { ClockReading } from '../../shared/datetime/clockReading';
import type { SqlExecutor } from '../../shared/services/Database';
import { applyPulledRecords } from './applyPulledRecords';
import { deleteDeferredRecords, upsertDeferredRecords } from './deferredRecordRepository';
import type { DecodedRecord } from './recordPayload';
import { readSyncState, updateSyncState } from './syncState';

const MAX_UNREADABLE_ID_COUNT = 1000;

/** Merges the valid records, keeps the deferred ones and counts the rest. */
export async function storeDecodedRecords(
  tx: SqlExecutor,
  items: readonly DecodedRecord[],
  now: ClockReading,
): Promise<{ hasChanges: boolean }> {
  const unreadableIds = new Set((await readSyncState(tx)).unreadableIds);
  for (const { kind, id } of items) {
    if (kind === 'unreadable') {
      unreadableIds.add(id);
    } else {
      unreadableIds.delete(id);
    }
  }
  await updateSyncState(tx, {
    unreadableIds: [...unreadableIds].slice(0, MAX_UNREADABLE_ID_COUNT),
  });

  const records = items.flatMap(item => (item.kind === 'valid' ? [item.record] : []));
  const deferred = items.flatMap(item => (item.kind === 'deferred' ? [item.plainRecord] : []));
  const validIds = records.map(record => record.data.id);
  await deleteDeferredRecords(tx, validIds);
  await upsertDeferredRecords(tx, deferred);
  return { hasChanges: await applyPulledRecords(tx, records, now) };
}
