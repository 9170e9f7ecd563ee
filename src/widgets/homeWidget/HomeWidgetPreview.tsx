import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { describeOverview, describeRow } from '../../features/homeWidget/describeContent';
import {
  getMaxRowCount,
  homeWidgetMetrics,
  type HomeWidgetSize,
} from '../../features/homeWidget/homeWidgetMetrics';
import { selectContent } from '../../features/homeWidget/selectContent';
import type { Snapshot } from '../../features/homeWidget/snapshot';
import { usePreviewSnapshot } from '../../features/homeWidget/usePreviewSnapshot';
import { useSetting } from '../../features/settings/settingsSlice';
import { useNow } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { ErrorState } from '../../shared/ui/ErrorState';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Gutter } from '../../shared/ui/Gutter';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Skeleton } from '../../shared/ui/Skeleton';
import { SkeletonGroup } from '../../shared/ui/SkeletonGroup';
import { Text } from '../../shared/ui/Text';
import { HOME_WIDGET_HEIGHT, HomeWidgetView, MEDIUM_WIDTH } from './HomeWidgetView';

const SIZES = ['medium', 'small'] as const;

const SIDE_MARGIN = spacing.gutter + spacing.sm;

function PreviewImage({ snapshot, size }: { snapshot: Snapshot; size: HomeWidgetSize }) {
  const { t } = useTranslation('homeWidget');
  const styles = useStyles();
  const scale = Math.min(1, (useWindowDimensions().width - 2 * SIDE_MARGIN) / MEDIUM_WIDTH);
  // The preview has no check button, so no row needs a hold.
  const content = selectContent(
    { ...snapshot, rowHoldMs: 0 },
    useNow(),
    getMaxRowCount(size, HOME_WIDGET_HEIGHT),
  );
  const rowLabels = content.type === 'day' ? content.rows.map(describeRow) : [];
  const label = [describeOverview(content), ...rowLabels].join('. ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('screen.previewLabel', { content: label })}
      style={[styles.widget, { transform: [{ scale }] }]}
    >
      <HomeWidgetView content={content} size={size} />
    </View>
  );
}

export function HomeWidgetPreview() {
  const { t } = useTranslation('homeWidget');
  const styles = useStyles();
  const [size, setSize] = useState<HomeWidgetSize>('medium');
  const hasPlus = useSetting('plus');
  const { data: snapshot, isError, retry } = usePreviewSnapshot();

  if (isError) {
    return <ErrorState isCompact title={t('screen.previewError')} onRetry={retry} />;
  }
  return (
    <Gutter>
      <View style={styles.stage}>
        <View style={styles.wallpaper}>
          <GradientFill name="hero" />
        </View>
        {snapshot ? (
          <PreviewImage snapshot={snapshot} size={size} />
        ) : (
          <SkeletonGroup>
            <Skeleton
              width={HOME_WIDGET_HEIGHT}
              height={HOME_WIDGET_HEIGHT}
              radius={homeWidgetMetrics.cornerRadius}
            />
          </SkeletonGroup>
        )}
        <Text variant="caption" isCentered>
          {t(hasPlus ? 'screen.previewNote' : 'screen.lockedPreviewNote')}
        </Text>
      </View>
      <SegmentedControl<HomeWidgetSize>
        accessibilityLabel={t('screen.size')}
        options={SIZES.map(value => ({ value, label: t(`screen.${value}`) }))}
        value={size}
        onChange={setSize}
      />
    </Gutter>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  wallpaper: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, opacity: 0.2 },
  widget: {
    borderRadius: homeWidgetMetrics.cornerRadius,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
