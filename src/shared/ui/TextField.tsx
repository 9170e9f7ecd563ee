import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Field, type FieldProps } from './Field';
import { TextInputBase, type TextInputBaseProps } from './TextInputBase';
import { INPUT_PADDING, useInputStyles } from './useInputStyles';

type TextFieldProps = FieldProps &
  Omit<TextInputBaseProps, 'style'> & {
    trailing?: ReactNode;
    inputStyle?: TextInputBaseProps['style'];
  };

export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[inputStyles.box, isFocused && inputStyles.focused, !!error && inputStyles.invalid]}
      >
        <TextInputBase
          aria-label={props.accessibilityLabel ?? label}
          accessibilityHint={error ?? hint}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: INPUT_PADDING, paddingVertical: spacing.sm },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: { paddingRight: spacing.md },
});
