import type { SqlExecutor, SqlValue } from '../services/Database';

/** SQLite allows 32,766 parameters in a statement; no table here has more than 20 columns. */
const MAX_ROWS_PER_STATEMENT = 500;

/**
 * Inserts rows in batches. The keys of the first row name the columns. When `id` exists already,
 * the row's other columns are updated, except `preservedColumns`.
 */
export async function upsertRows(
  tx: SqlExecutor,
  table: string,
  rows: readonly Record<string, SqlValue>[],
  preservedColumns: readonly string[] = [],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter(column => column !== 'id' && !preservedColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);

  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    await tx.execute(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column] ?? null)),
    );
  }
}
