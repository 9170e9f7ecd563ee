import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import type { LabeledAction } from './usePressGuard';

export type SectionHeaderProps = {
  title: string;
  tone?: Tone;
  action?: LabeledAction & { accessibilityLabel?: string };
};

export function SectionHeader({ title, tone = 'secondary', action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="labelStrong" tone={tone} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="labelStrong" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.inset,
  },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  // The negative margin keeps a header with an action as tall as one without.
  action: { flexShrink: 1, alignItems: 'flex-end', justifyContent: 'center', marginVertical: -6 },
});
