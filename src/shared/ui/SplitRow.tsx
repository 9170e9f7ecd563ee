import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useIsLargeText } from '../theme/useIsLargeText';

type SplitRowProps = {
  children: ReactNode;
  /** Relative widths, by child index. The default is equal widths. */
  weights?: readonly number[];
};

/** Lays out buttons, fields or pills side by side, and stacks them when text is large. */
export function SplitRow({ children, weights }: SplitRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={!isLargeText && { flex: weights?.[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
