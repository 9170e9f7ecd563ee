import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/metrics';

/** Wraps chips onto further lines. For a single choice, pass `role="radiogroup"` and a label. */
export function ChipGroup({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
