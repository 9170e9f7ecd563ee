import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/metrics';
import { Icon } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressGuard';

const VARIANT_TONES = { plain: 'primary', filled: 'primary', tinted: 'accent' } as const;

type IconButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_TONES;
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  variant = 'plain',
  tone = VARIANT_TONES[variant],
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={accessibilityLabel}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.accentTint },
}));
