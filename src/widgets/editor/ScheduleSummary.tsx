import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeEmptySchedule, describeOutlook } from '../../features/editor/describeOutlook';
import { readAmountText } from '../../features/editor/draftSchema';
import { useRecentDoseEvents } from '../../features/editor/recentDoseEvents';
import { useFormatter } from '../../features/localization/useFormatter';
import { describeSchedule, summarizeSchedule } from '../../features/schedules/describeSchedule';
import { getTimeAmounts } from '../../features/schedules/generateSlots';
import { useNow, useToday } from '../../shared/store/clockSlice';
import { skipToken } from '../../shared/store/defineQuery';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Text } from '../../shared/ui/Text';
import { useEditor } from './EditorContext';

const MAX_LISTED_TIME_COUNT = 4;

/** Why the draft would give no reminders. Null when it gives some, or needs none. */
function useScheduleWarning(): string | null {
  const today = useToday();
  const { medication, rule } = useEditor();
  return rule && medication?.active !== false ? describeEmptySchedule(rule, today) : null;
}

/** The summary's warning in brief, for a footer that has no room for the summary. */
export function ScheduleWarning() {
  const { t } = useTranslation('editor');
  return (
    useScheduleWarning() && (
      <Text variant="labelStrong" tone="warning" isCentered>
        {t('outlook.noReminders')}
      </Text>
    )
  );
}

/** The draft's schedule in words, and its next dose. */
export function ScheduleSummary() {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const { date, dateTime } = useNow();
  const { draft, medication, rule } = useEditor();
  const { data: events } = useRecentDoseEvents(medication?.id ?? skipToken);
  const warning = useScheduleWarning();
  const outlook = useMemo(
    () => rule && describeOutlook(rule, medication, events ?? [], dateTime, formatter),
    [dateTime, events, formatter, medication, rule],
  );

  if (!rule) {
    return <Banner tone="warning" message={t('schedule.incomplete')} />;
  }
  if (warning) {
    return <Banner tone="warning" message={warning} />;
  }
  const hasInvalidTimeAmount =
    getTimeAmounts(rule) && draft.times.some(({ amount }) => !readAmountText(amount, formatter));
  return (
    <View style={styles.summary}>
      <Text variant="labelStrong" isCentered>
        {hasInvalidTimeAmount || rule.times.length > MAX_LISTED_TIME_COUNT
          ? summarizeSchedule(rule, formatter)
          : describeSchedule(rule, date, formatter)}
      </Text>
      <Text variant="label" tone="secondary" isCentered>
        {outlook}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.xs } });
