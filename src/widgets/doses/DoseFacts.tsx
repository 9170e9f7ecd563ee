import History from 'lucide-react-native/icons/history';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { View } from 'react-native';

import { describeLastTaken } from '../../features/doses/describeLastTaken';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDateTime } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';

type DoseFactsProps = { notes: string; lastTakenAt: LocalDateTime | null };

/** The medication's notes and when it was last taken. */
export function DoseFacts({ notes, lastTakenAt }: DoseFactsProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const lastTaken = describeLastTaken(lastTakenAt, useToday(), useFormatter());
  return (
    <View style={styles.panel}>
      <View style={styles.fact}>
        {!isLargeText && <Icon icon={History} tone="secondary" size={20} />}
        <Text variant="labelMedium" style={styles.text}>
          {lastTaken}
        </Text>
      </View>
      {notes ? (
        <View style={styles.fact}>
          {!isLargeText && <Icon icon={NotebookText} tone="secondary" size={20} />}
          <Text variant="label" style={styles.text}>
            {notes}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  fact: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
}));
