import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import {
  countMinutesBetween,
  getDatePart,
  joinDateTime,
} from '../../shared/datetime/localDateTime';
import type { LocalDateTime, LocalTime } from '../../shared/datetime/types';
import { getLatestOccurrence } from './takenTime';

/** A time further than this before a past dose's time is read as the following day. */
const MAX_EARLY_MINUTES = 6 * 60;

/** With `isDateFixed`, picking another time keeps the date. */
export type TakenTimeChoice =
  | { kind: 'now' }
  | { kind: 'scheduled' | 'custom'; dateTime: LocalDateTime; isDateFixed?: boolean };

/**
 * Gives a picked `time` its most plausible date, never in the future. `reference` is the dose's
 * scheduled time, or the time recorded for an extra dose.
 */
export function inferTakenAt(
  time: LocalTime,
  reference: LocalDateTime,
  now: ClockReading,
): LocalDateTime {
  const date = getDatePart(reference);
  if (date >= now.date) {
    return getLatestOccurrence(time, now);
  }
  const sameDay = joinDateTime(date, time);
  const nextDay = joinDateTime(addDays(date, 1), time);
  const isTooEarly = countMinutesBetween(sameDay, reference) > MAX_EARLY_MINUTES;
  return isTooEarly && nextDay <= now.dateTime ? nextDay : sameDay;
}

export function getChosenDateTime(choice: TakenTimeChoice, now: ClockReading): LocalDateTime {
  return choice.kind === 'now' ? now.dateTime : choice.dateTime;
}

/** An unchanged `recordedAt` is valid even when travel has made it later than `now`. */
export function isChoiceInFuture(
  choice: TakenTimeChoice,
  now: ClockReading,
  recordedAt: LocalDateTime | null = null,
): boolean {
  const dateTime = getChosenDateTime(choice, now);
  return dateTime > now.dateTime && dateTime !== recordedAt;
}
