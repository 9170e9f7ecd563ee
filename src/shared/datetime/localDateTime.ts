import moment from 'moment';

import { toEpochDay } from './localDate';
import type { DateRange, LocalDate, LocalDateTime, LocalTime } from './types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11);
}

export function getStartOfDay(date: LocalDate): LocalDateTime {
  return joinDateTime(date, '00:00');
}

/** The first and the last minute of `range`, as the operands of SQL's BETWEEN. */
export function getRangeBounds({ from, to }: DateRange): [LocalDateTime, LocalDateTime] {
  return [getStartOfDay(from), joinDateTime(to, '23:59')];
}

/** The epoch milliseconds at which a clock in UTC shows `dateTime`. */
export function toUtcInstant(dateTime: LocalDateTime): number {
  const hours = toEpochDay(getDatePart(dateTime)) * 24 + Number(dateTime.slice(11, 13));
  return hours * MS_PER_HOUR + Number(dateTime.slice(14, 16)) * MS_PER_MINUTE;
}

export function fromUtcInstant(instant: number): LocalDateTime {
  return moment.utc(instant).toISOString().slice(0, 16);
}

/** Wall-clock arithmetic, which ignores daylight saving. */
export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return fromUtcInstant(toUtcInstant(dateTime) + minuteCount * MS_PER_MINUTE);
}

/** Wall-clock arithmetic, which ignores daylight saving. Negative when `to` is before `from`. */
export function countMinutesBetween(from: LocalDateTime, to: LocalDateTime): number {
  return (toUtcInstant(to) - toUtcInstant(from)) / MS_PER_MINUTE;
}
