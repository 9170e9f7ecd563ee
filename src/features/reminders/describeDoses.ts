import type { LocalDate, LocalTime } from '../../shared/datetime/types';
import type { NotificationContent } from '../../shared/services/Notifier';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';

export type NotificationText = Pick<NotificationContent, 'title' | 'body'>;

/** Everything that a notification says about one dose. */
export type DoseFacts = {
  name: string;
  notes: string;
  amount: number;
  unit: string;
  time: LocalTime;
  /** Null when the time alone identifies the dose. */
  date: LocalDate | null;
  position: string | null;
  /** True after the first reminder: the text then asks whether the dose was already taken. */
  isCheck: boolean;
};

export function getPrivateText(): NotificationText {
  return { title: i18n.t('reminders:notification.privateTitle'), body: '' };
}

function describeLabel({ name, amount, unit }: DoseFacts, formatter: Formatter): string {
  return i18n.t('reminders:notification.dose', {
    name,
    amount: formatter.formatAmount(amount, unit),
  });
}

function describeTime(dose: DoseFacts, formatter: Formatter): string {
  const time = formatter.formatTime(dose.time);
  const date = dose.date && formatter.formatDate(dose.date, 'shortWeekdayDayMonth');
  return date ? i18n.t('reminders:notification.datedTime', { date, time }) : time;
}

function appendPosition(text: string, { position }: DoseFacts): string {
  return position ? i18n.t('reminders:notification.withPosition', { text, position }) : text;
}

function describeHeading(dose: DoseFacts, count: number, formatter: Formatter): string {
  const time = describeTime(dose, formatter);
  return i18n.t(`reminders:notification.${dose.isCheck ? 'check' : 'first'}`, { time, count });
}

function describeLine(dose: DoseFacts, formatter: Formatter): string {
  return i18n.t(`reminders:notification.${dose.isCheck ? 'checkLine' : 'firstLine'}`, {
    time: describeTime(dose, formatter),
    dose: appendPosition(describeLabel(dose, formatter), dose),
  });
}

export function describeDoses(doses: readonly DoseFacts[], formatter: Formatter): NotificationText {
  const [first] = doses;
  if (first && doses.length === 1) {
    const lines = [appendPosition(describeHeading(first, 1, formatter), first), first.notes];
    return { title: describeLabel(first, formatter), body: lines.filter(Boolean).join('\n') };
  }
  const sharesHeading = ({ time, date, isCheck }: DoseFacts) =>
    time === first?.time && date === first.date && isCheck === first.isCheck;
  if (first && doses.every(sharesHeading)) {
    const lines = doses.map(dose => appendPosition(describeLabel(dose, formatter), dose));
    return { title: describeHeading(first, doses.length, formatter), body: lines.join('\n') };
  }
  return {
    title: i18n.t('reminders:notification.mixedTitle', { count: doses.length }),
    body: doses.map(dose => describeLine(dose, formatter)).join('\n'),
  };
}

export function describeZoneChange(
  doses: readonly DoseFacts[],
  formatter: Formatter,
): NotificationText {
  const lines = doses.map(dose => describeLine({ ...dose, isCheck: false }, formatter));
  return {
    title: i18n.t('reminders:notification.zoneTitle'),
    body: [i18n.t('reminders:notification.zoneBody', { count: doses.length }), ...lines].join('\n'),
  };
}
