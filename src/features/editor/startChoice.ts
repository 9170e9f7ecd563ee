import { addDays, getLater } from '../../shared/datetime/localDate';
import {
  addMinutes,
  countMinutesBetween,
  getDatePart,
  getStartOfDay,
} from '../../shared/datetime/localDateTime';
import type { LocalDate, LocalDateTime } from '../../shared/datetime/types';
import { type Dose, isConfirmed } from '../doses/doseEvent';
import { projectDoses } from '../doses/projectDoses';
import { generateSlots } from '../schedules/generateSlots';
import { findNextSlots, getSlotDateTime, type RevisionTiming } from '../schedules/revisionTimeline';
import { isSameRule, previewRevisions, requiresStartChoice } from '../schedules/scheduleEdit';
import { SCHEDULE_LIMITS, type ScheduleRule } from '../schedules/scheduleSchema';

/** `events` are the medication's stored events, from its last one before today onwards. */
export type ScheduleChange = {
  medication: { id: string; revisions: readonly RevisionTiming[] };
  events: readonly Dose[];
  rule: ScheduleRule;
  now: LocalDateTime;
};

/** The date on which a change starts. Null starts it now. */
export type StartsOn = LocalDate | null;

export type StartPreview = { lastDose: Dose | null; nextDoses: Dose[] };

const NEXT_DOSE_COUNT = 2;

/**
 * The latest future date that has a dose logged as taken in advance, but no slot in the new rule.
 * That dose stands in for no slot, so the new rule's nearest one would repeat it.
 */
function findUnmatchedTakenDate({ events, rule, now }: ScheduleChange): LocalDate | undefined {
  return events
    .filter(event => event.status === 'taken')
    .map(event => getDatePart(event.scheduledAt))
    .filter(date => date > getDatePart(now))
    .filter(date => generateSlots(rule, { from: date, to: date }).length === 0)
    .pop();
}

/** `requiresStartChoice`, extended to the doses that were logged in advance. */
export function shouldAskForStart(change: ScheduleChange): boolean {
  const { medication, rule, now } = change;
  const latest = medication.revisions[medication.revisions.length - 1];
  if (!latest || latest.suspended || isSameRule(latest.rule, rule)) {
    return false;
  }
  return (
    requiresStartChoice(medication.revisions, rule, now) ||
    (rule.type !== 'asNeeded' && findUnmatchedTakenDate(change) !== undefined)
  );
}

/** The next unconfirmed doses at or after `start`, and the dose that precedes them. */
export function findDosesAround(
  medication: ScheduleChange['medication'],
  events: readonly Dose[],
  start: LocalDateTime,
  today: LocalDate,
): StartPreview {
  // Each confirmed event can account for one slot.
  const slotCount = NEXT_DOSE_COUNT + events.filter(isConfirmed).length;
  const to = findNextSlots(medication.revisions, start, slotCount).pop()?.date;
  const doses = [
    ...events.filter(event => event.scheduledAt < getStartOfDay(today)),
    ...projectDoses(
      [medication],
      { from: today, to: to ?? getDatePart(start) },
      events.filter(event => event.scheduledAt >= getStartOfDay(today)),
    ),
  ];
  const isUpcoming = (dose: Dose) => dose.scheduledAt >= start && !isConfirmed(dose);
  const firstIndex = doses.findIndex(isUpcoming);
  const lastDose = doses[(firstIndex < 0 ? doses.length : firstIndex) - 1] ?? null;
  const storedLastDose = events.find(event => event.scheduledAt === lastDose?.scheduledAt);
  return {
    lastDose: storedLastDose ?? lastDose,
    nextDoses: doses.filter(isUpcoming).slice(0, NEXT_DOSE_COUNT),
  };
}

export function previewStart(change: ScheduleChange, startsOn: StartsOn): StartPreview {
  const { medication, events, rule, now } = change;
  const start = startsOn ? getLater(getStartOfDay(startsOn), now) : now;
  const revisions = previewRevisions(medication.revisions, rule, start);
  return findDosesAround({ id: medication.id, revisions }, events, start, getDatePart(now));
}

/** In minutes: the gap that the old schedule has after `last`, and the new one before `next`. */
function listRegularGaps({ medication, rule }: ScheduleChange, last: Dose, next: Dose): number[] {
  const [oldSlot] = findNextSlots(medication.revisions, addMinutes(last.scheduledAt, 1), 1);
  const to = getDatePart(next.scheduledAt);
  const newSlot = generateSlots(rule, { from: addDays(to, -SCHEDULE_LIMITS.maxCycleDays - 1), to })
    .filter(slot => getSlotDateTime(slot) < next.scheduledAt)
    .pop();
  return [
    ...(oldSlot ? [countMinutesBetween(last.scheduledAt, getSlotDateTime(oldSlot))] : []),
    ...(newSlot ? [countMinutesBetween(getSlotDateTime(newSlot), next.scheduledAt)] : []),
  ];
}

/** The factor by which the gap across the change is shorter or longer than the regular gaps. */
function measureGapDeviation(change: ScheduleChange, startsOn: StartsOn): number {
  const { lastDose, nextDoses } = previewStart(change, startsOn);
  const [nextDose] = nextDoses;
  const regularGaps = lastDose && nextDose ? listRegularGaps(change, lastDose, nextDose) : [];
  if (!lastDose || !nextDose || regularGaps.length === 0) {
    return 1;
  }
  const gap = countMinutesBetween(lastDose.scheduledAt, nextDose.scheduledAt);
  return Math.max(1, Math.min(...regularGaps) / gap, gap / Math.max(...regularGaps));
}

/**
 * The earliest start whose gap across the change is closest to the regular gaps, so that it neither
 * doubles nor drops a dose. A start that the user chose for a pending change is kept.
 */
export function findSafestStart(change: ScheduleChange): StartsOn {
  const { medication, rule, now } = change;
  const latest = medication.revisions[medication.revisions.length - 1];
  if (latest && latest.effectiveFrom > now) {
    return getDatePart(latest.effectiveFrom);
  }
  const datesAfterNextDose = [medication.revisions, previewRevisions([], rule, now)]
    .flatMap(revisions => findNextSlots(revisions, now, 1))
    .map(slot => addDays(slot.date, 1));
  const takenDate = findUnmatchedTakenDate(change);
  const laterDates = [addDays(takenDate ?? getDatePart(now), 1), ...datesAfterNextDose].sort();
  const candidates = takenDate
    ? laterDates.filter(date => date > takenDate)
    : [null, ...laterDates];
  const deviations = candidates.map(startsOn => measureGapDeviation(change, startsOn));
  return candidates[deviations.indexOf(Math.min(...deviations))] ?? null;
}
