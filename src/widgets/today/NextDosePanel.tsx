import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { describeDueTime } from '../../features/doses/describeDueTime';
import type { Dose } from '../../features/doses/doseEvent';
import { getDayState, type TodaySummary } from '../../features/doses/todaySummary';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedication } from '../../features/medications/medicationsSlice';
import type { LocalDateTime } from '../../shared/datetime/types';
import { useNow } from '../../shared/store/clockSlice';
import { Avatar } from '../../shared/ui/Avatar';
import { HeaderPanel } from './HeaderPanel';
import { PanelIcon } from './PanelIcon';

const STATE_ICONS = {
  due: BellRing,
  upcoming: Clock,
  allDone: CheckCheck,
  ended: Moon,
  nothingDue: CalendarDays,
};

type NextDosePanelProps = { summary: TodaySummary<Dose>; laterDoseTime: LocalDateTime | null };

export function NextDosePanel({ summary, laterDoseTime }: NextDosePanelProps) {
  const { t } = useTranslation('today');
  const formatter = useFormatter();
  const now = useNow();
  const { nextDoses } = summary;
  const [nextDose] = nextDoses;
  const medication = useMedication(nextDose?.medicationId);
  const state = getDayState(summary, now);
  const icon = <PanelIcon icon={STATE_ICONS[state]} />;

  if (state !== 'due' && state !== 'upcoming') {
    const caption = laterDoseTime
      ? t('next.later', { time: formatter.formatRelativeDateTime(laterDoseTime, now.date, true) })
      : t('next.noneLater');
    return <HeaderPanel artwork={icon} title={t(`next.${state}`)} caption={caption} />;
  }
  if (!nextDose || !medication) {
    return null;
  }

  const caption = describeDueTime(nextDose.scheduledAt, now, formatter);
  if (nextDoses.length > 1) {
    const title = t('next.doseCount', { count: nextDoses.length });
    return <HeaderPanel artwork={icon} title={title} caption={caption} />;
  }
  const { id, name } = medication;
  // A no-break space keeps the number on its unit's line.
  const amount = formatter.formatAmount(nextDose.amount, nextDose.unit).replace(' ', '\u00A0');
  return (
    <HeaderPanel
      artwork={<Avatar id={id} name={name} />}
      title={t('next.dose', { name, amount })}
      caption={caption}
    />
  );
}
