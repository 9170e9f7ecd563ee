import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { type Tone, toneColorNames } from './tones';

type IconProps = { icon: LucideIcon; tone?: Tone; size?: number; strokeWidth?: number };

/** A decorative icon. Without `tone` it has the theme's icon color. */
export function Icon({ icon: Glyph, tone, size = sizes.icon, strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[tone ? toneColorNames[tone] : 'icon']}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
