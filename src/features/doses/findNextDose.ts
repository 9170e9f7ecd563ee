import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import { getStartOfDay } from '../../shared/datetime/localDateTime';
import type { SqlExecutor } from '../../shared/services/Database';
import { findNextSlots, type RevisionTiming } from '../schedules/revisionTimeline';
import { type Dose, STORED_DAYS_AHEAD } from './doseEvent';
import { selectDoseEvents } from './doseEventRepository';
import { toPendingDose } from './projectDoses';

/** A medication's earliest pending dose, which can be due already or far ahead. */
export async function findNextDose(
  db: SqlExecutor,
  medication: { id: string; revisions: readonly RevisionTiming[] },
  now: ClockReading,
): Promise<Dose | null> {
  const [event] = await selectDoseEvents(
    db,
    `FROM visible_dose_events AS event
     WHERE medication_id = ? AND scheduled_at >= ? AND status = 'pending'
     ORDER BY scheduled_at LIMIT 1`,
    [medication.id, getStartOfDay(now.date)],
  );
  if (event) {
    return event;
  }
  const firstProjectedDate = addDays(now.date, STORED_DAYS_AHEAD + 1);
  const [slot] = findNextSlots(medication.revisions, getStartOfDay(firstProjectedDate), 1);
  return slot ? toPendingDose(medication.id, slot) : null;
}
