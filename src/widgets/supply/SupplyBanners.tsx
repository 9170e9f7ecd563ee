import { useNavigation } from '@react-navigation/native';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { useMedications } from '../../features/medications/medicationsSlice';
import { describeForecast, describeRemaining } from '../../features/supply/describeSupply';
import {
  dismissSupplyAlert,
  type SupplyAlert,
  useSupplyAlerts,
} from '../../features/supply/supplyAlerts';
import { useToday } from '../../shared/store/clockSlice';
import { skipToken } from '../../shared/store/defineQuery';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { useSupplyChange } from './useSupplyChange';

function SupplyBanner({ alert }: { alert: SupplyAlert }) {
  const { t } = useTranslation(['supply', 'common']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const applyChange = useSupplyChange();
  const { medicationId, name, status } = alert;

  function getContent() {
    if (status.kind === 'unitChanged') {
      const onPress = () => navigation.navigate('Supply', { medicationId });
      return {
        title: t('banner.unitTitle', { name }),
        message: t('unitChanged'),
        action: { label: t('countAgain'), onPress },
      };
    }
    const remaining = describeRemaining(status, formatter);
    const forecast = describeForecast(status, today, formatter);
    const onPress = () => navigation.navigate('SupplyEntrySheet', { medicationId, kind: 'refill' });
    return {
      title: t(status.remaining === 0 ? 'banner.emptyTitle' : 'banner.lowTitle', { name }),
      message: forecast ? t('banner.lowMessage', { remaining, forecast }) : remaining,
      action: { label: t('recordRefill'), onPress },
    };
  }

  return (
    <Gutter>
      <Banner
        {...getContent()}
        tone="warning"
        icon={PillBottle}
        secondaryAction={{
          label: t('common:dismiss'),
          onPress: () => applyChange(dismissSupplyAlert(alert)),
        }}
      />
    </Gutter>
  );
}

/** One banner for each supply that is low or needs a new count. */
export function SupplyBanners() {
  const isAnyTracked = useMedications().some(({ active, supply }) => active && supply);
  const alerts = useSupplyAlerts(isAnyTracked ? undefined : skipToken).data ?? [];
  return alerts.map(alert => <SupplyBanner key={alert.medicationId} alert={alert} />);
}
