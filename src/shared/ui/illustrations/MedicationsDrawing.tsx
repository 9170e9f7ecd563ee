import { Circle, G, Path, Rect } from 'react-native-svg';

import { Capsule } from './Capsule';
import type { DrawingProps } from './DrawingProps';

export function MedicationsDrawing({ palette, brandFill }: DrawingProps) {
  return (
    <G>
      <Rect x={86} y={40} width={46} height={14} fill={palette.paperShade} />
      <Rect x={72} y={49} width={74} height={97} rx={19} fill={brandFill} />
      <Rect
        x={79}
        y={24}
        width={60}
        height={21}
        rx={7}
        fill={palette.paper}
        stroke={palette.paperShade}
      />
      <Path d="M91 31v7m9-7v7m9-7v7m9-7v7m9-7v7" stroke={palette.paperShade} strokeWidth={2.5} />
      <Path
        d="M82 70q0-10 10-11"
        stroke={palette.highlight}
        strokeOpacity={0.5}
        strokeWidth={3.5}
      />
      <Rect x={82} y={80} width={54} height={48} rx={11} fill={palette.paper} />
      <Path d="M109 89v16m-8-8h16" stroke={palette.blue} strokeWidth={5.5} />
      <Path d="M97 117h24" stroke={palette.paperShade} strokeWidth={4} />
      <Capsule
        palette={palette}
        color={palette.pink}
        transform="translate(160 127) rotate(-42) scale(1.1)"
      />
      <Circle cx={58} cy={132} r={14} fill={palette.mint} />
      <Path d="M51 139l14-14" stroke={palette.highlight} strokeOpacity={0.85} strokeWidth={2.5} />
    </G>
  );
}
