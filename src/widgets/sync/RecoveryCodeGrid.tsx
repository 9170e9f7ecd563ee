import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Text } from '../../shared/ui/Text';

/** A screen reader spells each group. */
export function RecoveryCodeGrid({ code }: { code: string }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View testID="recovery-code" style={styles.grid}>
      {code.split('-').map((group, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={[...group].join(', ')}
          style={[styles.group, isLargeText && styles.wideGroup]}
        >
          <Text variant="heading" isTabular isCentered maxFontSizeMultiplier={1.6}>
            {group}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.xs },
  group: {
    flexBasis: '22%',
    flexGrow: 1,
    paddingVertical: spacing.md,
    borderRadius: radii.cell,
    backgroundColor: colors.fill,
  },
  wideGroup: { flexBasis: '40%' },
}));
