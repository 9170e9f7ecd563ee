import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getChosenDateTime,
  inferTakenAt,
  isChoiceInFuture,
  type TakenTimeChoice,
} from '../../features/doses/takenTimeChoice';
import { useFormatter } from '../../features/localization/useFormatter';
import { getDatePart, getTimePart, joinDateTime } from '../../shared/datetime/localDateTime';
import type { LocalDateTime } from '../../shared/datetime/types';
import { readClock } from '../../shared/datetime/clockReading';
import { useServices } from '../../shared/services/ServicesContext';
import { useNow } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { ErrorText } from '../../shared/ui/ErrorText';
import { Field } from '../../shared/ui/Field';
import { SelectField } from '../../shared/ui/SelectField';
import { SplitRow } from '../../shared/ui/SplitRow';
import { useDateTimePicker } from '../../shared/ui/useDateTimePicker';

type TakenTimeFieldProps = {
  value: TakenTimeChoice;
  onChange(value: TakenTimeChoice): void;
  scheduledAt?: LocalDateTime;
  /** The time that is being corrected. With it, only the date and time fields show. */
  recordedAt?: LocalDateTime | null;
};

export function TakenTimeField({ value, onChange, scheduledAt, recordedAt }: TakenTimeFieldProps) {
  const { t } = useTranslation('doses');
  const { clock } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const { pickDate, pickTime, picker } = useDateTimePicker();
  const dateTime = getChosenDateTime(value, now);
  const date = getDatePart(dateTime);

  async function changeTime() {
    const time = await pickTime({ title: t('takenTime.time'), value: getTimePart(dateTime) });
    if (time === null) {
      return;
    }
    const isDateFixed = value.kind === 'custom' && value.isDateFixed;
    // Minutes can pass while the picker is open.
    const pickedAt = readClock(clock);
    const reference = scheduledAt ?? recordedAt ?? pickedAt.dateTime;
    onChange({
      kind: 'custom',
      dateTime: isDateFixed ? joinDateTime(date, time) : inferTakenAt(time, reference, pickedAt),
      isDateFixed,
    });
  }

  async function changeDate() {
    const picked = await pickDate({
      title: t('takenTime.date'),
      value: date,
      maximumDate: now.date,
    });
    if (picked !== null) {
      const pickedDateTime = joinDateTime(picked, getTimePart(dateTime));
      onChange({ kind: 'custom', dateTime: pickedDateTime, isDateFixed: true });
    }
  }

  const summary = t('takenTime.summary', {
    time: formatter.formatRelativeDateTime(dateTime, now.date, true),
  });
  return (
    <View style={styles.field}>
      {!recordedAt && (
        <Field label={t('takenTime.question')} hint={value.kind === 'custom' ? undefined : summary}>
          <ChipGroup role="radiogroup" aria-label={t('takenTime.question')}>
            <Chip
              style={styles.chip}
              label={t('takenTime.now')}
              isSelected={value.kind === 'now'}
              onPress={() => onChange({ kind: 'now' })}
            />
            {scheduledAt && scheduledAt < now.dateTime ? (
              <Chip
                style={styles.chip}
                label={t('takenTime.scheduled', { time: formatter.formatTimePart(scheduledAt) })}
                isSelected={value.kind === 'scheduled'}
                onPress={() => onChange({ kind: 'scheduled', dateTime: scheduledAt })}
              />
            ) : null}
            <Chip
              style={styles.chip}
              label={t('takenTime.other')}
              isSelected={value.kind === 'custom'}
              onPress={changeTime}
            />
          </ChipGroup>
        </Field>
      )}
      {value.kind === 'custom' && (
        <SplitRow>
          <SelectField
            label={t('takenTime.date')}
            value={formatter.formatRelativeDate(date, now.date)}
            icon={CalendarDays}
            onPress={changeDate}
          />
          <SelectField
            label={t('takenTime.time')}
            value={formatter.formatTimePart(dateTime)}
            icon={Clock}
            onPress={changeTime}
          />
        </SplitRow>
      )}
      {isChoiceInFuture(value, now, recordedAt) && (
        <ErrorText message={t('takenTime.futureError')} style={styles.error} />
      )}
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  chip: { flexGrow: 1 },
  error: { paddingHorizontal: spacing.lg },
});
