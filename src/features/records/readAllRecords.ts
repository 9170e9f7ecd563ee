import type { SqlExecutor } from '../../shared/services/Database';
import { readRecords, RECORD_TABLES } from './recordRepository';
import { type LiveRecord, RECORD_TYPES } from './recordSchema';

const PAGE_SIZE = 500;

/** The number of records that `forEachRecordPage` visits. */
export async function countRecords(db: SqlExecutor): Promise<number> {
  const [row] = await db.query<{ recordCount: number }>(
    `SELECT ${RECORD_TYPES.map(type => {
      const { table, versionColumn } = RECORD_TABLES[type];
      const condition = type === 'medication' ? 'deleted = 0' : 'TRUE';
      return `(SELECT count(${versionColumn}) FROM ${table} WHERE ${condition})`;
    }).join(' + ')} AS recordCount`,
  );
  return row?.recordCount ?? 0;
}

/**
 * Visits every live record in the order of `RECORD_TYPES`. A page is never empty and holds one
 * type. Other statements can run between pages unless `db` is a transaction.
 */
export async function forEachRecordPage(
  db: SqlExecutor,
  handlePage: (records: LiveRecord[]) => Promise<void>,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const { table, versionColumn } = RECORD_TABLES[type];
    let lastRowId: number | undefined = 0;
    while (lastRowId !== undefined) {
      const rows: { rowId: number; id: string }[] = await db.query(
        `SELECT rowid AS rowId, id FROM ${table}
         WHERE rowid > ? AND ${versionColumn} IS NOT NULL ORDER BY rowid LIMIT ?`,
        [lastRowId, PAGE_SIZE],
      );
      const ids = rows.map(row => row.id);
      const records = await readRecords(db, type, ids);
      if (records.length > 0) {
        await handlePage(records);
      }
      lastRowId = rows[PAGE_SIZE - 1]?.rowId;
    }
  }
}
