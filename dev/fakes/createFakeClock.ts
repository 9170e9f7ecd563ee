import moment from 'moment-timezone';

import type { LocalDateTime } from '../../src/shared/datetime/types';
import type { Clock } from '../../src/shared/services/Clock';
import { createEmitter } from './createEmitter';

const LOCAL_FORMAT = 'YYYY-MM-DDTHH:mm';

export type FakeClock = Clock & {
  getLocalTime(): LocalDateTime;
  /** Sets the wall-clock time in the current zone. */
  setLocalTime(localTime: LocalDateTime): void;
  /** A move forward counts as elapsed time. A move back is a change of the system time. */
  setNow(now: number): void;
  advanceMinutes(minuteCount: number): void;
  /** Keeps the instant. */
  setTimeZone(zone: string): void;
  getListenerCount(): number;
};

function validateZone(zone: string): string {
  if (!moment.tz.zone(zone)) {
    throw new RangeError(`zone "${zone}" is not an IANA time zone`);
  }
  return zone;
}

function parseLocalTime(localTime: LocalDateTime, zone: string): number {
  const parsed = moment.tz(localTime, [LOCAL_FORMAT, `${LOCAL_FORMAT}:ss`], true, zone);
  if (!parsed.isValid()) {
    throw new RangeError(`localTime "${localTime}" does not match ${LOCAL_FORMAT}`);
  }
  return parsed.valueOf();
}

/** A clock that moves only when a control moves it. */
export function createFakeClock(options: { now: LocalDateTime; zone: string }): FakeClock {
  const changes = createEmitter();
  let zone = validateZone(options.zone);
  let now = parseLocalTime(options.now, zone);
  let elapsedRealtime = 0;

  function setNow(nextNow: number) {
    elapsedRealtime += Math.max(0, nextNow - now);
    now = nextNow;
    changes.emit();
  }

  return {
    getNow: () => now,
    getTimeZone: () => zone,
    getElapsedRealtime: () => elapsedRealtime,
    subscribe: changes.subscribe,
    getListenerCount: changes.getListenerCount,
    getLocalTime: () => moment.tz(now, zone).format(LOCAL_FORMAT),
    setLocalTime: localTime => setNow(parseLocalTime(localTime, zone)),
    setNow,
    advanceMinutes: minuteCount => setNow(now + minuteCount * 60_000),
    setTimeZone(nextZone) {
      zone = validateZone(nextZone);
      changes.emit();
    },
  };
}
