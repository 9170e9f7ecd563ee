import { AppState } from 'react-native';
import { getLocales, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';

import type { DeviceLocale, LocaleSettings } from '../shared/services/DeviceLocale';
import { NativeDevice } from './specs/NativeDevice';

function readSettings(): LocaleSettings {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    decimalSeparator: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24HourClock(),
    firstWeekday: NativeDevice.getFirstWeekday(),
  };
}

/** Caches the settings: every row reads them as it renders, and a read is four native calls. */
export function createDeviceLocale(): DeviceLocale {
  let settings: LocaleSettings | undefined;
  const clearCache = () => {
    settings = undefined;
  };

  // The user leaves the app to change them. Android reports a new hour format as a time change.
  AppState.addEventListener('change', clearCache);
  NativeDevice.onTimeChange(clearCache);

  return { getSettings: () => (settings ??= readSettings()) };
}
