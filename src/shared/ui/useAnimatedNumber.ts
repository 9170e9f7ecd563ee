import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** A shared value that eases to `target`, or jumps to it under reduced motion. */
export function useAnimatedNumber(
  target: number,
  duration: number = durations.standard,
  initialValue = target,
): SharedValue<number> {
  const { isReducedMotion } = useTheme();
  const animated = useSharedValue(isReducedMotion ? target : initialValue);

  useEffect(() => {
    animated.set(
      isReducedMotion ? target : withTiming(target, { duration, easing: Easing.out(Easing.cubic) }),
    );
  }, [animated, duration, isReducedMotion, target]);

  return animated;
}
