import type { ClockReading } from '../../shared/datetime/clockReading';
import { getLater } from '../../shared/datetime/localDate';
import { addMinutes, countMinutesBetween } from '../../shared/datetime/localDateTime';
import { toLocalDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDateTime } from '../../shared/datetime/types';
import { getDoseStatus } from '../doses/doseStatus';
import {
  findArchivingRevision,
  findGoverningRevision,
  findNextSlots,
  generateRevisionSlots,
  getSlotDateTime,
  getTimeline,
} from '../schedules/revisionTimeline';
import { getShortestGap, isSameRule, previewRevisions } from '../schedules/scheduleEdit';
import type { ScheduleRevision, ScheduleRule } from '../schedules/scheduleSchema';
import type { Medication } from './medicationSchema';

// An archiving revision carries the latest rule but not that rule's start, and edits made while
// archived are suspended too. `activeRevisions` holds neither kind.

/** The revisions that restore the doses which archiving removed while due, if they still are. */
function restoreDueDoses(
  { revisions }: Medication,
  activeRevisions: readonly ScheduleRevision[],
  now: ClockReading,
): ScheduleRevision[] {
  const archiving = findArchivingRevision(revisions);
  if (!archiving) {
    return [];
  }
  const archivedAt = toLocalDateTime(archiving.createdAt, now.timeZone);
  const isStillDue = (scheduledAt: LocalDateTime) =>
    scheduledAt >= archiving.effectiveFrom &&
    scheduledAt <= archivedAt &&
    scheduledAt < now.dateTime &&
    getDoseStatus({ scheduledAt, recordedStatus: null }, now) === 'pending';

  return generateRevisionSlots(activeRevisions, { from: now.date, to: now.date })
    .map(getSlotDateTime)
    .filter(isStillDue)
    .flatMap(scheduledAt => [
      {
        ...(findGoverningRevision(activeRevisions, scheduledAt) ?? archiving),
        effectiveFrom: scheduledAt,
      },
      { ...archiving, effectiveFrom: addMinutes(scheduledAt, 1) },
    ]);
}

/**
 * The start of a `rule` that was edited while archived, when no start could be chosen. A first slot
 * within half the shortest regular gap of `lastTakenAt` would repeat that dose, so it is left out.
 */
function findStartAfterEdit(
  previousRule: ScheduleRule,
  rule: ScheduleRule,
  start: LocalDateTime,
  lastTakenAt: LocalDateTime,
): LocalDateTime {
  const [slotTime] = findNextSlots(previewRevisions([], rule, start), start, 1).map(
    getSlotDateTime,
  );
  const shortestGap = getShortestGap([previousRule, rule]);
  const isRepeat =
    slotTime &&
    Number.isFinite(shortestGap) &&
    countMinutesBetween(lastTakenAt, slotTime) <= shortestGap / 2;
  return isRepeat ? addMinutes(slotTime, 1) : start;
}

/** The revisions to append, in order, to resume an archived `medication` at `now`. */
export function planUnarchive(
  medication: Medication,
  lastTakenAt: LocalDateTime | null,
  now: ClockReading,
): ScheduleRevision[] {
  const { revisions, schedule } = medication;
  const activeRevisions = revisions.filter(revision => !revision.suspended);
  const resumed = getTimeline(activeRevisions)
    .filter(({ until }) => until > now.dateTime)
    .map(({ revision }) => ({
      ...revision,
      effectiveFrom: getLater(revision.effectiveFrom, now.dateTime),
    }));

  // The latest rule replaces that of the last segment.
  const last = resumed.pop();
  const start = last?.effectiveFrom ?? now.dateTime;
  const latest = { ...schedule, effectiveFrom: start, suspended: false };
  if (!last || isSameRule(last.rule, latest.rule)) {
    return [...restoreDueDoses(medication, activeRevisions, now), ...resumed, latest];
  }
  const effectiveFrom = lastTakenAt
    ? findStartAfterEdit(last.rule, latest.rule, start, lastTakenAt)
    : start;
  return [...resumed, { ...latest, effectiveFrom }];
}
