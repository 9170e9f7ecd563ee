import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describePeriod,
  getCycleDay,
  getCycleStart,
  listPeriods,
} from '../../features/editor/planDates';
import { useFormatter } from '../../features/localization/useFormatter';
import { describePlanPosition } from '../../features/schedules/describeSchedule';
import { getCyclePosition } from '../../features/schedules/planPosition';
import type { CycleSpec } from '../../features/schedules/scheduleSchema';
import { addDays } from '../../shared/datetime/localDate';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { ChartHeader } from './ChartHeader';

/** A longer cycle is drawn as one bar. */
const MAX_GRID_DAYS = 42;
const COLUMN_COUNT = 7;
const SWATCH_WIDTH = 16;

/** The current cycle, laid out like a blister pack, with the dates of its parts. */
export function CycleChart({ cycle, startDate }: { cycle: CycleSpec; startDate: LocalDate }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const formatter = useFormatter();
  const today = useToday();
  const { activeDays, pauseDays, pauseKind } = cycle;
  const dayCount = activeDays + pauseDays;
  const currentDay = getCycleDay(cycle, startDate, today);
  const cycleStart = currentDay ? getCycleStart(today, currentDay) : startDate;
  const nextStart = addDays(cycleStart, dayCount);
  const [activePeriod, pausePeriod] = listPeriods(cycleStart, [activeDays, pauseDays]);
  const legend = [
    { label: t('cycle.activeDays'), period: activePeriod, style: styles.active },
    { label: t(`cycle.pauseDays.${pauseKind}`), period: pausePeriod, style: styles[pauseKind] },
    { label: t('cycle.nextCycle'), period: { from: nextStart, to: nextStart }, style: null },
  ];

  return (
    <Card variant="content">
      <ChartHeader
        title={t('cycle.length', { count: dayCount })}
        detail={
          currentDay
            ? t('cycle.position', {
                position: describePlanPosition(getCyclePosition(cycle, currentDay - 1)),
              })
            : undefined
        }
      />
      {dayCount <= MAX_GRID_DAYS ? (
        <View aria-hidden style={styles.grid}>
          {Array.from({ length: dayCount }, (_, index) => (
            <View key={index} style={[styles.cell, index + 1 === currentDay && styles.currentCell]}>
              <View style={[styles.day, index < activeDays ? styles.active : styles[pauseKind]]}>
                <Text
                  variant="captionStrong"
                  tone={index < activeDays ? 'onAccent' : 'primary'}
                  maxFontSizeMultiplier={1.2}
                  isTabular
                >
                  {index + 1}
                </Text>
              </View>
            </View>
          ))}
        </View>
      ) : (
        <View aria-hidden style={styles.bar}>
          <View style={[styles.day, styles.active, { flex: activeDays }]} />
          <View style={[styles.day, styles[pauseKind], { flex: pauseDays }]} />
          {currentDay !== null && (
            <View style={[styles.marker, { left: `${((currentDay - 0.5) / dayCount) * 100}%` }]} />
          )}
        </View>
      )}
      <View style={styles.legend}>
        {legend.map(({ label, period, style }) => (
          <View key={label} accessible style={styles.legendRow}>
            <View style={[styles.swatch, style]} />
            <Text variant="label" tone="secondary" style={styles.legendLabel}>
              {label}
            </Text>
            <Text variant="labelMedium" style={isLargeText && styles.stackedPeriod}>
              {period && describePeriod(period, today, formatter)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: {
    // Rounded down, so that the last column never wraps.
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    padding: 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  currentCell: { borderColor: colors.textPrimary },
  day: {
    minWidth: 6,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  active: { backgroundColor: colors.accentFill },
  placebo: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentFill },
  pause: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.icon },
  bar: { flexDirection: 'row', gap: 2, paddingVertical: spacing.xs },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    marginLeft: -2,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
  legend: { gap: spacing.xs },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  legendLabel: { flexGrow: 1 },
  stackedPeriod: { width: '100%', paddingLeft: SWATCH_WIDTH + spacing.sm },
  swatch: { width: SWATCH_WIDTH, height: 12, borderRadius: 6 },
}));
