import { listDates } from '../../shared/datetime/localDate';
import { getCountsBuckets } from './countsByPeriod';
import { EMPTY_COUNTS } from './doseCounts';
import { getTrailingRange } from './historyRanges';

test('weekly buckets cover each of 90 days once, and only the oldest is shorter', () => {
  const countsByDate = Object.fromEntries(
    listDates({ from: '2027-01-01', to: '2027-12-31' }).map(date => [
      date,
      { ...EMPTY_COUNTS, taken: 1 },
    ]),
  );
  const buckets = getCountsBuckets(countsByDate, getTrailingRange('2027-06-10', 90), 7);
  expect(buckets.map(({ counts }) => counts.taken)).toEqual([6, ...Array(12).fill(7)]);
});
