import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations } from '../../theme/metrics';
import { GradientFill } from '../GradientFill';
import { useAnimatedNumber } from '../useAnimatedNumber';

/** Keeps the light status bar readable once content has scrolled beneath it. */
export function StatusBarCover({ isVisible }: { isVisible: boolean }) {
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(isVisible ? 1 : 0, durations.exit);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[styles.cover, { height: insets.top }, opacityStyle]}>
      <GradientFill name="statusBar" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
