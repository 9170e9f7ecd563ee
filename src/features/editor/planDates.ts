import { addDays, countDaysBetween } from '../../shared/datetime/localDate';
import type { DateRange, LocalDate } from '../../shared/datetime/types';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { CycleSpec } from '../schedules/scheduleSchema';

/** The day of the whole cycle, counted from 1. Null before `startDate`. */
export function getCycleDay(cycle: CycleSpec, startDate: LocalDate, date: LocalDate) {
  const dayOffset = countDaysBetween(startDate, date);
  return dayOffset < 0 ? null : (dayOffset % (cycle.activeDays + cycle.pauseDays)) + 1;
}

/** The start date that makes `date` day `day` of a cycle. */
export function getCycleStart(date: LocalDate, day: number): LocalDate {
  return addDays(date, 1 - day);
}

/** Consecutive ranges from `startDate`. The list ends before the first length that is null. */
export function listPeriods(startDate: LocalDate, lengths: readonly (number | null)[]) {
  const periods: DateRange[] = [];
  let from = startDate;
  for (const length of lengths) {
    if (length === null) {
      break;
    }
    periods.push({ from, to: addDays(from, length - 1) });
    from = addDays(from, length);
  }
  return periods;
}

/** "10 Jun – 30 Jun". A date outside the year of `today` includes its year. */
export function describePeriod({ from, to }: DateRange, today: LocalDate, formatter: Formatter) {
  const formatDate = (date: LocalDate) =>
    formatter.formatDate(
      date,
      date.slice(0, 4) === today.slice(0, 4) ? 'shortDayMonth' : 'dayMonthYear',
    );
  return from === to
    ? formatDate(from)
    : i18n.t('editor:dates.period', { from: formatDate(from), to: formatDate(to) });
}
