import type { DateRange } from '../../shared/datetime/types';
import type { Slot } from '../schedules/generateSlots';
import {
  generateRevisionSlots,
  getSlotDateTime,
  type RevisionTiming,
} from '../schedules/revisionTimeline';
import { compareByScheduledAt, type Dose, isConfirmed } from './doseEvent';
import { findOpenSlots } from './findOpenSlots';

export function toPendingDose(medicationId: string, slot: Slot): Dose {
  const { amount, unit, placebo } = slot;
  const scheduledAt = getSlotDateTime(slot);
  return { medicationId, scheduledAt, status: 'pending', actionAt: null, amount, unit, placebo };
}

/**
 * Computes the doses of a future `range` from the schedules, sorted by time. `storedEvents` are the
 * events in `range`, of which the confirmed ones are kept. Projected doses have no id, because
 * computing one is slow; `getDoseEventId` gives it when needed.
 */
export function projectDoses(
  medications: readonly { id: string; revisions: readonly RevisionTiming[] }[],
  range: DateRange,
  storedEvents: readonly Dose[],
): Dose[] {
  return medications
    .flatMap(({ id, revisions }) => {
      const confirmed = storedEvents.filter(
        event => event.medicationId === id && isConfirmed(event),
      );
      const openSlots = findOpenSlots(
        generateRevisionSlots(revisions, range),
        confirmed,
        revisions,
      );
      return [...confirmed, ...openSlots.map(slot => toPendingDose(id, slot))];
    })
    .sort(compareByScheduledAt);
}
