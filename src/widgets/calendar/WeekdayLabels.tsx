import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { spacing } from '../../shared/theme/metrics';
import { Text } from '../../shared/ui/Text';

export function WeekdayLabels() {
  const { weekdays, formatWeekday } = useFormatter();
  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map(weekday => (
        <Text
          key={weekday}
          variant="captionStrong"
          tone="secondary"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}
          style={styles.label}
        >
          {formatWeekday(weekday, 'shortWeekday')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.xs },
  label: { flex: 1 },
});
