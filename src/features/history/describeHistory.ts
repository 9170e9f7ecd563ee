import type { LocalDate } from '../../shared/datetime/types';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { getYear } from './calendarGrid';
import { type DoseCounts, getDayMark, getScheduledCount } from './doseCounts';

const SPOKEN_STATUSES = ['taken', 'skipped', 'missed', 'pending'] as const;

/** "1 taken, 1 missed". */
export function describeCounts(counts: DoseCounts, formatter: Formatter): string {
  const parts = SPOKEN_STATUSES.filter(status => counts[status] > 0).map(status =>
    i18n.t(`calendar:counts.${status}`, { value: formatter.formatCount(counts[status]) }),
  );
  return parts.join(i18n.t('format:listSeparator')) || i18n.t('calendar:counts.none');
}

/** "Thursday 10 June", with the year when it is not today's. */
export function describeDay(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  const day = formatter.formatDate(date, 'weekdayDayMonth');
  return getYear(date) === getYear(today)
    ? day
    : i18n.t('calendar:dateWithYear', { date: day, year: getYear(date) });
}

/** "3 of 4 taken" or, while no dose has an outcome, "4 planned". Null without scheduled doses. */
export function describeDayProgress(counts: DoseCounts, formatter: Formatter): string | null {
  switch (getDayMark(counts)) {
    case 'noDoses':
      return null;
    case 'planned':
      return describeCounts(counts, formatter);
    default:
      return i18n.t('calendar:counts.progress', {
        taken: counts.taken,
        total: getScheduledCount(counts),
      });
  }
}
