export type SqlValue = string | number | null;

/** Runs one SQL statement per call, with `?` placeholders. */
export interface SqlExecutor {
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  execute(sql: string, params?: readonly SqlValue[]): Promise<void>;
}

/**
 * One SQLite connection, opened by the first call. A call rejects when the file cannot be opened,
 * and the next call tries again. Statements and transactions run one at a time, in call order.
 */
export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves; rolls back and rethrows the same error when it rejects.
   * `work` must use only `tx`: awaiting the `Database` inside it deadlocks.
   */
  transaction<Result>(work: (tx: SqlExecutor) => Promise<Result>): Promise<Result>;
}
