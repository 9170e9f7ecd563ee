import { Circle, G, Path } from 'react-native-svg';

import { Capsule } from './Capsule';
import type { DrawingProps } from './DrawingProps';

export function ReminderDrawing({ palette, brandFill }: DrawingProps) {
  return (
    <G>
      <G transform="rotate(-9 110 86)">
        <Circle cx={110} cy={127} r={14} fill={palette.amber} />
        <Circle cx={110} cy={33} r={8} fill={palette.pink} />
        <Path
          d="M110 35c23 0 37 17 37 39 0 20 4 28 11 37 5 6 1 13-6 13H68c-7 0-11-7-6-13 7-9 11-17 11-37 0-22 14-39 37-39z"
          fill={brandFill}
        />
        <Path
          d="M85 72q1-18 16-24"
          stroke={palette.highlight}
          strokeOpacity={0.5}
          strokeWidth={3.5}
        />
        <Path
          d="M60 54q-7 10-7 24M160 54q7 10 7 24"
          stroke={palette.violet}
          strokeOpacity={0.55}
          strokeWidth={4}
        />
      </G>
      <Capsule palette={palette} color={palette.mint} transform="translate(163 131) rotate(-42)" />
    </G>
  );
}
