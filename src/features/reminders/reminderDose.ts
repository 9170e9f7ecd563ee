import { compareStrings } from '../../shared/collections';
import type { Dose } from '../doses/doseEvent';
import type { Medication } from '../medications/medicationSchema';

/** An unconfirmed dose of a medication whose reminders are running. */
export type ReminderDose = Dose & {
  /** Null for a projected dose. */
  id: string | null;
  medication: Medication;
  /** The instant of the first reminder, from which follow-ups are counted. */
  dueAt: number;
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
