import { StyleSheet, View } from 'react-native';

import {
  homeWidgetMetrics,
  type HomeWidgetSize,
} from '../../features/homeWidget/homeWidgetMetrics';
import type { DayContent } from '../../features/homeWidget/selectContent';
import { spacing } from '../../shared/theme/metrics';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Logo } from '../../shared/ui/Logo';
import { ProgressRing } from '../../shared/ui/ProgressRing';
import { HomeWidgetText } from './HomeWidgetText';

const { panelWidth, bandHeight, ringSizes, ringTextSizes } = homeWidgetMetrics;

/** Today's header: a side panel in the medium widget and a top band in the small one. */
export function HomeWidgetHeader({ content, size }: { content: DayContent; size: HomeWidgetSize }) {
  const { progress, headline, dateText } = content;
  const textProps = { tone: 'onGradient', isCentered: size === 'medium' } as const;
  return (
    <View style={styles[size]}>
      <GradientFill name="header" />
      {progress ? (
        <ProgressRing
          size={ringSizes[size]}
          tone="onGradient"
          progress={progress.fraction}
          accessibilityLabel={progress.label}
        >
          <HomeWidgetText
            size={ringTextSizes[size] * (progress.text.length > 3 ? 0.8 : 1)}
            variant="bodyStrong"
            tone="onGradient"
          >
            {progress.text}
          </HomeWidgetText>
        </ProgressRing>
      ) : (
        <Logo size={ringSizes[size]} />
      )}
      <View style={styles.titles}>
        <HomeWidgetText size={13} variant="bodyStrong" numberOfLines={2} {...textProps}>
          {headline}
        </HomeWidgetText>
        <HomeWidgetText size={12} {...textProps}>
          {dateText}
        </HomeWidgetText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  small: {
    height: bandHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  medium: {
    width: panelWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
  },
  titles: { flexShrink: 1, maxWidth: '100%', gap: 1 },
});
