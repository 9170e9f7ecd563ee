import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { illustrationColorsByScheme } from '../../theme/illustrationColors';
import { useTheme } from '../../theme/useTheme';
import { AllDoneDrawing } from './AllDoneDrawing';
import { ArchiveDrawing } from './ArchiveDrawing';
import { CalendarDrawing } from './CalendarDrawing';
import { ErrorDrawing } from './ErrorDrawing';
import { MedicationsDrawing } from './MedicationsDrawing';
import { ReminderDrawing } from './ReminderDrawing';
import { SyncDrawing } from './SyncDrawing';

const DRAWINGS = {
  allDone: AllDoneDrawing,
  archive: ArchiveDrawing,
  calendar: CalendarDrawing,
  error: ErrorDrawing,
  medications: MedicationsDrawing,
  reminder: ReminderDrawing,
  sync: SyncDrawing,
};

const WIDTH = 220;
const HEIGHT = 170;
const BACKDROP_PATH = 'M108 8c44-4 84 22 89 66s-24 84-78 86S24 140 22 96 60 12 108 8z';
const SPARKLE_PATH = 'M0-8q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z';

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, width = WIDTH }: { name: IllustrationName; width?: number }) {
  const palette = illustrationColorsByScheme[useTheme().colorScheme];
  const gradientId = useId();
  const brandFill = `url(#${gradientId})`;
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={palette.violet} />
            <Stop offset={1} stopColor={palette.blue} />
          </LinearGradient>
        </Defs>
        <Path d={BACKDROP_PATH} fill={brandFill} opacity={0.13} />
        <Ellipse cx={112} cy={147} rx={56} ry={5} fill={palette.violet} opacity={0.18} />
        <Path d={SPARKLE_PATH} fill={palette.amber} transform="translate(184 34)" />
        <Path d={SPARKLE_PATH} fill={palette.violet} transform="translate(34 48) scale(0.75)" />
        <Circle cx={204} cy={100} r={3} fill={palette.pink} />
        <Circle cx={16} cy={116} r={2.5} fill={palette.blue} opacity={0.6} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Drawing palette={palette} brandFill={brandFill} />
        </G>
      </Svg>
    </View>
  );
}
