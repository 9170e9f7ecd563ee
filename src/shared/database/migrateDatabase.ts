import type { Database } from '../services/Database';
import { initialSchema } from './migrations/001-initialSchema';

/** Migration N, a list of statements, is at index N - 1. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [initialSchema];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} exceeds the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion > migrations.length) {
    throw new NewerDatabaseError(currentVersion, migrations.length);
  }
  await database.execute('PRAGMA foreign_keys = ON');
  // Up to 32 MiB, allocated on demand. A restore or first sync writes to random pages of the id
  // indexes, which outgrow the default 2 MB after about a year of heavy use.
  await database.execute('PRAGMA cache_size = -32768');
  for (const [offset, statements] of migrations.slice(currentVersion).entries()) {
    await database.transaction(async tx => {
      for (const statement of statements) {
        await tx.execute(statement);
      }
      await tx.execute(`PRAGMA user_version = ${currentVersion + offset + 1}`);
    });
  }
}
