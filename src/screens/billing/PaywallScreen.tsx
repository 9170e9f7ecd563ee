import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../features/settings/settingsSlice';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useToast } from '../../shared/ui/toast/useToast';
import { ActivePlusSummary } from '../../widgets/billing/ActivePlusSummary';
import { PlusOffer } from '../../widgets/billing/PlusOffer';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('billing');
  const { showToast, hideToast } = useToast();
  const hasPlus = useSetting('plus');
  const isFocused = useIsFocused();
  const feature = route.params?.feature;
  const shouldReturnToFeature = hasPlus && isFocused && feature !== undefined;

  // An earlier toast would put its Undo button over the purchase button.
  useEffect(() => hideToast(), [hideToast]);

  useEffect(() => {
    if (shouldReturnToFeature) {
      showToast({ message: t('activated'), tone: 'success' });
      navigation.goBack();
    }
  }, [navigation, shouldReturnToFeature, showToast, t]);

  function close() {
    // A second press during the transition would otherwise pop the previous route too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return hasPlus && !feature ? (
    <ActivePlusSummary onClose={close} />
  ) : (
    <PlusOffer feature={feature} onClose={close} />
  );
}
