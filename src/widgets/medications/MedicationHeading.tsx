import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import type { ScheduleState } from '../../features/medications/getScheduleState';
import type { Medication } from '../../features/medications/medicationSchema';
import { describeAmount } from '../../features/schedules/describeSchedule';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Avatar } from '../../shared/ui/Avatar';
import { Text } from '../../shared/ui/Text';
import { MedicationTags } from './MedicationTags';
import { useMedicationTags } from './useMedicationTags';

/** A longer name is set in a smaller style. */
const MAX_HEADLINE_LENGTH = 18;

type MedicationHeadingProps = { medication: Medication; state: ScheduleState };

export function MedicationHeading({ medication: { id, name }, state }: MedicationHeadingProps) {
  const { t } = useTranslation('medications');
  const formatter = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const tags = useMedicationTags(state);
  return (
    <View style={styles.heading}>
      {!isLargeText && <Avatar id={id} name={name} size={64} />}
      <View style={styles.text}>
        <Text
          role="heading"
          variant={name.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}
          maxFontSizeMultiplier={1.5}
        >
          {name}
        </Text>
        <Text tone="secondary">
          {t('detail.perDose', { amount: describeAmount(state.current.rule, today, formatter) })}
        </Text>
        <MedicationTags tags={tags} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
