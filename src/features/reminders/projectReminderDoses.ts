import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import { getStartOfDay } from '../../shared/datetime/localDateTime';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import { type Dose, STORED_DAYS_AHEAD } from '../doses/doseEvent';
import { findOpenSlots } from '../doses/findOpenSlots';
import { toPendingDose } from '../doses/projectDoses';
import type { Medication } from '../medications/medicationSchema';
import { findNextSlots, generateRevisionSlots } from '../schedules/revisionTimeline';
import type { ReminderDose } from './reminderDose';
import { TRIGGER_BUDGET } from './selectTriggerTimes';

/** One for the first omitted dose, and one for two slots that daylight saving merges. */
const SPARE_SLOT_COUNT = 2;

/**
 * The doses after the stored days that can get a trigger: enough of each medication to exhaust the
 * budget, and all doses on the date of any medication's next dose, since they can share a trigger.
 */
export function projectReminderDoses(
  medications: readonly Medication[],
  storedDoses: readonly ReminderDose[],
  confirmedEvents: readonly Dose[],
  now: ClockReading,
): ReminderDose[] {
  const start = getStartOfDay(addDays(now.date, STORED_DAYS_AHEAD + 1));
  const laterEvents = confirmedEvents.filter(event => event.scheduledAt >= start);
  const upcomingDoses = storedDoses.filter(dose => dose.dueAt > now.instant);
  const upcomingMedicationIds = new Set(upcomingDoses.map(dose => dose.medicationId));
  const storedTimeCount = new Set(upcomingDoses.map(dose => dose.dueAt)).size;
  const slotCount =
    Math.max(0, TRIGGER_BUDGET - storedTimeCount) + SPARE_SLOT_COUNT + laterEvents.length;

  const projections = medications.map(medication => ({
    medication,
    slots: findNextSlots(medication.revisions, start, slotCount),
  }));
  const nextDoseDates = new Set(
    projections
      .filter(({ medication }) => !upcomingMedicationIds.has(medication.id))
      .flatMap(({ slots }) => slots[0]?.date ?? []),
  );

  return projections.flatMap(({ medication, slots }) => {
    const sharedSlots = [...nextDoseDates].flatMap(date =>
      generateRevisionSlots(medication.revisions, { from: date, to: date }),
    );
    const events = laterEvents.filter(event => event.medicationId === medication.id);
    // `findOpenSlots` also removes the duplicates.
    return findOpenSlots([...slots, ...sharedSlots], events).map(slot => {
      const dose = toPendingDose(medication.id, slot);
      const dueAt = resolveDateTime(dose.scheduledAt, now.timeZone);
      return { ...dose, id: null, medication, dueAt, localDueAt: dueAt, snoozedUntil: null };
    });
  });
}
