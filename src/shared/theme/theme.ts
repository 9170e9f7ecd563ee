import type { DisplaySettings } from '../services/Display';
import { type Colors, colorsByScheme } from './colors';
import { type Gradients, gradientsByScheme } from './gradients';

export type Theme = DisplaySettings & { colors: Colors; gradients: Gradients };

export function createTheme(settings: DisplaySettings): Theme {
  return {
    ...settings,
    colors: colorsByScheme[settings.colorScheme],
    gradients: gradientsByScheme[settings.colorScheme],
  };
}
