import Plus from 'lucide-react-native/icons/plus';
import { useContext } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { ToastHeightContext } from './toast/ToastHeightContext';
import { useAnimatedNumber } from './useAnimatedNumber';
import type { PressHandler } from './usePressGuard';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

type FloatingAddButtonProps = { accessibilityLabel: string; onPress: PressHandler };

export function FloatingAddButton(props: FloatingAddButtonProps) {
  const styles = useStyles();
  const toastHeight = useContext(ToastHeightContext);
  const offset = useAnimatedNumber(toastHeight > 0 ? toastHeight + spacing.lg : 0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -offset.get() }] }));

  return (
    <Animated.View style={[styles.anchor, offsetStyle]}>
      <IconButton {...props} icon={Plus} tone="onAccent" style={styles.button} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  anchor: { position: 'absolute', right: spacing.gutter, bottom: spacing.lg },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
