import { getRangeBounds } from '../../shared/datetime/localDateTime';
import type { DateRange, LocalDate, LocalDateTime } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import type { DoseEvent } from '../doses/doseEvent';
import { selectDoseEvents } from '../doses/doseEventRepository';
import { type ExtraDose, selectExtraDoses } from '../doses/extraDoseRepository';
import type { DoseCounts } from './doseCounts';

const STATUS_COUNT_COLUMNS = `sum(status = 'taken') AS taken, sum(status = 'skipped') AS skipped,
  sum(status = 'missed') AS missed, sum(status = 'pending') AS pending`;

/** Dates without events have no entry. */
export type CountsByDate = Record<LocalDate, DoseCounts>;

function indexCounts(rows: (DoseCounts & { key: string })[]): Record<string, DoseCounts> {
  return Object.fromEntries(rows.map(({ key, ...counts }) => [key, counts]));
}

/** Counts the events of one medication or, without `medicationId`, of all. */
export async function countDosesByDate(
  db: SqlExecutor,
  range: DateRange,
  medicationId?: string,
): Promise<CountsByDate> {
  return indexCounts(
    await db.query(
      `SELECT substr(scheduled_at, 1, 10) AS key, ${STATUS_COUNT_COLUMNS} FROM visible_dose_events
       WHERE scheduled_at BETWEEN ? AND ? ${medicationId ? 'AND medication_id = ?' : ''}
       GROUP BY key`,
      [...getRangeBounds(range), ...(medicationId ? [medicationId] : [])],
    ),
  );
}

export async function countDosesByMedication(
  db: SqlExecutor,
  range: DateRange,
): Promise<Record<string, DoseCounts>> {
  // The unary plus stops SQLite from scanning a whole medication index to avoid a sort.
  return indexCounts(
    await db.query(
      `SELECT medication_id AS key, ${STATUS_COUNT_COLUMNS} FROM visible_dose_events
       WHERE scheduled_at BETWEEN ? AND ? GROUP BY +medication_id`,
      getRangeBounds(range),
    ),
  );
}

export async function countMissedDoses(db: SqlExecutor, range: DateRange): Promise<number> {
  const [row] = await db.query<{ count: number }>(
    `SELECT count(*) AS count FROM visible_dose_events
     WHERE scheduled_at BETWEEN ? AND ? AND status = 'missed'`,
    getRangeBounds(range),
  );
  return row?.count ?? 0;
}

/** In the order of `readDoseEvents`. */
export function readMissedDoses(db: SqlExecutor, range: DateRange): Promise<DoseEvent[]> {
  return selectDoseEvents(
    db,
    `FROM visible_dose_events AS event CROSS JOIN medications ON medications.id = medication_id
     WHERE scheduled_at BETWEEN ? AND ? AND status = 'missed'
     ORDER BY scheduled_at, created_at, medication_id`,
    getRangeBounds(range),
  );
}

/** A medication's latest events that are logged or whose time has come, newest first. */
export function readRecentDoseEvents(
  db: SqlExecutor,
  medicationId: string,
  now: LocalDateTime,
  limit: number,
): Promise<DoseEvent[]> {
  return selectDoseEvents(
    db,
    `FROM visible_dose_events AS event
     WHERE medication_id = ? AND (scheduled_at <= ? OR status <> 'pending')
     ORDER BY scheduled_at DESC LIMIT ?`,
    [medicationId, now, limit],
  );
}

/** Newest first. */
export function readRecentExtraDoses(
  db: SqlExecutor,
  medicationId: string,
  limit: number,
): Promise<ExtraDose[]> {
  return selectExtraDoses(
    db,
    'FROM visible_extra_doses WHERE medication_id = ? ORDER BY taken_at DESC LIMIT ?',
    [medicationId, limit],
  );
}
