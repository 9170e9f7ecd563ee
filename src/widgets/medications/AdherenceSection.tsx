import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumCountsInRange } from '../../features/history/countsByPeriod';
import { getAdherence, getDueCount } from '../../features/history/doseCounts';
import {
  ADHERENCE_PERIODS,
  type AdherencePeriod,
  getTrailingRange,
  OVERVIEW_DAYS,
} from '../../features/history/historyRanges';
import type { CountsByDate } from '../../features/history/historyRepository';
import { useFormatter } from '../../features/localization/useFormatter';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { Section } from '../../shared/ui/Section';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Text } from '../../shared/ui/Text';
import { AdherenceChart } from './AdherenceChart';
import { OUTCOMES, useOutcomeStyles } from './useOutcomeStyles';

export function AdherenceSection({ countsByDate }: { countsByDate: CountsByDate }) {
  const { t } = useTranslation(['medications', 'calendar']);
  const outcomeStyles = useOutcomeStyles();
  const { formatCount, formatPercent } = useFormatter();
  const [period, setPeriod] = useState<AdherencePeriod>(OVERVIEW_DAYS);
  const counts = sumCountsInRange(countsByDate, getTrailingRange(useToday(), period));
  const adherence = getAdherence(counts);
  const dueCount = getDueCount(counts);

  return (
    <Section title={t('adherence.title')} footnote={t('adherence.footnote')}>
      <Card variant="content" style={styles.card}>
        <SegmentedControl<AdherencePeriod>
          accessibilityLabel={t('adherence.period')}
          options={ADHERENCE_PERIODS.map(dayCount => ({
            value: dayCount,
            label: t('adherence.days', { dayCount }),
          }))}
          value={period}
          onChange={setPeriod}
        />
        {adherence === null ? (
          <Text tone="secondary" isCentered>
            {t('adherence.nothingDue', { dayCount: period })}
          </Text>
        ) : (
          <>
            <View accessible style={styles.figure}>
              <Text variant="title">{formatPercent(adherence)}</Text>
              <Text tone="secondary" style={styles.summary}>
                {t('adherence.summary', {
                  count: dueCount,
                  taken: formatCount(counts.taken),
                  total: formatCount(dueCount),
                })}
              </Text>
            </View>
            <AdherenceChart countsByDate={countsByDate} period={period} />
            <View style={styles.legend}>
              {OUTCOMES.map(outcome => (
                <View key={outcome} style={styles.legendItem}>
                  <View style={[styles.swatch, outcomeStyles[outcome]]} />
                  <Text variant="labelMedium">
                    {t(`calendar:counts.${outcome}`, { value: formatCount(counts[outcome]) })}
                  </Text>
                </View>
              ))}
            </View>
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  summary: { flexShrink: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
