import type { SqlExecutor } from '../services/Database';
import type { SoundId } from '../sounds/soundIds';

/** Device settings, which are never synced or backed up. Instants are epoch milliseconds. */
export type Settings = {
  plus: boolean;
  plusCheckedAt: number | null;
  /** When Plus ended on this device. Null while Plus is active, and if it never was. */
  lapsedAt: number | null;
  lockEnabled: boolean;
  syncEnabled: boolean;
  defaultSound: SoundId;
  lastBackupAt: number | null;
};

export const DEFAULT_SETTINGS: Settings = {
  plus: false,
  plusCheckedAt: null,
  lapsedAt: null,
  lockEnabled: false,
  syncEnabled: false,
  defaultSound: 'chime',
  lastBackupAt: null,
};

export async function readSettings(db: SqlExecutor): Promise<Settings> {
  const rows = await db.query<{ key: string; value: string }>(
    'SELECT key, value FROM settings WHERE key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(Object.keys(DEFAULT_SETTINGS))],
  );
  const storedSettings = Object.fromEntries(rows.map(row => [row.key, JSON.parse(row.value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function writeSettings(tx: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await writeValue(tx, key, value);
  }
}

function writeValue(tx: SqlExecutor, key: string, value: unknown): Promise<void> {
  return tx.execute('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

/** A JSON value in the settings table that one feature keeps for itself. */
export function defineStoredValue<Value>(key: string, defaultValue: Value) {
  return {
    async read(db: SqlExecutor): Promise<Value> {
      const [row] = await db.query<{ value: string }>('SELECT value FROM settings WHERE key = ?', [
        key,
      ]);
      return row ? JSON.parse(row.value) : defaultValue;
    },
    write: (tx: SqlExecutor, value: Value): Promise<void> => writeValue(tx, key, value),
  };
}
