import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { spacing } from '../../shared/theme/metrics';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { ErrorText } from '../../shared/ui/ErrorText';

type WeekdayPickerProps = { value: number[]; error?: string; onChange(value: number[]): void };

export function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation('editor');
  const { formatWeekday, weekdays } = useFormatter();

  function toggleWeekday(weekday: number) {
    const others = value.filter(other => other !== weekday);
    onChange(value.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <View style={styles.picker}>
      <ChipGroup role="group" aria-label={t('schedule.weekdays')}>
        {weekdays.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'shortWeekday')}
            accessibilityLabel={formatWeekday(weekday, 'weekday')}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  chip: { minWidth: '22.5%' },
});
