import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../theme/useIsLargeText';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { TintedTone } from './tones';

type FeatureRowProps = { icon: LucideIcon; title: string; description?: string; tone?: TintedTone };

export function FeatureRow({ icon, title, description, tone }: FeatureRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.row, isLargeText && styles.largeRow]}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.body}>
        <Text variant="bodyMedium">{title}</Text>
        {description ? (
          <Text variant="label" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  largeRow: { alignItems: 'flex-start' },
  body: { flex: 1 },
});
