import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { durations, radii, spacing } from '../theme/metrics';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const widthPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const leftPercent = useAnimatedNumber(selectedIndex * widthPercent, durations.slow);
  const positionStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, !isStacked && styles.row]}
    >
      {!isStacked && (
        <Animated.View style={[styles.slider, { width: `${widthPercent}%` }, positionStyle]}>
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={[styles.segment, !isStacked && styles.rowSegment]}
        >
          {isStacked && index === selectedIndex && <View style={styles.thumb} />}
          <Text
            variant="labelMedium"
            tone={index === selectedIndex ? 'accent' : 'secondary'}
            isCentered
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: radii.control, backgroundColor: colors.track, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  slider: { position: 'absolute', top: 0, bottom: 0 },
  thumb: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderRadius: radii.control - 3,
    backgroundColor: colors.thumb,
  },
  segment: { justifyContent: 'center', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  rowSegment: { flex: 1 },
}));
