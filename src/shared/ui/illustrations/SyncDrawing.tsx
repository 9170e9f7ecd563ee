import { Circle, G, Path, Rect } from 'react-native-svg';

import { Capsule } from './Capsule';
import type { DrawingProps } from './DrawingProps';

const PHONE_TRANSFORMS = ['translate(66 101) rotate(-8)', 'translate(154 101) rotate(8)'];

export function SyncDrawing({ palette, brandFill }: DrawingProps) {
  return (
    <G>
      <Path d="M70 47q40-38 80 0" stroke={palette.violet} strokeWidth={3} strokeDasharray="0.1 8" />
      {PHONE_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Rect x={-26} y={-44} width={52} height={88} rx={13} fill={brandFill} />
          <Rect x={-21} y={-39} width={42} height={78} rx={9} fill={palette.paper} />
          <Capsule
            palette={palette}
            color={palette.pink}
            transform="translate(0 -13) rotate(-45) scale(0.7)"
          />
          <Path d="M-11 14h22M-7 25h14" stroke={palette.paperShade} strokeWidth={4} />
        </G>
      ))}
      <Circle cx={110} cy={96} r={22} fill={palette.mint} stroke={palette.paper} strokeWidth={4} />
      <Path d="M104.5 94v-4a5.5 5.5 0 0 1 11 0v4" stroke={palette.highlight} strokeWidth={3} />
      <Rect x={100} y={93} width={20} height={14} rx={4} fill={palette.highlight} />
    </G>
  );
}
