import { createThemedStyles } from '../../shared/theme/createThemedStyles';

export const OUTCOMES = ['taken', 'skipped', 'missed'] as const;

/** Solid, pale and outlined fills, so that the chart does not depend on hue. */
export const useOutcomeStyles = createThemedStyles(colors => ({
  taken: { backgroundColor: colors.successMark },
  skipped: { borderWidth: 1, borderColor: colors.icon, backgroundColor: colors.track },
  missed: { borderWidth: 2, borderColor: colors.errorMark, backgroundColor: colors.errorTint },
}));
