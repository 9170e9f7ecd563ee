import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { type Tone, toneColorNames } from './tones';

type LogoProps = { size?: number; tone?: Tone };

/** The app's mark: a capsule inside a progress ring. */
export function Logo({ size = 24, tone = 'onGradient' }: LogoProps) {
  const color = useTheme().colors[toneColorNames[tone]];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120" fill="none">
        <Circle cx={60} cy={60} r={54} stroke={color} strokeOpacity={0.35} strokeWidth={11} />
        <Path d="M60 6a54 54 0 1 1-54 54" stroke={color} strokeWidth={11} strokeLinecap="round" />
        <G transform="rotate(45 60 60)">
          <Rect x={47} y={29} width={26} height={62} rx={13} stroke={color} strokeWidth={7} />
          <Path d="M47 60h26v18a13 13 0 0 1-26 0z" fill={color} />
        </G>
      </Svg>
    </View>
  );
}
