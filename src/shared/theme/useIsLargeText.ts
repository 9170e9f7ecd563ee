import { useTheme } from './useTheme';

const LARGE_FONT_SCALE = 1.3;

/** True when text is large enough that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useTheme().fontScale >= LARGE_FONT_SCALE;
}
