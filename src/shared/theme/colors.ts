export type ColorScheme = 'light' | 'dark';
export type HexColor = `#${string}`;

const lightColors = {
  surface: '#FFFFFF',
  background: '#F7F6FB',
  fill: '#F1F0F9',
  track: '#E8E7F2',
  /** The selected segment, which sits on `track`. */
  thumb: '#FFFFFF',
  /** A panel inside a card. */
  well: '#F4F8FE',
  textPrimary: '#1D1A49',
  textSecondary: '#67648E',
  icon: '#8987AF',

  accent: '#1068B5',
  accentFill: '#2079C7',
  accentTint: '#238EEB1F',
  onAccent: '#FFFFFF',
  success: '#4A7400',
  successMark: '#629A00',
  successTint: '#74B7001A',
  warning: '#A55300',
  warningMark: '#DA6D00',
  warningTint: '#FF80001A',
  error: '#C80808',
  errorMark: '#F52121',
  errorTint: '#F5212114',
  errorFill: '#D00909',
  /** A glyph drawn on `successMark`, `warningMark` or `errorMark`. */
  onMark: '#FFFFFF',

  onGradient: '#FFFFFF',
  onGradientTrack: '#FFFFFF4D',
  /** A panel that holds text on a gradient. */
  gradientPanel: '#1D1A4940',
  glow: '#FABEFF',

  toast: '#1D1A49',
  onToast: '#FFFFFF',
  toastAction: '#8FCBFF',
  backdrop: '#1D1A4999',
  shadow: '#1D1A4938',
  transparent: '#00000000',
} satisfies Record<string, HexColor>;

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, HexColor>;

const darkColors: Colors = {
  ...lightColors,
  surface: '#1D1B3A',
  background: '#12112A',
  fill: '#29274B',
  track: '#353359',
  thumb: '#1D1B3A',
  well: '#252448',
  textPrimary: '#F1F0F9',
  textSecondary: '#A2A0BF',
  icon: '#A2A0BF',

  accent: '#4DACFF',
  success: '#74B700',
  successMark: '#74B700',
  warning: '#FF8000',
  warningMark: '#FF8000',
  error: '#FF7474',
  errorMark: '#FF7474',
  errorTint: '#F521211F',
  onMark: '#12112A',

  gradientPanel: '#12112A4D',
  glow: '#B57BE0',

  toast: '#423F70',
  backdrop: '#050412B8',
  shadow: '#00000066',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** The highest opacity of a progress color over `well` that keeps text on it readable. */
export const wellFillOpacities: Record<ColorScheme, number> = { light: 0.09, dark: 0.14 };
