import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { groupBy } from '../../shared/collections';
import type { ClockReading } from '../../shared/datetime/clockReading';
import type { SqlExecutor } from '../../shared/services/Database';
import { readRecords, writeRecords } from './recordRepository';
import { getRecordHeader, type LiveRecord, type RecordHeader } from './recordSchema';

export type MergeResult = {
  written: RecordHeader[];
  /** The headers of the local records that are later than the incoming ones. */
  newerLocal: RecordHeader[];
};

const getUpdatedAt = (record: LiveRecord) => getRecordHeader(record).updatedAt;

const isSameContent = (first: LiveRecord, second: LiveRecord) =>
  copyWithStructuralSharing(first, second) === first;

/** Keeps the latest version of each id. */
function removeSupersededRecords(records: readonly LiveRecord[]): LiveRecord[] {
  const ascending = [...records].sort(
    (first, second) => getUpdatedAt(first) - getUpdatedAt(second),
  );
  return [...new Map(ascending.map(record => [record.data.id, record])).values()];
}

/**
 * Last writer wins on `updatedAt`; `tieWinner` decides between equal values. No record may belong
 * to a deleted medication.
 */
export async function mergeRecords(
  tx: SqlExecutor,
  records: readonly LiveRecord[],
  tieWinner: 'incoming' | 'local',
  now: ClockReading,
): Promise<MergeResult> {
  const result: MergeResult = { written: [], newerLocal: [] };

  for (const [type, group] of groupBy(removeSupersededRecords(records), record => record.type)) {
    const ids = group.map(record => record.data.id);
    const localRecords = new Map(
      (await readRecords(tx, type, ids)).map(record => [record.data.id, record]),
    );
    const winners = group.filter(record => {
      const local = localRecords.get(record.data.id);
      // A schedule revision is immutable.
      if (!local || type === 'schedule') {
        return !local;
      }
      const difference = getUpdatedAt(record) - getUpdatedAt(local);
      if (difference < 0) {
        result.newerLocal.push(getRecordHeader(local));
      }
      return difference === 0
        ? tieWinner === 'incoming' && !isSameContent(local, record)
        : difference > 0;
    });
    if (winners.length > 0) {
      const items = winners.map(record => record.data);
      await writeRecords(tx, type, items, now);
      result.written.push(...winners.map(getRecordHeader));
    }
  }
  return result;
}
