import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoseEvent } from '../../features/doses/doseEvent';
import type { DoseGroup } from '../../features/doses/doseGroups';
import { useFormatter } from '../../features/localization/useFormatter';
import { sizes, spacing } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/useTheme';
import { Button } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { useQuickLog } from '../doses/useQuickLog';

/** "Mark all as taken". Afterwards it shows the group's count, so that the next row stays put. */
export function DoseGroupRow({ group }: { group: DoseGroup<DoseEvent> }) {
  const { t } = useTranslation('today');
  const { fontScale } = useTheme();
  const logDoses = useQuickLog();
  const time = useFormatter().formatTimePart(group.scheduledAt);
  const pendingIds = group.doses.filter(dose => dose.status === 'pending').map(dose => dose.id);
  const takenCount = group.doses.filter(dose => dose.status === 'taken').length;

  return (
    <View style={[styles.row, { minHeight: sizes.touchTarget * fontScale + spacing.md }]}>
      {pendingIds.length > 1 ? (
        <Button
          variant="tinted"
          isCompact
          icon={CheckCheck}
          label={t('group.markAll', { time })}
          accessibilityLabel={t('group.markAllLabel', { time, count: pendingIds.length })}
          onPress={() => logDoses(pendingIds)}
        />
      ) : (
        <Text variant="labelMedium" tone="secondary" isCentered>
          {t('group.progress', { time, takenCount, count: group.doses.length })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
