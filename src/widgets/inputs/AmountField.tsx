import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { parseAmount } from '../../features/medications/parseAmount';
import { Text } from '../../shared/ui/Text';
import { TextField } from '../../shared/ui/TextField';

/** The decimal keypads have no "/" and only the locale's own separator. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

/** A longer unit would leave no room for the number. */
const MAX_SUFFIX_LENGTH = 10;

type AmountFieldProps = Omit<ComponentProps<typeof TextField>, 'keyboardType' | 'trailing'> & {
  value: string;
  /** Shown after the number. */
  unit?: string;
};

/** Holds text. The form reads it with `createAmountTextSchema`. */
export function AmountField({ unit, ...props }: AmountFieldProps) {
  const formatter = useFormatter();
  const parsed = parseAmount(props.value, formatter.decimalSeparator);
  const suffix = unit && formatter.formatUnit(unit, parsed.ok ? parsed.value : 0);

  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
      keyboardType={KEYBOARD_TYPE}
      trailing={
        suffix && suffix.length <= MAX_SUFFIX_LENGTH ? <Text tone="secondary">{suffix}</Text> : null
      }
    />
  );
}
