import { buildRule } from '../../../dev/testing/medicationInputs';
import { addDays } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { Dose } from '../doses/doseEvent';
import { toPendingDose } from '../doses/projectDoses';
import { generateSlots } from '../schedules/generateSlots';
import type { ScheduleRule } from '../schedules/scheduleSchema';
import {
  findSafestStart,
  previewStart,
  type ScheduleChange,
  shouldAskForStart,
} from './startChoice';

const START_DATE = '2027-06-01';

/** Every dose of the old rule before `now` was taken. 2027-06-10 is a Thursday. */
function buildChange(
  oldFields: Partial<ScheduleRule>,
  newFields: Partial<ScheduleRule>,
  now: string,
): ScheduleChange {
  const oldRule = buildRule({ startDate: START_DATE, ...oldFields });
  const events = generateSlots(oldRule, { from: START_DATE, to: addDays(getDatePart(now), 7) })
    .map(slot => toPendingDose('id', slot))
    .map((dose): Dose => (dose.scheduledAt < now ? { ...dose, status: 'taken' } : dose));
  const revisions = [{ rule: oldRule, effectiveFrom: `${START_DATE}T00:00`, suspended: false }];
  const rule = buildRule({ startDate: START_DATE, ...oldFields, ...newFields });
  return { medication: { id: 'id', revisions }, events, rule, now };
}

const CYCLE = {
  type: 'cycle',
  cycle: { activeDays: 21, pauseDays: 7, pauseKind: 'pause' },
} as const;

test.each<[string, Partial<ScheduleRule>, Partial<ScheduleRule>, string, string | null]>([
  ['23:30 to 00:30', { times: ['23:30'] }, { times: ['00:30'] }, '12:00', null],
  ['08:00 to 20:00', { times: ['08:00'] }, { times: ['20:00'] }, '09:00', '2027-06-11'],
  ['20:00 to 07:00', { times: ['20:00'] }, { times: ['07:00'] }, '12:00', null],
  ['20:00 to 19:00', { times: ['20:00'] }, { times: ['19:00'] }, '19:30', '2027-06-11'],
  [
    '20:00 to 19:00 in a cycle',
    { ...CYCLE, times: ['20:00'] },
    { times: ['19:00'] },
    '19:30',
    '2027-06-11',
  ],
  [
    'Thursday to Friday',
    { type: 'weekdays', weekdays: [4] },
    { weekdays: [5] },
    '09:00',
    '2027-06-12',
  ],
  ['Thursday to Wednesday', { type: 'weekdays', weekdays: [4] }, { weekdays: [3] }, '09:00', null],
  [
    'Friday to Thursday',
    { type: 'weekdays', weekdays: [5] },
    { weekdays: [4] },
    '09:00',
    '2027-06-12',
  ],
])('finds the safest start for %s', (_title, oldFields, newFields, time, expected) => {
  expect(findSafestStart(buildChange(oldFields, newFields, `2027-06-10T${time}`))).toBe(expected);
});

test('keeps the start of a pending change', () => {
  const change = buildChange({}, { times: ['09:00'] }, '2027-06-10T12:00');
  const pending = { rule: change.rule, effectiveFrom: '2027-06-20T00:00', suspended: false };
  const medication = { id: 'id', revisions: [...change.medication.revisions, pending] };
  expect(findSafestStart({ ...change, medication })).toBe('2027-06-20');
});

test('counts a taken dose for the slot that replaces it', () => {
  const change = buildChange({ times: ['08:00'] }, { times: ['20:00'] }, '2027-06-10T09:00');
  // The 08:00 dose was taken early, so the change removes its slot.
  expect(previewStart({ ...change, now: '2027-06-10T07:30' }, null)).toMatchObject({
    lastDose: { scheduledAt: '2027-06-10T08:00', status: 'taken' },
    nextDoses: [{ scheduledAt: '2027-06-11T20:00' }, { scheduledAt: '2027-06-12T20:00' }],
  });
});

test('previews the last dose of the old schedule before a later start', () => {
  const change = buildChange({}, { times: ['20:00'] }, '2027-06-10T09:00');
  expect(previewStart(change, '2027-07-01')).toMatchObject({
    lastDose: { scheduledAt: '2027-06-30T08:00' },
    nextDoses: [{ scheduledAt: '2027-07-01T20:00' }, { scheduledAt: '2027-07-02T20:00' }],
  });
});

describe('with next Monday’s dose logged as taken in advance', () => {
  function buildWeeklyChange(newFields: Partial<ScheduleRule>): ScheduleChange {
    const change = buildChange({ type: 'weekdays', weekdays: [1] }, newFields, '2027-06-10T12:00');
    return { ...change, events: change.events.map(event => ({ ...event, status: 'taken' })) };
  }

  test.each([0, 2])('asks when the dose moves to weekday %d', weekday => {
    expect(shouldAskForStart(buildWeeklyChange({ weekdays: [weekday] }))).toBe(true);
  });

  test('does not ask when only its time changes', () => {
    expect(shouldAskForStart(buildWeeklyChange({ times: ['09:00'] }))).toBe(false);
  });

  test.each([
    [0, '2027-06-20T08:00'],
    [2, '2027-06-22T08:00'],
  ])('the safest start for weekday %d has its next dose at %s', (weekday, expected) => {
    const change = buildWeeklyChange({ weekdays: [weekday] });
    const { nextDoses } = previewStart(change, findSafestStart(change));
    expect(nextDoses[0]?.scheduledAt).toBe(expected);
  });
});
