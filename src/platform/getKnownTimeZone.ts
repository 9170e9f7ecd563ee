import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { getTimeZone } from 'react-native-localize';

import { NativeDevice } from './specs/NativeDevice';

/**
 * Returns the system zone. For a name that moment-timezone lacks, such as Android's `GMT+02:00` or
 * a new IANA zone, registers and returns a fixed zone with the current offset.
 */
export function getKnownTimeZone(): string {
  const systemZone = getTimeZone();
  if (moment.tz.zone(systemZone)) {
    return systemZone;
  }

  const offsetMinutes = NativeDevice.getUtcOffsetMinutes();
  const name = `Fixed/${offsetMinutes}`;
  if (!moment.tz.zone(name)) {
    // The packed format is name|abbreviations|offsets|indices|transitions, with west positive.
    moment.tz.add(`${name}|LOCAL|${moment.tz.packBase60(-offsetMinutes)}|0|`);
  }
  return name;
}
