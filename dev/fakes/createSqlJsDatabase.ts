import initSqlJs, { type Database as Connection, type SqlJsStatic } from 'sql.js';

import type { Database, SqlExecutor, SqlValue } from '../../src/shared/services/Database';
import type { Unsubscribe } from '../../src/shared/services/Unsubscribe';
import { createEmitter } from './createEmitter';
import { createFaultInjector, type FaultControls } from './createFaultInjector';
import { createLatency, type LatencyControls } from './createLatency';

const WRITE_PATTERN =
  /^\s*(?:WITH\b[\s\S]*)?\b(?:INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\s/i;

export type SqlJsDatabaseOptions = {
  /** The content of an existing database file. */
  bytes?: Uint8Array;
  loadSqlJs?: () => Promise<SqlJsStatic>;
};

export type DatabaseCounters = {
  /** Excludes BEGIN, COMMIT and ROLLBACK. */
  statementCount: number;
  /** Includes rows that were rolled back. */
  writtenRowCount: number;
};

export type SqlJsDatabase = Database &
  FaultControls<'open' | 'read' | 'write' | 'commit'> &
  LatencyControls & {
    getCounters(): DatabaseCounters;
    resetCounters(): void;
    exportBytes(): Promise<Uint8Array>;
    /** Replaces the file. The next call opens it. */
    importBytes(bytes: Uint8Array): Promise<void>;
    /** Calls `listener` after each statement that can change the file. */
    subscribeToWrites(listener: () => void): Unsubscribe;
  };

function countChanges(connection: Connection): number {
  return Number(connection.exec('SELECT total_changes()')[0]?.values[0]?.[0]);
}

function readRows<Row>(connection: Connection, sql: string, params: readonly SqlValue[]): Row[] {
  const statement = connection.prepare(sql);
  try {
    statement.bind([...params]);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite, in memory. */
export function createSqlJsDatabase(options: SqlJsDatabaseOptions = {}): SqlJsDatabase {
  const { loadSqlJs = initSqlJs } = options;
  const { faultControls, throwInjectedFault } = createFaultInjector<
    'open' | 'read' | 'write' | 'commit'
  >();
  const { latencyControls, applyLatency } = createLatency();
  const writes = createEmitter();
  let fileBytes = options.bytes;
  let openConnection: Connection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();
  let statementCount = 0;
  let writtenRowOffset = 0;

  const countWrittenRows = () =>
    writtenRowOffset + (openConnection ? countChanges(openConnection) : 0);

  async function getConnection(): Promise<Connection> {
    throwInjectedFault('open');
    // sql.js writes into the buffer that it is given.
    openConnection ??= new (await loadSqlJs()).Database(fileBytes && Uint8Array.from(fileBytes));
    return openConnection;
  }

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  function runQueued<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      await applyLatency();
      return work(await getConnection());
    });
  }

  function createExecutor(connection: Connection): SqlExecutor {
    async function query<Row>(sql: string, params: readonly SqlValue[] = []) {
      const isWrite = WRITE_PATTERN.test(sql);
      throwInjectedFault(isWrite ? 'write' : 'read');
      statementCount += 1;
      const rows = readRows<Row>(connection, sql, params);
      if (isWrite) {
        writes.emit();
      }
      return rows;
    }
    return { query, execute: async (sql, params) => void (await query(sql, params)) };
  }

  return {
    ...faultControls,
    ...latencyControls,
    query: (sql, params) => runQueued(connection => createExecutor(connection).query(sql, params)),
    execute: (sql, params) =>
      runQueued(connection => createExecutor(connection).execute(sql, params)),
    transaction: work =>
      runQueued(async connection => {
        connection.run('BEGIN');
        try {
          const result = await work(createExecutor(connection));
          throwInjectedFault('commit');
          connection.run('COMMIT');
          return result;
        } catch (error) {
          connection.run('ROLLBACK');
          throw error;
        }
      }),
    getCounters: () => ({ statementCount, writtenRowCount: countWrittenRows() }),
    resetCounters() {
      statementCount = 0;
      writtenRowOffset -= countWrittenRows();
    },
    exportBytes: () => enqueue(async () => (await getConnection()).export()),
    importBytes: bytes =>
      enqueue(async () => {
        writtenRowOffset = countWrittenRows();
        openConnection?.close();
        openConnection = null;
        fileBytes = bytes;
      }),
    subscribeToWrites: writes.subscribe,
  };
}
