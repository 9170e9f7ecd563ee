import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { sizes, spacing } from '../../theme/metrics';

/** Positions a toast above the tab bar or a footer button, and above the keyboard. */
export function ToastOverlay({
  keyboardHeight,
  children,
}: PropsWithChildren<{ keyboardHeight: number }>) {
  const insets = useSafeAreaInsets();
  const bottom = keyboardHeight + insets.bottom + sizes.tabBar + spacing.lg;
  const anchor = <View style={[styles.anchor, { bottom }]}>{children}</View>;

  // iOS presents modal routes outside the root view, so a sibling view would be covered.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {anchor}
    </FullWindowOverlay>
  ) : (
    anchor
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    right: spacing.gutter,
    left: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
