import { groupBy } from '../../shared/collections';
import { countMinutesBetween, getDatePart, getTimePart } from '../../shared/datetime/localDateTime';
import type { LocalDateTime } from '../../shared/datetime/types';
import { generateSlots, type Slot } from '../schedules/generateSlots';
import {
  findGoverningRevision,
  getSlotDateTime,
  type RevisionTiming,
} from '../schedules/revisionTimeline';
import { compareByScheduledAt, type Dose, isConfirmed } from './doseEvent';

/**
 * The times on the date of `scheduledAt` that its rule lists but that have no slot, because the rule
 * took effect later that day. Empty when `dayTimes` already has as many doses as the rule.
 */
function listOmittedTimes(
  revisions: readonly RevisionTiming[],
  scheduledAt: LocalDateTime,
  dayTimes: readonly LocalDateTime[],
): LocalDateTime[] {
  const revision = findGoverningRevision(revisions, scheduledAt);
  if (!revision || revision.suspended) {
    return [];
  }
  const date = getDatePart(scheduledAt);
  const ruleTimes = generateSlots(revision.rule, { from: date, to: date }).map(getSlotDateTime);
  return ruleTimes.length > dayTimes.length
    ? ruleTimes.filter(dateTime => !dayTimes.includes(dateTime))
    : [];
}

/** True when the rule of the slot at `slotTime` also calls for a dose at `scheduledAt`. */
function areSeparateDoses(
  revisions: readonly RevisionTiming[],
  slotTime: LocalDateTime,
  scheduledAt: LocalDateTime,
): boolean {
  const times = findGoverningRevision(revisions, slotTime)?.rule.times ?? [];
  return times.includes(getTimePart(scheduledAt));
}

/**
 * Returns those of one medication's `slots` that no taken or skipped event accounts for. Such an
 * event accounts for its own slot or, when that no longer exists, for the nearest open slot of the
 * same date. Moving a reminder time therefore never asks for a dose twice.
 *
 * `revisions` keep the event from accounting for a different dose of that date. They are needed
 * only when one of them can take effect after the start of a day that `slots` cover.
 */
export function findOpenSlots(
  slots: readonly Slot[],
  events: readonly Dose[],
  revisions: readonly RevisionTiming[] = [],
): Slot[] {
  const openSlots = new Map(slots.map(slot => [getSlotDateTime(slot), slot]));
  const timesByDate = groupBy(openSlots.keys(), getDatePart);
  const eventsWithoutSlot: Dose[] = [];
  for (const event of events.filter(isConfirmed)) {
    if (!openSlots.delete(event.scheduledAt)) {
      eventsWithoutSlot.push(event);
    }
  }

  for (const { scheduledAt } of eventsWithoutSlot.sort(compareByScheduledAt)) {
    const dayTimes = timesByDate.get(getDatePart(scheduledAt)) ?? [];
    const openTimes = dayTimes.filter(
      dateTime => openSlots.has(dateTime) && !areSeparateDoses(revisions, dateTime, scheduledAt),
    );
    const getDistance = (dateTime: string) => Math.abs(countMinutesBetween(scheduledAt, dateTime));
    const [nearest] = [...openTimes, ...listOmittedTimes(revisions, scheduledAt, dayTimes)].sort(
      (first, second) => getDistance(first) - getDistance(second),
    );
    if (nearest && !openSlots.delete(nearest)) {
      // An omitted time counts as a dose of its date from here on.
      dayTimes.push(nearest);
    }
  }
  return [...openSlots.values()];
}
