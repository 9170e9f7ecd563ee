import type { ClockReading } from '../../shared/datetime/clockReading';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { Dose } from './doseEvent';
import { hasTimeArrived } from './doseStatus';

/** A dose's status, with pending split at the dose's time. */
export type DisplayStatus = 'upcoming' | 'due' | 'taken' | 'skipped' | 'missed';

export function getDisplayStatus(dose: Dose, now: ClockReading): DisplayStatus {
  if (dose.status !== 'pending') {
    return dose.status;
  }
  return hasTimeArrived(dose.scheduledAt, now) ? 'due' : 'upcoming';
}

/** "Due now", "Taken 08:12" or, when taken on another date, "Taken today at 00:20". */
export function describeDoseStatus(dose: Dose, now: ClockReading, formatter: Formatter): string {
  const { status, actionAt, scheduledAt } = dose;
  if (status !== 'taken' || actionAt === null) {
    return i18n.t(`doses:status.${getDisplayStatus(dose, now)}`);
  }
  const time =
    getDatePart(actionAt) === getDatePart(scheduledAt)
      ? formatter.formatTimePart(actionAt)
      : formatter.formatRelativeDateTime(actionAt, now.date, true);
  return i18n.t('doses:status.takenAt', { time });
}
