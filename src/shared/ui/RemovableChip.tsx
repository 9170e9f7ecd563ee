import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressGuard';

type RemovableChipProps = {
  label: string;
  onPress: PressHandler;
  /** Without it the remove button is hidden, as for the last item of a required list. */
  onRemove?: PressHandler;
  accessibilityLabel?: string;
};

/** Two sibling controls in one pill: the label edits the item and the cross removes it. */
export function RemovableChip({
  label,
  onPress,
  onRemove,
  accessibilityLabel = label,
}: RemovableChipProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.label, onRemove && styles.labelBeforeRemove]}
      >
        <Text variant="bodyMedium" isTabular>
          {label}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable aria-label={t('removeItem', { label })} onPress={onRemove} style={styles.remove}>
          <Icon icon={X} tone="secondary" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  labelBeforeRemove: { paddingRight: 0 },
  remove: { alignItems: 'center', justifyContent: 'center' },
}));
