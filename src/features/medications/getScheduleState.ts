import type { ClockReading } from '../../shared/datetime/clockReading';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { toLocalDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDate } from '../../shared/datetime/types';
import { getLastDate, getPlanPosition, type PlanPosition } from '../schedules/planPosition';
import { findGoverningRevision, getTimeline } from '../schedules/revisionTimeline';
import type { ScheduleRevision } from '../schedules/scheduleSchema';
import type { Medication } from './medicationSchema';

export type ScheduleMilestone = {
  kind: 'archived' | 'changes' | 'starts' | 'ended';
  date: LocalDate;
};

export type ScheduleState = {
  /** The revision in effect or, for an archived medication, the latest one. */
  current: ScheduleRevision;
  /** The revisions that take effect on a later day, earliest first. */
  upcoming: ScheduleRevision[];
  position: PlanPosition | null;
  /** Null while the schedule runs with no change ahead. */
  milestone: ScheduleMilestone | null;
};

function findMilestone(
  { rule }: ScheduleRevision,
  next: ScheduleRevision | undefined,
  today: LocalDate,
): ScheduleMilestone | null {
  if (next) {
    return { kind: 'changes', date: getDatePart(next.effectiveFrom) };
  }
  if (rule.type === 'asNeeded') {
    return null;
  }
  if (rule.startDate > today) {
    return { kind: 'starts', date: rule.startDate };
  }
  const lastDate = getLastDate(rule);
  return lastDate !== null && lastDate < today ? { kind: 'ended', date: lastDate } : null;
}

export function getScheduleState(medication: Medication, now: ClockReading): ScheduleState {
  const { revisions, schedule, archivedAt } = medication;
  if (archivedAt !== null) {
    const date = getDatePart(toLocalDateTime(archivedAt, now.timeZone));
    const milestone = { kind: 'archived', date } as const;
    return { current: schedule, upcoming: [], position: null, milestone };
  }
  const current = findGoverningRevision(revisions, now.dateTime) ?? schedule;
  const upcoming = getTimeline(revisions)
    .map(({ revision }) => revision)
    .filter(revision => revision !== current && getDatePart(revision.effectiveFrom) > now.date);
  return {
    current,
    upcoming,
    position: getPlanPosition(current.rule, now.date),
    milestone: findMilestone(current, upcoming[0], now.date),
  };
}
