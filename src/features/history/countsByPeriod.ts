import { addDays, getLater, listDates } from '../../shared/datetime/localDate';
import type { DateRange } from '../../shared/datetime/types';
import { type DoseCounts, EMPTY_COUNTS, sumCounts } from './doseCounts';
import type { CountsByDate } from './historyRepository';

export type CountsBucket = { range: DateRange; counts: DoseCounts };

export function sumCountsInRange(countsByDate: CountsByDate, range: DateRange): DoseCounts {
  return sumCounts(listDates(range).map(date => countsByDate[date] ?? EMPTY_COUNTS));
}

/** Splits `range` into buckets of `bucketDays`, oldest first. Only the oldest can be shorter. */
export function getCountsBuckets(
  countsByDate: CountsByDate,
  range: DateRange,
  bucketDays: number,
): CountsBucket[] {
  const buckets: CountsBucket[] = [];
  for (let to = range.to; to >= range.from; to = addDays(to, -bucketDays)) {
    const bucketRange = { from: getLater(range.from, addDays(to, 1 - bucketDays)), to };
    buckets.unshift({ range: bucketRange, counts: sumCountsInRange(countsByDate, bucketRange) });
  }
  return buckets;
}
