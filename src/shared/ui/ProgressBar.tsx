import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { clampProgress } from './clampProgress';
import { markColorNames, type StatusTone } from './tones';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: StatusTone;
};

export function ProgressBar({ progress, accessibilityLabel, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(clampProgress(progress) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[markColorNames[tone]] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: radii.full, backgroundColor: colors.track, overflow: 'hidden' },
  bar: { height: 8, borderRadius: radii.full },
}));
