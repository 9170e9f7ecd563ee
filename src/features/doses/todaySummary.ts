import type { ClockReading } from '../../shared/datetime/clockReading';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import { compareByScheduledAt, type Dose } from './doseEvent';
import { hasTimeArrived, isFromLastNight, QUICK_LOG_LEAD_MS } from './doseStatus';

export type TodaySummary<Item extends Dose> = {
  /** Yesterday's doses of the last six hours, in any status. They are not counted. */
  lastNight: Item[];
  missed: Item[];
  /** Today's doses that are not missed. */
  schedule: Item[];
  /** Tomorrow's doses of the next hour, in any status. They are not counted. */
  afterMidnight: Item[];
  takenCount: number;
  /** Includes skipped and placebo doses. */
  scheduledCount: number;
  /** The pending doses at today's earliest time that has any. They can be due already. */
  nextDoses: Item[];
};

/** A dose of tomorrow whose one-tap logging period has begun. */
export function isJustAfterMidnight({ scheduledAt }: Dose, now: ClockReading): boolean {
  return (
    getDatePart(scheduledAt) > now.date &&
    resolveDateTime(scheduledAt, now.timeZone) - now.instant <= QUICK_LOG_LEAD_MS
  );
}

/** Whether the dose is one of today's or of last night's. */
export function isListedToday(dose: Dose, now: ClockReading): boolean {
  return getDatePart(dose.scheduledAt) === now.date || isFromLastNight(dose, now);
}

/** `doses` holds the doses from yesterday through tomorrow. Lists are sorted by time. */
export function summarizeToday<Item extends Dose>(
  doses: readonly Item[],
  now: ClockReading,
): TodaySummary<Item> {
  const sortedDoses = [...doses].sort(compareByScheduledAt);
  const todayDoses = sortedDoses.filter(dose => getDatePart(dose.scheduledAt) === now.date);
  const pendingDoses = todayDoses.filter(dose => dose.status === 'pending');
  return {
    lastNight: sortedDoses.filter(dose => isFromLastNight(dose, now)),
    missed: todayDoses.filter(dose => dose.status === 'missed'),
    schedule: todayDoses.filter(dose => dose.status !== 'missed'),
    afterMidnight: sortedDoses.filter(dose => isJustAfterMidnight(dose, now)),
    takenCount: todayDoses.filter(dose => dose.status === 'taken').length,
    scheduledCount: todayDoses.length,
    nextDoses: pendingDoses.filter(dose => dose.scheduledAt === pendingDoses[0]?.scheduledAt),
  };
}

/** `ended` has no pending dose left but a missed one; `allDone` has every dose confirmed. */
export type DayState = 'due' | 'upcoming' | 'allDone' | 'ended' | 'nothingDue';

export function getDayState(summary: TodaySummary<Dose>, now: ClockReading): DayState {
  const [nextDose] = summary.nextDoses;
  if (nextDose) {
    return hasTimeArrived(nextDose.scheduledAt, now) ? 'due' : 'upcoming';
  }
  if (summary.scheduledCount === 0) {
    return 'nothingDue';
  }
  return summary.missed.length > 0 ? 'ended' : 'allDone';
}
