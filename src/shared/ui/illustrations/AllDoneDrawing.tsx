import { Circle, G, Path } from 'react-native-svg';

import { Capsule } from './Capsule';
import type { DrawingProps } from './DrawingProps';

export function AllDoneDrawing({ palette, brandFill }: DrawingProps) {
  return (
    <G>
      <Circle cx={110} cy={88} r={56} fill={palette.paper} stroke={palette.paperShade} />
      <Circle cx={110} cy={88} r={45} fill={brandFill} />
      <Path
        d="M76 78a36 36 0 0 1 20-23"
        stroke={palette.highlight}
        strokeOpacity={0.45}
        strokeWidth={3.5}
      />
      <Path d="M91 90l13 13 26-28" stroke={palette.highlight} strokeWidth={9} />
      <Capsule palette={palette} color={palette.mint} transform="translate(163 130) rotate(-42)" />
      <Circle cx={57} cy={135} r={11} fill={palette.pink} />
      <Path d="M52 140l10-10" stroke={palette.highlight} strokeOpacity={0.85} strokeWidth={2.5} />
    </G>
  );
}
