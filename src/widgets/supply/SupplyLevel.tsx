import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { describeForecast, describeRemaining } from '../../features/supply/describeSupply';
import type { KnownSupply } from '../../features/supply/readSupplyStatus';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Tag } from '../../shared/ui/Tag';
import { Text } from '../../shared/ui/Text';

type SupplyLevelProps = { supply: KnownSupply; isProminent?: boolean };

export function SupplyLevel({ supply, isProminent }: SupplyLevelProps) {
  const { t } = useTranslation('supply');
  const formatter = useFormatter();
  const forecast = describeForecast(supply, useToday(), formatter);
  const remaining = describeRemaining(supply, formatter);

  return (
    <View style={styles.level}>
      <View style={styles.heading}>
        <Text variant={isProminent ? 'headline' : 'bodyStrong'} style={styles.quantity}>
          {remaining}
        </Text>
        {supply.isLow && supply.remaining > 0 && <Tag tone="warning" label={t('runningLow')} />}
      </View>
      <View aria-hidden>
        <ProgressBar
          progress={supply.fillFraction}
          tone={supply.isLow ? 'warning' : 'accent'}
          accessibilityLabel={remaining}
        />
      </View>
      {forecast && (
        <Text variant={isProminent ? 'body' : 'label'} tone="secondary">
          {forecast}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  level: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  quantity: { flexShrink: 1 },
});
