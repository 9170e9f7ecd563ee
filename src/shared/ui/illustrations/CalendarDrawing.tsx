import { Circle, G, Path, Rect } from 'react-native-svg';

import { Capsule } from './Capsule';
import type { DrawingProps } from './DrawingProps';

const COLUMN_CENTERS = [78, 99, 120, 141];
const ROW_CENTERS = [86, 106, 126];

export function CalendarDrawing({ palette, brandFill }: DrawingProps) {
  return (
    <G>
      <Rect
        x={58}
        y={42}
        width={104}
        height={102}
        rx={18}
        fill={palette.paperShade}
        transform="rotate(-7 110 93)"
      />
      <Rect
        x={57}
        y={38}
        width={106}
        height={106}
        rx={18}
        fill={palette.paper}
        stroke={palette.paperShade}
      />
      <Path
        d="M56.5 69V56a18.5 18.5 0 0 1 18.5-18.5h70A18.5 18.5 0 0 1 163.5 56v13z"
        fill={brandFill}
      />
      <Path d="M85 30v17m50-17v17" stroke={palette.pink} strokeWidth={8} />
      {ROW_CENTERS.flatMap(y =>
        COLUMN_CENTERS.map(x => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={4.5} fill={palette.paperShade} />
        )),
      )}
      <Rect x={110} y={96} width={20} height={20} rx={7} fill={palette.blue} />
      <Circle cx={120} cy={106} r={4} fill={palette.highlight} />
      <Capsule palette={palette} color={palette.mint} transform="translate(168 131) rotate(-42)" />
    </G>
  );
}
