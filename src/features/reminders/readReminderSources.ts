import { readSettings } from '../../shared/database/settingsRepository';
import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays, MAX_DATE } from '../../shared/datetime/localDate';
import { getRangeBounds, MS_PER_MINUTE } from '../../shared/datetime/localDateTime';
import type { SqlExecutor } from '../../shared/services/Database';
import type { SoundId } from '../../shared/sounds/soundIds';
import type { DoseEvent } from '../doses/doseEvent';
import { selectDoseEvents } from '../doses/doseEventRepository';
import { updateRecentDoseEvents } from '../doses/updateDoseEvents';
import { getPausedMedicationIds } from '../medications/freeTier';
import { readMedications } from '../medications/medicationRepository';
import type { Medication } from '../medications/medicationSchema';

/** Follow-ups run past midnight, and a zone change can skip more than a day. */
const PAST_DAY_COUNT = 2;

export type ReminderSources = {
  now: ClockReading;
  /** The medications that are neither archived nor paused, oldest first. */
  medications: Medication[];
  pausedMedicationIds: string[];
  /** The recent, future, snoozed and referenced events, confirmed ones included. */
  events: DoseEvent[];
  defaultSound: SoundId;
};

/**
 * Updates the stored days first: planning from incomplete rows would cancel valid triggers.
 * `referencedEventIds` are read whatever their date.
 */
export async function readReminderSources(
  tx: SqlExecutor,
  now: ClockReading,
  referencedEventIds: readonly string[],
): Promise<ReminderSources> {
  await updateRecentDoseEvents(tx, now);
  const settings = await readSettings(tx);
  const allMedications = await readMedications(tx);
  const pausedMedicationIds = getPausedMedicationIds(allMedications, settings, now.date);
  const medications = allMedications.filter(
    ({ id, active }) => active && !pausedMedicationIds.includes(id),
  );
  const events = await selectDoseEvents(
    tx,
    `FROM visible_dose_events AS event WHERE id IN (
       SELECT id FROM dose_events WHERE scheduled_at BETWEEN ? AND ?
       UNION ALL SELECT id FROM dose_events WHERE snoozed_until > ?
       UNION ALL SELECT value FROM json_each(?)
     )`,
    [
      ...getRangeBounds({ from: addDays(now.date, -PAST_DAY_COUNT), to: MAX_DATE }),
      now.instant - MS_PER_MINUTE,
      JSON.stringify(referencedEventIds),
    ],
  );
  return { now, medications, pausedMedicationIds, events, defaultSound: settings.defaultSound };
}
