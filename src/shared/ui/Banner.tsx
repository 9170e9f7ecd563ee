import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { tintColorNames } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import type { LabeledAction } from './usePressGuard';

const APPEARANCES = {
  info: { colorTone: 'accent', defaultIcon: Info },
  success: { colorTone: 'success', defaultIcon: CircleCheck },
  warning: { colorTone: 'warning', defaultIcon: TriangleAlert },
  error: { colorTone: 'error', defaultIcon: CircleAlert },
} as const;

type BannerProps = {
  message: string;
  title?: string;
  tone?: keyof typeof APPEARANCES;
  icon?: LucideIcon;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  secondaryAction,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { colorTone, defaultIcon } = APPEARANCES[tone];
  const actions = [action, secondaryAction].filter(item => item !== undefined);
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      style={[
        styles.banner,
        !isLargeText && styles.row,
        { backgroundColor: colors[tintColorNames[colorTone]] },
        style,
      ]}
    >
      <Icon icon={icon ?? defaultIcon} tone={colorTone} size={22} />
      <View style={[styles.body, !isLargeText && styles.rowBody]}>
        {title ? <Text variant="labelStrong">{title}</Text> : null}
        <Text role={tone === 'error' ? 'alert' : undefined} variant="label">
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(item => (
              <Touchable key={item.label} onPress={item.onPress} style={styles.action}>
                <Text variant="labelStrong" tone={item === action ? colorTone : 'secondary'}>
                  {item.label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row' },
  body: { gap: 2, paddingTop: 1 },
  rowBody: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -6,
    marginBottom: -spacing.md,
  },
  action: { maxWidth: '100%', justifyContent: 'center' },
});
