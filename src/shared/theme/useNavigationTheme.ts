import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { fontFamilies } from './typography';
import { useTheme } from './useTheme';

const fonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.fill,
        notification: colors.errorMark,
      },
      fonts,
    }),
    [colors, colorScheme],
  );
}
