import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';

const PULSE_DURATION_MS = 900;

/** Pulses its placeholders together and reads as one loading indicator. */
export function SkeletonGroup({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  const { t } = useTranslation('common');
  const { isReducedMotion } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      isReducedMotion ? 1 : withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true),
    );
    return () => cancelAnimation(opacity);
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
