import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '../theme/typography';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { parseInteger } from './parseInteger';
import { TextInputBase } from './TextInputBase';
import { useInputStyles } from './useInputStyles';

type StepperProps = FieldProps & {
  value: number | null;
  /** Receives null while the typed text is not a whole number from `min` to `max`. */
  onChange(value: number | null): void;
  min: number;
  max: number;
  accessibilityLabel?: string;
};

export function Stepper({
  value,
  onChange,
  min,
  max,
  error,
  accessibilityLabel,
  ...fieldProps
}: StepperProps) {
  const { t } = useTranslation('common');
  const inputStyles = useInputStyles();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const label = accessibilityLabel ?? fieldProps.label;

  const typedValue = typedText === null ? null : parseInteger(typedText, min, max);
  // Invalid text stays visible while focused even if the parent keeps its last valid value.
  const isTypedTextShown =
    typedText !== null && (typedValue === value || (isFocused && typedValue === null));
  const text = isTypedTextShown ? typedText : String(value ?? '');
  const isInvalid = parseInteger(text, min, max) === null && !(isFocused && text === '');
  const shownError = error ?? (isInvalid ? t('stepper.rangeError', { min, max }) : undefined);

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    onChange(parseInteger(nextText, min, max));
  }

  function stepBy(delta: number) {
    setTypedText(null);
    onChange(value === null ? min : Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Field {...fieldProps} error={shownError}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          !!shownError && inputStyles.invalid,
        ]}
      >
        <IconButton
          icon={Minus}
          tone="accent"
          accessibilityLabel={t('stepper.decrease', { label })}
          isDisabled={value !== null && value <= min}
          onPress={() => stepBy(-1)}
        />
        <TextInputBase
          aria-label={label}
          accessibilityHint={shownError}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          tone="accent"
          accessibilityLabel={t('stepper.increase', { label })}
          isDisabled={value !== null && value >= max}
          onPress={() => stepBy(1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, textAlign: 'center', fontFamily: fontFamilies.semiBold, fontSize: 18 },
});
