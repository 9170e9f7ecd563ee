import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import { joinDateTime } from '../../shared/datetime/localDateTime';
import { resolveDateTime, toLocalDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDateTime, LocalTime } from '../../shared/datetime/types';
import { type Dose, type DoseEvent, isConfirmed } from './doseEvent';
import { isJustAfterMidnight, isListedToday } from './todaySummary';

/** Only an unconfirmed dose that Today lists can be given an extra reminder. */
export function canSnooze(dose: Dose, now: ClockReading): boolean {
  return !isConfirmed(dose) && (isListedToday(dose, now) || isJustAfterMidnight(dose, now));
}

/** The wall-clock time of the snooze, or null when there is none ahead. */
export function getPendingSnoozeTime(
  dose: Dose | DoseEvent,
  now: ClockReading,
): LocalDateTime | null {
  const snoozedUntil = 'snoozedUntil' in dose ? dose.snoozedUntil : null;
  return snoozedUntil !== null && snoozedUntil > now.instant && !isConfirmed(dose)
    ? toLocalDateTime(snoozedUntil, now.timeZone)
    : null;
}

/** The first instant after `now` at which the clock shows `time`. */
export function getNextOccurrence(time: LocalTime, now: ClockReading): number {
  const today = resolveDateTime(joinDateTime(now.date, time), now.timeZone);
  return today > now.instant
    ? today
    : resolveDateTime(joinDateTime(addDays(now.date, 1), time), now.timeZone);
}
