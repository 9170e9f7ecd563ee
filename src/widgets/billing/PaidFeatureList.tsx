import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaidFeature } from '../../shared/navigation/settingsParams';
import { spacing } from '../../shared/theme/metrics';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { PAID_FEATURE_ICONS } from './paidFeatureIcons';

const PAID_FEATURES = Object.keys(PAID_FEATURE_ICONS) as PaidFeature[];

/** With `leadingFeature`, that one comes first and the others are listed by title only. */
export function PaidFeatureList({ leadingFeature }: { leadingFeature?: PaidFeature }) {
  const { t } = useTranslation('billing');
  const describedFeatures = leadingFeature ? [leadingFeature] : PAID_FEATURES;
  const otherFeatures = PAID_FEATURES.filter(feature => !describedFeatures.includes(feature));

  return (
    <View style={leadingFeature ? styles.compactList : styles.list}>
      {describedFeatures.map(feature => (
        <FeatureRow
          key={feature}
          icon={PAID_FEATURE_ICONS[feature]}
          title={t(`features.${feature}.title`)}
          description={t(`features.${feature}.description`)}
        />
      ))}
      {otherFeatures.map(feature => (
        <View key={feature} style={styles.compactRow}>
          <Icon icon={PAID_FEATURE_ICONS[feature]} tone="accent" size={20} />
          <Text variant="labelMedium" style={styles.compactTitle}>
            {t(`features.${feature}.title`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  compactList: { gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, paddingLeft: 10 },
  compactTitle: { flex: 1 },
});
