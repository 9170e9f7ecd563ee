import { addDays } from '../../shared/datetime/localDate';
import type { DateRange, LocalDate } from '../../shared/datetime/types';

export const MISSED_REVIEW_DAYS = 30;

/** The `dayCount` days that end with `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}
