import type { ClockReading } from '../../shared/datetime/clockReading';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { compareByScheduledAt, type Dose } from './doseEvent';
import { hasTimeArrived, isFromLastNight } from './doseStatus';

export type TodaySummary<Item extends Dose> = {
  /** Yesterday's doses of the last six hours, in any status. They are not counted. */
  lastNight: Item[];
  missed: Item[];
  /** Today's doses that are not missed. */
  schedule: Item[];
  takenCount: number;
  /** Includes skipped and placebo doses. */
  scheduledCount: number;
  /** The pending doses at today's earliest time that has any. They can be due already. */
  nextDoses: Item[];
};

/** Whether Today lists the dose, under Last night included. */
export function isListedToday(dose: Dose, now: ClockReading): boolean {
  return getDatePart(dose.scheduledAt) === now.date || isFromLastNight(dose, now);
}

/** `doses` holds yesterday's and today's doses; other dates are ignored. Lists are sorted by time. */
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
