import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { type Tone, toneColorNames } from './tones';

type LogoProps = { size?: number; tone?: Tone };

/** The app's mark: a capsule inside a progress ring. */
export function Logo({ size = 24, tone = 'onGradient' }: LogoProps) {
  const color = useTheme().colors[toneColorNames[tone]];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120" fill="none">
        <Path
          d="M5.5 60A54.5 54.5 0 0 1 60 5.5"
          stroke={color}
          strokeOpacity={0.35}
          strokeWidth={11}
        />
        <Path
          d="M60 5.5A54.5 54.5 0 1 1 5.5 60"
          stroke={color}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Path
          d="M42 44H78A16 16 0 0 1 78 76H42A16 16 0 0 1 42 44ZM60 50.5V69.5H78A9.5 9.5 0 0 0 78 50.5Z"
          fill={color}
          fillRule="evenodd"
          transform="rotate(-45 60 60)"
        />
      </Svg>
    </View>
  );
}
