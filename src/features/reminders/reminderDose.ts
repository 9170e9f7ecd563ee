import { compareStrings } from '../../shared/collections';
import { MS_PER_HOUR } from '../../shared/datetime/localDateTime';
import type { Dose, DoseEvent } from '../doses/doseEvent';
import type { Medication } from '../medications/medicationSchema';

/** An older reminder could be mistaken for today's. Its dose remains in the Missed review. */
export const MAX_REMINDER_AGE_MS = 24 * MS_PER_HOUR;

/** An unconfirmed event of a medication whose reminders are running. */
export type OpenDose = DoseEvent & { medication: Medication };

/** An open or a projected dose, with the instants of its reminders. */
export type ReminderDose = Dose & {
  /** Null for a projected dose. */
  id: string | null;
  medication: Medication;
  /** The instant of the first reminder, from which follow-ups are counted. */
  dueAt: number;
  /** The dose's time in the current zone. It differs from `dueAt` after a zone change. */
  localDueAt: number;
  snoozedUntil: number | null;
};

export type StoredReminderDose = ReminderDose & { id: string };

export type DosesById = ReadonlyMap<string, StoredReminderDose>;

/** Omits the ids of doses that need no reminder. */
export function findDoses(doses: DosesById, eventIds: Iterable<string>): StoredReminderDose[] {
  return [...eventIds].flatMap(eventId => doses.get(eventId) ?? []);
}

export function compareByMedicationAge(first: ReminderDose, second: ReminderDose): number {
  return (
    first.medication.createdAt - second.medication.createdAt ||
    compareStrings(first.medicationId, second.medicationId)
  );
}
