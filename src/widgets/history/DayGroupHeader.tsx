import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import type { LabeledAction } from '../../shared/ui/usePressGuard';

type DayGroupHeaderProps = {
  title: string;
  detail?: string | null;
  actions?: readonly (LabeledAction & { accessibilityLabel: string })[];
};

/** The top of a day's card. `DayGroupRow`s follow it as separate items of a virtualized list. */
export function DayGroupHeader({ title, detail, actions }: DayGroupHeaderProps) {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const separator = useIsLargeText() ? '\n' : t('detailSeparator');
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="labelMedium"
        tone="secondary"
        isCentered={!actions}
        style={styles.title}
      >
        {detail ? title + separator + detail : title}
      </Text>
      {actions && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Touchable
              key={action.label}
              aria-label={action.accessibilityLabel}
              onPress={action.onPress}
              style={styles.action}
            >
              <Text variant="labelStrong" tone="accent">
                {action.label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.md,
    paddingHorizontal: spacing.inset,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.track,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: { justifyContent: 'center' },
}));
