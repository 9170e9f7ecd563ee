import { createFakeLocale } from '../../../dev/fakes/createFakeLocale';
import { buildRule } from '../../../dev/testing/medicationInputs';
import { getFormatter } from '../localization/formatter';
import { describeAmount, describeDosePosition, describeSchedule } from './describeSchedule';

const formatter = getFormatter(createFakeLocale('en-GB'));
const TODAY = '2027-06-10';
const CYCLE = { type: 'cycle', cycle: { activeDays: 21, pauseDays: 7, pauseKind: 'placebo' } };
const TIME_AMOUNTS = {
  times: ['08:00', '20:00'],
  amount: 1,
  unit: 'tablet',
  timeAmounts: { '08:00': 2 },
};

test.each([
  ['Every day at 08:00, 14:00 and 20:00', { times: ['08:00', '14:00', '20:00'] }],
  ['Mon, Sun at 08:00', { type: 'weekdays', weekdays: [0, 1] }],
  [
    'Every 3 days at 08:00, from tomorrow',
    { type: 'interval', intervalDays: 3, startDate: '2027-06-11' },
  ],
  ['Every day at 08:00, until 5 Jan 2028', { endDate: '2028-01-05' }],
  ['21 active and 7 placebo days at 08:00', CYCLE],
  ['Every day at 08:00 (2 tablets) and 20:00 (1 tablet)', TIME_AMOUNTS],
  ['As needed', { type: 'asNeeded', times: [] }],
])('describeSchedule gives "%s"', (expected, rule) => {
  expect(describeSchedule(buildRule(rule), TODAY, formatter)).toBe(expected);
});

test('describeAmount gives a range for amounts that differ by time', () => {
  expect(describeAmount(buildRule(TIME_AMOUNTS), TODAY, formatter)).toBe('1–2 tablets');
});

test.each([
  ['2027-06-18T08:00', 'Day 9 of 21'],
  ['2027-07-02T08:00', 'Placebo day 2 of 7'],
])('describeDosePosition at %s gives "%s"', (scheduledAt, expected) => {
  const revision = { rule: buildRule(CYCLE), effectiveFrom: `${TODAY}T00:00`, suspended: false };
  expect(describeDosePosition([revision], scheduledAt)).toBe(expected);
});
