import { upsertRows } from '../../shared/database/upsertRows';
import type { SqlExecutor } from '../../shared/services/Database';
import type { PlainRecord } from './recordPayload';

// Payloads are stored decrypted, so that they stay readable after the secret changes.

export function upsertDeferredRecords(
  tx: SqlExecutor,
  records: readonly PlainRecord[],
): Promise<void> {
  return upsertRows(
    tx,
    'deferred_sync_records',
    records.map(({ id, type, updatedAt, json }) => ({
      id,
      type,
      updated_at: Date.parse(updatedAt),
      payload: json,
    })),
  );
}

/** Ordered by id, starting after `afterId`. */
export async function readDeferredRecords(
  db: SqlExecutor,
  afterId: string,
  limit: number,
): Promise<PlainRecord[]> {
  const rows = await db.query<Omit<PlainRecord, 'updatedAt'> & { updatedAt: number }>(
    `SELECT id, type, updated_at AS updatedAt, payload AS json FROM deferred_sync_records
     WHERE id > ? ORDER BY id LIMIT ?`,
    [afterId, limit],
  );
  return rows.map(row => ({ ...row, updatedAt: new Date(row.updatedAt).toISOString() }));
}

export function deleteDeferredRecords(tx: SqlExecutor, ids: readonly string[]): Promise<void> {
  return tx.execute(
    'DELETE FROM deferred_sync_records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

export async function hasDeferredRecords(db: SqlExecutor): Promise<boolean> {
  return (await db.query('SELECT 1 FROM deferred_sync_records LIMIT 1')).length > 0;
}
