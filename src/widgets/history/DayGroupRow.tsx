import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii } from '../../shared/theme/metrics';
import { Divider } from '../../shared/ui/Divider';

type DayGroupRowProps = PropsWithChildren<{ index?: number; rowCount?: number }>;

/** One row of the card under a `DayGroupHeader`. The defaults describe a card with one row. */
export function DayGroupRow({ index = 0, rowCount = 1, children }: DayGroupRowProps) {
  const styles = useStyles();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  return (
    <View>
      {isFirst && <View style={styles.headerExtension} />}
      <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  headerExtension: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: radii.card,
    backgroundColor: colors.track,
  },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
