import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Medication } from '../../features/medications/medicationSchema';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Avatar } from '../../shared/ui/Avatar';
import { Text } from '../../shared/ui/Text';

type SheetMedicationHeaderProps = PropsWithChildren<{ medication: Medication; action?: ReactNode }>;

export function SheetMedicationHeader({
  medication,
  action,
  children,
}: SheetMedicationHeaderProps) {
  const isLargeText = useIsLargeText();
  const avatar = <Avatar id={medication.id} name={medication.name} size={48} />;
  const titles = (
    <View style={[styles.titles, !isLargeText && styles.flexible]}>
      <Text role="heading" variant="heading">
        {medication.name}
      </Text>
      {children}
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {avatar}
        {!isLargeText && titles}
        {action}
      </View>
      {isLargeText && titles}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingLeft: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  titles: { justifyContent: 'center', gap: 2 },
  flexible: { flex: 1 },
});
