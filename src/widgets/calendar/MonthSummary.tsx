import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { sumCountsInRange } from '../../features/history/countsByPeriod';
import { getAdherence } from '../../features/history/doseCounts';
import { MISSED_REVIEW_DAYS } from '../../features/history/historyRanges';
import type { CountsByDate } from '../../features/history/historyRepository';
import { useMissedCount } from '../../features/history/useMissedCount';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedications } from '../../features/medications/medicationsSlice';
import { getMonthRange } from '../../shared/datetime/localDate';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { ProgressPill } from '../../shared/ui/ProgressPill';
import { SplitRow } from '../../shared/ui/SplitRow';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { UNKNOWN_FIGURE } from '../history/unknownFigure';
import { CalendarLegend } from './CalendarLegend';

type MonthSummaryProps = Pick<ViewProps, 'onLayout'> & {
  selectedDate: LocalDate;
  countsByDate: CountsByDate | undefined;
};

/** The end of the calendar panel: the legend, the month's adherence and the way to Missed review. */
export function MonthSummary({ selectedDate, countsByDate, onLayout }: MonthSummaryProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatCount, formatDate, formatPercent } = useFormatter();
  const today = useToday();
  const hasMedications = useMedications().length > 0;
  const missedCount = useMissedCount();
  const month = getMonthRange(selectedDate);
  const adherence = getAdherence(sumCountsInRange(countsByDate ?? {}, month));
  const emptyText = t(month.to < today ? 'nothingDue' : 'nothingDueYet');
  const adherenceText = adherence === null ? emptyText : formatPercent(adherence);
  const reviewLabel = t('review.link', { dayCount: MISSED_REVIEW_DAYS });
  const reviewValue =
    missedCount === undefined
      ? UNKNOWN_FIGURE
      : t('review.linkValue', { count: missedCount, value: formatCount(missedCount) });

  return (
    <View onLayout={onLayout} style={styles.summary}>
      <CalendarLegend />
      {hasMedications && (
        <SplitRow>
          <ProgressPill
            label={t('monthAdherence', { month: formatDate(selectedDate, 'month') })}
            value={countsByDate ? adherenceText : UNKNOWN_FIGURE}
            progress={adherence ?? 0}
          />
          <Touchable
            aria-label={joinLabels(reviewLabel, reviewValue)}
            onPress={() => navigation.navigate('MissedReview')}
            style={styles.review}
          >
            <View style={styles.reviewText}>
              <Text variant="caption" tone="secondary">
                {reviewLabel}
              </Text>
              <Text variant="bodyStrong" tone={missedCount ? 'error' : 'accent'}>
                {reviewValue}
              </Text>
            </View>
            <Icon icon={ChevronRight} size={20} />
          </Touchable>
        </SplitRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  review: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: 14,
    borderRadius: 20,
    backgroundColor: colors.well,
  },
  reviewText: { flex: 1 },
}));
