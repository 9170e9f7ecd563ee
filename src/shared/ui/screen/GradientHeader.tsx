import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { GradientFill } from '../GradientFill';

const EDGE_HEIGHT = 12;

/** A gradient that starts under the status bar and ends in a bowed edge. */
export function GradientHeader({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <GradientFill name="header" />
      {children}
      <View aria-hidden style={styles.edge}>
        <Svg width="100%" height={EDGE_HEIGHT} viewBox="0 0 100 12" preserveAspectRatio="none">
          <Path d="M0 0Q50 20 100 0V12H0Z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  // The edge overlaps the gradient's last row, so that pixel rounding leaves no line.
  edge: { position: 'absolute', right: 0, bottom: -1, left: 0, height: EDGE_HEIGHT },
});
