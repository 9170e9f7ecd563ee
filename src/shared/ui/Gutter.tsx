import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/metrics';

/** Insets controls that sit on the screen's background. Cards span the full width instead. */
export function Gutter({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.gutter, style]} />;
}

const styles = StyleSheet.create({
  gutter: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
