import { upsertRows } from '../../shared/database/upsertRows';
import { getRangeBounds } from '../../shared/datetime/localDateTime';
import type { DateRange } from '../../shared/datetime/types';
import type { SqlExecutor, SqlValue } from '../../shared/services/Database';
import type { DoseEvent } from './doseEvent';

type DoseEventRow = Omit<DoseEvent, 'placebo' | 'hidden'> & { placebo: number; hidden: number };

/** `clauses` is the SQL after the column list, from FROM onwards. The table's alias is `event`. */
export async function selectDoseEvents(
  db: SqlExecutor,
  clauses: string,
  params: readonly SqlValue[],
): Promise<DoseEvent[]> {
  const rows = await db.query<DoseEventRow>(
    `SELECT event.id, event.medication_id AS medicationId, scheduled_at AS scheduledAt, status,
       recorded_status AS recordedStatus, action_at AS actionAt, amount, unit, placebo,
       event.updated_at AS updatedAt, snoozed_until AS snoozedUntil, hidden
     ${clauses}`,
    params,
  );
  return rows.map(row => ({ ...row, placebo: row.placebo === 1, hidden: row.hidden === 1 }));
}

/** The visible events in `range`, ordered by time and then from the oldest medication. */
export function readDoseEvents(db: SqlExecutor, range: DateRange): Promise<DoseEvent[]> {
  // CROSS JOIN keeps the time index in the outer loop.
  return selectDoseEvents(
    db,
    `FROM visible_dose_events AS event CROSS JOIN medications ON medications.id = medication_id
     WHERE scheduled_at BETWEEN ? AND ? ORDER BY scheduled_at, created_at, medication_id`,
    getRangeBounds(range),
  );
}

/** Omits the ids that have no visible event. */
export function readDoseEventsByIds(db: SqlExecutor, ids: readonly string[]): Promise<DoseEvent[]> {
  return selectDoseEvents(
    db,
    `FROM visible_dose_events AS event WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY scheduled_at`,
    [JSON.stringify(ids)],
  );
}

/** Includes hidden events. */
export function readMedicationDoseEvents(
  db: SqlExecutor,
  medicationId: string,
  range: DateRange,
): Promise<DoseEvent[]> {
  return selectDoseEvents(
    db,
    `FROM dose_events AS event WHERE medication_id = ? AND scheduled_at BETWEEN ? AND ?
     ORDER BY scheduled_at`,
    [medicationId, ...getRangeBounds(range)],
  );
}

export function upsertDoseEvents(tx: SqlExecutor, events: readonly DoseEvent[]): Promise<void> {
  return upsertRows(
    tx,
    'dose_events',
    events.map(event => ({
      id: event.id,
      medication_id: event.medicationId,
      scheduled_at: event.scheduledAt,
      status: event.status,
      recorded_status: event.recordedStatus,
      action_at: event.actionAt,
      amount: event.amount,
      unit: event.unit,
      placebo: Number(event.placebo),
      updated_at: event.updatedAt,
      snoozed_until: event.snoozedUntil,
      hidden: Number(event.hidden),
    })),
    ['medication_id', 'scheduled_at'],
  );
}

export async function deleteDoseEvents(tx: SqlExecutor, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) {
    await tx.execute('DELETE FROM dose_events WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(ids),
    ]);
  }
}
