import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { movePhase } from '../../features/editor/draftEdits';
import { readAmountText } from '../../features/editor/draftSchema';
import type { PhaseDraft } from '../../features/editor/medicationDraft';
import { describePeriod } from '../../features/editor/planDates';
import { useFormatter } from '../../features/localization/useFormatter';
import { SCHEDULE_LIMITS } from '../../features/schedules/scheduleSchema';
import type { DateRange } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { SplitRow } from '../../shared/ui/SplitRow';
import { Stepper } from '../../shared/ui/Stepper';
import { Text } from '../../shared/ui/Text';
import { AmountField } from '../inputs/AmountField';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';

type PhaseCardProps = { phase: PhaseDraft; index: number; period: DateRange | undefined };

export function PhaseCard({ phase, index, period }: PhaseCardProps) {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const today = useToday();
  const { draft, errors, updateDraft } = useEditor();
  const { phases, times, unit } = draft;
  const number = index + 1;
  const amount = readAmountText(phase.amount, formatter);
  const phaseErrors = errors.phases?.[index];

  function updatePhase(changes: Partial<PhaseDraft>) {
    updateDraft({
      phases: phases.map(other => (other.key === phase.key ? { ...phase, ...changes } : other)),
    });
  }

  return (
    <ErrorAnchor isInvalid={Boolean(phaseErrors)}>
      <Card variant="form" style={styles.card}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text role="heading" variant="bodyStrong">
              {t('phases.stage', { number })}
            </Text>
            <Text variant="label" tone="secondary">
              {period ? describePeriod(period, today, formatter) : ' '}
            </Text>
          </View>
          {phases.length > 1 && (
            <View style={styles.actions}>
              <IconButton
                icon={ArrowUp}
                tone="secondary"
                accessibilityLabel={t('phases.moveUp', { number })}
                isDisabled={index === 0}
                onPress={() => updateDraft({ phases: movePhase(phases, index, index - 1) })}
              />
              <IconButton
                icon={ArrowDown}
                tone="secondary"
                accessibilityLabel={t('phases.moveDown', { number })}
                isDisabled={number === phases.length}
                onPress={() => updateDraft({ phases: movePhase(phases, index, index + 1) })}
              />
              <IconButton
                icon={Trash}
                tone="secondary"
                accessibilityLabel={t('phases.remove', { number })}
                onPress={() =>
                  updateDraft({ phases: phases.filter(({ key }) => key !== phase.key) })
                }
              />
            </View>
          )}
        </View>
        <SplitRow>
          <AmountField
            label={t('amount.label')}
            accessibilityLabel={t('phases.stageAmount', { number })}
            value={phase.amount}
            unit={unit}
            error={phaseErrors?.amount?.message}
            onChangeText={text => updatePhase({ amount: text })}
          />
          <Stepper
            label={t('phases.days')}
            accessibilityLabel={t('phases.stageDays', { number })}
            value={phase.lengthDays}
            min={1}
            max={SCHEDULE_LIMITS.maxPhaseDays}
            onChange={lengthDays => updatePhase({ lengthDays })}
          />
        </SplitRow>
        {amount !== null && (
          <Text variant="label" tone="secondary" style={styles.total}>
            {t('phases.dailyTotal', {
              count: times.length,
              total: formatter.formatAmount(amount * times.length, unit),
            })}
          </Text>
        )}
      </Card>
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.lg },
  actions: { flexDirection: 'row' },
  total: { paddingHorizontal: spacing.lg },
});
