import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import type { DisplayStatus } from '../../features/doses/describeDoseStatus';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/useTheme';

const MARK_SIZE = 34;
const GLYPH_SIZE = 20;

type DoseMarkProps = {
  status: DisplayStatus;
  /** Highlights a mark that logs its dose with one tap. */
  canLog?: boolean;
};

/** The drawing of a row's check button. */
export function DoseMark({ status, canLog }: DoseMarkProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.mark, canLog ? styles.due : styles[status]]}>
      {status === 'taken' && <Check color={colors.onMark} size={GLYPH_SIZE} strokeWidth={3} />}
      {status === 'skipped' && <Minus color={colors.textSecondary} size={GLYPH_SIZE} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  upcoming: { borderWidth: 2, borderColor: colors.icon },
  due: { borderWidth: 2.5, borderColor: colors.accent, backgroundColor: colors.accentTint },
  missed: { borderWidth: 2, borderColor: colors.error },
  taken: { backgroundColor: colors.successMark },
  skipped: { backgroundColor: colors.track },
}));
