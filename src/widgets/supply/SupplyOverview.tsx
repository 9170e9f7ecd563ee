import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import type { KnownSupply } from '../../features/supply/readSupplyStatus';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { SheetMedicationHeader } from '../doses/SheetMedicationHeader';
import { StopTrackingButton } from './StopTrackingButton';
import { SupplyLedger } from './SupplyLedger';
import { SupplyLevel } from './SupplyLevel';
import { SupplySettingsCard } from './SupplySettingsCard';

type SupplyOverviewProps = { medication: Medication; supply: KnownSupply };

export function SupplyOverview({ medication, supply }: SupplyOverviewProps) {
  const { t } = useTranslation('supply');
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const openEntrySheet = (kind: 'count' | 'refill') =>
    navigation.navigate('SupplyEntrySheet', { medicationId: medication.id, kind });

  return (
    <StackScreen title={t('title')}>
      <Card variant="content">
        <SheetMedicationHeader medication={medication} />
        <SupplyLevel supply={supply} isProminent />
        {supply.balance < 0 && (
          <Banner
            tone="warning"
            message={t('overdrawn', {
              quantity: formatAmount(-supply.balance, supply.settings.unit),
            })}
          />
        )}
        <Button
          label={t('recordRefill')}
          style={styles.firstButton}
          onPress={() => openEntrySheet('refill')}
        />
        <Button
          variant="tinted"
          label={t('correctCount')}
          onPress={() => openEntrySheet('count')}
        />
      </Card>
      <SupplyLedger supply={supply} />
      <SupplySettingsCard medication={medication} settings={supply.settings} />
      <StopTrackingButton medicationId={medication.id} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ firstButton: { marginTop: spacing.sm } });
