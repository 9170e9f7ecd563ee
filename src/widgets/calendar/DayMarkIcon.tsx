import { View } from 'react-native';

import type { DayMark } from '../../features/history/doseCounts';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';

const SIZE = 10;

/** Each mark has its own shape. Without `mark` the icon only reserves its space. */
export function DayMarkIcon({ mark }: { mark?: DayMark }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {mark && (
        <View style={styles[mark]}>{mark === 'partial' && <View style={styles.half} />}</View>
      )}
    </View>
  );
}

const circle = { width: SIZE, height: SIZE, borderRadius: SIZE / 2 };

const useStyles = createThemedStyles(colors => ({
  frame: { width: SIZE + 2, height: SIZE + 2, alignItems: 'center', justifyContent: 'center' },
  allTaken: { ...circle, backgroundColor: colors.successMark },
  partial: { ...circle, borderWidth: 1.5, borderColor: colors.warningMark, overflow: 'hidden' },
  half: { width: '50%', height: '100%', backgroundColor: colors.warningMark },
  missed: {
    width: SIZE - 1,
    height: SIZE - 1,
    borderRadius: 1.5,
    backgroundColor: colors.errorMark,
    transform: [{ rotate: '45deg' }],
  },
  planned: { ...circle, borderWidth: 1.5, borderColor: colors.icon },
  noDoses: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.icon },
}));
