import { CHILD_RECORD_TABLES } from '../../shared/database/syncQueue';
import type { SqlExecutor } from '../../shared/services/Database';

/**
 * Replaces a medication's row with a tombstone and deletes everything that belongs to it. Each
 * deleted record that can be on the server is queued as a tombstone, 1 ms after its last version.
 * The caller queues the medication's own tombstone where that is needed.
 */
export async function eraseMedication(
  tx: SqlExecutor,
  medicationId: string,
  updatedAt: number,
): Promise<void> {
  await tx.execute(
    `INSERT OR REPLACE INTO medications (
       id, name, notes, sound, private_wording, created_at, updated_at, stored_at, deleted
     ) VALUES (?, '', '', 'system', 0, 0, ?, 0, 1)`,
    [medicationId, updatedAt],
  );
  for (const [type, { table, versionColumn }] of Object.entries(CHILD_RECORD_TABLES)) {
    await tx.execute(
      `INSERT OR REPLACE INTO sync_queue (id, type, medication_id, updated_at, tombstone)
       SELECT id, ?, medication_id, ${versionColumn} + 1, 1 FROM ${table}
       WHERE medication_id = ? AND ${versionColumn} IS NOT NULL`,
      [type, medicationId],
    );
    await tx.execute(`DELETE FROM ${table} WHERE medication_id = ?`, [medicationId]);
  }
}
