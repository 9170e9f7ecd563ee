import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import initSqlJs from 'sql.js';

import { createDatabase } from './createDatabase';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
// The library's JavaScript runs unchanged, on sql.js in place of its C++ module.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ init() {} }) },
}));
jest.mock('react-native-nitro-sqlite', () => {
  const library = jest.requireActual('react-native-nitro-sqlite');
  return { ...library, open: jest.fn(library.open) };
});

const native = NitroSQLite.native;
const { open } = jest.requireMock('react-native-nitro-sqlite');

let database;

const countRows = async () => (await database.query('SELECT * FROM items')).length;
const createTable = () =>
  database.execute(
    'CREATE TABLE items (id INTEGER PRIMARY KEY, parent REFERENCES items DEFERRABLE INITIALLY DEFERRED)',
  );

beforeEach(async () => {
  const sqlite = new (await initSqlJs()).Database();
  const execute = (_name, sql, params) => {
    const statement = sqlite.prepare(sql, params);
    const results = [];
    while (statement.step()) {
      results.push(statement.getAsObject());
    }
    statement.free();
    return { results };
  };
  jest.clearAllMocks();
  Object.assign(native, {
    open() {},
    close() {},
    execute: jest.fn(execute),
    executeAsync: async (...args) => execute(...args),
  });
  database = createDatabase();
});

afterEach(() => open.mock.results.at(-1).value.close());

test('opens one connection, at the first call', async () => {
  expect(open).not.toHaveBeenCalled();

  await Promise.all([database.query('SELECT 1'), database.query('SELECT 2')]);

  expect(open).toHaveBeenCalledTimes(1);
});

test('binds parameters and returns rows', async () => {
  expect(await database.query('SELECT ? AS a, ? AS b', ["it's", null])).toEqual([
    { a: "it's", b: null },
  ]);
});

test('keeps temporary tables and journals in memory', async () => {
  expect(await database.query('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
});

test('excludes the database directory from iOS backups', async () => {
  await database.query('SELECT 1');

  expect(jest.mocked(mkdir).mock.calls).toEqual(
    Platform.select({
      ios: [['/Library/Application Support', { NSURLIsExcludedFromBackupKey: true }]],
      android: [],
    }),
  );
});

test('opens again after a failed open', async () => {
  jest.mocked(native.execute).mockImplementationOnce(() => {
    throw new Error('file is not a database');
  });

  await expect(database.query('SELECT 1')).rejects.toThrow('file is not a database');
  expect(await database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('rolls back and rethrows the same error', async () => {
  const error = new RangeError('limit reached');
  await createTable();

  const transaction = database.transaction(async tx => {
    await tx.execute('INSERT INTO items (id) VALUES (1)');
    throw error;
  });

  await expect(transaction).rejects.toBe(error);
  expect(await countRows()).toBe(0);
});

test('keeps the original error when SQLite has already rolled back', async () => {
  await createTable();

  const transaction = database.transaction(tx =>
    tx.execute('INSERT OR ROLLBACK INTO items (id) VALUES (1), (1)'),
  );

  await expect(transaction).rejects.toThrow('UNIQUE');
});

test('accepts a new transaction after a failed COMMIT', async () => {
  await createTable();
  const insertRow = parent =>
    database.transaction(tx => tx.execute('INSERT INTO items (parent) VALUES (?)', [parent]));

  await expect(insertRow(99)).rejects.toThrow('FOREIGN KEY');
  await insertRow(null);

  expect(await countRows()).toBe(1);
});

test('runs a statement only after the preceding transaction has finished', async () => {
  await createTable();

  const [, rowCount] = await Promise.all([
    database.transaction(async tx => {
      await tx.execute('INSERT INTO items (id) VALUES (1)');
      await tx.execute('INSERT INTO items (id) VALUES (2)');
    }),
    countRows(),
  ]);

  expect(rowCount).toBe(2);
});
