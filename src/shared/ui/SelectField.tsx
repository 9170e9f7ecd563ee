import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { INPUT_PADDING, useInputStyles } from './useInputStyles';
import type { PressHandler } from './usePressGuard';

type SelectFieldProps = FieldProps & {
  value: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: PressHandler;
  isDisabled?: boolean;
};

/** Looks like a text field and opens a sheet or a picker. */
export function SelectField({
  value,
  placeholder,
  icon = ChevronDown,
  onPress,
  isDisabled,
  ...fieldProps
}: SelectFieldProps) {
  const inputStyles = useInputStyles();
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={joinLabels(fieldProps.label, text)}
        accessibilityHint={fieldProps.error}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[inputStyles.box, styles.box, !!fieldProps.error && inputStyles.invalid]}
      >
        <Text tone={value ? 'primary' : 'secondary'} style={styles.value}>
          {text}
        </Text>
        <Icon icon={icon} size={20} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: INPUT_PADDING, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
