import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import type { ScheduleState } from '../../features/medications/getScheduleState';
import { useToday } from '../../shared/store/clockSlice';
import type { TintedTone } from '../../shared/ui/tones';
import { usePausedMedicationIds } from '../billing/usePausedMedicationIds';

export type MedicationTag = { label: string; icon: LucideIcon; tone: TintedTone };

const MILESTONE_APPEARANCES = {
  archived: { icon: Archive, tone: 'secondary' },
  changes: { icon: CalendarClock, tone: 'accent' },
  starts: { icon: CalendarClock, tone: 'accent' },
  ended: { icon: Flag, tone: 'secondary' },
} as const;

export function useMedicationTags({ current, milestone }: ScheduleState): MedicationTag[] {
  const { t } = useTranslation('medications');
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const tags: MedicationTag[] = [];
  if (usePausedMedicationIds().includes(current.medicationId)) {
    tags.push({ label: t('tags.paused'), icon: BellOff, tone: 'warning' });
  }
  if (milestone) {
    const date = formatRelativeDate(milestone.date, today, true);
    const label = t(`tags.${milestone.kind}`, { date });
    tags.push({ label, ...MILESTONE_APPEARANCES[milestone.kind] });
  }
  return tags;
}
