import fc from 'fast-check';

import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  timeArbitrary,
  timeZoneArbitrary,
} from '../../../dev/testing/arbitraries';
import { createClockReading } from '../../shared/datetime/clockReading';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import { getDisplayStatus } from './describeDoseStatus';
import { getDoseEventId } from './doseEvent';
import { canQuickLog, getDoseStatus, getMissedInstant, isFromLastNight } from './doseStatus';
import { getLatestOccurrence } from './takenTime';
import { getDayState, summarizeToday } from './todaySummary';

const ZONE = 'Europe/Berlin';
const readClockAt = dateTime => createClockReading(resolveDateTime(dateTime, ZONE), ZONE);

test.each([
  ['2027-06-10T08:00', '2027-06-10T09:59', 'pending'],
  ['2027-06-10T08:00', '2027-06-10T10:00', 'missed'],
  ['2027-06-10T23:00', '2027-06-10T23:59', 'pending'],
  ['2027-06-10T23:00', '2027-06-11T00:00', 'missed'],
  ['2027-03-28T01:30', '2027-03-28T04:00', 'pending'],
  ['2027-10-31T01:30', '2027-10-31T03:00', 'missed'],
])('an untouched dose of %s is, at %s, %s', (scheduledAt, now, expected) => {
  expect(getDoseStatus({ scheduledAt, recordedStatus: null }, readClockAt(now))).toBe(expected);
});

test('the status changes exactly at the missed instant in every zone', () => {
  fc.assert(
    fc.property(dateArbitrary, timeArbitrary, timeZoneArbitrary, (date, time, zone) => {
      const dose = { scheduledAt: `${date}T${time}`, recordedStatus: null };
      const instant = getMissedInstant(dose.scheduledAt, zone);
      const statuses = [instant - 1, instant].map(value =>
        getDoseStatus(dose, createClockReading(value, zone)),
      );
      expect(statuses).toEqual(['pending', 'missed']);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['pending', '2027-06-10T06:59', false],
  ['pending', '2027-06-10T07:00', true],
  ['missed', '2027-06-10T10:00', false],
  ['taken', '2027-06-10T08:00', false],
])('one tap logs a %s 08:00 dose at %s: %s', (status, now, expected) => {
  expect(canQuickLog({ scheduledAt: '2027-06-10T08:00', status }, readClockAt(now))).toBe(expected);
});

test.each([
  ['2027-06-10T23:30', false],
  ['2027-06-11T04:59', true],
  ['2027-06-11T05:00', false],
])('at %s, a 23:00 dose is from last night: %s', (now, expected) => {
  expect(isFromLastNight({ scheduledAt: '2027-06-10T23:00' }, readClockAt(now))).toBe(expected);
});

test('at 00:15, a taken time of 23:40 means yesterday', () => {
  expect(getLatestOccurrence('23:40', readClockAt('2027-06-11T00:15'))).toBe('2027-06-10T23:40');
});

test('the event id of a slot is the UUIDv5 that other devices compute', () => {
  const dose = {
    medicationId: '00000000-0000-4000-8000-000000000001',
    scheduledAt: '2027-06-10T08:00',
  };
  expect(getDoseEventId(dose)).toBe('e8d8cb60-8b3b-5186-8f85-20cf6841dd57');
});

test.each([
  ['2027-03-28T02:30', '2027-03-28T01:10Z', 'upcoming'],
  ['2027-10-31T02:30', '2027-10-31T01:10Z', 'due'],
])('across daylight saving, a dose of %s is, at %s, %s', (scheduledAt, instant, expected) => {
  const dose = { scheduledAt, status: 'pending' };
  const now = createClockReading(Date.parse(instant), ZONE);
  expect(getDisplayStatus(dose, now)).toBe(expected);
  expect(getDayState(summarizeToday([dose], now), now)).toBe(expected);
});
