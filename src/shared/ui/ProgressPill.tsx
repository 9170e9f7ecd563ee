import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { wellFillOpacities } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { clampProgress } from './clampProgress';
import { Text } from './Text';
import { markColorNames, type StatusTone } from './tones';

type ProgressPillProps = {
  label: string;
  value: string;
  /** From 0 to 1. */
  progress: number;
  tone?: StatusTone;
};

/** A labeled figure whose background fills in proportion to `progress`. */
export function ProgressPill({ label, value, progress, tone = 'accent' }: ProgressPillProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const color = colors[markColorNames[tone]];
  const gradientId = useId();

  return (
    <View style={styles.pill}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
              <Stop offset={0} stopColor={color} stopOpacity={0.03} />
              <Stop offset={1} stopColor={color} stopOpacity={wellFillOpacities[colorScheme]} />
            </LinearGradient>
          </Defs>
          <Rect width={clampProgress(progress) * 100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="bodyStrong" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: 20,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  drawing: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
