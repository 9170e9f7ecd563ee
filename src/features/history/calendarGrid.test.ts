import { getMonthGrid, getPageDate } from './calendarGrid';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const SUNDAY_FIRST = [0, 1, 2, 3, 4, 5, 6];
const SATURDAY_FIRST = [6, 0, 1, 2, 3, 4, 5];

test.each([
  ['2027-02-14', MONDAY_FIRST, '2027-02-01', '2027-02-28', 4],
  ['2027-02-14', SUNDAY_FIRST, '2027-01-31', '2027-03-06', 5],
  ['2027-08-31', MONDAY_FIRST, '2027-07-26', '2027-09-05', 6],
  ['2028-02-29', SATURDAY_FIRST, '2028-01-29', '2028-03-03', 5],
])('the grid of %s with weekdays %j spans %s to %s', (date, weekdays, from, to, weekCount) => {
  const { range, weeks } = getMonthGrid(date, weekdays);
  expect(range).toEqual({ from, to });
  expect(weeks.flat()).toHaveLength(weekCount * 7);
});

test.each([
  ['2027-01-31', 'month', 1, '2027-02-01'],
  ['2027-01-15', 'month', -1, '2026-12-01'],
  ['2027-05-01', 'month', 1, '2027-06-10'],
  ['2027-06-28', 'week', 1, '2027-07-05'],
] as const)('paging from %s by %s %d selects %s', (date, unit, offset, expected) => {
  expect(getPageDate(date, unit, offset, '2027-06-10')).toBe(expected);
});
