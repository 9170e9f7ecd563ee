import { addDays, countDaysBetween } from '../../shared/datetime/localDate';
import {
  getDatePart,
  getStartOfDay,
  getTimePart,
  joinDateTime,
  toUtcInstant,
} from '../../shared/datetime/localDateTime';
import type { LocalDate, LocalDateTime, LocalTime } from '../../shared/datetime/types';
import type { LocaleSettings } from '../../shared/services/DeviceLocale';
import { i18n } from './i18n';

const STYLES = {
  /** Tuesday 19 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 19 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 19 Jan */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** Tue 19 Jan */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 19 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  twelveHourTime: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

export function createDateFormatter(locale: LocaleSettings) {
  const intlFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  // Wall-clock values are formatted as UTC, because Hermes caches the local zone.
  function formatDateTime(dateTime: LocalDateTime, style: DateStyle): string {
    const intlFormat =
      intlFormats.get(style) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...STYLES[style],
        timeZone: 'UTC',
        calendar: 'gregory',
      });
    intlFormats.set(style, intlFormat);
    return intlFormat.format(toUtcInstant(dateTime));
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return formatDateTime(getStartOfDay(date), style);
  }

  function formatTime(time: LocalTime): string {
    return locale.uses24HourClock
      ? time
      : formatDateTime(joinDateTime(REFERENCE_SUNDAY, time), 'twelveHourTime');
  }

  /** "Today", "Tue 19 Jan" or, in another year, "19 Jan 2028". `inSentence` gives "today". */
  function formatRelativeDate(date: LocalDate, today: LocalDate, inSentence = false): string {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    if (key) {
      return i18n.t(inSentence ? `format:inSentence.${key}` : `format:${key}`);
    }
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isSameYear ? 'shortWeekdayDayMonth' : 'dayMonthYear');
  }

  return {
    /** The weekday numbers, where 0 is Sunday, in the order of the locale's week. */
    weekdays: Array.from({ length: 7 }, (_, offset) => (locale.firstWeekday + offset) % 7),
    formatDate,
    formatTime,
    formatRelativeDate,
    formatTimePart: (dateTime: LocalDateTime) => formatTime(getTimePart(dateTime)),
    formatWeekday: (weekday: number, style: 'weekday' | 'shortWeekday' | 'narrowWeekday') =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    /** "Today at 08:00". */
    formatRelativeDateTime: (dateTime: LocalDateTime, today: LocalDate, inSentence = false) =>
      i18n.t('format:dateAtTime', {
        date: formatRelativeDate(getDatePart(dateTime), today, inSentence),
        time: formatTime(getTimePart(dateTime)),
      }),
  };
}
