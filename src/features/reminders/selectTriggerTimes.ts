import { MS_PER_HOUR, MS_PER_MINUTE } from '../../shared/datetime/localDateTime';
import type { ReminderDose } from './reminderDose';

/** iOS holds no more pending notifications than this. Android uses the same number. */
export const TRIGGER_BUDGET = 64;

const NEAR_FOLLOW_UP_BUDGET = TRIGGER_BUDGET / 2;
const NEAR_FOLLOW_UP_MS = 24 * MS_PER_HOUR;

export type TriggerSelection = {
  /** The doses of each chosen instant, in chronological order. */
  dosesByTime: [fireAt: number, doses: ReminderDose[]][];
  /** The earliest dose whose first reminder has no trigger. */
  firstOmittedDose: ReminderDose | null;
  /** The latest dose up to which every first reminder has a trigger. */
  lastCoveredDose: ReminderDose | null;
};

const sortTimes = (times: Iterable<number>) => [...times].sort((first, second) => first - second);

/** The instants of a dose's follow-ups and of its snooze, each at the start of a minute. */
function listFollowUpTimes(dose: ReminderDose): number[] {
  const { dueAt, localDueAt, snoozedUntil, medication } = dose;
  const { repeatMinutes, repeatMax } = medication.schedule;
  // After travel west, Today shows an announced dose as upcoming again, so it gets one check then.
  const times = localDueAt > dueAt ? [localDueAt] : [];
  for (let count = 1; repeatMinutes !== null && count <= repeatMax; count++) {
    times.push(dueAt + count * repeatMinutes * MS_PER_MINUTE);
  }
  if (snoozedUntil !== null) {
    times.push(Math.ceil(snoozedUntil / MS_PER_MINUTE) * MS_PER_MINUTE);
  }
  return times;
}

/**
 * Chooses at most `capacity` instants, or one fewer when a dose is omitted, which leaves room for
 * the top-up notice. The classes are filled in order, each with its nearest instants first.
 * Instants in `deliveredTimes` are never chosen.
 */
export function selectTriggerTimes(
  doses: readonly ReminderDose[],
  options: { now: number; capacity: number; deliveredTimes: readonly number[] },
): TriggerSelection {
  const { now, capacity } = options;
  const deliveredTimes = new Set(options.deliveredTimes);
  const isUpcoming = (time: number) => time > now && !deliveredTimes.has(time);

  const dosesByTime = new Map<number, Set<ReminderDose>>();
  const nearFollowUpTimes = new Set<number>();
  for (const dose of doses) {
    for (const time of [dose.dueAt, ...listFollowUpTimes(dose)].filter(isUpcoming)) {
      dosesByTime.set(time, (dosesByTime.get(time) ?? new Set<ReminderDose>()).add(dose));
      if (time !== dose.dueAt && time <= now + NEAR_FOLLOW_UP_MS) {
        nearFollowUpTimes.add(time);
      }
    }
  }

  const upcomingDoses = doses
    .filter(dose => isUpcoming(dose.dueAt))
    .sort((first, second) => first.dueAt - second.dueAt);
  const nextTimeByMedication = new Map(
    [...upcomingDoses].reverse().map(dose => [dose.medicationId, dose.dueAt]),
  );
  const timesByPriority = [
    ...new Set([
      ...sortTimes(nextTimeByMedication.values()),
      ...sortTimes(nearFollowUpTimes).slice(0, NEAR_FOLLOW_UP_BUDGET),
      ...upcomingDoses.filter(dose => dose.id !== null).map(dose => dose.dueAt),
      ...sortTimes(dosesByTime.keys()),
    ]),
  ];

  const chosenTimes = new Set(timesByPriority.slice(0, Math.max(0, capacity)));
  const isOmitted = (dose: ReminderDose) => !chosenTimes.has(dose.dueAt);
  if (upcomingDoses.some(isOmitted)) {
    chosenTimes.delete(timesByPriority[capacity - 1] ?? NaN);
  }
  const omittedIndex = upcomingDoses.findIndex(isOmitted);
  const coveredCount = omittedIndex < 0 ? upcomingDoses.length : omittedIndex;
  return {
    dosesByTime: sortTimes(chosenTimes).map(time => [time, [...(dosesByTime.get(time) ?? [])]]),
    firstOmittedDose: upcomingDoses[coveredCount] ?? null,
    lastCoveredDose: upcomingDoses[coveredCount - 1] ?? null,
  };
}
