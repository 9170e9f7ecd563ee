import { useNavigation } from '@react-navigation/native';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { useMedications } from '../../features/medications/medicationsSlice';
import { describeForecast, describeRemaining } from '../../features/supply/describeSupply';
import {
  dismissSupplyAlerts,
  type SupplyAlert,
  useSupplyAlerts,
} from '../../features/supply/supplyAlerts';
import { useToday } from '../../shared/store/clockSlice';
import { skipToken } from '../../shared/store/defineQuery';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { useDoseFeedback } from '../doses/useDoseFeedback';

/** One banner for all supplies that are low or need a new count, so that doses stay in view. */
export function SupplyBanners() {
  const { t } = useTranslation(['supply', 'common']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { saveChange } = useDoseFeedback();
  const isAnyTracked = useMedications().some(({ active, supply }) => active && supply);
  const alerts = useSupplyAlerts(isAnyTracked ? undefined : skipToken).data ?? [];

  function getSingleContent({ medicationId, name, status }: SupplyAlert) {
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
    const action = { label: t('recordRefill'), onPress };
    if (status.remaining === 0) {
      return { title: t('banner.emptyTitle', { name }), message: forecast ?? remaining, action };
    }
    const message = forecast ? t('banner.lowMessage', { remaining, forecast }) : remaining;
    return { title: t('banner.lowTitle', { name }), message, action };
  }

  function getGroupContent() {
    const isEachLow = alerts.every(({ status }) => status.kind === 'known');
    const onPress = () => navigation.navigate('Tabs', { screen: 'Medications' });
    return {
      title: t(isEachLow ? 'banner.groupLowTitle' : 'banner.groupTitle', { count: alerts.length }),
      message: formatter.formatList(alerts.map(({ name }) => name)),
      action: { label: t('banner.groupAction'), onPress },
    };
  }

  if (!alerts[0]) {
    return null;
  }
  return (
    <Gutter>
      <Banner
        {...(alerts.length === 1 ? getSingleContent(alerts[0]) : getGroupContent())}
        tone="warning"
        icon={PillBottle}
        secondaryAction={{
          label: t('common:dismiss'),
          onPress: () => saveChange(dismissSupplyAlerts(alerts)),
        }}
      />
    </Gutter>
  );
}
