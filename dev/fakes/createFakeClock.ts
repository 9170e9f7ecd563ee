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

type FakeClockOptions = {
  now: LocalDateTime;
  zone: string;
  /** Monotonic milliseconds that the clock runs with. Without it, only the controls move it. */
  getTicks?: () => number;
};

export function createFakeClock(options: FakeClockOptions): FakeClock {
  const { getTicks = () => 0 } = options;
  const changes = createEmitter();
  let zone = validateZone(options.zone);
  let nowOffset = parseLocalTime(options.now, zone) - getTicks();
  let elapsedOffset = 0;

  const getNow = () => nowOffset + getTicks();

  function setNow(now: number) {
    const differenceMs = now - getNow();
    elapsedOffset += Math.max(0, differenceMs);
    nowOffset += differenceMs;
    changes.emit();
  }

  return {
    getNow,
    getTimeZone: () => zone,
    getElapsedRealtime: () => elapsedOffset + getTicks(),
    subscribe: changes.subscribe,
    getListenerCount: changes.getListenerCount,
    getLocalTime: () => moment.tz(getNow(), zone).format(LOCAL_FORMAT),
    setLocalTime: localTime => setNow(parseLocalTime(localTime, zone)),
    setNow,
    advanceMinutes: minuteCount => setNow(getNow() + minuteCount * 60_000),
    setTimeZone(nextZone) {
      zone = validateZone(nextZone);
      changes.emit();
    },
  };
}
