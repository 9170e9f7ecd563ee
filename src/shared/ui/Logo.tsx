import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { logoPaths } from './logoPaths';
import { type Tone, toneColorNames } from './tones';

type LogoProps = { size?: number; tone?: Tone };

/** The app's mark: a capsule inside a progress ring. */
export function Logo({ size = 24, tone = 'onGradient' }: LogoProps) {
  const color = useTheme().colors[toneColorNames[tone]];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120" fill="none">
        <Path d={logoPaths.track} stroke={color} strokeOpacity={0.35} strokeWidth={11} />
        <Path d={logoPaths.arc} stroke={color} strokeWidth={11} strokeLinecap="round" />
        <Path d={logoPaths.capsule} fill={color} fillRule="evenodd" transform="rotate(-45 60 60)" />
      </Svg>
    </View>
  );
}
