import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAYS_PER_WEEK } from '../../features/history/calendarGrid';
import { getCountsBuckets } from '../../features/history/countsByPeriod';
import { describeCounts } from '../../features/history/describeHistory';
import { getScheduledCount } from '../../features/history/doseCounts';
import { type AdherencePeriod, getTrailingRange } from '../../features/history/historyRanges';
import type { CountsByDate } from '../../features/history/historyRepository';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { spacing } from '../../shared/theme/metrics';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import { OUTCOMES, useOutcomeStyles } from './useOutcomeStyles';

const CHART_HEIGHT = 72;

const LAYOUTS = {
  7: { bucketDays: 1, gap: 14, borderRadius: 8 },
  30: { bucketDays: 1, gap: 3, borderRadius: 4 },
  90: { bucketDays: DAYS_PER_WEEK, gap: 6, borderRadius: 5 },
} satisfies Record<AdherencePeriod, unknown>;

type AdherenceChartProps = { countsByDate: CountsByDate; period: AdherencePeriod };

/** One stacked bar per day or week. A bar's height is its number of scheduled doses. */
export function AdherenceChart({ countsByDate, period }: AdherenceChartProps) {
  const { t } = useTranslation(['medications', 'format']);
  const styles = useStyles();
  const outcomeStyles = useOutcomeStyles();
  const formatter = useFormatter();
  const range = getTrailingRange(useToday(), period);
  const { bucketDays, gap, borderRadius } = LAYOUTS[period];
  const buckets = getCountsBuckets(countsByDate, range, bucketDays);
  const maxCount = Math.max(1, ...buckets.map(({ counts }) => getScheduledCount(counts)));
  const title = t(bucketDays === 1 ? 'adherence.dailyChart' : 'adherence.weeklyChart');
  const formatDay = (date: LocalDate) => formatter.formatDate(date, 'shortDayMonth');
  const hasWeekdayLabels = period === DAYS_PER_WEEK;
  const axisLabels = hasWeekdayLabels
    ? buckets.map(bucket => formatter.formatDate(bucket.range.from, 'narrowWeekday'))
    : [formatDay(range.from), title, t('format:today')];
  const bucketLabels = buckets
    .filter(({ counts }) => getScheduledCount(counts) > 0)
    .map(bucket =>
      joinLabels(formatDay(bucket.range.from), describeCounts(bucket.counts, formatter)),
    );

  return (
    <View accessible role="img" aria-label={[title, ...bucketLabels].join('. ')}>
      <View style={[styles.bars, { gap }]}>
        {buckets.map(({ range: { from }, counts }) => (
          <View
            key={from}
            style={[
              styles.bar,
              { height: (getScheduledCount(counts) / maxCount) * CHART_HEIGHT, borderRadius },
            ]}
          >
            {OUTCOMES.filter(outcome => counts[outcome] > 0).map(outcome => (
              <View
                key={outcome}
                style={[outcomeStyles[outcome], { flex: counts[outcome], borderRadius }]}
              />
            ))}
            {counts.pending > 0 && <View style={{ flex: counts.pending }} />}
          </View>
        ))}
      </View>
      <View style={[styles.axis, { gap }]}>
        {axisLabels.map((label, index) => (
          <Text
            key={index}
            variant="tab"
            tone="secondary"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={hasWeekdayLabels && styles.weekday}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  bar: {
    flex: 1,
    minHeight: 4,
    flexDirection: 'column-reverse',
    gap: 2,
    backgroundColor: colors.fill,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.sm },
  weekday: { flex: 1 },
}));
