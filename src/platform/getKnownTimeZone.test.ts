import { getTimeZone } from 'react-native-localize';

import { resolveInstant } from '../shared/datetime/resolveInstant';
import { getKnownTimeZone } from './getKnownTimeZone';
import { NativeDevice } from './specs/NativeDevice';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));
jest.mock('./specs/NativeDevice', () => ({ NativeDevice: { getUtcOffsetMinutes: jest.fn() } }));

test('returns a known zone unchanged', () => {
  jest.mocked(getTimeZone).mockReturnValue('Europe/Berlin');

  expect(getKnownTimeZone()).toBe('Europe/Berlin');
});

test.each([
  ['GMT+02:00', 120, '2027-06-10T06:00Z'],
  ['GMT-02:00', -120, '2027-06-10T10:00Z'],
  ['GMT+05:45', 345, '2027-06-10T02:15Z'],
  ['Atlantic/Unlisted', 0, '2027-06-10T08:00Z'],
])('resolves 08:00 in the unknown zone %s by its offset', (zone, offsetMinutes, expected) => {
  jest.mocked(getTimeZone).mockReturnValue(zone);
  jest.mocked(NativeDevice.getUtcOffsetMinutes).mockReturnValue(offsetMinutes);

  const instant = resolveInstant({ date: '2027-06-10', time: '08:00' }, getKnownTimeZone());

  expect(instant).toBe(Date.parse(expected));
});
