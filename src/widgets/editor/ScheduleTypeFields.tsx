import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePhases } from '../../features/editor/describeDraft';
import { useFormatter } from '../../features/localization/useFormatter';
import { describeDays } from '../../features/schedules/describeSchedule';
import { SCHEDULE_LIMITS } from '../../features/schedules/scheduleSchema';
import { spacing } from '../../shared/theme/metrics';
import { LabelValueRow } from '../../shared/ui/LabelValueRow';
import { Stepper } from '../../shared/ui/Stepper';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { WeekdayPicker } from './WeekdayPicker';

/** The inputs of the selected schedule type. */
export function ScheduleTypeFields({ onOpenBuilder }: { onOpenBuilder(): unknown }) {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const { draft, errors, rule, updateDraft } = useEditor();
  const { intervalDays } = draft;

  switch (draft.type) {
    case 'daily':
    case 'asNeeded':
      return null;
    case 'weekdays':
      return (
        <ErrorAnchor isInvalid={Boolean(errors.weekdays)}>
          <View style={styles.fields}>
            <WeekdayPicker
              value={draft.weekdays}
              error={errors.weekdays?.message}
              onChange={weekdays => updateDraft({ weekdays })}
            />
          </View>
        </ErrorAnchor>
      );
    case 'interval':
      return (
        <ErrorAnchor isInvalid={intervalDays === null}>
          <View style={styles.fields}>
            <Stepper
              label={t('schedule.intervalDays')}
              hint={intervalDays ? t('schedule.intervalHint', { count: intervalDays }) : undefined}
              value={intervalDays}
              min={SCHEDULE_LIMITS.minIntervalDays}
              max={SCHEDULE_LIMITS.maxIntervalDays}
              onChange={value => updateDraft({ intervalDays: value })}
            />
          </View>
        </ErrorAnchor>
      );
    case 'cycle':
      return (
        <LabelValueRow
          label={t('cycle.edit')}
          value={rule ? describeDays(rule, formatter) : undefined}
          placeholder={t('schedule.incomplete')}
          onPress={onOpenBuilder}
        />
      );
    case 'phased':
      return (
        <LabelValueRow
          label={t('phases.perDose')}
          value={describePhases(draft, formatter)}
          placeholder={t('phases.empty')}
          valueLineLimit={4}
          onPress={onOpenBuilder}
        />
      );
  }
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
