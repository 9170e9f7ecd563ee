import { addDays } from '../../shared/datetime/localDate';
import { countMinutesBetween, getDatePart } from '../../shared/datetime/localDateTime';
import type { LocalDateTime } from '../../shared/datetime/types';
import { generateSlots, getTimeAmounts } from './generateSlots';
import {
  findNextSlots,
  generateRevisionSlots,
  getSlotDateTime,
  type RevisionTiming,
} from './revisionTimeline';
import { SCHEDULE_LIMITS, type ScheduleRule } from './scheduleSchema';

/** Enough consecutive slots to contain every gap of a weekly pattern with the most times. */
const GAP_SAMPLE_SIZE = 8 * SCHEDULE_LIMITS.maxTimeCount;

/** The longest run of days without a slot in any rule, plus one. */
const MAX_GAP_DAYS = SCHEDULE_LIMITS.maxCycleDays + 1;

function getTimingKey(rule: ScheduleRule): string {
  return JSON.stringify([
    rule.type,
    rule.startDate,
    [...rule.times].sort(),
    rule.type === 'weekdays' && [...rule.weekdays].sort(),
    rule.type === 'interval' && rule.intervalDays,
    rule.type === 'cycle' && [rule.cycle.activeDays, rule.cycle.pauseDays, rule.cycle.pauseKind],
    rule.type === 'phased' && rule.phases.map(phase => phase.lengthDays),
    rule.endDate,
  ]);
}

function getAmountKey(rule: ScheduleRule): string {
  const amounts =
    rule.type === 'phased'
      ? rule.phases.map(phase => phase.amount)
      : [rule.amount, ...[...rule.times].sort().map(time => getTimeAmounts(rule)?.[time])];
  return JSON.stringify([rule.unit, amounts]);
}

export function isSameRule(first: ScheduleRule, second: ScheduleRule): boolean {
  return (
    getTimingKey(first) === getTimingKey(second) && getAmountKey(first) === getAmountKey(second)
  );
}

function listGaps(rule: ScheduleRule): number[] {
  const revision = { rule: { ...rule, endDate: undefined }, effectiveFrom: '', suspended: false };
  const dateTimes = findNextSlots([revision], '', GAP_SAMPLE_SIZE).map(getSlotDateTime);
  return dateTimes
    .slice(1)
    .map((dateTime, index) => countMinutesBetween(dateTimes[index] ?? dateTime, dateTime));
}

/** The fewest minutes between two slots of one rule. Infinity when no rule has two slots. */
export function getShortestGap(rules: readonly ScheduleRule[]): number {
  return Math.min(...rules.flatMap(listGaps));
}

/** The revisions as they would be with `rule` in effect from `effectiveFrom`. */
export function previewRevisions(
  revisions: readonly RevisionTiming[],
  rule: ScheduleRule,
  effectiveFrom: LocalDateTime,
): RevisionTiming[] {
  return [...revisions, { rule, effectiveFrom, suspended: false }];
}

/**
 * Whether the user must choose when `rule` starts. That is the case when starting it `now` would
 * add or drop one of today's doses relative to `rule`, put two doses closer together than either
 * rule does, or override a start that the user chose before.
 */
export function requiresStartChoice(
  revisions: readonly RevisionTiming[],
  rule: ScheduleRule,
  now: LocalDateTime,
): boolean {
  const latest = revisions[revisions.length - 1];
  if (!latest || latest.suspended || isSameRule(latest.rule, rule)) {
    return false;
  }
  if (latest.effectiveFrom > now) {
    return true;
  }
  if (getTimingKey(latest.rule) === getTimingKey(rule) || rule.type === 'asNeeded') {
    return false;
  }

  const today = getDatePart(now);
  const edited = previewRevisions(revisions, rule, now);
  const slots = generateRevisionSlots(edited, { from: addDays(today, -MAX_GAP_DAYS), to: today });
  const todaySlotCount = slots.filter(slot => slot.date === today).length;
  if (todaySlotCount !== generateSlots(rule, { from: today, to: today }).length) {
    return true;
  }

  // A dose of today can have been taken early. Without a slot left today, it stands in for none.
  const removedSlots =
    todaySlotCount === 0 ? generateRevisionSlots(revisions, { from: today, to: today }) : [];
  const previousSlot =
    removedSlots.pop() ?? slots.filter(slot => getSlotDateTime(slot) < now).pop();
  const [nextSlot] = findNextSlots(edited, now, 1);
  if (!previousSlot || !nextSlot) {
    return false;
  }
  const gap = countMinutesBetween(getSlotDateTime(previousSlot), getSlotDateTime(nextSlot));
  return gap < getShortestGap([latest.rule, rule]);
}
