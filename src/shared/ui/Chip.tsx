import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressGuard';

type ChipProps = {
  label: string;
  onPress: PressHandler;
  /** When defined, the chip is a radio button, or a checkbox if `role` says so. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  accessibilityLabel = label,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'primary';
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant="bodyMedium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
