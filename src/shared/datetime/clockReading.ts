import type { Clock } from '../services/Clock';
import { getDatePart } from './localDateTime';
import { toLocalDateTime } from './resolveInstant';
import type { LocalDate, LocalDateTime } from './types';

/** One instant with its wall-clock forms, so that an operation never mixes two readings. */
export type ClockReading = {
  /** Epoch milliseconds. */
  instant: number;
  timeZone: string;
  dateTime: LocalDateTime;
  date: LocalDate;
};

export function createClockReading(instant: number, timeZone: string): ClockReading {
  const dateTime = toLocalDateTime(instant, timeZone);
  return { instant, timeZone, dateTime, date: getDatePart(dateTime) };
}

export function readClock(clock: Clock): ClockReading {
  return createClockReading(clock.getNow(), clock.getTimeZone());
}
