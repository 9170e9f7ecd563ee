import { G, Path, Rect } from 'react-native-svg';

import type { IllustrationColors } from '../../theme/illustrationColors';

type CapsuleProps = { palette: IllustrationColors; color: string; transform: string };

/** A 44 by 18 capsule centered on the origin. */
export function Capsule({ palette, color, transform }: CapsuleProps) {
  return (
    <G transform={transform}>
      <Rect
        x={-22}
        y={-9}
        width={44}
        height={18}
        rx={9}
        fill={palette.paper}
        stroke={palette.paperShade}
      />
      <Path d="M0-9.5h-13a9.5 9.5 0 0 0 0 19h13z" fill={color} />
      <Path d="M-14-4h8" stroke={palette.highlight} strokeOpacity={0.7} strokeWidth={2.5} />
    </G>
  );
}
