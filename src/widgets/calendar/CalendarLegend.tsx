import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_MARKS } from '../../features/history/doseCounts';
import { spacing } from '../../shared/theme/metrics';
import { Text } from '../../shared/ui/Text';
import { DayMarkIcon } from './DayMarkIcon';

/** Hidden from screen readers, because each day's label states its counts. */
export function CalendarLegend() {
  const { t } = useTranslation('calendar');
  return (
    <View aria-hidden style={styles.legend}>
      {DAY_MARKS.map(mark => (
        <View key={mark} style={styles.item}>
          <DayMarkIcon mark={mark} />
          <Text variant="tab" tone="secondary" maxFontSizeMultiplier={1.5}>
            {t(`marks.${mark}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
