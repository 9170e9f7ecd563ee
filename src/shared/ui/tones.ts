import type { ColorName } from '../theme/colors';

export const toneColorNames = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  error: 'error',
  onAccent: 'onAccent',
  onGradient: 'onGradient',
} as const satisfies Record<string, ColorName>;

export type Tone = keyof typeof toneColorNames;

export const tintColorNames = {
  secondary: 'fill',
  accent: 'accentTint',
  success: 'successTint',
  warning: 'warningTint',
  error: 'errorTint',
} as const satisfies Partial<Record<Tone, ColorName>>;

/** A tone that also has a background tint. */
export type TintedTone = keyof typeof tintColorNames;

export const markColorNames = {
  accent: 'accentFill',
  success: 'successMark',
  warning: 'warningMark',
  error: 'errorMark',
} as const satisfies Partial<Record<Tone, ColorName>>;

/** A tone that also has a color for bars and dots. */
export type StatusTone = keyof typeof markColorNames;
