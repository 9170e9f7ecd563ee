import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { GradientName } from '../theme/gradients';
import { useTheme } from '../theme/useTheme';

const DIRECTIONS = {
  header: { x1: 0, y1: 0, x2: 1, y2: 1 },
  hero: { x1: 0, y1: 1, x2: 1, y2: 0 },
  button: { x1: 0, y1: 0, x2: 1, y2: 0 },
  statusBar: { x1: 0, y1: 0, x2: 1, y2: 0 },
} satisfies Record<GradientName, object>;

/** Fills its parent with a gradient. A parent with rounded corners needs `overflow: 'hidden'`. */
export function GradientFill({ name }: { name: GradientName }) {
  const { colors, gradients } = useTheme();
  const gradientId = useId();
  const glowId = useId();
  const stops = gradients[name];

  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} {...DIRECTIONS[name]}>
            {stops.map((color, index) => (
              <Stop key={index} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={colors.glow} stopOpacity={0.7} />
            <Stop offset={0.5} stopColor={colors.glow} stopOpacity={0.25} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        {name === 'hero' && (
          <>
            <Ellipse cx={-4} cy={22} rx={44} ry={44} fill={`url(#${glowId})`} />
            <Ellipse cx={112} cy={46} rx={36} ry={38} fill={`url(#${glowId})`} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
