import moment from 'moment';

import { createBoundedCache } from '../createBoundedCache';
import type { DateRange, LocalDate } from './types';

const MS_PER_DAY = 86_400_000;

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

/** Later than every real date. It ends a range that has no upper bound. */
export const MAX_DATE: LocalDate = '9999-12-31';

// Each refresh converts the same few dates thousands of times, and creating a moment is slow.
const getCachedEpochDay = createBoundedCache<number>(1000);
const getCachedDate = createBoundedCache<LocalDate>(1000);

function parseDate(date: LocalDate): moment.Moment {
  // moment parses an array several times faster than a string.
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return moment.utc([year, monthIndex, Number(date.slice(8, 10))]);
}

/** Days since 1970-01-01. */
export function toEpochDay(date: LocalDate): number {
  return getCachedEpochDay(date, () => parseDate(date).valueOf() / MS_PER_DAY);
}

export function fromEpochDay(epochDay: number): LocalDate {
  return getCachedDate(epochDay, () =>
    moment
      .utc(epochDay * MS_PER_DAY)
      .toISOString()
      .slice(0, 10),
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return parseDate(date).add(monthCount, 'months').toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return parseDate(date).day();
}

export function getMonthRange(date: LocalDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** Uses moment once a month rather than once a day, because slot generation depends on its speed. */
export function listDates({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  const lastInstant = parseDate(to).valueOf();
  const month = parseDate(from).date(1);
  for (; month.valueOf() <= lastInstant; month.add(1, 'month')) {
    const prefix = month.toISOString().slice(0, 8);
    for (const day of DAYS_OF_MONTH.slice(0, month.daysInMonth())) {
      dates.push(prefix + day);
    }
  }
  const firstIndex = Number(from.slice(8)) - 1;
  return dates.slice(firstIndex, firstIndex + Math.max(0, countDaysBetween(from, to) + 1));
}

/** Accepts two dates, two times or two date-times. */
export function getEarlier(first: string, second: string): string {
  return first <= second ? first : second;
}

/** Accepts two dates, two times or two date-times. */
export function getLater(first: string, second: string): string {
  return first >= second ? first : second;
}
