import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Logo } from '../../shared/ui/Logo';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { Text } from '../../shared/ui/Text';

const RING_SIZE = 104;

type TodayHeaderProps = { takenCount?: number; scheduledCount?: number };

/** The date and, on a day with scheduled doses, the progress ring. */
export function TodayHeader({ takenCount = 0, scheduledCount = 0 }: TodayHeaderProps) {
  const { t } = useTranslation(['today', 'common']);
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const date = <Text tone="onGradient">{formatter.formatDate(useToday(), 'weekdayDayMonth')}</Text>;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <View style={styles.brand}>
            <Logo />
            <Text variant="bodyStrong" tone="onGradient" maxFontSizeMultiplier={1.3}>
              {t('common:appName')}
            </Text>
          </View>
          <Text role="heading" variant="title" tone="onGradient">
            {t('title')}
          </Text>
          {!isLargeText && date}
        </View>
        {scheduledCount > 0 && (
          <ProgressRing
            size={RING_SIZE}
            tone="onGradient"
            progress={takenCount / scheduledCount}
            accessibilityLabel={t('ring.label', { takenCount, count: scheduledCount })}
          >
            <Text
              variant={scheduledCount < 10 ? 'headline' : 'heading'}
              tone="onGradient"
              isTabular
              maxFontSizeMultiplier={1.15}
            >
              {t('ring.fraction', { takenCount, scheduledCount })}
            </Text>
            <Text variant="caption" tone="onGradient" maxFontSizeMultiplier={1.15}>
              {t('ring.caption')}
            </Text>
          </ProgressRing>
        )}
      </View>
      {isLargeText && date}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  row: { minHeight: RING_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
});
