import { addDays } from '../../shared/datetime/localDate';
import type { DateRange, LocalDate } from '../../shared/datetime/types';

export const MISSED_REVIEW_DAYS = 30;

/** The `dayCount` days that end with `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

/** The period of the adherence figure in the medication list. */
export const OVERVIEW_DAYS = 30;

export const ADHERENCE_PERIODS = [7, 30, 90] as const;

export type AdherencePeriod = (typeof ADHERENCE_PERIODS)[number];
