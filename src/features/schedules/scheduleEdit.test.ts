import { buildRule } from '../../../dev/testing/medicationInputs';
import { requiresStartChoice } from './scheduleEdit';

const buildEarlierRule = overrides => buildRule({ startDate: '2027-05-01', ...overrides });

const buildRevision = (overrides, effectiveFrom = '2027-05-01T00:00') => ({
  rule: buildEarlierRule(overrides),
  effectiveFrom,
  suspended: false,
});

const onWeekday = weekday => ({ type: 'weekdays', weekdays: [weekday] });

test.each([
  ['adds a dose today', { times: ['08:00'] }, { times: ['20:00'] }, '2027-06-10T09:00'],
  ['drops a dose today', { times: ['20:00'] }, { times: ['07:00'] }, '2027-06-10T12:00'],
  [
    'moves a due dose past midnight',
    { times: ['23:30'] },
    { times: ['00:30'] },
    '2027-06-10T12:00',
  ],
  ['follows a dose within an hour', { times: ['23:30'] }, { times: ['00:30'] }, '2027-06-10T23:45'],
  ['moves a weekly dose to the next day', onWeekday(1), onWeekday(2), '2027-06-14T09:00'],
  ['moves a weekly dose that can be taken early', onWeekday(1), onWeekday(2), '2027-06-14T07:30'],
  ['repeats yesterday’s weekly dose', onWeekday(1), onWeekday(2), '2027-06-15T07:00'],
])('asks when the edit %s', (_name, before, after, now) => {
  expect(requiresStartChoice([buildRevision(before)], buildEarlierRule(after), now)).toBe(true);
});

test.each([
  ['moves a future dose later', { times: ['16:00'] }, { times: ['17:50'] }],
  ['changes only the amount', { amount: 5 }, { amount: 10 }],
  ['adds an evening dose', { times: ['08:00'] }, { times: ['08:00', '20:00'] }],
  ['moves a weekly dose of a later day', onWeekday(1), onWeekday(2)],
  ['sets an end date', {}, { endDate: '2027-07-01' }],
  ['changes nothing', {}, {}],
])('does not ask when the edit %s', (_name, before, after) => {
  expect(
    requiresStartChoice([buildRevision(before)], buildEarlierRule(after), '2027-06-10T12:00'),
  ).toBe(false);
});

test('asks when an earlier edit has not started yet', () => {
  const revisions = [buildRevision({}), buildRevision({ times: ['20:00'] }, '2027-06-14T00:00')];
  const rule = buildEarlierRule({ times: ['20:00'], amount: 1000 });
  expect(requiresStartChoice(revisions, rule, '2027-06-10T12:00')).toBe(true);
});
