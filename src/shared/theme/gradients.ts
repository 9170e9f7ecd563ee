import type { ColorScheme, HexColor } from './colors';

export type GradientName = 'header' | 'hero' | 'button' | 'statusBar';

/** Each gradient's colors, evenly spaced. */
export type Gradients = Record<GradientName, readonly HexColor[]>;

const button = ['#8C5CDA', '#2079C7', '#8C5CDA'] as const;
const lightHeader = ['#8E55EB', '#0076DE', '#8E4CFF'] as const;
const darkHeader = ['#4B2A8C', '#14528A', '#5B3FA0'] as const;

export const gradientsByScheme: Record<ColorScheme, Gradients> = {
  light: {
    header: lightHeader,
    statusBar: lightHeader.slice(0, 2),
    hero: ['#7A3FD8', '#0076DE'],
    button,
  },
  dark: { header: darkHeader, statusBar: darkHeader.slice(0, 2), hero: darkHeader, button },
};
