import type { ClockReading } from '../../shared/datetime/clockReading';
import { MS_PER_MINUTE } from '../../shared/datetime/localDateTime';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDateTime } from '../../shared/datetime/types';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';

function describeCountdown(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return i18n.t('today:next.minutes', { minutes });
  }
  return i18n.t(minutes === 0 ? 'today:next.hours' : 'today:next.hoursAndMinutes', {
    hours,
    minutes,
  });
}

/** "Next at 13:00 · in 25 min" or "Due now · 08:00", for a pending dose of today. */
export function describeDueTime(
  scheduledAt: LocalDateTime,
  now: ClockReading,
  formatter: Formatter,
): string {
  const time = formatter.formatTimePart(scheduledAt);
  const remainingMs = resolveDateTime(scheduledAt, now.timeZone) - now.instant;
  if (remainingMs <= 0) {
    return i18n.t('today:next.due', { time });
  }
  const countdown = describeCountdown(Math.ceil(remainingMs / MS_PER_MINUTE));
  return i18n.t('today:next.upcoming', { time, countdown });
}
