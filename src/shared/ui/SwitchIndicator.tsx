import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { useAnimatedNumber } from './useAnimatedNumber';

const THUMB_TRAVEL = 20;

/** Draws a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, offsetStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.icon },
  thumbOn: { backgroundColor: colors.onAccent },
}));
