// Columns named `*_at` hold wall-clock values when TEXT and epoch milliseconds when INTEGER.
// `medication_id` is not a foreign key, because synced records arrive in any order.
export const initialSchema = [
  `CREATE TABLE medications (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    notes TEXT NOT NULL,
    sound TEXT NOT NULL,
    private_wording INTEGER NOT NULL,
    supply_settings TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    stored_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE schedules (
    id TEXT PRIMARY KEY NOT NULL,
    medication_id TEXT NOT NULL,
    type TEXT NOT NULL,
    weekdays TEXT,
    interval_days INTEGER,
    start_date TEXT NOT NULL,
    end_date TEXT,
    times TEXT NOT NULL,
    time_amounts TEXT,
    amount REAL NOT NULL,
    unit TEXT NOT NULL,
    repeat_minutes INTEGER,
    repeat_max INTEGER NOT NULL,
    effective_from TEXT NOT NULL,
    suspended INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX schedules_by_medication ON schedules (medication_id, created_at, id)',

  `CREATE TABLE cycle_specs (
    schedule_id TEXT PRIMARY KEY NOT NULL REFERENCES schedules (id) ON DELETE CASCADE,
    active_days INTEGER NOT NULL,
    pause_days INTEGER NOT NULL,
    pause_kind TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE phases (
    schedule_id TEXT NOT NULL REFERENCES schedules (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    length_days INTEGER NOT NULL,
    amount REAL NOT NULL,
    PRIMARY KEY (schedule_id, position)
  ) STRICT`,

  `CREATE TABLE dose_events (
    id TEXT PRIMARY KEY NOT NULL,
    medication_id TEXT NOT NULL,
    scheduled_at TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'taken', 'skipped', 'missed')),
    recorded_status TEXT,
    action_at TEXT,
    amount REAL NOT NULL,
    unit TEXT NOT NULL,
    placebo INTEGER NOT NULL,
    updated_at INTEGER,
    snoozed_until INTEGER,
    hidden INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'CREATE INDEX dose_events_by_time ON dose_events (scheduled_at)',
  'CREATE UNIQUE INDEX dose_events_by_medication ON dose_events (medication_id, scheduled_at)',
  "CREATE INDEX pending_dose_events ON dose_events (scheduled_at) WHERE status = 'pending'",
  `CREATE INDEX taken_dose_events ON dose_events (medication_id, action_at)
    WHERE status = 'taken'`,
  'CREATE INDEX snoozed_dose_events ON dose_events (snoozed_until) WHERE snoozed_until IS NOT NULL',

  `CREATE VIEW visible_dose_events AS
    SELECT * FROM dose_events
    WHERE hidden = 0 AND EXISTS (
      SELECT 1 FROM medications WHERE id = dose_events.medication_id AND deleted = 0
    )`,

  `CREATE TABLE dose_event_invalidations (
    medication_id TEXT PRIMARY KEY NOT NULL,
    from_date TEXT NOT NULL,
    to_date TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE extra_doses (
    id TEXT PRIMARY KEY NOT NULL,
    medication_id TEXT NOT NULL,
    taken_at TEXT NOT NULL,
    amount REAL NOT NULL,
    unit TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'CREATE INDEX extra_doses_by_time ON extra_doses (taken_at)',
  'CREATE INDEX extra_doses_by_medication ON extra_doses (medication_id, taken_at)',

  `CREATE VIEW visible_extra_doses AS
    SELECT * FROM extra_doses
    WHERE deleted = 0 AND EXISTS (
      SELECT 1 FROM medications WHERE id = extra_doses.medication_id AND deleted = 0
    )`,

  `CREATE TABLE supply_counts (
    id TEXT PRIMARY KEY NOT NULL,
    medication_id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('count', 'refill')),
    counted_at TEXT NOT NULL,
    quantity REAL NOT NULL,
    unit TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX supply_counts_by_medication ON supply_counts (medication_id, updated_at)',

  'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT',

  `CREATE TABLE sync_queue (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    medication_id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    tombstone INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE deferred_sync_records (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    payload TEXT NOT NULL
  ) STRICT`,
];
