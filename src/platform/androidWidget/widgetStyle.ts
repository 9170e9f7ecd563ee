import type { HomeWidgetSize } from '../../features/homeWidget/homeWidgetMetrics';
import type { Theme } from '../../shared/theme/theme';

/** The library calls components as plain functions, so these are props rather than a context. */
export type WidgetStyle = Pick<Theme, 'colors' | 'gradients'> & {
  size: HomeWidgetSize;
  /** The system's font scale, limited to what the rows can hold. */
  textScale: number;
};

/** The library's gradients have two stops. */
export function getHeaderGradient({ gradients, colors }: WidgetStyle) {
  const [from = colors.accentFill, to = from] = gradients.header;
  return { from, to, orientation: 'TL_BR' } as const;
}
