import { createSqlJsDatabase } from '../../../dev/fakes/createSqlJsDatabase';
import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';

const FIRST = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('kept')"];
const SECOND = ['ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1'];

async function createFirstVersion() {
  const database = createSqlJsDatabase();
  await migrateDatabase(database, [FIRST]);
  return database;
}

test('applies only the migrations that are missing', async () => {
  const database = await createFirstVersion();
  await migrateDatabase(database, [FIRST, SECOND]);
  expect(await database.query('SELECT * FROM items')).toEqual([{ name: 'kept', size: 1 }]);
});

test('a failed migration leaves the data and the version unchanged', async () => {
  const database = await createFirstVersion();
  await expect(
    migrateDatabase(database, [FIRST, ['DELETE FROM items', 'INVALID']]),
  ).rejects.toThrow();
  expect(await database.query('SELECT * FROM items, pragma_user_version')).toEqual([
    { name: 'kept', user_version: 1 },
  ]);
});

test('rejects a database that is newer than the app', async () => {
  await expect(migrateDatabase(await createFirstVersion(), [])).rejects.toThrow(NewerDatabaseError);
});
