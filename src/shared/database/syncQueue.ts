import type { SqlExecutor } from '../services/Database';
import { upsertRows } from './upsertRows';

/** The tables of the records that belong to a medication, with the column that versions a row. */
export const CHILD_RECORD_TABLES = {
  schedule: { table: 'schedules', versionColumn: 'created_at' },
  doseEvent: { table: 'dose_events', versionColumn: 'updated_at' },
  extraDose: { table: 'extra_doses', versionColumn: 'updated_at' },
  supplyCount: { table: 'supply_counts', versionColumn: 'updated_at' },
} as const;

export type RecordType = 'medication' | keyof typeof CHILD_RECORD_TABLES;

export type SyncQueueEntry = {
  id: string;
  type: RecordType;
  medicationId: string;
  updatedAt: number;
  /** True when the record was erased with its medication. */
  tombstone?: boolean;
};

/** An edit is later than the version that it replaces, under any clock skew. */
export function getNextUpdatedAt(now: number, previousUpdatedAt: number | null): number {
  return Math.max(now, (previousUpdatedAt ?? 0) + 1);
}

/** Call in the transaction of the change. Entries accumulate, one per record, while sync is off. */
export function enqueueRecords(tx: SqlExecutor, entries: readonly SyncQueueEntry[]): Promise<void> {
  return upsertRows(
    tx,
    'sync_queue',
    entries.map(entry => ({
      id: entry.id,
      type: entry.type,
      medication_id: entry.medicationId,
      updated_at: entry.updatedAt,
      tombstone: Number(entry.tombstone ?? false),
    })),
  );
}
