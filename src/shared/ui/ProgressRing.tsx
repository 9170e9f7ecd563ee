import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durations } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { clampProgress } from './clampProgress';
import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const COLOR_NAMES = {
  onGradient: { arc: 'onGradient', track: 'onGradientTrack' },
  accent: { arc: 'accentFill', track: 'track' },
  success: { arc: 'successMark', track: 'track' },
} as const;

type ProgressRingProps = PropsWithChildren<{
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  size?: number;
  strokeWidth?: number;
  tone?: keyof typeof COLOR_NAMES;
}>;

export function ProgressRing({
  progress,
  accessibilityLabel,
  size = 104,
  strokeWidth = size / 10,
  tone = 'accent',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const fraction = useAnimatedNumber(clampProgress(progress), durations.slow);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
    // A round cap would draw a dot at zero length.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[COLOR_NAMES[tone].track]} />
          <AnimatedCircle
            {...circle}
            stroke={colors[COLOR_NAMES[tone].arc]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
