import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useTheme } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PRESSED_SCALE = 0.92;

type TabBarItemProps = PropsWithChildren<{
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
}>;

export function TabBarItem({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  children,
}: TabBarItemProps) {
  const { isReducedMotion } = useTheme();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const springTo = (target: number) => scale.set(isReducedMotion ? 1 : withSpring(target));

  return (
    <Touchable
      role="tab"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      onPressIn={() => springTo(PRESSED_SCALE)}
      onPressOut={() => springTo(1)}
      style={styles.tab}
    >
      <Animated.View style={[styles.content, scaleStyle]}>
        {children}
        <Text variant="tab" tone={isSelected ? 'accent' : 'secondary'} numberOfLines={1}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: 3 },
});
