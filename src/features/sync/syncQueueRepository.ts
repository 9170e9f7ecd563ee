import { groupBy } from '../../shared/collections';
import type { SyncQueueEntry } from '../../shared/database/syncQueue';
import type { SqlExecutor } from '../../shared/services/Database';
import { readRecords, RECORD_TABLES } from '../records/recordRepository';
import { type DataRecord, RECORD_TYPES } from '../records/recordSchema';

const ROWS_PER_ENQUEUE = 500;

export type RecordVersion = Pick<SyncQueueEntry, 'id' | 'updatedAt'>;

export type QueueBatch = { entries: RecordVersion[]; records: DataRecord[] };

export async function countQueuedRecords(db: SqlExecutor): Promise<number> {
  const [row] = await db.query<{ rowCount: number }>('SELECT count(*) AS rowCount FROM sync_queue');
  return row?.rowCount ?? 0;
}

/** The oldest entries, with the current content of their records. */
export async function readQueueBatch(tx: SqlExecutor, limit: number): Promise<QueueBatch> {
  const entries = await tx.query<Omit<SyncQueueEntry, 'tombstone'> & { tombstone: number }>(
    `SELECT id, type, medication_id AS medicationId, updated_at AS updatedAt, tombstone
     FROM sync_queue ORDER BY rowid LIMIT ?`,
    [limit],
  );
  const records = entries.flatMap(({ tombstone, ...data }): DataRecord[] =>
    tombstone ? [{ type: 'tombstone', data }] : [],
  );
  const liveEntries = entries.filter(entry => !entry.tombstone);
  for (const [type, group] of groupBy(liveEntries, entry => entry.type)) {
    const ids = group.map(entry => entry.id);
    records.push(...(await readRecords(tx, type, ids)));
  }
  return { entries, records };
}

/** Removes the entries that the server has reached. An entry for a later edit stays. */
export function dequeueRecords(tx: SqlExecutor, versions: readonly RecordVersion[]): Promise<void> {
  return tx.execute(
    `DELETE FROM sync_queue WHERE rowid IN (
       SELECT entry.rowid FROM json_each(?) AS version
       CROSS JOIN sync_queue AS entry ON entry.id = version.value ->> 0
       WHERE entry.updated_at <= version.value ->> 1
     )`,
    [JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]))],
  );
}

/** Queues every record and medication tombstone, awaiting `afterBatch` between short statements. */
export async function enqueueAllRecords(
  db: SqlExecutor,
  afterBatch: () => Promise<void>,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const { table, versionColumn } = RECORD_TABLES[type];
    const ownerColumns = type === 'medication' ? 'id, deleted' : 'medication_id, 0';
    const [row] = await db.query<{ maxRowId: number | null }>(
      `SELECT max(rowid) AS maxRowId FROM ${table}`,
    );
    for (let start = 0; start < (row?.maxRowId ?? 0); start += ROWS_PER_ENQUEUE) {
      if (start > 0) {
        await afterBatch();
      }
      await db.execute(
        `INSERT OR IGNORE INTO sync_queue (id, type, updated_at, medication_id, tombstone)
         SELECT id, ?, ${versionColumn}, ${ownerColumns} FROM ${table}
         WHERE rowid > ? AND rowid <= ? AND ${versionColumn} IS NOT NULL`,
        [type, start, start + ROWS_PER_ENQUEUE],
      );
    }
  }
}
