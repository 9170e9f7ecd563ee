import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { radii } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

type SkeletonProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One placeholder block. Compose several inside a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.full,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.track }, style]} />
  );
}
