import { createSqlJsDatabase } from './createSqlJsDatabase';

async function createDatabase() {
  const database = createSqlJsDatabase();
  await database.execute('CREATE TABLE items (name TEXT)');
  database.resetCounters();
  return database;
}

const INSERT_ITEM = 'INSERT INTO items VALUES (?)';
const SELECT_ITEMS = 'SELECT name FROM items';

test('rolls a transaction back and rethrows its error', async () => {
  const database = await createDatabase();
  const error = new Error('work failed');
  const transaction = database.transaction(async tx => {
    await tx.execute(INSERT_ITEM, ['a']);
    throw error;
  });
  await expect(transaction).rejects.toBe(error);
  expect(await database.query(SELECT_ITEMS)).toEqual([]);
});

test('queues a query behind a running transaction', async () => {
  const database = await createDatabase();
  database.transaction(async tx => {
    await new Promise(resolve => setImmediate(resolve));
    await tx.execute(INSERT_ITEM, ['a']);
  });
  expect(await database.query(SELECT_ITEMS)).toEqual([{ name: 'a' }]);
});

test('fails only the next write', async () => {
  const database = await createDatabase();
  database.failNext('write');
  await database.query(SELECT_ITEMS);
  await expect(database.execute(INSERT_ITEM, ['a'])).rejects.toThrow('Injected failure');
  await database.execute(INSERT_ITEM, ['b']);
  expect(await database.query(SELECT_ITEMS)).toEqual([{ name: 'b' }]);
});

test('keeps counters and pragmas across an export', async () => {
  const database = await createDatabase();
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute(INSERT_ITEM, ['a']);
  await database.exportBytes();
  expect(database.getCounters()).toEqual({ statementCount: 2, writtenRowCount: 1 });
  expect(await database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('opens exported bytes', async () => {
  const database = await createDatabase();
  await database.execute(INSERT_ITEM, ['a']);
  const copy = createSqlJsDatabase({ bytes: await database.exportBytes() });
  expect(await copy.query(SELECT_ITEMS)).toEqual([{ name: 'a' }]);
});
