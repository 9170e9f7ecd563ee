import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { getScheduleState } from '../../features/medications/getScheduleState';
import type { Medication } from '../../features/medications/medicationSchema';
import { describeAmount, summarizeSchedule } from '../../features/schedules/describeSchedule';
import { useNow } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Avatar } from '../../shared/ui/Avatar';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { ProgressPill } from '../../shared/ui/ProgressPill';
import { SplitRow } from '../../shared/ui/SplitRow';
import { type SwipeAction, SwipeableRow } from '../../shared/ui/SwipeableRow';
import { Text } from '../../shared/ui/Text';
import { MedicationTags } from './MedicationTags';
import { type PillCounts, useMedicationPills } from './useMedicationPills';
import { useMedicationTags } from './useMedicationTags';

type MedicationCardProps = PillCounts & {
  medication: Medication;
  actions: readonly SwipeAction[];
};

export function MedicationCard({ medication, actions, ...counts }: MedicationCardProps) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const state = getScheduleState(medication, now);
  const tags = useMedicationTags(state);
  const pills = useMedicationPills(state, counts);
  const { id, name } = medication;
  const amount = describeAmount(state.current.rule, now.date, formatter);
  const schedule = summarizeSchedule(state.current.rule, formatter);

  return (
    <SwipeableRow
      accessibilityLabel={joinLabels(
        name,
        amount,
        schedule,
        ...tags.map(tag => tag.label),
        ...pills.flatMap(pill => [pill.label, pill.value]),
      )}
      actions={actions}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId: id })}
      style={styles.card}
    >
      <View style={styles.header}>
        {!isLargeText && <Avatar id={id} name={name} size={48} />}
        <View style={styles.text}>
          <Text variant="bodyMedium">{name}</Text>
          <Text variant="label" tone="secondary">
            {t(isLargeText ? 'stackedSummary' : 'summary', { amount, schedule })}
          </Text>
          <MedicationTags tags={tags} />
        </View>
        {!isLargeText && <Icon icon={ChevronRight} />}
      </View>
      {pills.length > 0 && (
        <SplitRow>
          {pills.map(pill => (
            <ProgressPill key={pill.label} {...pill} />
          ))}
        </SplitRow>
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
