import { groupBy } from '../../shared/collections';
import { countMinutesBetween, getDatePart } from '../../shared/datetime/localDateTime';
import type { Slot } from '../schedules/generateSlots';
import { getSlotDateTime } from '../schedules/revisionTimeline';
import { compareByScheduledAt, type Dose, isConfirmed } from './doseEvent';

/**
 * Returns those of one medication's `slots` that no taken or skipped event accounts for. Such an
 * event accounts for its own slot or, when that no longer exists, for the nearest open slot of the
 * same date. Moving a reminder time therefore never asks for a dose twice.
 */
export function findOpenSlots(slots: readonly Slot[], events: readonly Dose[]): Slot[] {
  const openSlots = new Map(slots.map(slot => [getSlotDateTime(slot), slot]));
  const eventsWithoutSlot: Dose[] = [];
  for (const event of events.filter(isConfirmed)) {
    if (!openSlots.delete(event.scheduledAt)) {
      eventsWithoutSlot.push(event);
    }
  }

  const dateTimesByDate = groupBy(openSlots.keys(), getDatePart);
  for (const { scheduledAt } of eventsWithoutSlot.sort(compareByScheduledAt)) {
    const getDistance = (dateTime: string) => Math.abs(countMinutesBetween(scheduledAt, dateTime));
    const [nearest] = (dateTimesByDate.get(getDatePart(scheduledAt)) ?? [])
      .filter(dateTime => openSlots.has(dateTime))
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (nearest) {
      openSlots.delete(nearest);
    }
  }
  return [...openSlots.values()];
}
