import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sortTimes, suggestNextTime } from '../../features/editor/draftEdits';
import type { TimeDraft } from '../../features/editor/medicationDraft';
import { useFormatter } from '../../features/localization/useFormatter';
import { SCHEDULE_LIMITS } from '../../features/schedules/scheduleSchema';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { IconButton } from '../../shared/ui/IconButton';
import { LabelValueRow } from '../../shared/ui/LabelValueRow';
import { RemovableChip } from '../../shared/ui/RemovableChip';
import { Text } from '../../shared/ui/Text';
import { useDateTimePicker } from '../../shared/ui/useDateTimePicker';
import { useEditor } from './EditorContext';

export function TimesRow() {
  const { t } = useTranslation('editor');
  const { formatTime } = useFormatter();
  const today = useToday();
  const { pickTime, picker } = useDateTimePicker();
  const { draft, updateDraft } = useEditor();
  const [error, setError] = useState<string>();
  const { times } = draft;
  const isFull = times.length >= SCHEDULE_LIMITS.maxTimeCount;

  function replaceTimes(nextTimes: TimeDraft[]) {
    setError(undefined);
    updateDraft({ times: sortTimes(nextTimes) });
  }

  /** Opens the picker on `entry`, and stores the result beside `otherEntries`. */
  async function editTime(entry: TimeDraft, otherEntries: TimeDraft[]) {
    const time = await pickTime({ title: t('times.pickerTitle'), value: entry.time });
    if (time === null) {
      return;
    }
    if (otherEntries.some(other => other.time === time)) {
      setError(t('times.duplicate', { time: formatTime(time) }));
    } else {
      replaceTimes([...otherEntries, { ...entry, time }]);
    }
  }

  return (
    <LabelValueRow label={t('times.label')} error={error}>
      <ChipGroup style={styles.chips}>
        {times.map(entry => {
          const otherEntries = times.filter(other => other !== entry);
          return (
            <RemovableChip
              key={entry.time}
              label={formatTime(entry.time)}
              accessibilityLabel={t('times.change', { time: formatTime(entry.time) })}
              onPress={() => editTime(entry, otherEntries)}
              onRemove={times.length > 1 ? () => replaceTimes(otherEntries) : undefined}
            />
          );
        })}
        {!isFull && (
          <IconButton
            icon={Plus}
            variant="tinted"
            accessibilityLabel={t('times.add')}
            onPress={() => editTime({ time: suggestNextTime(times, today), amount: '' }, times)}
          />
        )}
      </ChipGroup>
      {isFull && (
        <Text variant="caption" tone="secondary">
          {t('times.limit', { count: times.length })}
        </Text>
      )}
      {picker}
    </LabelValueRow>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: spacing.xs } });
