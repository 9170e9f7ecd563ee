import { createBoundedCache } from '../../shared/createBoundedCache';
import { getDatePart, getTimePart, MS_PER_HOUR } from '../../shared/datetime/localDateTime';
import type {
  NotificationCategory,
  NotificationContent,
  Trigger,
} from '../../shared/services/Notifier';
import { compareByScheduledAt, getDoseEventId } from '../doses/doseEvent';
import type { Formatter } from '../localization/formatter';
import { describeDosePosition } from '../schedules/describeSchedule';
import {
  describeDoses,
  describeZoneChange,
  type DoseFacts,
  getPrivateText,
  type NotificationText,
} from './describeDoses';
import { type DoseNotificationKey, formatDoseNotificationId } from './notificationId';
import { compareByMedicationAge, type ReminderDose } from './reminderDose';

/** A dose further than this from its notification is named with its date. */
const UNDATED_DISTANCE_MS = 12 * MS_PER_HOUR;

// Every refresh builds the same notifications again, and both ids and texts are slow to compute.
const getCachedEventId = createBoundedCache<string>(2000);
const createTextCache = () => createBoundedCache<NotificationText>(300);
const textCaches = new WeakMap<Formatter, ReturnType<typeof createTextCache>>();

function getEventId(dose: ReminderDose): string {
  const key = `${dose.medicationId}/${dose.scheduledAt}`;
  return dose.id ?? getCachedEventId(key, () => getDoseEventId(dose));
}

function getFacts(dose: ReminderDose, { kind, instant }: DoseNotificationKey): DoseFacts {
  const { medication, scheduledAt, dueAt, amount, unit } = dose;
  return {
    name: medication.name,
    notes: medication.notes,
    amount,
    unit,
    time: getTimePart(scheduledAt),
    date: Math.abs(instant - dueAt) > UNDATED_DISTANCE_MS ? getDatePart(scheduledAt) : null,
    position: describeDosePosition(medication.revisions, scheduledAt),
    isCheck: kind !== 'dose' || instant > dueAt,
  };
}

function getText(key: DoseNotificationKey, doses: readonly ReminderDose[], formatter: Formatter) {
  const getCachedText = textCaches.get(formatter) ?? createTextCache();
  textCaches.set(formatter, getCachedText);
  if (doses.some(isPrivate)) {
    return getCachedText('private', getPrivateText);
  }
  const facts = doses.map(dose => getFacts(dose, key));
  const describeFacts = key.kind === 'zone' ? describeZoneChange : describeDoses;
  return getCachedText(JSON.stringify([key.kind, facts]), () => describeFacts(facts, formatter));
}

function isPrivate(dose: ReminderDose): boolean {
  return dose.medication.privateWording;
}

function getCategory(doses: readonly ReminderDose[]): NotificationCategory {
  if (doses.length === 1) {
    return 'dose';
  }
  return doses.some(isPrivate) ? 'privateGroup' : 'doseGroup';
}

/** The result does not depend on the current time, so it can be compared with an earlier one. */
export function buildDoseNotification(
  key: DoseNotificationKey,
  doses: readonly ReminderDose[],
  formatter: Formatter,
): NotificationContent {
  const dosesByAge = [...doses].sort(compareByMedicationAge);
  const listedDoses = [...dosesByAge].sort(compareByScheduledAt);
  const { title, body } = getText(key, listedDoses, formatter);
  return {
    id: formatDoseNotificationId(key),
    title,
    body,
    sound: dosesByAge[0]?.medication.sound ?? 'system',
    category: getCategory(doses),
    eventIds: listedDoses.map(getEventId),
  };
}

export function buildDoseTrigger(
  fireAt: number,
  doses: readonly ReminderDose[],
  formatter: Formatter,
): Trigger {
  const followUps = doses.filter(({ dueAt }) => dueAt !== fireAt);
  return {
    ...buildDoseNotification({ kind: 'dose', instant: fireAt }, doses, formatter),
    fireAt,
    followUpEventIds: followUps.map(getEventId).sort(),
  };
}

export function isSameContent(first: NotificationContent, second: NotificationContent): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    first.sound === second.sound &&
    first.category === second.category &&
    first.eventIds.join() === second.eventIds.join()
  );
}
