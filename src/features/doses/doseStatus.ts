import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import { getDatePart, getStartOfDay, MS_PER_HOUR } from '../../shared/datetime/localDateTime';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDateTime } from '../../shared/datetime/types';
import type { Dose, DoseEvent, DoseStatus } from './doseEvent';

const MISSED_AFTER_MS = 2 * MS_PER_HOUR;

/** How long before its time a dose can be logged with one tap. */
export const QUICK_LOG_LEAD_MS = MS_PER_HOUR;

/** How long after its time a dose of yesterday stays under "Last night". */
export const LAST_NIGHT_MS = 6 * MS_PER_HOUR;

/** The instant from which an unconfirmed dose is missed: after two hours or at midnight. */
export function getMissedInstant(scheduledAt: LocalDateTime, timeZone: string): number {
  const midnight = getStartOfDay(addDays(getDatePart(scheduledAt), 1));
  return Math.min(
    resolveDateTime(scheduledAt, timeZone) + MISSED_AFTER_MS,
    resolveDateTime(midnight, timeZone),
  );
}

/** Compares instants, because wall-clock order differs from theirs across daylight saving. */
export function hasTimeArrived(scheduledAt: LocalDateTime, now: ClockReading): boolean {
  return resolveDateTime(scheduledAt, now.timeZone) <= now.instant;
}

/** The status that Undo records. */
export function getUndoneStatus(scheduledAt: LocalDateTime, now: ClockReading): DoseStatus {
  return hasTimeArrived(scheduledAt, now) ? 'missed' : 'pending';
}

/** The status at `now`. Unless the dose is confirmed it follows the clock, also backwards. */
export function getDoseStatus(
  { scheduledAt, recordedStatus }: Pick<DoseEvent, 'scheduledAt' | 'recordedStatus'>,
  now: ClockReading,
): DoseStatus {
  if (recordedStatus === 'taken' || recordedStatus === 'skipped') {
    return recordedStatus;
  }
  const date = getDatePart(scheduledAt);
  if (date !== now.date) {
    return date < now.date ? 'missed' : 'pending';
  }
  if (recordedStatus === 'missed') {
    return getUndoneStatus(scheduledAt, now);
  }
  return now.instant < getMissedInstant(scheduledAt, now.timeZone) ? 'pending' : 'missed';
}

/** Whether a check button logs the dose at once. Otherwise it opens the dose's sheet. */
export function canQuickLog(dose: Dose, now: ClockReading): boolean {
  return (
    dose.status === 'pending' &&
    resolveDateTime(dose.scheduledAt, now.timeZone) - now.instant <= QUICK_LOG_LEAD_MS
  );
}

export function isFromLastNight(dose: Dose, now: ClockReading): boolean {
  return (
    getDatePart(dose.scheduledAt) < now.date &&
    now.instant - resolveDateTime(dose.scheduledAt, now.timeZone) < LAST_NIGHT_MS
  );
}
