import { createClockReading } from '../../shared/datetime/clockReading';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import type { Dose, DoseStatus } from './doseEvent';
import { groupDosesByTime } from './doseGroups';
import { findUnloggedDose } from './extraDoseDefaults';
import { getNextOccurrence } from './snoozeTime';
import { inferTakenAt, isChoiceInFuture } from './takenTimeChoice';
import { getDayState, summarizeToday } from './todaySummary';

const TIME_ZONE = 'Europe/Berlin';

/** `dayAndTime` is `DDTHH:mm` in June 2027. */
const toDateTime = (dayAndTime: string) => `2027-06-${dayAndTime}`;

const readClockAt = (dayAndTime: string) =>
  createClockReading(resolveDateTime(toDateTime(dayAndTime), TIME_ZONE), TIME_ZONE);

const buildDose = (dayAndTime: string, status: DoseStatus, medicationId = 'a'): Dose => ({
  medicationId,
  scheduledAt: toDateTime(dayAndTime),
  status,
  actionAt: null,
  amount: 1,
  unit: 'mg',
  placebo: false,
});

describe('summarizeToday', () => {
  it('counts skipped, missed and placebo doses as scheduled', () => {
    const doses = [
      buildDose('10T06:00', 'missed'),
      buildDose('10T07:00', 'skipped'),
      buildDose('10T08:00', 'taken'),
      { ...buildDose('10T20:00', 'pending'), placebo: true },
    ];
    expect(summarizeToday(doses, readClockAt('10T12:00'))).toMatchObject({
      takenCount: 1,
      scheduledCount: 4,
      missed: doses.slice(0, 1),
      schedule: doses.slice(1),
    });
  });

  it('lists the last six hours of yesterday without counting them', () => {
    const doses = [buildDose('09T18:20', 'missed'), buildDose('09T18:21', 'taken')];
    expect(summarizeToday(doses, readClockAt('10T00:20'))).toMatchObject({
      lastNight: doses.slice(1),
      missed: [],
      takenCount: 0,
      scheduledCount: 0,
    });
  });

  it('returns every pending dose of the earliest time as the next doses', () => {
    const expected = [buildDose('10T08:00', 'pending'), buildDose('10T08:00', 'pending', 'b')];
    const doses = [buildDose('10T09:00', 'pending'), buildDose('10T08:00', 'taken'), ...expected];
    expect(summarizeToday(doses, readClockAt('10T07:00')).nextDoses).toEqual(expected);
  });
});

describe('getDayState', () => {
  it.each([
    ['nothingDue', []],
    ['upcoming', [buildDose('10T12:01', 'pending')]],
    ['due', [buildDose('10T12:00', 'pending')]],
    ['allDone', [buildDose('10T08:00', 'taken'), buildDose('10T09:00', 'skipped')]],
    ['ended', [buildDose('10T08:00', 'taken'), buildDose('10T09:00', 'missed')]],
  ])('returns %s', (expected, doses) => {
    const now = readClockAt('10T12:00');
    expect(getDayState(summarizeToday(doses, now), now)).toBe(expected);
  });
});

describe('groupDosesByTime', () => {
  it.each([
    ['10T06:59', false],
    ['10T07:00', true],
    ['10T09:59', true],
    ['10T10:00', false],
  ])('at %s sets hasGroupAction to %s, also for logged doses', (time, expected) => {
    const doses = [buildDose('10T08:00', 'taken'), buildDose('10T08:00', 'taken', 'b')];
    expect(groupDosesByTime(doses, readClockAt(time))[0]?.hasGroupAction).toBe(expected);
  });
});

describe('inferTakenAt', () => {
  it.each([
    { now: '11T00:15', scheduled: '10T23:00', time: '23:40', expected: '10T23:40' },
    { now: '11T00:15', scheduled: '11T00:00', time: '23:40', expected: '10T23:40' },
    { now: '11T00:15', scheduled: '10T23:00', time: '00:10', expected: '11T00:10' },
    { now: '11T00:15', scheduled: '10T23:00', time: '09:00', expected: '10T09:00' },
    { now: '10T22:00', scheduled: '10T08:00', time: '21:00', expected: '10T21:00' },
    { now: '10T12:00', scheduled: '05T08:00', time: '07:30', expected: '05T07:30' },
    { now: '10T12:00', scheduled: '12T08:00', time: '11:00', expected: '10T11:00' },
  ])('reads $time at $now for a $scheduled dose as $expected', testCase => {
    const { now, scheduled, time, expected } = testCase;
    expect(inferTakenAt(time, toDateTime(scheduled), readClockAt(now))).toBe(toDateTime(expected));
  });
});

describe('isChoiceInFuture', () => {
  it('accepts a recorded time that travel has moved ahead of the clock', () => {
    const choice = { kind: 'custom', dateTime: toDateTime('10T08:00') } as const;
    expect(isChoiceInFuture(choice, readClockAt('10T06:00'))).toBe(true);
    expect(isChoiceInFuture(choice, readClockAt('10T06:00'), choice.dateTime)).toBe(false);
  });
});

describe('getNextOccurrence', () => {
  it.each([
    ['23:50', '10T23:50'],
    ['00:10', '11T00:10'],
  ])('resolves %s at 23:30 to %s', (time, expected) => {
    expect(getNextOccurrence(time, readClockAt('10T23:30'))).toBe(readClockAt(expected).instant);
  });
});

describe('findUnloggedDose', () => {
  it('ignores logged, distant and other medications’ doses', () => {
    const expected = buildDose('10T08:00', 'missed');
    const doses = [
      buildDose('09T08:00', 'missed'),
      expected,
      buildDose('10T11:00', 'taken'),
      buildDose('10T12:00', 'pending', 'b'),
      buildDose('10T20:00', 'pending'),
    ];
    expect(findUnloggedDose(doses, 'a', readClockAt('10T12:00'))).toBe(expected);
  });
});
