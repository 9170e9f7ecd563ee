import { getDatePart, getRangeBounds } from '../../shared/datetime/localDateTime';
import type { DateRange, LocalDate, LocalDateTime } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import type { DoseStatus } from '../doses/doseEvent';

/** A dose event or an extra dose. */
export type DoseLogRow = {
  id: string;
  /** The scheduled time of an event, or the time at which an extra dose was taken. */
  dateTime: LocalDateTime;
  isScheduled: 0 | 1;
  medicationName: string;
  medicationCreatedAt: number;
  amount: number;
  unit: string;
  status: DoseStatus;
  actionAt: LocalDateTime | null;
  placebo: 0 | 1;
};

/** Reads the rows that follow `previousRow`, ordered by time and then from the oldest medication. */
export function readDoseLogPage(
  db: SqlExecutor,
  range: DateRange,
  previousRow: DoseLogRow | undefined,
  limit: number,
): Promise<DoseLogRow[]> {
  const [rangeStart, rangeEnd] = getRangeBounds(range);
  const pageStart = previousRow?.dateTime ?? rangeStart;
  const cursor = [pageStart, previousRow?.medicationCreatedAt ?? -1, previousRow?.id ?? ''];
  const params = [pageStart, rangeEnd, ...cursor];
  // CROSS JOIN keeps each time index in the outer loop, so that a page reads only its own rows.
  return db.query<DoseLogRow>(
    `SELECT dose.id AS id, scheduled_at AS dateTime, 1 AS isScheduled, name AS medicationName,
       created_at AS medicationCreatedAt, amount, unit, status, action_at AS actionAt, placebo
     FROM visible_dose_events AS dose CROSS JOIN medications ON medications.id = medication_id
     WHERE scheduled_at BETWEEN ? AND ? AND (scheduled_at, created_at, dose.id) > (?, ?, ?)
     UNION ALL
     SELECT dose.id, taken_at, 0, name, created_at, amount, unit, 'taken', taken_at, 0
     FROM visible_extra_doses AS dose CROSS JOIN medications ON medications.id = medication_id
     WHERE taken_at BETWEEN ? AND ? AND (taken_at, created_at, dose.id) > (?, ?, ?)
     ORDER BY dateTime, medicationCreatedAt, id LIMIT ?`,
    [...params, ...params, limit],
  );
}

export async function countDoseLogRows(db: SqlExecutor, range: DateRange): Promise<number> {
  const bounds = getRangeBounds(range);
  const [row] = await db.query<{ rowCount: number }>(
    `SELECT (SELECT count(*) FROM visible_dose_events WHERE scheduled_at BETWEEN ? AND ?)
       + (SELECT count(*) FROM visible_extra_doses WHERE taken_at BETWEEN ? AND ?) AS rowCount`,
    [...bounds, ...bounds],
  );
  return row?.rowCount ?? 0;
}

/** Null when the log is empty. */
export async function readFirstDoseLogDate(db: SqlExecutor): Promise<LocalDate | null> {
  const [row] = await db.query<{ dateTime: LocalDateTime }>(
    `SELECT scheduled_at AS dateTime FROM visible_dose_events
     UNION ALL
     SELECT taken_at FROM visible_extra_doses
     ORDER BY dateTime LIMIT 1`,
  );
  return row ? getDatePart(row.dateTime) : null;
}
