import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { durations } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/useTheme';

const ACTIVATION_DISTANCE = 16;
const PAGE_DISTANCE = 56;
const FADE_DISTANCE = 320;

/** A flick counts as the distance that it would cover in this time. */
const VELOCITY_SECONDS = 0.1;

type SwipePagerProps = PropsWithChildren<{ onPage(offset: number): void }>;

/** Holds the day cells. A swipe to the left calls `onPage` with 1, and one to the right with -1. */
export function SwipePager({ onPage, children }: SwipePagerProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const duration = useTheme().isReducedMotion ? 0 : durations.standard;
  const translation = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(translation.get()) / FADE_DISTANCE),
    transform: [{ translateX: translation.get() }],
  }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translation.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_SECONDS;
      if (!isCompleted || Math.abs(distance) < PAGE_DISTANCE) {
        translation.set(withTiming(0, { duration }));
        return;
      }
      const offset = -Math.sign(distance);
      onPage(offset);
      translation.set(
        withSequence(
          withTiming(offset * FADE_DISTANCE, { duration: 0 }),
          withTiming(0, { duration }),
        ),
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View role="radiogroup" aria-label={t('days')} style={styles.viewport}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewport: { backgroundColor: colors.surface, overflow: 'hidden' },
}));
