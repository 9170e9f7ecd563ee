import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import type { Dose, DoseEvent } from '../../features/doses/doseEvent';
import { getPendingSnoozeTime } from '../../features/doses/snoozeTime';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedication } from '../../features/medications/medicationsSlice';
import { usePausedMedicationIds } from '../billing/usePausedMedicationIds';
import { describeDosePosition } from '../../features/schedules/describeSchedule';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { useNow } from '../../shared/store/clockSlice';
import type { TintedTone } from '../../shared/ui/tones';

export type DoseTag = {
  kind: 'status' | 'position' | 'paused' | 'snoozed';
  label: string;
  tone: TintedTone;
  icon?: LucideIcon;
};

/** The dose's plan position and the state of its reminder. */
export function useDoseTags(dose: Dose | DoseEvent): DoseTag[] {
  const { t } = useTranslation('doses');
  const formatter = useFormatter();
  const now = useNow();
  const revisions = useMedication(dose.medicationId)?.revisions ?? [];
  const isPaused = usePausedMedicationIds().includes(dose.medicationId);
  const snoozeTime = getPendingSnoozeTime(dose, now);
  const position =
    describeDosePosition(revisions, dose.scheduledAt) ?? (dose.placebo && t('tags.placebo'));

  const tags: DoseTag[] = [];
  if (position) {
    tags.push({ kind: 'position', label: position, tone: dose.placebo ? 'warning' : 'secondary' });
  }
  if (isPaused && dose.status === 'pending') {
    tags.push({ kind: 'paused', label: t('tags.paused'), tone: 'warning', icon: BellOff });
  } else if (snoozeTime && !isPaused) {
    const time =
      getDatePart(snoozeTime) === now.date
        ? formatter.formatTimePart(snoozeTime)
        : formatter.formatRelativeDateTime(snoozeTime, now.date, true);
    const label = t('tags.snoozed', { time });
    tags.push({ kind: 'snoozed', label, tone: 'accent', icon: AlarmClock });
  }
  return tags;
}
