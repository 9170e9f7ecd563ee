import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, toneColorNames } from './tones';
import { Touchable } from './Touchable';
import { type PressHandler, usePressGuard } from './usePressGuard';

const VARIANT_TONES = {
  gradient: 'onGradient',
  secondary: 'primary',
  tinted: 'accent',
  destructive: 'onAccent',
  text: 'accent',
  destructiveText: 'error',
} satisfies Record<string, Tone>;

type ButtonProps = {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_TONES;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'gradient',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { handlePress, isPending } = usePressGuard(isLoading ? undefined : onPress);
  const tone = VARIANT_TONES[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading || isPending}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {variant === 'gradient' && <GradientFill name="button" />}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[toneColorNames[tone]]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={20} />
      )}
      <Text
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        tone={tone}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  gradient: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.track },
  tinted: { backgroundColor: colors.accentTint },
  destructive: { backgroundColor: colors.errorFill },
  text: { minHeight: sizes.touchTarget },
  destructiveText: { minHeight: sizes.touchTarget },
}));
