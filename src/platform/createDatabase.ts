import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';

import type { Database, SqlExecutor, SqlValue } from '../shared/services/Database';

const DATABASE_NAME = 'doseday.sqlite';

const PRAGMAS = [
  'PRAGMA busy_timeout = 5000',
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // Android has no temporary directory that SQLite finds, so a large sort or write could fail.
  'PRAGMA temp_store = MEMORY',
];

async function openConnection(): Promise<NitroSQLiteConnection> {
  if (Platform.OS === 'ios') {
    // `RNNitroSQLite_DatabaseLocation` in Info.plist selects this directory.
    await mkdir(`${LibraryDirectoryPath}/Application Support`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
  const connection = open({ name: DATABASE_NAME });
  try {
    PRAGMAS.forEach(pragma => connection.execute(pragma));
  } catch (error) {
    // The library refuses to open a name twice, so a retry requires this call.
    connection.close();
    throw error;
  }
  return connection;
}

function createExecutor(connection: NitroSQLiteConnection): SqlExecutor {
  return {
    async query<Row>(sql: string, params: readonly SqlValue[] = []) {
      const { results } = await connection.executeAsync(sql, [...params]);
      return results as Row[];
    },
    async execute(sql, params = []) {
      await connection.executeAsync(sql, [...params]);
    },
  };
}

// The library's `transaction` replaces the thrown error and stays open after a failed COMMIT.
async function runTransaction<Result>(
  executor: SqlExecutor,
  work: (tx: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN IMMEDIATE');
  try {
    const result = await work(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK rejects when SQLite has already rolled back, as it does on a full disk.
    await executor.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Call once per JavaScript runtime. Android's headless tasks share the runtime of the UI. */
export function createDatabase(): Database {
  let executor: SqlExecutor | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: (executor: SqlExecutor) => Promise<Result>) {
    const result = lastOperation.then(async () => {
      executor ??= createExecutor(await openConnection());
      return operation(executor);
    });
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    query: (sql, params) => enqueueOperation(connection => connection.query(sql, params)),
    execute: (sql, params) => enqueueOperation(connection => connection.execute(sql, params)),
    transaction: work => enqueueOperation(connection => runTransaction(connection, work)),
  };
}
