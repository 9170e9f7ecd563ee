import type { ClockReading } from '../../shared/datetime/clockReading';
import type { Slot } from '../schedules/generateSlots';
import { type DoseEvent, getDoseEventId, isConfirmed } from './doseEvent';
import { getDoseStatus } from './doseStatus';
import { toPendingDose } from './projectDoses';

export type DoseEventChanges = { upserts: DoseEvent[]; deletedIds: string[] };

/**
 * The writes that make one medication's `events` match its `openSlots` over the same dates. They
 * are not user changes, so `updatedAt` stays as it is, and an event that has one is never deleted.
 */
export function reconcileDoseEvents(
  medicationId: string,
  openSlots: readonly Slot[],
  events: readonly DoseEvent[],
  now: ClockReading,
): DoseEventChanges {
  const unmatchedEvents = new Map(
    events.filter(event => !isConfirmed(event)).map(event => [event.scheduledAt, event]),
  );
  const upserts: DoseEvent[] = [];

  for (const slot of openSlots) {
    const dose = toPendingDose(medicationId, slot);
    const event = unmatchedEvents.get(dose.scheduledAt);
    unmatchedEvents.delete(dose.scheduledAt);
    const isCurrent =
      event?.hidden === false &&
      event.amount === slot.amount &&
      event.unit === slot.unit &&
      event.placebo === slot.placebo;
    if (!isCurrent) {
      const recordedStatus = event?.recordedStatus ?? null;
      upserts.push({
        ...dose,
        id: event?.id ?? getDoseEventId(dose),
        status: getDoseStatus({ scheduledAt: dose.scheduledAt, recordedStatus }, now),
        recordedStatus,
        updatedAt: event?.updatedAt ?? null,
        snoozedUntil: event?.snoozedUntil ?? null,
        hidden: false,
      });
    }
  }

  const deletedIds: string[] = [];
  for (const event of unmatchedEvents.values()) {
    if (event.updatedAt === null) {
      deletedIds.push(event.id);
    } else if (!event.hidden) {
      upserts.push({ ...event, hidden: true });
    }
  }
  return { upserts, deletedIds };
}
