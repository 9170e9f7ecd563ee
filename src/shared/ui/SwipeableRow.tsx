import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { LabeledAction, PressHandler } from './usePressGuard';

export type SwipeAction = LabeledAction & { icon: LucideIcon; isDestructive?: boolean };

type SwipeableRowProps = PropsWithChildren<{
  accessibilityLabel: string;
  onPress: PressHandler;
  actions: readonly SwipeAction[];
  style?: StyleProp<ViewStyle>;
}>;

/** A pressable card whose actions are revealed by a swipe, and offered to screen readers by name. */
export function SwipeableRow({
  accessibilityLabel,
  onPress,
  actions,
  style,
  children,
}: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function runAction(action: SwipeAction | undefined) {
    swipeableRef.current?.close();
    return action?.onPress();
  }

  const renderActions = () => (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {actions.map(action => (
        <Touchable
          key={action.label}
          tabIndex={isRevealed ? 0 : -1}
          onPress={() => runAction(action)}
          style={[styles.action, action.isDestructive && styles.destructiveAction]}
        >
          <Icon icon={action.icon} tone="onAccent" />
          <Text variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.card}
    >
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(actions.find(({ label }) => label === nativeEvent.actionName))
        }
        onPress={() => (isRevealed ? undefined : onPress())}
        style={style}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
  destructiveAction: { backgroundColor: colors.errorFill },
}));
