import { readClock } from '../../shared/datetime/clockReading';
import { defineQuery } from '../../shared/store/defineQuery';
import { getTrailingRange, MISSED_REVIEW_DAYS } from './historyRanges';
import { countMissedDoses } from './historyRepository';

const useMissedCountQuery = defineQuery('missedCount', ({ database, clock }) =>
  countMissedDoses(database, getTrailingRange(readClock(clock).date, MISSED_REVIEW_DAYS)),
);

/** The number of doses in Missed review. Undefined until it is read. */
export function useMissedCount(): number | undefined {
  return useMissedCountQuery().data;
}
