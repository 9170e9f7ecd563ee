import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import { joinDateTime } from '../../shared/datetime/localDateTime';
import type { LocalDateTime, LocalTime } from '../../shared/datetime/types';

export class FutureTimeError extends Error {
  constructor() {
    super('takenAt is later than the current time');
    this.name = 'FutureTimeError';
  }
}

export function assertNotInFuture(takenAt: LocalDateTime, now: ClockReading): void {
  if (takenAt > now.dateTime) {
    throw new FutureTimeError();
  }
}

/** The latest moment, not after `now`, at which the clock showed `time`. */
export function getLatestOccurrence(time: LocalTime, now: ClockReading): LocalDateTime {
  const today = joinDateTime(now.date, time);
  return today <= now.dateTime ? today : joinDateTime(addDays(now.date, -1), time);
}
