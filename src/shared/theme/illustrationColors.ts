import type { ColorScheme } from './colors';

const light = {
  violet: '#9A66F2',
  blue: '#238EEB',
  pink: '#F3A6F0',
  mint: '#2ACFB0',
  amber: '#FFB340',
  highlight: '#FFFFFF',
  paper: '#FFFFFF',
  paperShade: '#DAD6F3',
};

export type IllustrationColors = typeof light;

export const illustrationColorsByScheme: Record<ColorScheme, IllustrationColors> = {
  light,
  dark: { ...light, paper: '#E9E6FA', paperShade: '#BBB5E3' },
};
