import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacities, sizes } from '../theme/metrics';
import { recordTap } from './doubleTap';
import { type PressHandler, usePressGuard } from './usePressGuard';

export type TouchableProps = Omit<PressableProps, 'children' | 'disabled' | 'onPress' | 'style'> & {
  children?: ReactNode;
  onPress: PressHandler;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, a full-size target and pressed feedback. */
export function Touchable({
  onPress,
  isDisabled,
  style,
  role = 'button',
  ...props
}: TouchableProps) {
  const { handlePress } = usePressGuard(onPress);
  return (
    <Pressable
      {...props}
      role={role}
      disabled={isDisabled}
      onPress={event => {
        recordTap(event);
        handlePress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
