import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  dateArbitrary,
  PROPERTY_OPTIONS,
  timeArbitrary,
  timeZoneArbitrary,
} from '../../../dev/testing/arbitraries';
import { resolveInstant, toLocalDateTime } from './resolveInstant';

const resolveToIso = (date, time, zone) =>
  new Date(resolveInstant({ date, time }, zone)).toISOString();

test('applies the offset of the zone', () => {
  expect(resolveToIso('2027-06-10', '20:00', 'America/New_York')).toBe('2027-06-11T00:00:00.000Z');
});

test('moves a time in a daylight-saving gap forward by the gap', () => {
  expect(resolveToIso('2027-03-28', '02:30', 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
});

test('resolves a repeated time to its first occurrence', () => {
  expect(resolveToIso('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
});

test('rejects an unknown zone by name', () => {
  expect(() => resolveToIso('2027-06-10', '08:00', 'Mars/Olympus')).toThrow('Mars/Olympus');
});

test('agrees with parsing the string in the zone', () => {
  fc.assert(
    fc.property(dateArbitrary, timeArbitrary, timeZoneArbitrary, (date, time, zone) => {
      expect(resolveInstant({ date, time }, zone)).toBe(
        moment.tz(`${date} ${time}`, zone).valueOf(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('toLocalDateTime agrees with Intl', () => {
  const instants = fc.integer({ min: Date.UTC(2024, 0, 1), max: Date.UTC(2026, 0, 1) });
  fc.assert(
    fc.property(instants, timeZoneArbitrary, (instant, timeZone) => {
      const expected = new Date(instant).toLocaleString('sv-SE', { timeZone });
      expect(toLocalDateTime(instant, timeZone)).toBe(expected.replace(' ', 'T').slice(0, 16));
    }),
    PROPERTY_OPTIONS,
  );
});
