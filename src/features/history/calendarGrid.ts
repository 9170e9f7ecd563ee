import { addDays, addMonths, getMonthRange, getWeekday } from '../../shared/datetime/localDate';
import type { DateRange, LocalDate } from '../../shared/datetime/types';

export const DAYS_PER_WEEK = 7;

export type PageUnit = 'month' | 'week';

export type MonthGrid = {
  /** Whole weeks, so it can start before the month and end after it. */
  range: DateRange;
  weeks: LocalDate[][];
};

export function isSameMonth(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** The weeks of `date`'s month. `weekdays` is the locale's week, where 0 is Sunday. */
export function getMonthGrid(date: LocalDate, weekdays: readonly number[]): MonthGrid {
  const month = getMonthRange(date);
  const from = addDays(month.from, -weekdays.indexOf(getWeekday(month.from)));
  const weeks: LocalDate[][] = [];
  for (let start = from; start <= month.to; start = addDays(start, DAYS_PER_WEEK)) {
    weeks.push(weekdays.map((_, offset) => addDays(start, offset)));
  }
  return { range: { from, to: addDays(from, weeks.length * DAYS_PER_WEEK - 1) }, weeks };
}

/** The date to select on opening `date`'s month: today when it is in it, otherwise the first. */
export function getInitialDate(date: LocalDate, today: LocalDate): LocalDate {
  return isSameMonth(date, today) ? today : getMonthRange(date).from;
}

/** The date to select after moving `offset` months or weeks from `date`. */
export function getPageDate(date: LocalDate, unit: PageUnit, offset: number, today: LocalDate) {
  return unit === 'week'
    ? addDays(date, offset * DAYS_PER_WEEK)
    : getInitialDate(addMonths(date, offset), today);
}
