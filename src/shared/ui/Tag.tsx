import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { tintColorNames, type TintedTone } from './tones';

type TagProps = { label: string; tone?: TintedTone; icon?: LucideIcon };

export function Tag({ label, tone = 'secondary', icon }: TagProps) {
  const { colors, fontScale } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[tintColorNames[tone]] }]}>
        {icon && <Icon icon={icon} tone={tone} size={14 * fontScale} />}
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, alignItems: 'flex-start' },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
