import { AppState } from 'react-native';
import { getNumberFormatSettings, uses24HourClock } from 'react-native-localize';

import { createDeviceLocale } from './createDeviceLocale';
import { NativeDevice } from './specs/NativeDevice';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-US' }],
  getNumberFormatSettings: jest.fn(),
  uses24HourClock: jest.fn(),
}));
jest.mock('./specs/NativeDevice', () => ({
  NativeDevice: { getFirstWeekday: () => 1, onTimeChange: jest.fn() },
}));

beforeEach(() => {
  jest.mocked(getNumberFormatSettings).mockReturnValue({ decimalSeparator: ',' });
  jest.mocked(uses24HourClock).mockReset().mockReturnValue(true);
});

test('reads the first preferred language and the regional formats', () => {
  expect(createDeviceLocale().getSettings()).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('replaces the Arabic decimal separator with a period', () => {
  jest.mocked(getNumberFormatSettings).mockReturnValue({ decimalSeparator: '\u066B' });

  expect(createDeviceLocale().getSettings().decimalSeparator).toBe('.');
});

test('calls the native modules once for repeated reads', () => {
  const locale = createDeviceLocale();

  locale.getSettings();
  locale.getSettings();

  expect(uses24HourClock).toHaveBeenCalledTimes(1);
});

test.each([
  ['the app state', () => jest.mocked(AppState.addEventListener).mock.lastCall[1]('active')],
  ['the system time', () => jest.mocked(NativeDevice.onTimeChange).mock.lastCall[0]()],
])('reads again after %s changes', (_name, emitChange) => {
  const locale = createDeviceLocale();
  locale.getSettings();

  jest.mocked(uses24HourClock).mockReturnValue(false);
  emitChange();

  expect(locale.getSettings().uses24HourClock).toBe(false);
});
