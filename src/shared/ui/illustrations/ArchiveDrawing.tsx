import { Circle, G, Path, Rect } from 'react-native-svg';

import { Capsule } from './Capsule';
import type { DrawingProps } from './DrawingProps';

export function ArchiveDrawing({ palette, brandFill }: DrawingProps) {
  return (
    <G>
      <G transform="rotate(-10 96 60)">
        <Rect
          x={72}
          y={28}
          width={46}
          height={62}
          rx={10}
          fill={palette.paper}
          stroke={palette.paperShade}
        />
        <Circle cx={86} cy={43} r={6} fill={palette.pink} />
        <Circle cx={104} cy={43} r={6} fill={palette.pink} />
        <Circle cx={86} cy={60} r={6} fill={palette.paperShade} />
        <Circle cx={104} cy={60} r={6} fill={palette.paperShade} />
      </G>
      <Capsule
        palette={palette}
        color={palette.mint}
        transform="translate(138 60) rotate(118) scale(1.1)"
      />
      <Path d="M63 86h94v43a17 17 0 0 1-17 17H80a17 17 0 0 1-17-17z" fill={brandFill} />
      <Rect
        x={55}
        y={72}
        width={110}
        height={22}
        rx={9}
        fill={palette.paper}
        stroke={palette.paperShade}
      />
      <Path d="M97 112h26" stroke={palette.highlight} strokeWidth={8} />
    </G>
  );
}
