import fc from 'fast-check';

import { PROPERTY_OPTIONS, ruleArbitrary } from '../../../dev/testing/arbitraries';
import { buildRule } from '../../../dev/testing/medicationInputs';
import { addDays, listDates } from '../../shared/datetime/localDate';
import { generateSlots } from './generateSlots';

const getDates = (rule, from, to) =>
  generateSlots(buildRule(rule), { from, to }).map(slot => slot.date);

/** `day` counts from 1 at the start date. */
function getSlotsOnDay(rule, day) {
  const date = addDays('2027-06-10', day - 1);
  return generateSlots(buildRule(rule), { from: date, to: date });
}

describe('daily', () => {
  test('sorts slots by date and time', () => {
    const slots = generateSlots(buildRule({ times: ['20:00', '08:00'] }), {
      from: '2027-06-10',
      to: '2027-06-11',
    });
    expect(slots.map(slot => `${slot.date} ${slot.time}`)).toEqual([
      '2027-06-10 08:00',
      '2027-06-10 20:00',
      '2027-06-11 08:00',
      '2027-06-11 20:00',
    ]);
  });

  test('includes the end date', () => {
    expect(getDates({ endDate: '2027-06-11' }, '2027-06-01', '2027-06-30')).toEqual([
      '2027-06-10',
      '2027-06-11',
    ]);
  });

  test('includes a leap day', () => {
    expect(getDates({}, '2028-02-28', '2028-03-01')).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  test('uses the amount of each time', () => {
    const rule = { times: ['08:00', '20:00'], amount: 1, timeAmounts: { '08:00': 2 } };
    expect(getSlotsOnDay(rule, 1).map(slot => slot.amount)).toEqual([2, 1]);
  });
});

test('weekday 0 is Sunday', () => {
  expect(getDates({ type: 'weekdays', weekdays: [0, 2] }, '2027-06-10', '2027-06-16')).toEqual([
    '2027-06-13',
    '2027-06-15',
  ]);
});

test('an interval has no slot before its start date', () => {
  const rule = { type: 'interval', intervalDays: 3, startDate: '2027-06-16' };
  expect(getDates(rule, '2027-06-10', '2027-06-20')).toEqual(['2027-06-16', '2027-06-19']);
});

describe('cycle', () => {
  const buildCycle = pauseKind => ({
    type: 'cycle',
    cycle: { activeDays: 21, pauseDays: 7, pauseKind },
  });

  test.each([
    [21, false],
    [22, true],
    [28, true],
    [29, false],
  ])('day %i of 21/7 is placebo: %s', (day, placebo) => {
    expect(getSlotsOnDay(buildCycle('placebo'), day)).toMatchObject([{ placebo }]);
  });

  test.each([
    [21, 1],
    [22, 0],
    [28, 0],
    [29, 1],
  ])('day %i of 21/7 with a pause has %i slots', (day, slotCount) => {
    expect(getSlotsOnDay(buildCycle('pause'), day)).toHaveLength(slotCount);
  });
});

describe('phased', () => {
  const rule = {
    type: 'phased',
    phases: [
      { lengthDays: 7, amount: 5 },
      { lengthDays: 7, amount: 10 },
    ],
  };

  test.each([
    [7, 5],
    [8, 10],
    [14, 10],
  ])('day %i has the amount %i', (day, amount) => {
    expect(getSlotsOnDay(rule, day)).toMatchObject([{ amount }]);
  });

  test('ends after the last phase', () => {
    expect(getSlotsOnDay(rule, 15)).toEqual([]);
  });
});

test('an as-needed rule has no slots', () => {
  expect(getSlotsOnDay({ type: 'asNeeded', times: [] }, 1)).toEqual([]);
});

test('the slots of a day do not depend on the requested range', () => {
  const range = { from: '2027-06-01', to: '2027-08-01' };
  fc.assert(
    fc.property(ruleArbitrary, rule => {
      const dailySlots = listDates(range).flatMap(date =>
        generateSlots(rule, { from: date, to: date }),
      );
      expect(generateSlots(rule, range)).toEqual(dailySlots);
    }),
    PROPERTY_OPTIONS,
  );
});
