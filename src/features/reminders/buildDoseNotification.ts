import { getDatePart, MS_PER_HOUR } from '../../shared/datetime/localDateTime';
import type { NotificationCategory, NotificationContent } from '../../shared/services/Notifier';
import { compareByScheduledAt, getDoseEventId } from '../doses/doseEvent';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { describeDosePosition } from '../schedules/describeSchedule';
import { type DoseNotificationKey, formatDoseNotificationId } from './notificationId';
import { compareByMedicationAge, type ReminderDose } from './reminderDose';

/** A dose further than this from its notification is named with its date. */
const UNDATED_DISTANCE_MS = 12 * MS_PER_HOUR;

type NotificationText = Pick<NotificationContent, 'title' | 'body'>;

type DoseText = { label: string; time: string; position: string | null; isCheck: boolean };

export function getPrivateText(): NotificationText {
  return { title: i18n.t('reminders:notification.privateTitle'), body: '' };
}

function describeDose(
  dose: ReminderDose,
  key: DoseNotificationKey,
  formatter: Formatter,
): DoseText {
  const { medication, scheduledAt, dueAt } = dose;
  const time = formatter.formatTimePart(scheduledAt);
  return {
    label: i18n.t('reminders:notification.dose', {
      name: medication.name,
      amount: formatter.formatAmount(dose.amount, dose.unit),
    }),
    time:
      Math.abs(key.instant - dueAt) > UNDATED_DISTANCE_MS
        ? i18n.t('reminders:notification.datedTime', {
            date: formatter.formatDate(getDatePart(scheduledAt), 'shortWeekdayDayMonth'),
            time,
          })
        : time,
    position: describeDosePosition(medication.revisions, scheduledAt),
    isCheck: key.kind !== 'dose' || key.instant > dueAt,
  };
}

function appendPosition(text: string, { position }: DoseText): string {
  return position ? i18n.t('reminders:notification.withPosition', { text, position }) : text;
}

function describeTime({ time, isCheck }: DoseText, count: number): string {
  return i18n.t(`reminders:notification.${isCheck ? 'check' : 'first'}`, { time, count });
}

function describeLine(text: DoseText, isCheck: boolean): string {
  const dose = appendPosition(text.label, text);
  return i18n.t(`reminders:notification.${isCheck ? 'checkLine' : 'firstLine'}`, {
    time: text.time,
    dose,
  });
}

function buildText(
  key: DoseNotificationKey,
  doses: readonly ReminderDose[],
  formatter: Formatter,
): NotificationText {
  const texts = doses.map(dose => describeDose(dose, key, formatter));
  const [first] = texts;
  const count = texts.length;
  if (key.kind === 'zone') {
    const lines = texts.map(text => describeLine(text, false));
    return {
      title: i18n.t('reminders:notification.zoneTitle'),
      body: [i18n.t('reminders:notification.zoneBody', { count }), ...lines].join('\n'),
    };
  }
  if (first && count === 1) {
    const lines = [appendPosition(describeTime(first, 1), first), doses[0]?.medication.notes];
    return { title: first.label, body: lines.filter(Boolean).join('\n') };
  }
  if (first && texts.every(text => text.time === first.time && text.isCheck === first.isCheck)) {
    const lines = texts.map(text => appendPosition(text.label, text));
    return { title: describeTime(first, count), body: lines.join('\n') };
  }
  return {
    title: i18n.t('reminders:notification.mixedTitle', { count }),
    body: texts.map(text => describeLine(text, text.isCheck)).join('\n'),
  };
}

function getCategory(doseCount: number, isPrivate: boolean): NotificationCategory {
  if (doseCount === 1) {
    return 'dose';
  }
  return isPrivate ? 'privateGroup' : 'doseGroup';
}

export function getEventId(dose: ReminderDose): string {
  return dose.id ?? getDoseEventId(dose);
}

/** The result does not depend on the current time, so it can be compared with an earlier one. */
export function buildDoseNotification(
  key: DoseNotificationKey,
  doses: readonly ReminderDose[],
  formatter: Formatter,
): NotificationContent {
  const dosesByAge = [...doses].sort(compareByMedicationAge);
  const listedDoses = [...dosesByAge].sort(compareByScheduledAt);
  const isPrivate = doses.some(dose => dose.medication.privateWording);
  return {
    id: formatDoseNotificationId(key),
    ...(isPrivate ? getPrivateText() : buildText(key, listedDoses, formatter)),
    sound: dosesByAge[0]?.medication.sound ?? 'system',
    category: getCategory(doses.length, isPrivate),
    eventIds: listedDoses.map(getEventId),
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
