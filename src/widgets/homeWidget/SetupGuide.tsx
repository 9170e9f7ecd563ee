import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../shared/services/ServicesContext';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Card } from '../../shared/ui/Card';
import { Section } from '../../shared/ui/Section';
import { Text } from '../../shared/ui/Text';

const STEPS = ['open', 'find', 'add'] as const;

export function SetupGuide() {
  const { t } = useTranslation('homeWidget');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { platform } = useServices().appInfo;
  return (
    <Section title={t('screen.guide')} footnote={t(`guide.${platform}.note`)}>
      <Card variant="content" style={styles.card}>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={[styles.step, isLargeText && styles.largeStep]}>
            <View style={styles.number}>
              <Text variant="bodyStrong" tone="accent" maxFontSizeMultiplier={1.4}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.instruction}>{t(`guide.${platform}.${step}`)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  largeStep: { alignItems: 'flex-start' },
  number: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  instruction: { flex: 1 },
}));
