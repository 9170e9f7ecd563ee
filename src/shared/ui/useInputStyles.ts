import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/metrics';

export const INPUT_BORDER_WIDTH = 2;
export const INPUT_PADDING = spacing.lg - INPUT_BORDER_WIDTH;

/** The filled box of text fields, select fields and steppers. */
export const useInputStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control + INPUT_BORDER_WIDTH,
    borderWidth: INPUT_BORDER_WIDTH,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.errorMark },
}));
