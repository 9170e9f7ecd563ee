import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes } from '../theme/metrics';
import { typography } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { InsideSheetContext } from './sheet/InsideSheetContext';

export type TextInputBaseProps = TextInputProps & { ref?: Ref<TextInput> };

// BottomSheetTextInput forwards a TextInput ref, but declares it with the gesture handler's type.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputBaseProps>;

/** A themed input. Inside a sheet it uses the input that moves the sheet above the keyboard. */
export function TextInputBase({ style, ...props }: TextInputBaseProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const Input = useContext(InsideSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
