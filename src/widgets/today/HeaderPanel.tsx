import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { useTheme } from '../../shared/theme/useTheme';
import { Text } from '../../shared/ui/Text';

const LINE_HEIGHT = 22;

type HeaderPanelProps = { artwork?: ReactNode; title?: string; caption?: string };

/**
 * Its height does not depend on its text, so that logging a dose never moves the rows below.
 * Without props it is the loading placeholder.
 */
export function HeaderPanel({ artwork, title, caption }: HeaderPanelProps) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  return (
    <View accessible={title !== undefined} style={styles.panel}>
      {!isLargeText && artwork}
      <View style={[styles.body, { minHeight: 2 * lineCount * LINE_HEIGHT * fontScale }]}>
        <Text variant="bodyStrong" tone="onGradient" numberOfLines={lineCount}>
          {title}
        </Text>
        <Text variant="label" tone="onGradient" numberOfLines={lineCount}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.gradientPanel,
  },
  body: { flex: 1, justifyContent: 'center' },
}));
