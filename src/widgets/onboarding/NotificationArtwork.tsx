import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Logo } from '../../shared/ui/Logo';
import { Text } from '../../shared/ui/Text';

const EXAMPLE_TIME = '08:00';

/** A picture of a reminder. It is decorative, so its text does not scale. */
export function NotificationArtwork() {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const time = useFormatter().formatTime(EXAMPLE_TIME);
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={styles.notification}>
        <View style={styles.appIcon}>
          <GradientFill name="hero" />
          <View>
            <Logo size={28} />
          </View>
        </View>
        <View style={styles.body}>
          <Text variant="labelStrong" maxFontSizeMultiplier={1}>
            {t('common:appName')}
          </Text>
          <Text variant="label" tone="secondary" maxFontSizeMultiplier={1}>
            {t('permission.example', { time })}
          </Text>
        </View>
      </View>
      <View style={styles.stackedCard} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  artwork: { width: '100%', maxWidth: 300, marginBottom: spacing.lg },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  appIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    overflow: 'hidden',
  },
  body: { flex: 1 },
  stackedCard: {
    height: 10,
    marginHorizontal: spacing.xl,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.onGradientTrack,
  },
}));
