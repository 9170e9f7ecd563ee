import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import type { Dose } from '../../features/doses/doseEvent';
import { useTodayDoses } from '../../features/doses/doseQueries';
import { canQuickLog } from '../../features/doses/doseStatus';
import { isJustAfterMidnight, summarizeToday } from '../../features/doses/todaySummary';
import { useFormatter } from '../../features/localization/useFormatter';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';

/** Points out a dose that is more than an hour ahead, and says so when it is a later day's. */
export function EarlyDoseNotice({ dose }: { dose: Dose }) {
  const { t } = useTranslation('doses');
  const formatter = useFormatter();
  const now = useNow();
  const navigation = useNavigation();
  const events = useTodayDoses(now.date).data?.events ?? [];
  const scheduledDate = getDatePart(dose.scheduledAt);

  if (isJustAfterMidnight(dose, now)) {
    return null;
  }
  if (scheduledDate > now.date) {
    const date = formatter.formatRelativeDate(scheduledDate, now.date, true);
    return <Banner tone="warning" icon={CalendarClock} message={t('sheet.laterDay', { date })} />;
  }
  if (dose.status !== 'pending' || canQuickLog(dose, now)) {
    return null;
  }

  const time = formatter.formatTimePart(dose.scheduledAt);
  // After midnight Today lists the same time twice, and logging tonight's would cancel its reminder.
  const lastNightDose = summarizeToday(events, now).lastNight.find(
    ({ medicationId, status }) => medicationId === dose.medicationId && status === 'missed',
  );
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message={t(lastNightDose ? 'sheet.lastNightOpen' : 'sheet.notDueYet', { time })}
      action={
        lastNightDose && {
          label: t('sheet.openLastNight'),
          onPress: () => navigation.navigate('DoseSheet', { eventId: lastNightDose.id }),
        }
      }
    />
  );
}
