import type { ClockReading } from '../../shared/datetime/clockReading';
import { addMinutes, getDatePart } from '../../shared/datetime/localDateTime';
import { resolveDateTime, toLocalDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDateTime } from '../../shared/datetime/types';

/**
 * The snapshot and the import both evaluate the dose rules with this reading, so a tap that the
 * widget offers is always accepted.
 */
export function createWallClockReading(dateTime: LocalDateTime, timeZone: string): ClockReading {
  const instant = resolveDateTime(dateTime, timeZone);
  return { instant, timeZone, dateTime, date: getDatePart(dateTime) };
}

/**
 * The first wall-clock value that resolves to `instant` or later. An instant in the second
 * occurrence of a repeated hour gives the end of that hour.
 */
export function toWallClockThreshold(instant: number, timeZone: string): LocalDateTime {
  const dateTime = toLocalDateTime(instant, timeZone);
  const isRepeated = resolveDateTime(dateTime, timeZone) < instant;
  return isRepeated ? `${addMinutes(dateTime, 60).slice(0, -2)}00` : dateTime;
}
