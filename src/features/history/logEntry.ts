import { compareStrings } from '../../shared/collections';
import type { LocalDateTime } from '../../shared/datetime/types';
import type { Dose, DoseEvent } from '../doses/doseEvent';
import type { ExtraDose } from '../doses/extraDoseRepository';

/** A stored, projected or extra dose. */
export type LogEntry = Dose | DoseEvent | ExtraDose;

export function isExtraDose(entry: LogEntry): entry is ExtraDose {
  return 'takenAt' in entry;
}

export function getEntryTime(entry: LogEntry): LocalDateTime {
  return isExtraDose(entry) ? entry.takenAt : entry.scheduledAt;
}

export function getEntryKey(entry: LogEntry): string {
  return 'id' in entry ? entry.id : `${entry.medicationId}/${entry.scheduledAt}`;
}

export function compareEntries(first: LogEntry, second: LogEntry): number {
  return compareStrings(getEntryTime(first), getEntryTime(second));
}
