import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { tintColorNames, type TintedTone } from './tones';

type IconCircleProps = { icon: LucideIcon; tone?: TintedTone; size?: number };

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[tintColorNames[tone]];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
