import { getLocales, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';

import type { DeviceLocale } from '../shared/services/DeviceLocale';
import { NativeDevice } from './specs/NativeDevice';

export function createDeviceLocale(): DeviceLocale {
  return {
    getSettings: () => ({
      languageTag: getLocales()[0]?.languageTag ?? 'en-US',
      decimalSeparator: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: uses24HourClock(),
      firstWeekday: NativeDevice.getFirstWeekday(),
    }),
  };
}
