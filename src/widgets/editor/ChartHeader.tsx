import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Text } from '../../shared/ui/Text';

export function ChartHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="label" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
