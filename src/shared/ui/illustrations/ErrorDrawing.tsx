import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './DrawingProps';

export function ErrorDrawing({ palette, brandFill }: DrawingProps) {
  return (
    <G>
      <Rect x={66} y={32} width={84} height={113} rx={17} fill={brandFill} />
      <Rect x={74} y={43} width={68} height={94} rx={10} fill={palette.paper} />
      <Rect x={92} y={25} width={32} height={22} rx={8} fill={palette.pink} />
      <Path d="M87 67h42M87 83h42M87 99h26M87 115h16" stroke={palette.paperShade} strokeWidth={5} />
      <Circle
        cx={149}
        cy={120}
        r={25}
        fill={palette.amber}
        stroke={palette.paper}
        strokeWidth={5}
      />
      <Path d="M149 108v13" stroke={palette.highlight} strokeWidth={6} />
      <Circle cx={149} cy={131.5} r={3.5} fill={palette.highlight} />
    </G>
  );
}
