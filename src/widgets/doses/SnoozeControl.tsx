import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { snoozeDoses } from '../../features/doses/doseThunks';
import { getNextOccurrence, getPendingSnoozeTime } from '../../features/doses/snoozeTime';
import { useFormatter } from '../../features/localization/useFormatter';
import { readClock } from '../../shared/datetime/clockReading';
import { getLater } from '../../shared/datetime/localDate';
import { addMinutes, getTimePart } from '../../shared/datetime/localDateTime';
import { useServices } from '../../shared/services/ServicesContext';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { useDateTimePicker } from '../../shared/ui/useDateTimePicker';
import type { SheetSave } from './useSheetSave';

const DEFAULT_DELAY_MINUTES = 30;

/** "Remind me at…" or, once set, the reminder's time with ways to change and cancel it. */
export function SnoozeControl({ event, save }: { event: DoseEvent; save: SheetSave }) {
  const { t } = useTranslation('doses');
  const { clock } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const { pickTime, picker } = useDateTimePicker();
  const snoozeTime = getPendingSnoozeTime(event, now);

  async function pickSnoozeTime() {
    const suggestion = addMinutes(getLater(event.scheduledAt, now.dateTime), DEFAULT_DELAY_MINUTES);
    const value = getTimePart(snoozeTime ?? suggestion);
    const time = await pickTime({ title: t('sheet.remindTitle'), value });
    if (time !== null) {
      await save(snoozeDoses([event.id], getNextOccurrence(time, readClock(clock))));
    }
  }

  return (
    <>
      {snoozeTime ? (
        <Banner
          icon={AlarmClock}
          message={t('sheet.reminderSet', {
            time: formatter.formatRelativeDateTime(snoozeTime, now.date, true),
          })}
          action={{ label: t('sheet.changeReminder'), onPress: pickSnoozeTime }}
          secondaryAction={{
            label: t('sheet.cancelReminder'),
            onPress: () => save(snoozeDoses([event.id], null)),
          }}
        />
      ) : (
        <Button
          variant="tinted"
          isCompact
          icon={AlarmClock}
          label={t('sheet.remind')}
          onPress={pickSnoozeTime}
        />
      )}
      {picker}
    </>
  );
}
