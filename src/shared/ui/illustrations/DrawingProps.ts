import type { IllustrationColors } from '../../theme/illustrationColors';

/** A drawing renders into a 220 by 170 view box. */
export type DrawingProps = {
  palette: IllustrationColors;
  /** The violet-to-blue gradient, as a `fill` value. */
  brandFill: string;
};
