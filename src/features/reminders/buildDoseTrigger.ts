import type { Trigger } from '../../shared/services/Notifier';
import type { Formatter } from '../localization/formatter';
import { buildDoseNotification, getEventId } from './buildDoseNotification';
import type { ReminderDose } from './reminderDose';

export function buildDoseTrigger(
  fireAt: number,
  doses: readonly ReminderDose[],
  formatter: Formatter,
): Trigger {
  const identifiedDoses = doses.map(dose => ({ ...dose, id: getEventId(dose) }));
  return {
    ...buildDoseNotification({ kind: 'dose', instant: fireAt }, identifiedDoses, formatter),
    fireAt,
    followUpEventIds: identifiedDoses
      .filter(({ dueAt }) => dueAt !== fireAt)
      .map(({ id }) => id)
      .sort(),
  };
}
