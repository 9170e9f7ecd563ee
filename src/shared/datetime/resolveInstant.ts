import moment from 'moment-timezone';

import { createBoundedCache } from '../createBoundedCache';
import { fromUtcInstant, joinDateTime, MS_PER_MINUTE, toUtcInstant } from './localDateTime';
import type { LocalDate, LocalDateTime, LocalTime } from './types';

// Each refresh resolves the same slots again, and a zone searches its transitions one by one.
const getCachedInstant = createBoundedCache<number>(4000);

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`timeZone "${timeZone}" is not an IANA zone`);
  }
  return zone;
}

/**
 * Converts a wall-clock value to epoch milliseconds. A time inside a daylight-saving gap moves
 * forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function resolveDateTime(dateTime: LocalDateTime, timeZone: string): number {
  return getCachedInstant(`${dateTime} ${timeZone}`, () => {
    const utcInstant = toUtcInstant(dateTime);
    return utcInstant + getZone(timeZone).parse(utcInstant) * MS_PER_MINUTE;
  });
}

/** `resolveDateTime` for a separate date and time, such as a slot's. */
export function resolveInstant(
  local: { date: LocalDate; time: LocalTime },
  timeZone: string,
): number {
  return resolveDateTime(joinDateTime(local.date, local.time), timeZone);
}

export function toLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  return fromUtcInstant(instant - getZone(timeZone).utcOffset(instant) * MS_PER_MINUTE);
}
