import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { describeCounts } from '../../features/history/describeHistory';
import { countDoses } from '../../features/history/doseCounts';
import { MISSED_REVIEW_DAYS } from '../../features/history/historyRanges';
import { useFormatter } from '../../features/localization/useFormatter';
import { groupBy } from '../../shared/collections';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { Text } from '../../shared/ui/Text';
import { DoseRow } from '../doses/DoseRow';
import type { BulkLogRequest } from './BulkLogDialog';
import { DayGroupHeader } from './DayGroupHeader';
import { DayGroupRow } from './DayGroupRow';

type MissedDoseListProps = {
  /** Ordered by time. */
  doses: readonly DoseEvent[];
  headerAction?: ReactNode;
  onLogDay(request: BulkLogRequest): void;
};

/** Groups `doses` by day, newest day first. */
export function MissedDoseList({ doses, headerAction, onLogDay }: MissedDoseListProps) {
  const { t } = useTranslation('calendar');
  const formatter = useFormatter();
  const today = useToday();
  const sections = useMemo(
    () =>
      [...groupBy(doses, dose => getDatePart(dose.scheduledAt))]
        .map(([date, data]) => ({ key: date, data }))
        .reverse(),
    [doses],
  );

  function renderDayHeader(date: LocalDate, dayDoses: readonly DoseEvent[]) {
    const title = formatter.formatRelativeDate(date, today);
    const eventIds = dayDoses.map(({ id }) => id);
    const statuses: BulkLogRequest['status'][] =
      eventIds.length > 1 ? ['taken', 'skipped'] : ['skipped'];
    const actions = statuses.map(status => {
      const label = t(`review.${status}.action`, { count: eventIds.length });
      return {
        label,
        accessibilityLabel: t('review.dayAction', { action: label, date: title }),
        onPress: () => onLogDay({ status, eventIds, date }),
      };
    });
    const detail = describeCounts(countDoses(dayDoses), formatter);
    return <DayGroupHeader title={title} detail={detail} actions={actions} />;
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.summary}>
          <Text variant="bodyStrong">
            {t('review.summary', {
              count: doses.length,
              value: formatter.formatCount(doses.length),
              dayCount: MISSED_REVIEW_DAYS,
            })}
          </Text>
          <Text variant="label" tone="secondary">
            {t('review.hint')}
          </Text>
          {headerAction && <View style={styles.headerAction}>{headerAction}</View>}
        </View>
      }
      renderSectionHeader={({ section }) => renderDayHeader(section.key, section.data)}
      renderItem={({ item, index, section }) => (
        <DayGroupRow index={index} rowCount={section.data.length}>
          <DoseRow dose={item} />
        </DayGroupRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  headerAction: { paddingTop: spacing.sm },
  summary: { gap: 2, paddingHorizontal: spacing.inset, paddingVertical: spacing.xs },
});
