import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDateTime } from '../../shared/datetime/types';
import type { NotificationContent, Trigger } from '../../shared/services/Notifier';
import { isConfirmed } from '../doses/doseEvent';
import { buildDoseNotification, buildDoseTrigger, isSameContent } from './buildDoseNotification';
import { buildTopUpTrigger } from './buildNotices';
import { parseDoseNotificationId } from './notificationId';
import type { PlanInput } from './PlanInput';
import { planSupplyTriggers } from './planSupplyTriggers';
import { planTestTriggers } from './planTestTriggers';
import { projectReminderDoses } from './projectReminderDoses';
import { type DosesById, findDoses, type OpenDose } from './reminderDose';
import {
  recordDeliveries,
  recordZoneChange,
  type ReminderLedger,
  toOutboxEntries,
} from './reminderLedger';
import { selectTriggerTimes, TRIGGER_BUDGET } from './selectTriggerTimes';

export type ReminderPlan = {
  /** Every trigger that should exist, in chronological order. Overdue ones are already pending. */
  triggers: Trigger[];
  ledger: ReminderLedger;
  doses: DosesById;
  supplyNotices: NotificationContent[];
  /** The time of the last dose up to which every dose has a reminder. */
  scheduledThrough: LocalDateTime | null;
};

function listOpenDoses({ medications, events }: PlanInput): OpenDose[] {
  const medicationsById = new Map(medications.map(medication => [medication.id, medication]));
  return events.flatMap(event => {
    const medication = medicationsById.get(event.medicationId);
    return medication && !isConfirmed(event) ? [{ ...event, medication }] : [];
  });
}

/**
 * Splits the dose triggers that are due but undelivered. One that can still fire as it is stays.
 * The others cannot be scheduled again, since their time has passed, so they go to the outbox.
 */
function reviewOverdueTriggers(input: PlanInput, doses: DosesById) {
  const { pending, displayed, now, areAlarmsIntact, formatter } = input;
  const kept: Trigger[] = [];
  const replaced: Trigger[] = [];
  for (const trigger of pending) {
    const key = parseDoseNotificationId(trigger.id);
    // Android still lists a trigger for a moment after delivering it.
    if (key && trigger.fireAt <= now.instant && !displayed.some(({ id }) => id === trigger.id)) {
      const content = buildDoseNotification(key, findDoses(doses, trigger.eventIds), formatter);
      (areAlarmsIntact && isSameContent(content, trigger) ? kept : replaced).push(trigger);
    }
  }
  return { kept, replaced };
}

/** Computes the triggers that should exist. It is pure, and the same input gives the same ids. */
export function planReminders(input: PlanInput): ReminderPlan {
  const { now, events, medications, formatter } = input;
  const openDoses = listOpenDoses(input);
  const ledger = recordZoneChange(
    recordDeliveries(input.ledger, input.pending, input.displayed, now.instant),
    openDoses,
    now,
  );
  const storedDoses = openDoses.map(dose => {
    const localDueAt = resolveDateTime(dose.scheduledAt, now.timeZone);
    return { ...dose, localDueAt, dueAt: ledger.dueAtOverrides[dose.id] ?? localDueAt };
  });
  const doses = new Map(storedDoses.map(dose => [dose.id, dose]));
  const overdue = reviewOverdueTriggers(input, doses);
  const supply = planSupplyTriggers(input);
  const reservedTriggers = [...overdue.kept, ...supply.triggers, ...planTestTriggers(input)];

  const { dosesByTime, firstOmittedDose, lastCoveredDose } = selectTriggerTimes(
    [
      ...storedDoses,
      ...projectReminderDoses(medications, storedDoses, events.filter(isConfirmed), now),
    ],
    {
      now: now.instant,
      capacity: TRIGGER_BUDGET - reservedTriggers.length,
      deliveredTimes: ledger.deliveredTimes,
    },
  );
  const triggers = [
    ...reservedTriggers,
    ...dosesByTime.map(([fireAt, dosesAtTime]) => buildDoseTrigger(fireAt, dosesAtTime, formatter)),
    ...(firstOmittedDose ? [buildTopUpTrigger(firstOmittedDose.dueAt, input.defaultSound)] : []),
  ];
  return {
    triggers: triggers.sort((first, second) => first.fireAt - second.fireAt),
    ledger: {
      ...ledger,
      supplyNotices: supply.records,
      deliveredTimes: [...ledger.deliveredTimes, ...overdue.replaced.map(({ fireAt }) => fireAt)],
      outbox: [
        // An entry that is still ahead has been planned again.
        ...ledger.outbox.filter(({ dueAt }) => dueAt <= now.instant),
        ...overdue.replaced.flatMap(toOutboxEntries),
      ],
    },
    doses,
    supplyNotices: supply.notices,
    scheduledThrough: lastCoveredDose?.scheduledAt ?? null,
  };
}
