import { addDays, addMonths, getEarlier, getMonthRange } from '../../shared/datetime/localDate';
import type { DateRange, LocalDate } from '../../shared/datetime/types';

export const RANGE_PRESETS = ['last30Days', 'last90Days', 'lastMonth', 'everything'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(
  preset: RangePreset,
  today: LocalDate,
  firstLogDate: LocalDate | null,
): DateRange {
  switch (preset) {
    case 'last30Days':
      return { from: addDays(today, -29), to: today };
    case 'last90Days':
      return { from: addDays(today, -89), to: today };
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
    case 'everything':
      return { from: getEarlier(firstLogDate ?? today, today), to: today };
  }
}

export function isRangeReversed({ from, to }: DateRange): boolean {
  return from > to;
}
