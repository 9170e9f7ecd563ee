import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePhases } from '../../features/editor/describeDraft';
import { readAmountText } from '../../features/editor/draftSchema';
import type { RuleDraft } from '../../features/editor/medicationDraft';
import { describePeriod } from '../../features/editor/planDates';
import { useFormatter } from '../../features/localization/useFormatter';
import { countDaysBetween } from '../../shared/datetime/localDate';
import type { DateRange } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { Text } from '../../shared/ui/Text';
import { ChartHeader } from './ChartHeader';

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 8;
/** With more phases, a bar is too narrow for a label. */
const MAX_LABELED_PHASE_COUNT = 6;

/** One bar per phase: its width is the length, and its height the amount. */
export function PhaseChart({ draft, periods }: { draft: RuleDraft; periods: DateRange[] }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const amounts = draft.phases.map(phase => readAmountText(phase.amount, formatter) ?? 0);
  const maxAmount = Math.max(...amounts);
  const lastDate = periods[draft.phases.length - 1]?.to;
  const hasLabels = draft.phases.length <= MAX_LABELED_PHASE_COUNT;

  return (
    <Card variant="content">
      <ChartHeader
        title={
          lastDate
            ? t('phases.planLength', { count: countDaysBetween(draft.startDate, lastDate) + 1 })
            : t('phases.label')
        }
        detail={
          lastDate && describePeriod({ from: draft.startDate, to: lastDate }, today, formatter)
        }
      />
      <View
        accessible
        role="img"
        aria-label={describePhases(draft, formatter) ?? t('phases.empty')}
        style={[styles.chart, hasLabels && styles.labeledChart]}
      >
        {draft.phases.map(({ key, lengthDays }, index) => {
          const amount = amounts[index] ?? 0;
          const period = periods[index];
          const height = amount ? (amount / maxAmount) * MAX_BAR_HEIGHT : MAX_BAR_HEIGHT / 2;
          return (
            <View key={key} style={[{ flex: lengthDays ?? 1 }, hasLabels && styles.labeledColumn]}>
              {hasLabels && amount > 0 && (
                <Text variant="captionStrong" maxFontSizeMultiplier={1.2} isCentered>
                  {formatter.formatAmount(amount, draft.unit)}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  period && period.to < today && styles.pastBar,
                  amount === 0 && styles.emptyBar,
                  { height: Math.max(MIN_BAR_HEIGHT, height) },
                ]}
              />
              {hasLabels && (
                <Text
                  variant="caption"
                  tone="secondary"
                  maxFontSizeMultiplier={1}
                  numberOfLines={1}
                  isCentered
                >
                  {period ? formatter.formatDate(period.from, 'shortDayMonth') : ' '}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  // The fixed minimum keeps the fields below still while an amount is typed.
  labeledChart: { minHeight: MAX_BAR_HEIGHT + 44, gap: spacing.xs },
  labeledColumn: { minWidth: '15%', gap: spacing.xs },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.accentFill },
  pastBar: { borderWidth: 1, borderColor: colors.accentFill, backgroundColor: colors.accentTint },
  emptyBar: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.icon,
    backgroundColor: colors.transparent,
  },
}));
